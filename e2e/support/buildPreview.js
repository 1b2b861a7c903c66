import { execFileSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

export const PROJECT_DIRECTORY = fileURLToPath(
  new URL('../..', import.meta.url),
);
export const PREVIEW_DIRECTORY = `${PROJECT_DIRECTORY}build/preview`;

/** Bundles the browser preview into PREVIEW_DIRECTORY. */
export default function buildPreview() {
  const options = {
    platform: 'web',
    dev: 'false',
    minify: 'false',
    'entry-file': 'dev/preview/index.js',
    'bundle-output': `${PREVIEW_DIRECTORY}/index.js`,
    'assets-dest': PREVIEW_DIRECTORY,
  };
  const flags = Object.entries(options).flatMap(([name, value]) => [
    `--${name}`,
    value,
  ]);
  execFileSync('npx', ['expo', 'export:embed', ...flags], {
    cwd: PROJECT_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
