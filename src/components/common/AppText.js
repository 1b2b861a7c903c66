import { StyleSheet, Text } from 'react-native';
import { colors, getFontStyle, getMaxFontScale } from '../../constants';

export const AppText = ({
  variant = 'body',
  weight,
  color = colors.text,
  align,
  style,
  children,
  ...props
}) => (
  <Text
    maxFontSizeMultiplier={getMaxFontScale(variant)}
    style={[
      getFontStyle(String(children), variant, weight),
      styles.text,
      { color, textAlign: align },
      style,
    ]}
    {...props}
  >
    {children}
  </Text>
);

export const Caption = props => (
  <AppText variant="caption" color={colors.textSecondary} {...props} />
);

export const SectionHeading = props => (
  <AppText role="heading" variant="heading" {...props} />
);

const styles = StyleSheet.create({
  // Lets text inside a row wrap instead of overflowing.
  text: { flexShrink: 1, maxWidth: '100%' },
});
