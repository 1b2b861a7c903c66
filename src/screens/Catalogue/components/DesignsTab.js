import { useTranslation } from 'react-i18next';
import { GoldRateCard } from '../../../components/cards/GoldRateCard';
import { PagedList, Screen } from '../../../components/common';
import { StaleDataBanner } from '../../../components/common/StaleDataBanner';
import { useGetDesignsInfiniteQuery } from '../../../features/catalogue/catalogueApi';
import { KIND_ICONS } from '../designDisplay';
import { DesignCard } from './DesignCard';
import { DesignGrid } from './DesignGrid';

const renderBanner = ({ item }) => <DesignCard design={item} isBanner />;

/** A shop's new arrivals or current offers, as customers see them. */
export const DesignsTab = ({ shop: { id: shopId, goldRate }, kind }) => {
  const { t } = useTranslation();
  const query = useGetDesignsInfiniteQuery({ shopId, kind });
  const emptyState = {
    icon: KIND_ICONS[kind],
    title: t(`catalogue.${kind}.empty`),
    message: t(`catalogue.${kind}.emptyHelp`),
    action: {
      label: t('catalogue.checkAgain'),
      variant: 'outline',
      isLoading: query.isFetching,
      onPress: query.refetch,
    },
  };
  const header = <GoldRateCard shopId={shopId} goldRate={goldRate} />;
  const listProps = { query, header, emptyState };

  // Screen gets no query, or each return from a design would refetch every loaded page.
  return (
    <Screen isScrollable={false}>
      <StaleDataBanner query={query} />
      {kind === 'offer' ? (
        <PagedList renderItem={renderBanner} {...listProps} />
      ) : (
        <DesignGrid {...listProps} />
      )}
    </Screen>
  );
};
