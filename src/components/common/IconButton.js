import { StyleSheet } from 'react-native';
import { colors, radii } from '../../constants';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  plain: { color: colors.teal },
  header: { color: colors.white },
  tint: {
    color: colors.teal,
    backgroundColor: colors.tealTint,
    borderRadius: radii.pill,
  },
  outline: {
    color: colors.teal,
    borderColor: colors.teal,
    borderWidth: 1,
    borderRadius: radii.control,
    backgroundColor: colors.white,
  },
};

/** label is the accessibility label. */
export const IconButton = ({
  icon,
  label,
  variant = 'plain',
  style,
  children,
  ...props
}) => {
  const { color, ...surfaceStyle } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, surfaceStyle, style]}
      {...props}
    >
      <Icon name={icon} size={24} color={color} />
      {children}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
