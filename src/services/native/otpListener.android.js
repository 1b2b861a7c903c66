import { OTP_LENGTH } from '@ponthuli/domain/schemas/auth.js';
import {
  addListener,
  getOtp as startSmsRetriever,
} from 'react-native-otp-verify';

const OTP_PATTERN = new RegExp(`\\b\\d{${OTP_LENGTH}}\\b`);

const listenForOtp = onCode => {
  // message is the SMS text, null, or "Timeout Error." after five minutes.
  const subscription = addListener(message => {
    const code = message?.match(OTP_PATTERN)?.[0];
    if (code) {
      onCode(code);
    }
  });
  // This rejects on a phone without Google Play services, where the user types the code.
  startSmsRetriever().catch(() => {});
  return () => subscription.remove();
};

export const otpListener = { listenForOtp };
