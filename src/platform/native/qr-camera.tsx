import { type BarcodeSettings, CameraView } from 'expo-camera';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { QrCameraProps } from '../qr-camera';

const SCANNER_SETTINGS: BarcodeSettings = { barcodeTypes: ['qr'] };

export function NativeQrCamera({
  isTorchOn,
  onScan,
  onError,
}: QrCameraProps): ReactElement {
  return (
    <CameraView
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={SCANNER_SETTINGS}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={() => onError()}
      style={StyleSheet.absoluteFill}
    />
  );
}
