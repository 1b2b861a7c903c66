import { formatDate, formatGrams } from '@ponthuli/domain/format.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ShopContactButtons } from '../../components/cards/ShopContactButtons';
import {
  AppText,
  Card,
  DetailRow,
  Notice,
  QueryScreen,
  Row,
} from '../../components/common';
import { radii } from '../../constants';
import { useGetDesignQuery } from '../../features/catalogue/catalogueApi';
import { useLocale } from '../../hooks/useLocale';
import { DesignCover } from './components/DesignCover';
import { FavouriteButton } from './components/FavouriteButton';
import { ImagePager } from './components/ImagePager';
import { ASPECT_RATIOS } from './designDisplay';

const DETAIL_FIELDS = [
  { field: 'weightG', label: 'catalogue.weight', formatValue: formatGrams },
  { field: 'purity', label: 'catalogue.purity', formatValue: String },
  { field: 'validFrom', label: 'catalogue.validFrom', formatValue: formatDate },
  { field: 'validTo', label: 'catalogue.validTo', formatValue: formatDate },
];

const DesignDetails = ({ design }) => {
  const { t } = useTranslation();
  const locale = useLocale();
  return (
    <Card>
      <Row spread>
        <AppText role="heading" variant="title">
          {design.title}
        </AppText>
        <FavouriteButton design={design} size={46} />
      </Row>
      {DETAIL_FIELDS.filter(({ field }) => design[field]).map(
        ({ field, label, formatValue }) => (
          <DetailRow
            key={field}
            label={t(label)}
            value={formatValue(design[field], locale)}
          />
        ),
      )}
      {design.priceNote && (
        <Notice tone="gold" icon="tag-outline" message={design.priceNote} />
      )}
    </Card>
  );
};

export const DesignDetailScreen = ({ route }) => {
  const { t } = useTranslation();
  const query = useGetDesignQuery(route.params.designId);

  const renderContactButtons = ({ shopPhone, title }) =>
    shopPhone && (
      <ShopContactButtons
        shop={{ phone: shopPhone }}
        message={t('catalogue.enquiry', { title })}
      />
    );

  return (
    <QueryScreen
      query={query}
      title={query.currentData?.shopName ?? t('catalogue.design')}
      renderFooter={renderContactButtons}
    >
      {design => (
        <>
          {design.imageUrls.length > 0 ? (
            <ImagePager
              urls={design.imageUrls}
              initialAspectRatio={ASPECT_RATIOS[design.kind]}
            />
          ) : (
            <DesignCover design={design} style={styles.cover} />
          )}
          <DesignDetails design={design} />
        </>
      )}
    </QueryScreen>
  );
};

const styles = StyleSheet.create({
  cover: { aspectRatio: ASPECT_RATIOS.offer, borderRadius: radii.hero },
});
