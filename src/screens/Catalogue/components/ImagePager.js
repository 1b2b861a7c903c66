import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { Column, RemoteImage, Row } from '../../../components/common';
import { colors, radii, spacing } from '../../../constants';

const MAX_ASPECT_RATIO = 16 / 9;

const clampAspectRatio = ({ width, height }) =>
  Math.min(Math.max(width / height, 1 / MAX_ASPECT_RATIO), MAX_ASPECT_RATIO);

/** Takes the shape of the first image once it loads, so that a tall poster is readable. */
export const ImagePager = ({ urls, initialAspectRatio }) => {
  const { t } = useTranslation();
  const [pageIndex, setPageIndex] = useState(0);
  const [aspectRatio, setAspectRatio] = useState(initialAspectRatio);
  const width = useWindowDimensions().width - 2 * spacing.lg;

  const handleCoverLoad = ({ source }) =>
    setAspectRatio(clampAspectRatio(source));

  const handleScroll = ({ nativeEvent }) =>
    setPageIndex(Math.round(nativeEvent.contentOffset.x / width));

  return (
    <Column gap="sm">
      <View style={styles.frame}>
        <ScrollView
          horizontal
          pagingEnabled
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={16}
          onScroll={handleScroll}
        >
          {urls.map((url, index) => (
            <View
              key={url}
              accessible
              role="img"
              aria-label={t('catalogue.images.position', {
                number: index + 1,
                total: urls.length,
              })}
              style={{ width, height: width / aspectRatio }}
            >
              {/* The thumbnail shows until the full size has loaded over it. */}
              <RemoteImage
                url={url}
                isThumbnail
                onLoad={index === 0 ? handleCoverLoad : undefined}
                contentFit="contain"
                style={StyleSheet.absoluteFill}
              />
              <RemoteImage
                url={url}
                contentFit="contain"
                style={StyleSheet.absoluteFill}
              />
            </View>
          ))}
        </ScrollView>
      </View>
      {urls.length > 1 && (
        <Row aria-hidden gap="sm" style={styles.dots}>
          {urls.map((url, index) => (
            <View
              key={url}
              style={[styles.dot, index === pageIndex && styles.currentDot]}
            />
          ))}
        </Row>
      )}
    </Column>
  );
};

const styles = StyleSheet.create({
  frame: {
    overflow: 'hidden',
    borderRadius: radii.hero,
    backgroundColor: colors.tealDark,
  },
  dots: { justifyContent: 'center' },
  dot: {
    width: spacing.sm,
    height: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.inputBorder,
  },
  currentDot: { width: spacing.xl, backgroundColor: colors.teal },
});
