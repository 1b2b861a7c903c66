import { useTranslation } from 'react-i18next';
import { QueryLoader } from '../../components/common';
import { BottomTabs } from '../../components/common/BottomTabs';
import { Header } from '../../components/common/Header';
import { useGetShopQuery } from '../../features/savings/savingsApi';
import { DesignsTab } from '../Catalogue/components/DesignsTab';
import { SchemesTab } from './components/SchemesTab';

const ShopTabs = ({ shop, query }) => {
  const { t } = useTranslation();
  const tabs = [
    {
      name: 'SchemesTab',
      title: t('shops.page.schemes'),
      icon: 'piggy-bank',
      renderContent: () => <SchemesTab shop={shop} query={query} />,
    },
    {
      name: 'ArrivalsTab',
      title: t('catalogue.arrival.tab'),
      icon: 'star-four-points',
      renderContent: () => <DesignsTab shop={shop} kind="arrival" />,
    },
    {
      name: 'OffersTab',
      title: t('catalogue.offer.tab'),
      icon: 'tag',
      renderContent: () => <DesignsTab shop={shop} kind="offer" />,
    },
  ];
  return (
    <>
      <Header title={shop.name} />
      <BottomTabs tabs={tabs} backBehavior="none" />
    </>
  );
};

export const ShopScreen = ({ route }) => {
  const { t } = useTranslation();
  const query = useGetShopQuery(route.params.shopId);
  return (
    <QueryLoader query={query} title={t('savings.shop')}>
      {shop => <ShopTabs shop={shop} query={query} />}
    </QueryLoader>
  );
};
