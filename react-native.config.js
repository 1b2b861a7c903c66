const ANDROID_ONLY = { platforms: { ios: null } };

module.exports = {
  dependencies: {
    // Its podspec has no source files.
    'react-native-otp-verify': ANDROID_ONLY,
    // Its ML Kit pod has no arm64 simulator slice. iOS decodes QR codes with AVFoundation.
    'react-native-vision-camera-barcode-scanner': ANDROID_ONLY,
  },
};
