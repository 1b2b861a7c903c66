import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/common';
import { useGetFavouritesInfiniteQuery } from '../../features/catalogue/catalogueApi';
import { useCachedShops } from '../../features/savings/savingsApi';
import { DesignGrid } from './components/DesignGrid';

/** A removed favourite stays until the next refresh, so a wrong tap can be undone. */
export const FavouritesScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const query = useGetFavouritesInfiniteQuery({});
  const shops = useCachedShops();

  const browseDesigns = () =>
    shops.length === 1
      ? navigation.navigate('Shop', {
          shopId: shops[0].id,
          screen: 'ArrivalsTab',
        })
      : navigation.navigate('HomeTab');

  return (
    <Screen
      title={t('common.tabs.favourites')}
      query={query}
      isScrollable={false}
    >
      <DesignGrid
        query={query}
        showsShop
        emptyState={{
          icon: 'heart-outline',
          title: t('catalogue.favourites.empty'),
          message: t('catalogue.favourites.emptyHelp'),
          action: {
            label: t('catalogue.favourites.browse'),
            onPress: browseDesigns,
          },
        }}
      />
    </Screen>
  );
};
