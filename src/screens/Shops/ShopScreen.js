import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { GoldRateCard } from '../../components/cards/GoldRateCard';
import { QueryFallback, Screen } from '../../components/common';
import { Header } from '../../components/common/Header';
import { renderTabBar } from '../../components/common/TabBar';
import { useGetShopQuery } from '../../features/savings/savingsApi';
import { ShopDesignList } from '../Catalogue/components/ShopDesignList';
import { SchemesTab } from './components/SchemesTab';

const Tab = createBottomTabNavigator();
const SCREEN_OPTIONS = { headerShown: false };

const DesignsTab = ({ shop, kind }) => (
  <Screen isScrollable={false}>
    <ShopDesignList
      shopId={shop.id}
      kind={kind}
      header={<GoldRateCard shopId={shop.id} goldRate={shop.goldRate} />}
    />
  </Screen>
);

export const ShopScreen = ({ route }) => {
  const { t } = useTranslation();
  const query = useGetShopQuery(route.params.shopId);
  const shop = query.currentData;

  if (!shop) {
    return (
      <Screen title={t('savings.shop')}>
        <QueryFallback query={query} />
      </Screen>
    );
  }
  return (
    <>
      <Header title={shop.name} />
      <Tab.Navigator
        backBehavior="none"
        tabBar={renderTabBar}
        screenOptions={SCREEN_OPTIONS}
      >
        <Tab.Screen
          name="SchemesTab"
          options={{ title: t('shops.page.schemes'), icon: 'piggy-bank' }}
        >
          {() => <SchemesTab shop={shop} query={query} />}
        </Tab.Screen>
        <Tab.Screen
          name="ArrivalsTab"
          options={{
            title: t('shops.page.arrivals'),
            icon: 'star-four-points',
          }}
        >
          {() => <DesignsTab shop={shop} kind="arrival" />}
        </Tab.Screen>
        <Tab.Screen
          name="OffersTab"
          options={{ title: t('shops.page.offers'), icon: 'tag' }}
        >
          {() => <DesignsTab shop={shop} kind="offer" />}
        </Tab.Screen>
      </Tab.Navigator>
    </>
  );
};
