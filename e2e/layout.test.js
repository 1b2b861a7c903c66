import { createSceneViewer, prepareScene, SCENES } from './support/scenes.js';
import { startPreview } from './support/startPreview.js';

const NARROW_TAMIL_VARIANT = { locale: 'ta', width: 320 };
const ALL_SCENES_TIMEOUT_MS = 600000;

let preview;
const idleViewers = [];
const reportsByScene = new Map();

beforeAll(async () => {
  preview = await startPreview();
});
afterAll(() => preview.stopPreview());

/** Returns the defects and the navigation state of scene, which it opens only once. */
const inspectScene = async scene => {
  if (!reportsByScene.has(scene)) {
    const viewer = idleViewers.pop() ?? (await createSceneViewer(preview));
    const preparedScene = await prepareScene(preview, scene);
    await viewer.showScene(preparedScene, NARROW_TAMIL_VARIANT);
    reportsByScene.set(scene, {
      defects: await viewer.listDefects(),
      navigationState: await viewer.getNavigationState(),
    });
    idleViewers.push(viewer);
  }
  return reportsByScene.get(scene);
};

/** Returns the states of the focused navigators, from the root stack to the innermost tabs. */
const listFocusedNavigators = state =>
  state
    ? [state, ...listFocusedNavigators(state.routes[state.index].state)]
    : [];

test.concurrent.each(SCENES)(
  '$name has no layout defect in Tamil at 320 dp',
  async scene => {
    const { defects } = await inspectScene(scene);

    expect(defects).toEqual([]);
  },
);

test(
  'every registered route has a scene',
  async () => {
    const navigators = [];
    for (const scene of SCENES) {
      const { navigationState } = await inspectScene(scene);
      navigators.push(...listFocusedNavigators(navigationState));
    }

    const shownNames = navigators.map(
      ({ routes, index }) => routes[index].name,
    );
    const registeredNames = navigators.flatMap(({ routeNames }) => routeNames);

    expect(new Set(shownNames)).toEqual(new Set(registeredNames));
  },
  ALL_SCENES_TIMEOUT_MS,
);
