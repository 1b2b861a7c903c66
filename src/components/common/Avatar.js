import { getInitials } from '@ponthuli/domain/format.js';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../constants';
import { AppText } from './AppText';
import { Decoration } from './Decoration';
import { RemoteImage } from './RemoteImage';

export const Avatar = ({ name, imageUrl, size = 44 }) => (
  <Decoration>
    <View aria-hidden style={[styles.avatar, { width: size, height: size }]}>
      {imageUrl ? (
        <RemoteImage
          url={imageUrl}
          isThumbnail
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <AppText weight="bold" color={colors.teal} allowFontScaling={false}>
          {getInitials(name)}
        </AppText>
      )}
    </View>
  </Decoration>
);

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.tealTint,
  },
});
