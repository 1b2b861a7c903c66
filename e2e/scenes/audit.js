import { signInToNewShop } from '../support/sceneData.js';

const openCategory =
  category =>
  async ({ navigateTo, pressRadio, t }) => {
    await navigateTo('AuditLog');
    await pressRadio(t(`audit.categories.${category}`));
  };

export default [
  { name: 'audit-log', role: 'owner', openScreen: openCategory('all') },
  { name: 'audit-log-shop', role: 'owner', openScreen: openCategory('shop') },
  {
    name: 'audit-log-empty',
    prepareData: signInToNewShop,
    openScreen: openCategory('corrections'),
  },
];
