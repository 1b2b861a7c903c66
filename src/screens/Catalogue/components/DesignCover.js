import { StyleSheet, View } from 'react-native';
import { Icon, RemoteImage } from '../../../components/common';
import { colors } from '../../../constants';
import { KIND_ICONS } from '../designDisplay';

/** The design's first image, or the icon of its kind if it has none. */
export const DesignCover = ({ design, isThumbnail, style }) => (
  <View aria-hidden style={[styles.cover, style]}>
    <Icon name={KIND_ICONS[design.kind]} size={44} color={colors.gold} />
    {design.imageUrls.length > 0 && (
      <RemoteImage
        url={design.imageUrls[0]}
        isThumbnail={isThumbnail}
        style={StyleSheet.absoluteFill}
      />
    )}
  </View>
);

const styles = StyleSheet.create({
  cover: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.teal,
  },
});
