module.exports = {
  dependencies: {
    // iOS uses the system's scanner; see src/device/native/useQrOutput.ios.ts.
    'react-native-vision-camera-barcode-scanner': { platforms: { ios: null } },
  },
};
