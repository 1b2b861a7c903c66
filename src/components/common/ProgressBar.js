import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../constants';

/** Decorative: show the figure as text beside it. fraction is from 0 to 1. */
export const ProgressBar = ({ fraction }) => (
  <View aria-hidden style={styles.track}>
    <View style={[styles.fill, { width: `${Math.min(fraction, 1) * 100}%` }]} />
  </View>
);

const styles = StyleSheet.create({
  track: {
    height: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  fill: {
    height: '100%',
    borderRadius: radii.pill,
    backgroundColor: colors.teal,
  },
});
