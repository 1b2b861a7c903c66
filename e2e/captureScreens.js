// `npm run screenshots [-- name-prefix ...]` writes one image per scene to screenshots/.
import { mkdirSync } from 'node:fs';
import sharp from 'sharp';
import buildPreview, { PROJECT_DIRECTORY } from './support/buildPreview.js';
import { openScene, prepareScene, SCENES } from './support/scenes.js';
import { startPreview } from './support/startPreview.js';

const OUTPUT_DIRECTORY = `${PROJECT_DIRECTORY}screenshots`;
const VARIANTS = [
  { locale: 'en', width: 390 },
  { locale: 'ta', width: 390 },
  { locale: 'en', width: 320 },
  { locale: 'ta', width: 320 },
];

const captureScene = async (preview, scene, reusedPage) => {
  const sceneData = await prepareScene(preview, scene);
  const images = [];
  for (const variant of VARIANTS) {
    const page = await openScene(preview, scene, sceneData, {
      ...variant,
      reusedPage,
    });
    images.push(await page.screenshot());
  }
  const outputPath = `${OUTPUT_DIRECTORY}/${scene.name}.png`;
  await sharp(images, {
    join: { across: images.length, shim: 12, background: '#b8c0c6' },
  }).toFile(outputPath);
  console.log(outputPath);
};

const prefixes = process.argv.length > 2 ? process.argv.slice(2) : [''];
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
buildPreview();
const preview = await startPreview();
const sharedPage = await preview.createPage();
for (const scene of SCENES.filter(({ name }) =>
  prefixes.some(prefix => name.startsWith(prefix)),
)) {
  await captureScene(preview, scene, sharedPage).catch(error => {
    console.error(`Scene ${scene.name} failed: ${error.message}`);
    process.exitCode = 1;
  });
}
await preview.stopPreview();
