import { useWindowDimensions } from 'react-native';
import { colors, getFontStyle, spacing } from '../../constants';

const { fontFamily, fontSize } = getFontStyle('', 'caption');

/** The `theme` of a react-native-chart-kit/v2 chart. Its font has no Tamil glyphs. */
export const chartTheme = {
  background: colors.white,
  plotBackground: colors.white,
  grid: colors.border,
  axis: colors.border,
  text: colors.text,
  mutedText: colors.textSecondary,
  series: [colors.tealLight],
  typography: { fontFamily, axisLabelSize: fontSize },
};

/** Returns the content width of a Card on a Screen. Both have spacing.lg on each side. */
export const useChartWidth = () => useWindowDimensions().width - 4 * spacing.lg;
