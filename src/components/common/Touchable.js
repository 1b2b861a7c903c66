import { Pressable, StyleSheet } from 'react-native';
import { TOUCH_TARGET_SIZE } from '../../constants';

/** A Pressable with the minimum touch target and press feedback. onPress gets no event. */
export const Touchable = ({ style, disabled, onPress, ...props }) => (
  <Pressable
    role="button"
    disabled={disabled}
    onPress={() => onPress()}
    style={({ pressed }) => [
      styles.target,
      pressed && styles.pressed,
      disabled && styles.disabled,
      style,
    ]}
    {...props}
  />
);

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET_SIZE, minWidth: TOUCH_TARGET_SIZE },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.55 },
});
