import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../constants';

/** gap is a key of spacing. spread moves the children apart; wrap lets them break onto new lines. */
export const Row = ({
  gap = 'md',
  spread = false,
  wrap = false,
  style,
  ...props
}) => (
  <View
    style={[
      styles.row,
      { columnGap: spacing[gap] },
      spread && styles.spread,
      wrap && styles.wrap,
      style,
    ]}
    {...props}
  />
);

/** With fill, the column takes the free width of a Row. */
export const Column = ({ gap, fill = false, style, ...props }) => (
  <View
    style={[{ gap: spacing[gap] }, fill && styles.fill, style]}
    {...props}
  />
);

export const Divider = () => <View style={styles.divider} />;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap', rowGap: spacing.sm },
  fill: { flex: 1 },
  divider: { height: StyleSheet.hairlineWidth, backgroundColor: colors.border },
});
