import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { GoldRateCard } from '../../../components/cards/GoldRateCard';
import { SchemeCard } from '../../../components/cards/SchemeCard';
import { ShopContactCard } from '../../../components/cards/ShopContactCard';
import { EmptyState, Notice, Screen } from '../../../components/common';
import { RemoveShopButton } from './RemoveShopButton';

export const SchemesTab = ({ shop, query }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Screen query={query}>
      {shop.archivedAt && (
        <Notice tone="warning" message={t('errors.SHOP_ARCHIVED')} />
      )}
      <GoldRateCard shopId={shop.id} goldRate={shop.goldRate} />
      {shop.schemes.map(scheme => (
        <SchemeCard
          key={scheme.id}
          scheme={scheme}
          onPress={() =>
            navigation.navigate('SchemeDetail', {
              shopId: shop.id,
              schemeId: scheme.id,
            })
          }
        />
      ))}
      {shop.schemes.length === 0 && !shop.archivedAt && (
        <EmptyState
          icon="piggy-bank-outline"
          title={t('shops.page.noSchemes')}
          message={t('shops.page.noSchemesHelp')}
          action={{
            variant: 'outline',
            label: t('shops.page.seeArrivals'),
            onPress: () => navigation.navigate('ArrivalsTab'),
          }}
        />
      )}
      <ShopContactCard shop={shop} message={t('shops.page.enquiry')} />
      <RemoveShopButton shop={shop} />
    </Screen>
  );
};
