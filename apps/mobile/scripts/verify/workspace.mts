import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

export const PLATFORMS = ['ios', 'android'] as const;
export type MobilePlatform = (typeof PLATFORMS)[number];

export const APP_DIRECTORY = path.resolve(import.meta.dirname, '../..');
export const OUTPUT_DIRECTORY = path.join(APP_DIRECTORY, 'dist');
export const PACKAGES_DIRECTORY = path.join(APP_DIRECTORY, '../../node_modules');

/** Resolves to the command's standard output, and rejects on a non-zero exit code. */
export async function runCommand(
  command: string,
  commandArguments: string[],
  variables: Record<string, string> = {},
): Promise<string> {
  const { stdout } = await promisify(execFile)(command, commandArguments, {
    cwd: APP_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...variables },
  });
  return stdout;
}
