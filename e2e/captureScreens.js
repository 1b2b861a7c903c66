// npm run screenshots -- [scene-name-prefix ...] [--state NAME|all] [--variant NAME] [--height DP]
// Writes one image per scene and state to screenshots/, and prints its layout defects.
import { mkdirSync } from 'node:fs';
import { parseArgs } from 'node:util';
import sharp from 'sharp';
import buildPreview, { PROJECT_DIRECTORY } from './support/buildPreview.js';
import { createSceneViewer, prepareScene, SCENES } from './support/scenes.js';
import { SCENE_STATES } from './support/sceneStates.js';
import { startPreview } from './support/startPreview.js';

const OUTPUT_DIRECTORY = `${PROJECT_DIRECTORY}screenshots`;
const VARIANTS = {
  'en-390': { locale: 'en', width: 390 },
  'ta-390': { locale: 'ta', width: 390 },
  'en-320': { locale: 'en', width: 320 },
  'ta-320': { locale: 'ta', width: 320 },
};

/** Validates the names given for an option, and expands "all" to every key of choices. */
const resolveNames = (names, choices) => {
  const validNames = Object.keys(choices);
  if (names.includes('all')) {
    return validNames;
  }
  const invalidName = names.find(name => !validNames.includes(name));
  if (invalidName) {
    throw new Error(
      `${invalidName} is not one of: all, ${validNames.join(', ')}`,
    );
  }
  return names;
};

const { values, positionals: prefixes } = parseArgs({
  allowPositionals: true,
  options: {
    state: { type: 'string', multiple: true, default: ['normal'] },
    variant: { type: 'string', multiple: true, default: ['all'] },
    height: { type: 'string' },
  },
});
const states = resolveNames(values.state, SCENE_STATES);
const variantNames = resolveNames(values.variant, VARIANTS);
const height = values.height && Number(values.height);

const isSelected = ({ name }) =>
  prefixes.length === 0 || prefixes.some(prefix => name.startsWith(prefix));

const joinImages = images =>
  images.length === 1
    ? sharp(images[0])
    : sharp(images, {
        join: { across: images.length, shim: 12, background: '#b8c0c6' },
      });

const captureState = async (viewer, scene, state) => {
  const suffix = state === 'normal' ? '' : `.${state}`;
  const outputPath = `${OUTPUT_DIRECTORY}/${scene.name}${suffix}.png`;
  console.log(outputPath);
  const images = [];
  for (const variantName of variantNames) {
    await viewer.showScene(scene, { ...VARIANTS[variantName], height, state });
    images.push(await viewer.page.screenshot());
    for (const defect of await viewer.listDefects()) {
      console.log(`  ${variantName} ${defect}`);
    }
  }
  await joinImages(images).toFile(outputPath);
};

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
buildPreview();
const preview = await startPreview();
const viewer = await createSceneViewer(preview);
for (const scene of SCENES.filter(isSelected)) {
  try {
    const preparedScene = await prepareScene(preview, scene);
    for (const state of states) {
      await captureState(viewer, preparedScene, state);
    }
  } catch (error) {
    console.error(`Scene ${scene.name} failed: ${error.message}`);
    process.exitCode = 1;
  }
}
await preview.stopPreview();
