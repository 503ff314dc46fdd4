import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { CAMERA_PROBLEM, CameraView, openCameraSettings, useCameraPermissions } from '../platform/camera';
import { RADIUS } from '../theme/tokens';
import { Notice } from './Notice';

const SETTINGS = {
  barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e', 'code128', 'code39', 'itf14', 'qr', 'datamatrix'],
};
const OUT_OF_SIGHT_MS = 1200;

function Viewfinder({ onScan }) {
  const [permission, ask] = useCameraPermissions({ request: true });
  const [hasFailed, setFailed] = useState(false);
  const lastSeen = useRef(new Map());

  // The camera reports a code for as long as it sees it, so it counts again only after leaving the picture.
  function see({ data }) {
    const isNew = Date.now() - (lastSeen.current.get(data) ?? 0) > OUT_OF_SIGHT_MS;
    lastSeen.current.set(data, Date.now());
    if (isNew) onScan(data);
  }

  if (hasFailed) return <Notice tone="warning">The camera could not be started.</Notice>;
  if (!permission?.granted) {
    const onPress = (permission?.canAskAgain === false && openCameraSettings) || ask;
    return (
      <Notice icon="camera-outline" action={{ label: 'Allow', onPress }}>
        Scanning needs your permission to use the camera.
      </Notice>
    );
  }
  return (
    <View style={styles.frame} accessibilityLabel="Camera">
      <CameraView
        style={StyleSheet.absoluteFill}
        facing="back"
        barcodeScannerSettings={SETTINGS}
        onBarcodeScanned={see}
        onMountError={() => setFailed(true)}
      />
    </View>
  );
}

export const BarcodeScanner = ({ onScan }) =>
  CAMERA_PROBLEM ? <Notice tone="warning">{CAMERA_PROBLEM}</Notice> : <Viewfinder onScan={onScan} />;

const styles = StyleSheet.create({ frame: { height: 160, borderRadius: RADIUS.card, overflow: 'hidden' } });
