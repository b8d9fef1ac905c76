import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns the path of the installed browser, or exits with one line. */
export function findChromium() {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  const directories = PATH.split(delimiter);
  const candidates = CHROMIUM_PATH
    ? [CHROMIUM_PATH]
    : EXECUTABLE_NAMES.flatMap(name => directories.map(directory => join(directory, name)));
  const executablePath = candidates.find(path => existsSync(path));
  if (executablePath) return executablePath;

  const location = CHROMIUM_PATH ? `at ${CHROMIUM_PATH}` : 'on PATH';
  console.error(
    `Chromium was not found ${location}. Install it, or set CHROMIUM_PATH to its executable.`,
  );
  process.exit(1);
}
