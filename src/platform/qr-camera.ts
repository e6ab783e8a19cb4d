import type { ComponentType } from 'react';

export interface QrCameraProps {
  isTorchOn: boolean;
  /** Called for every frame that shows a QR code. */
  onScan: (text: string) => void;
  /** Called when the camera cannot start. */
  onError: () => void;
}

/** The back camera's preview, filling its parent. It needs the camera permission. */
export type QrCamera = ComponentType<QrCameraProps>;
