import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import {
  colors,
  getFontStyle,
  getMaxFontScale,
  radii,
  spacing,
  TOUCH_TARGET_SIZE,
} from '../../constants';
import { AppText } from './AppText';

export const getInputFrameStyle = ({ isInvalid, isFocused }) => [
  styles.frame,
  isFocused && styles.focused,
  isInvalid && styles.invalid,
  isInvalid && isFocused && styles.invalidFocused,
];

export const Input = ({
  value,
  prefix,
  leading,
  trailing,
  isInvalid,
  onBlur,
  ...props
}) => {
  const [isFocused, setIsFocused] = useState(false);
  const { fontFamily, fontSize } = getFontStyle(
    value || props.placeholder,
    'input',
  );

  const handleBlur = () => {
    setIsFocused(false);
    onBlur?.();
  };

  return (
    <View style={getInputFrameStyle({ isInvalid, isFocused })}>
      {leading}
      {prefix ? (
        <AppText
          variant="input"
          color={colors.textSecondary}
          style={styles.prefix}
        >
          {prefix}
        </AppText>
      ) : null}
      <TextInput
        value={value}
        maxFontSizeMultiplier={getMaxFontScale('input')}
        placeholderTextColor={colors.textSecondary}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        style={[
          styles.input,
          props.multiline && styles.multiline,
          { fontFamily, fontSize },
        ]}
        {...props}
      />
      {trailing}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: TOUCH_TARGET_SIZE + 2,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.control,
    backgroundColor: colors.white,
  },
  focused: { borderColor: colors.teal, boxShadow: `0 0 0 1px ${colors.teal}` },
  invalid: { borderColor: colors.error },
  invalidFocused: { boxShadow: `0 0 0 1px ${colors.error}` },
  prefix: { flexShrink: 0 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 2 * TOUCH_TARGET_SIZE, textAlignVertical: 'top' },
});
