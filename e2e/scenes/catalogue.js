import { drawRing } from '../../dev/seed/illustrations/ornaments.js';
import { renderPiece } from '../../dev/seed/illustrations/renderIllustration.js';
import { fetchBody } from '../../dev/testing/apiClient.js';
import { signInAsNewUser, signInToNewShop } from '../support/sceneData.js';

const createDesignFinder =
  kind =>
  async ({ shop, customer }) => {
    const { items } = await fetchBody(
      customer.get('/designs', { shopId: shop.id, kind }),
    );
    return { design: items[0] };
  };

const openShopTab = async ({ navigateTo, pressTab, design, t }) => {
  await navigateTo('Shop', { shopId: design.shopId });
  await pressTab(t(`catalogue.${design.kind}.tab`));
};

const openDetail = ({ navigateTo, design }) =>
  navigateTo('DesignDetail', { designId: design.id });

const openFavourites = ({ pressTab, t }) =>
  pressTab(t('common.tabs.favourites'));

const openEditorList = async ({ navigateTo, pressRadio, design, t }) => {
  await navigateTo('CatalogueEditor');
  await pressRadio(t(`catalogue.${design.kind}.tab`));
};

const openEditor = ({ navigateTo, design }) =>
  navigateTo('DesignEditor', { design });

const uploadPhoto = async ({ page, navigateTo, pressButton, t }) => {
  await navigateTo('DesignEditor', { design: { kind: 'arrival' } });
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(t('catalogue.images.add')),
  ]);
  await fileChooser.setFiles({
    name: 'ring.jpg',
    mimeType: 'image/jpeg',
    buffer: await renderPiece({ drawPiece: drawRing, background: 'navy' }),
  });
  await page.getByLabel(t('catalogue.images.remove', { number: 1 })).waitFor();
};

const listKindScenes = kind =>
  [
    { name: 'list', role: 'customer', openScreen: openShopTab },
    { name: 'detail', role: 'customer', openScreen: openDetail },
    { name: 'editor-list', role: 'owner', openScreen: openEditorList },
    { name: 'editor-form', role: 'owner', openScreen: openEditor },
  ].map(scene => ({
    ...scene,
    name: `catalogue-${kind}-${scene.name}`,
    prepareData: createDesignFinder(kind),
  }));

export default [
  ...listKindScenes('arrival'),
  ...listKindScenes('offer'),
  { name: 'catalogue-upload', role: 'owner', openScreen: uploadPhoto },
  {
    name: 'catalogue-favourites',
    role: 'customer',
    openScreen: openFavourites,
  },
  {
    name: 'catalogue-favourites-empty',
    prepareData: signInAsNewUser,
    openScreen: openFavourites,
  },
  {
    name: 'catalogue-editor-empty',
    prepareData: signInToNewShop,
    openScreen: ({ navigateTo }) => navigateTo('CatalogueEditor'),
  },
  {
    name: 'catalogue-delete',
    role: 'owner',
    prepareData: createDesignFinder('arrival'),
    openScreen: async actions => {
      await openEditor(actions);
      await actions.pressButton(new RegExp(`^${actions.t('common.delete')}$`));
    },
  },
];
