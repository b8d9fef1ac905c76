import assert from 'node:assert/strict';
import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import {
  APP_DIRECTORY,
  type MobilePlatform,
  OUTPUT_DIRECTORY,
  PACKAGES_DIRECTORY,
  runCommand,
} from './workspace.mjs';

const API_URL = 'https://nightpin.example';
const NON_PRODUCTION_PATH_PATTERN = /(^|\/)(dev|test|bench)\//;
const HERMES_COMPILER_PATH = path.join(
  PACKAGES_DIRECTORY,
  'hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin/hermesc' : 'linux64-bin/hermesc',
);

function buildBundle(
  platform: MobilePlatform,
  bundlePath: string,
  apiUrl: string,
): Promise<string> {
  const options = [
    ['--platform', platform],
    ['--dev', 'false'],
    // Xcode and Gradle also leave optimisation to the Hermes compiler.
    ['--minify', 'false'],
    ['--entry-file', path.join(APP_DIRECTORY, 'index.ts')],
    ['--bundle-output', bundlePath],
    ['--sourcemap-output', `${bundlePath}.map`],
  ];
  return runCommand('expo', ['export:embed', ...options.flat()], { EXPO_PUBLIC_API_URL: apiUrl });
}

/** The paths of this repository's modules in a bundle, from the repository root. */
async function listOwnSources(bundlePath: string): Promise<string[]> {
  const sourceMap: { sources: string[] } = JSON.parse(await readFile(`${bundlePath}.map`, 'utf8'));
  return sourceMap.sources.filter(source => !source.includes('node_modules/'));
}

export async function verifyBundle(platform: MobilePlatform): Promise<void> {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.bundle`);
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);

  await assert.rejects(buildBundle(platform, bundlePath, ''), /requires EXPO_PUBLIC_API_URL/);
  await buildBundle(platform, bundlePath, API_URL);
  const bundle = await readFile(bundlePath, 'utf8');
  assert.ok(bundle.includes(API_URL), 'The bundle does not contain EXPO_PUBLIC_API_URL.');

  const sources = await listOwnSources(bundlePath);
  assert.ok(sources.includes('/apps/mobile/index.ts'), 'The source map lacks the entry point.');
  const forbiddenSources = sources.filter(source => NON_PRODUCTION_PATH_PATTERN.test(source));
  assert.deepEqual(forbiddenSources, [], `The bundle contains ${forbiddenSources.join(', ')}.`);

  await runCommand(HERMES_COMPILER_PATH, [
    '-emit-binary',
    '-O',
    '-w',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  const { size } = await stat(bytecodePath);
  console.log(`${platform}: compiled the release bundle to ${size} bytes of Hermes bytecode`);
}
