import { prepareZXingModule } from 'barcode-detector';
import { Asset } from 'expo-asset';
import decoder from 'zxing-wasm/reader/zxing_reader.wasm';

export { CameraView, useCameraPermissions } from 'expo-camera';

// Left alone, the decoder is fetched from a CDN. As part of the build, it also works with no signal.
prepareZXingModule({ overrides: { locateFile: () => Asset.fromModule(decoder).uri } });

export const CAMERA_PROBLEM = window.isSecureContext
  ? null
  : 'A browser allows the camera only over HTTPS. Search, or use a keyboard-style scanner.';

export const openCameraSettings = null;
