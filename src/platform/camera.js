import { Linking } from 'react-native';

export { CameraView, useCameraPermissions } from 'expo-camera';

/** Why the camera cannot be used here, if it cannot. */
export const CAMERA_PROBLEM = null;

export const openCameraSettings = () => Linking.openSettings();
