import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import reactNativeConfig from '../react-native.config.js';
import { runCommand } from './runCommand.js';

const listNativeDependencies = platform => {
  const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));
  return Object.keys(dependencies).filter(
    name =>
      existsSync(`node_modules/${name}/android`) &&
      reactNativeConfig.dependencies[name]?.platforms[platform] !== null,
  );
};

const runAutolinking = async (command, platform) =>
  JSON.parse(
    await runCommand('npx', [
      'expo-modules-autolinking',
      command,
      `--platform=${platform}`,
      '--json',
    ]),
  );

// settings.gradle and the Podfile run the same two commands.
const listLinkedPackages = async platform => {
  const { dependencies } = await runAutolinking(
    'react-native-config',
    platform,
  );
  const { modules } = await runAutolinking(
    'resolve',
    platform === 'ios' ? 'apple' : platform,
  );
  return [
    ...Object.keys(dependencies),
    ...modules.map(module => module.packageName),
  ];
};

export const checkAutolinking = async platform => {
  const expectedNames = listNativeDependencies(platform);
  const linkedNames = await listLinkedPackages(platform);
  const missingNames = expectedNames.filter(
    name => !linkedNames.includes(name),
  );
  assert(
    missingNames.length === 0,
    `autolinking for ${platform} did not find ${missingNames.join(', ')}`,
  );
  console.log(`${platform}: ${expectedNames.length} native libraries linked`);
};
