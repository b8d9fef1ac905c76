// Checks everything about a release build that needs neither Xcode nor the Android SDK.
import { mkdir, rm } from 'node:fs/promises';
import { verifyBundle } from './verify/bundle.mjs';
import { verifyAutolinking, verifyCodegen } from './verify/nativeModules.mjs';
import { OUTPUT_DIRECTORY, PLATFORMS } from './verify/workspace.mjs';

await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
await mkdir(OUTPUT_DIRECTORY, { recursive: true });

for (const platform of PLATFORMS) {
  await verifyAutolinking(platform);
  await verifyCodegen(platform);
  await verifyBundle(platform);
}
