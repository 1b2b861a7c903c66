import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { renderTabBar } from '../components/common/TabBar';
import { useUnreadCount } from '../features/notifications/useUnreadCount';
import { FavouritesScreen } from '../screens/Catalogue/FavouritesScreen';
import { CustomersScreen } from '../screens/Customers/CustomersScreen';
import { DashboardScreen } from '../screens/Dashboard/DashboardScreen';
import { HomeScreen } from '../screens/Home/HomeScreen';
import { NotificationsScreen } from '../screens/Notifications/NotificationsScreen';
import { VerifyQueueScreen } from '../screens/Payments/VerifyQueueScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { ShopMenuScreen } from '../screens/Settings/ShopMenuScreen';

const Tab = createBottomTabNavigator();
const SCREEN_OPTIONS = { headerShown: false };

export const CustomerTabs = () => {
  const { t } = useTranslation();
  const unreadCount = useUnreadCount();
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={SCREEN_OPTIONS}>
      <Tab.Screen
        name="HomeTab"
        component={HomeScreen}
        options={{ title: t('common.tabs.home'), icon: 'home' }}
      />
      <Tab.Screen
        name="FavouritesTab"
        component={FavouritesScreen}
        options={{ title: t('common.tabs.favourites'), icon: 'heart' }}
      />
      <Tab.Screen
        name="NotificationsTab"
        component={NotificationsScreen}
        options={{
          title: t('common.tabs.notifications'),
          icon: 'bell',
          badgeCount: unreadCount,
        }}
      />
      <Tab.Screen
        name="SettingsTab"
        component={SettingsScreen}
        options={{ title: t('common.tabs.settings'), icon: 'cog' }}
      />
    </Tab.Navigator>
  );
};

export const StaffTabs = () => {
  const { t } = useTranslation();
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={SCREEN_OPTIONS}>
      <Tab.Screen
        name="DashboardTab"
        component={DashboardScreen}
        options={{ title: t('common.tabs.dashboard'), icon: 'view-dashboard' }}
      />
      <Tab.Screen
        name="CustomersTab"
        component={CustomersScreen}
        options={{ title: t('common.tabs.customers'), icon: 'account-group' }}
      />
      <Tab.Screen
        name="VerifyTab"
        component={VerifyQueueScreen}
        options={{ title: t('common.tabs.verify'), icon: 'check-decagram' }}
      />
      <Tab.Screen
        name="ShopTab"
        component={ShopMenuScreen}
        options={{ title: t('common.tabs.shop'), icon: 'storefront' }}
      />
    </Tab.Navigator>
  );
};
