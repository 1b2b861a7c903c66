import { useTranslation } from 'react-i18next';
import { BottomTabs } from '../components/common/BottomTabs';
import { useUnreadCount } from '../features/notifications/useUnreadCount';
import { FavouritesScreen } from '../screens/Catalogue/FavouritesScreen';
import { CustomersScreen } from '../screens/Customers/CustomersScreen';
import { DashboardScreen } from '../screens/Dashboard/DashboardScreen';
import { HomeScreen } from '../screens/Home/HomeScreen';
import { NotificationsScreen } from '../screens/Notifications/NotificationsScreen';
import { VerifyQueueScreen } from '../screens/Payments/VerifyQueueScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { ShopMenuScreen } from '../screens/Settings/ShopMenuScreen';

export const CustomerTabs = () => {
  const { t } = useTranslation();
  const unreadCount = useUnreadCount();
  const tabs = [
    {
      name: 'HomeTab',
      component: HomeScreen,
      title: t('common.tabs.home'),
      icon: 'home',
    },
    {
      name: 'FavouritesTab',
      component: FavouritesScreen,
      title: t('common.tabs.favourites'),
      icon: 'heart',
    },
    {
      name: 'NotificationsTab',
      component: NotificationsScreen,
      title: t('common.tabs.notifications'),
      icon: 'bell',
      badgeCount: unreadCount,
    },
    {
      name: 'SettingsTab',
      component: SettingsScreen,
      title: t('common.tabs.settings'),
      icon: 'cog',
    },
  ];
  return <BottomTabs tabs={tabs} />;
};

export const StaffTabs = () => {
  const { t } = useTranslation();
  const tabs = [
    {
      name: 'DashboardTab',
      component: DashboardScreen,
      title: t('common.tabs.dashboard'),
      icon: 'view-dashboard',
    },
    {
      name: 'CustomersTab',
      component: CustomersScreen,
      title: t('common.tabs.customers'),
      icon: 'account-group',
    },
    {
      name: 'VerifyTab',
      component: VerifyQueueScreen,
      title: t('common.tabs.verify'),
      icon: 'check-decagram',
    },
    {
      name: 'ShopTab',
      component: ShopMenuScreen,
      title: t('common.tabs.shop'),
      icon: 'storefront',
    },
  ];
  return <BottomTabs tabs={tabs} />;
};
