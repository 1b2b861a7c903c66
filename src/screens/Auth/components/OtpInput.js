import { OTP_LENGTH } from '@ponthuli/domain/schemas/auth.js';
import { StyleSheet, TextInput, View } from 'react-native';
import { AppText, Row } from '../../../components/common';
import { getInputFrameStyle } from '../../../components/common/Input';
import { colors } from '../../../constants';

/** Six boxes under one transparent TextInput, so paste and SMS autofill work. */
export const OtpInput = ({ label, value, onChange, isInvalid, editable }) => (
  <View>
    <Row gap="sm" aria-hidden>
      {Array.from({ length: OTP_LENGTH }, (_, index) => (
        <View
          key={index}
          style={[
            getInputFrameStyle({
              isInvalid,
              isFocused: editable && index === value.length,
            }),
            styles.box,
            !editable && styles.disabledBox,
          ]}
        >
          <AppText variant="display" maxFontSizeMultiplier={1.4}>
            {value[index]}
          </AppText>
        </View>
      ))}
    </Row>
    <TextInput
      aria-label={label}
      value={value}
      onChangeText={text =>
        onChange(text.replace(/\D/g, '').slice(0, OTP_LENGTH))
      }
      editable={editable}
      autoFocus
      caretHidden
      inputMode="numeric"
      autoComplete="one-time-code"
      style={[StyleSheet.absoluteFill, styles.input]}
    />
  </View>
);

const styles = StyleSheet.create({
  box: {
    flex: 1,
    justifyContent: 'center',
    minHeight: 56,
    paddingHorizontal: 0,
  },
  disabledBox: { backgroundColor: colors.border },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { color: colors.transparent, opacity: 0.02 },
});
