import { importDirectory } from '../../dev/testing/importDirectory.js';
import { findLayoutDefects } from './findLayoutDefects.js';
import { createPageActions } from './pageActions.js';
import { createPageMonitor } from './pageMonitor.js';
import { SCENE_STATES } from './sceneStates.js';

const modules = await importDirectory(new URL('../scenes/', import.meta.url));

/**
 * A scene is one view of one screen: { name, role?, prepareData?, openScreen? }.
 * role selects a demo login. prepareData({ server, shop, customer }) runs once and may return
 * { user, shop } to sign in as someone else, and any other values for openScreen, which
 * also gets the page actions.
 */
export const SCENES = modules.flatMap(module => module.default);

/** Returns scene with the sceneData that showScene needs. */
export const prepareScene = async (preview, scene) => {
  const { server, shop, customer } = preview;
  const { role, prepareData } = scene;
  const login =
    role === 'customer'
      ? { user: customer }
      : { user: shop[role], shop: role && shop };
  const preparedData = await prepareData?.({ server, shop, customer });
  return { ...scene, sceneData: { server, ...login, ...preparedData } };
};

/** Creates a browser page that shows one prepared scene at a time. */
export const createSceneViewer = async preview => {
  const page = await preview.createPage();
  const { waitUntilIdle, takePageErrors } = createPageMonitor(page);

  const getNavigationState = () =>
    page.evaluate(() => window.navigationRef.getRootState());

  const waitForContent = async () => {
    await waitUntilIdle();
    await page.getByRole('progressbar').first().waitFor({ state: 'detached' });
  };

  /** state is a key of SCENE_STATES. variant is { locale, width, height? }. */
  const showScene = async (
    { sceneData, openScreen },
    { state = 'normal', ...variant },
  ) => {
    const appOptions = { ...sceneData, ...variant, reusedPage: page };
    const reopenRoute = async handleApiRequest => {
      const navigationState = await getNavigationState();
      await preview.openApp({ ...appOptions, handleApiRequest });
      await page.evaluate(
        rootState => window.navigationRef.resetRoot(rootState),
        navigationState,
      );
    };

    await preview.openApp(appOptions);
    await openScreen?.({
      ...sceneData,
      ...createPageActions(page, variant.locale),
    });
    await waitForContent();
    await SCENE_STATES[state]({ page, server: preview.server, reopenRoute });
    await waitForContent();
  };

  const listDefects = async () => [
    ...new Set(await page.evaluate(findLayoutDefects)),
    ...takePageErrors().map(error => `page error: ${error.message}`),
  ];

  return { page, showScene, listDefects, getNavigationState };
};
