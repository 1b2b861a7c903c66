import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { AppText, Caption, Card, Column } from '../../../components/common';
import { colors, radii, spacing } from '../../../constants';
import { cacheDesign } from '../../../features/catalogue/catalogueApi';
import { ASPECT_RATIOS, summarizeDesign } from '../designDisplay';
import { DesignCover } from './DesignCover';
import { FavouriteButton } from './FavouriteButton';

// A tile is half the screen's width.
const MAX_TITLE_FONT_SCALE = 1.5;

/** A square tile for a grid, or with isBanner a full-width card. */
export const DesignCard = ({ design, isBanner = false, showsShop = false }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const summary = summarizeDesign(design, t);

  const openDesign = () => {
    dispatch(cacheDesign(design));
    navigation.navigate('DesignDetail', { designId: design.id });
  };

  return (
    <View style={styles.container}>
      <Card onPress={openDesign} style={styles.card}>
        <DesignCover
          design={design}
          isThumbnail={!isBanner}
          style={[styles.cover, isBanner && styles.bannerCover]}
        />
        <Column style={styles.text}>
          <AppText
            variant={isBanner ? 'heading' : 'label'}
            maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
          >
            {design.title}
          </AppText>
          {summary ? (
            <AppText
              variant="caption"
              weight="semiBold"
              color={colors.goldText}
            >
              {summary}
            </AppText>
          ) : null}
          {showsShop && <Caption numberOfLines={2}>{design.shopName}</Caption>}
        </Column>
      </Card>
      {/* Outside the card, because VoiceOver cannot focus a button inside a button. */}
      <FavouriteButton design={design} style={styles.favouriteButton} />
    </View>
  );
};

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  card: { flexGrow: 1, gap: 0, padding: 0 },
  cover: {
    width: '100%',
    aspectRatio: ASPECT_RATIOS.arrival,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  bannerCover: { aspectRatio: ASPECT_RATIOS.offer },
  text: { padding: spacing.md },
  favouriteButton: { position: 'absolute', top: 0, right: 0 },
});
