module.exports = {
  dependencies: {
    // iOS decodes QR codes with AVFoundation. This package's ML Kit pod has no
    // arm64 simulator build, so linking it breaks the Simulator on Apple silicon.
    'react-native-vision-camera-barcode-scanner': {platforms: {ios: null}},
  },
};
