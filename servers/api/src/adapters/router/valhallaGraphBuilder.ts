import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { dirname, join, resolve } from 'node:path';
import { createInterface } from 'node:readline';
import { OperatorError } from '../../operatorError';

// The package's CLI exits with 0 when a builder is terminated by a signal, so the binaries run directly.
const BINARY_DIRECTORY = join(
  dirname(createRequire(import.meta.url).resolve('@valhallajs/valhallajs')),
  process.platform,
  process.arch,
);

/** Each stage of a build, with the text that Valhalla logs when it starts. */
const STAGES = [
  { logText: 'Parsing files:', description: 'Reading country borders' },
  { logText: 'Parsing files for ways', description: 'Reading roads' },
  { logText: 'Creating graph edges', description: 'Building the graph' },
  { logText: 'Enhancing local graph', description: 'Classifying junctions' },
  { logText: 'Done HierarchyBuilder', description: 'Adding shortcuts and turn restrictions' },
  { logText: 'Validating, finishing', description: 'Validating the graph' },
];

export function isValhallaSupported(): boolean {
  return existsSync(BINARY_DIRECTORY);
}

async function runBinary(
  name: string,
  args: string[],
  onLogLine: (line: string) => void,
): Promise<void> {
  const child = spawn(join(BINARY_DIRECTORY, name), args, { stdio: ['ignore', 'pipe', 'pipe'] });
  let lastLine = '';
  for (const input of [child.stdout, child.stderr]) {
    createInterface({ input }).on('line', line => {
      lastLine = line.trim();
      onLogLine(line);
    });
  }
  const [exitCode, signal] = await once(child, 'close');
  if (exitCode !== 0) {
    throw new OperatorError(`${name} failed (${signal ?? `exit code ${exitCode}`}): ${lastLine}`);
  }
}

export async function buildValhallaGraph(
  extractPath: string,
  graphDirectory: string,
  reportProgress: (message: string) => void,
): Promise<void> {
  // Borders tell the builder each country's driving side and access rules.
  const bordersPath = join(graphDirectory, 'borders.sqlite');
  const config = {
    logging: { type: 'std_out', color: false },
    mjolnir: { tile_dir: graphDirectory, admin: bordersPath },
  };
  const args = ['--inline-config', JSON.stringify(config), resolve(extractPath)];

  function reportStage(logLine: string): void {
    for (const [index, { logText, description }] of STAGES.entries()) {
      if (logLine.includes(logText)) {
        reportProgress(`[${index + 1}/${STAGES.length}] ${description}`);
      }
    }
  }

  await runBinary('valhalla_build_admins', args, reportStage);
  await runBinary('valhalla_build_tiles', args, reportStage);
  await rm(bordersPath, { force: true });
}
