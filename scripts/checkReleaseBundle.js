import assert from 'node:assert/strict';
import { readFile, stat } from 'node:fs/promises';
import { runCommand } from './runCommand.js';

const MAX_BYTECODE_MEGABYTES = 7;
const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
};
const BUNDLER_ENVIRONMENT = {
  EXPO_PUBLIC_API_URL: 'https://api.example.com',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
};
// Paths in the source map start at the project root, with a leading slash.
const UNSHIPPED_SOURCE = /^\/(dev|server|e2e|bench|src\/__tests__)\//;

const buildBundle = (platform, bundlePath) =>
  runCommand(
    'npx',
    [
      'expo',
      'export:embed',
      `--platform=${platform}`,
      '--entry-file=index.js',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
      ...['--dev', 'false'],
      ...['--minify', 'false'],
    ],
    BUNDLER_ENVIRONMENT,
  );

// Gradle and Xcode pass the same flags. The last one moves debug information out of the bytecode.
const compileBytecode = (bundlePath, bytecodePath) =>
  runCommand(
    `node_modules/hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`,
    [
      bundlePath,
      `-out=${bytecodePath}`,
      '-emit-binary',
      '-w',
      '-O',
      '-output-source-map',
    ],
  );

const checkSources = async sourceMapPath => {
  const { sources } = JSON.parse(await readFile(sourceMapPath, 'utf8'));
  assert(sources.includes('/App.js'), `${sourceMapPath} must list /App.js`);
  const unshippedSources = sources.filter(path => UNSHIPPED_SOURCE.test(path));
  assert(
    unshippedSources.length === 0,
    `${sourceMapPath} must not list ${unshippedSources.join(', ')}`,
  );
};

export const checkReleaseBundle = async (platform, outputDirectory) => {
  const bundlePath = `${outputDirectory}/${platform}.js`;
  const bytecodePath = `${outputDirectory}/${platform}.hbc`;
  await buildBundle(platform, bundlePath);
  await checkSources(`${bundlePath}.map`);
  await compileBytecode(bundlePath, bytecodePath);

  const megabytes = (await stat(bytecodePath)).size / 1e6;
  console.log(`${platform}: ${megabytes.toFixed(2)} MB of Hermes bytecode`);
  assert(
    megabytes <= MAX_BYTECODE_MEGABYTES,
    `${bytecodePath} must be at most ${MAX_BYTECODE_MEGABYTES} MB`,
  );
};
