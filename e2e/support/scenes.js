import { importDirectory } from '../../dev/testing/importDirectory.js';
import { createPageActions } from './pageActions.js';

const ANIMATION_DURATION_MS = 500;

const modules = await importDirectory(new URL('../scenes/', import.meta.url));

/**
 * A scene is one state of one screen: { name, role?, prepareData?, openScreen? }.
 * role selects a demo login. prepareData({ server, shop, customer }) runs once and may return
 * { user, shop } to sign in as someone else, and any other values for openScreen, which
 * also gets the page actions.
 */
export const SCENES = modules.flatMap(module => module.default);

export const prepareScene = async (preview, { role, prepareData }) => {
  const { server, shop, customer } = preview;
  const login =
    role === 'customer'
      ? { user: customer }
      : { user: shop[role], shop: role && shop };
  return {
    server,
    ...login,
    ...(await prepareData?.({ server, shop, customer })),
  };
};

/** Returns a page that shows scene. sceneData comes from prepareScene. */
export const openScene = async (preview, scene, sceneData, options) => {
  const page = await preview.openApp({ ...sceneData, ...options });
  await scene.openScreen?.({
    ...sceneData,
    ...createPageActions(page, options.locale),
  });
  await page.getByRole('progressbar').first().waitFor({ state: 'detached' });
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  return page;
};
