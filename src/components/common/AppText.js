import { StyleSheet, Text } from 'react-native';
import { colors, getFontStyle } from '../../constants';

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

const styles = StyleSheet.create({
  // Lets text inside a row wrap instead of overflowing.
  text: { flexShrink: 1, maxWidth: '100%' },
});
