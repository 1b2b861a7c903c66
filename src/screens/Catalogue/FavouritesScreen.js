import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/common';
import { useGetFavouritesInfiniteQuery } from '../../features/catalogue/catalogueApi';
import { DesignGrid } from './components/DesignGrid';

/** A removed favourite stays until the next refresh, so a wrong tap can be undone. */
export const FavouritesScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const query = useGetFavouritesInfiniteQuery({});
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
            onPress: () => navigation.navigate('HomeTab'),
          },
        }}
      />
    </Screen>
  );
};
