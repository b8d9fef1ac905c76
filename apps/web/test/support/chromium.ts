import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const DISABLED_FEATURES = [
  // These start processes for every new context, which costs a second of CPU time in each test.
  'SpareRendererForSitePerProcess',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
  // This list replaces Playwright's, and its navigation and input depend on these.
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'PaintHolding',
];

export const CHROMIUM_ARGUMENTS = [
  '--disable-gpu',
  `--disable-features=${DISABLED_FEATURES.join(',')}`,
  '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
];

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
