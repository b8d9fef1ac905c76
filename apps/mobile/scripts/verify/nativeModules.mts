import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import {
  APP_DIRECTORY,
  type MobilePlatform,
  OUTPUT_DIRECTORY,
  PACKAGES_DIRECTORY,
  runCommand,
} from './workspace.mjs';

interface PackageManifest {
  dependencies: Record<string, string>;
  codegenConfig?: { name: string; includesGeneratedCode?: boolean };
}

function readManifest(packageName: string): PackageManifest {
  return JSON.parse(
    readFileSync(path.join(PACKAGES_DIRECTORY, packageName, 'package.json'), 'utf8'),
  );
}

/** Includes those of apps/shared, which codegen skips unless apps/mobile lists them too. */
function listNativePackages(): string[] {
  const dependencies = {
    ...readManifest('@nightpin/shared').dependencies,
    ...readManifest('@nightpin/mobile').dependencies,
  };
  return Object.keys(dependencies).filter(
    name => name !== 'react-native' && existsSync(path.join(PACKAGES_DIRECTORY, name, 'android')),
  );
}

async function runAutolinking<Result>(command: string, platform: MobilePlatform): Promise<Result> {
  const commandArguments = [command, '--json', '--platform', platform];
  return JSON.parse(await runCommand('expo-modules-autolinking', commandArguments));
}

export async function verifyAutolinking(platform: MobilePlatform): Promise<void> {
  const [{ duplicates }, { modules }, { dependencies }] = await Promise.all([
    runAutolinking<{ duplicates: object[] }>('verify', platform),
    runAutolinking<{ modules: { packageName: string }[] }>('resolve', platform),
    runAutolinking<{ dependencies: object }>('react-native-config', platform),
  ]);
  assert.deepEqual(duplicates, []);

  const linkedPackages = new Set([
    ...modules.map(({ packageName }) => packageName),
    ...Object.keys(dependencies),
  ]);
  for (const packageName of listNativePackages()) {
    assert.ok(linkedPackages.has(packageName), `${packageName} is not linked on ${platform}.`);
  }
  console.log(`${platform}: autolinked ${linkedPackages.size} packages`);
}

export async function verifyCodegen(platform: MobilePlatform): Promise<void> {
  const outputDirectory = path.join(OUTPUT_DIRECTORY, `codegen-${platform}`);
  const script = path.join(
    PACKAGES_DIRECTORY,
    'react-native/scripts/generate-codegen-artifacts.js',
  );
  await runCommand('node', [script, '-p', APP_DIRECTORY, '-t', platform, '-o', outputDirectory]);

  const generatedNames = readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' }).map(
    filePath => path.parse(filePath).name,
  );
  const specNames = listNativePackages().flatMap(packageName => {
    const { codegenConfig } = readManifest(packageName);
    return codegenConfig && !codegenConfig.includesGeneratedCode ? [codegenConfig.name] : [];
  });
  for (const specName of specNames) {
    assert.ok(generatedNames.includes(specName), `Codegen skipped ${specName} on ${platform}.`);
  }
  console.log(`${platform}: generated native interfaces for ${specNames.length} packages`);
}
