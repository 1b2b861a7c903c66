import { StyleSheet, View } from 'react-native';
import { radii, spacing, tones } from '../../constants';
import { AppText } from './AppText';

/** Put it in a Row, where it takes the width of its label. */
export const Badge = ({ label, tone = 'neutral' }) => {
  const { color, backgroundColor } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      <AppText variant="caption" weight="semiBold" color={color}>
        {label}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs / 2,
    borderRadius: radii.card,
  },
});
