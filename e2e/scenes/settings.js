export default [
  {
    name: 'settings',
    role: 'customer',
    openScreen: ({ pressTab, t }) => pressTab(t('common.tabs.settings')),
  },
  {
    name: 'settings-shop-menu',
    role: 'owner',
    openScreen: ({ pressTab, t }) => pressTab(t('common.tabs.shop')),
  },
  {
    name: 'settings-role-switcher',
    role: 'owner',
    openScreen: async ({ navigateTo, pressButton, t }) => {
      await navigateTo('Settings');
      await pressButton(t('settings.switchRole'));
    },
  },
];
