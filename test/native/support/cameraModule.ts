export const cameraHardware = {backCamera: undefined};

export const qrCodeOutput = {setOnObjectsScannedCallback: jest.fn()};

/** The native factories of VisionCamera and its barcode scanner. */
export const cameraModule = {
  cameraPermissionStatus: 'not-determined',
  requestCameraPermission: jest.fn(),
  createDeviceFactory: async () => ({
    cameraDevices: [],
    getDefaultCamera: () => cameraHardware.backCamera,
    addOnCameraDevicesChangedListener: () => ({remove: jest.fn()}),
  }),
  createObjectOutput: () => qrCodeOutput,
  createBarcodeScannerOutput: jest.fn(),
};
