// `npm run check:native`: runs the steps of a release build that need no platform SDK.
import { mkdir, rm } from 'node:fs/promises';
import { checkAutolinking } from './checkAutolinking.js';
import { checkReleaseBundle } from './checkReleaseBundle.js';
import { runCommand } from './runCommand.js';

const OUTPUT_DIRECTORY = 'build/native';

const checkCodegen = async platform => {
  await runCommand('node', [
    'node_modules/react-native/scripts/generate-codegen-artifacts.js',
    `--path=${process.cwd()}`,
    `--targetPlatform=${platform}`,
    `--outputPath=${OUTPUT_DIRECTORY}/codegen-${platform}`,
    // Without this flag, the code for React Native's own modules is written to node_modules.
    '--forceOutputPath',
  ]);
  console.log(`${platform}: codegen succeeded`);
};

const checkPlatform = async platform => {
  await checkAutolinking(platform);
  await checkCodegen(platform);
  await checkReleaseBundle(platform, OUTPUT_DIRECTORY);
};

await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
await mkdir(OUTPUT_DIRECTORY, { recursive: true });
await Promise.all(['android', 'ios'].map(checkPlatform));
