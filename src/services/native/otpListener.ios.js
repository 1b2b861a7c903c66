// The iOS keyboard offers the code itself, and react-native-otp-verify throws on import here.
export const otpListener = { listenForOtp: () => () => {} };
