import { useEffect } from 'react';

import type { QrCameraProps } from '@/platform/qr-camera';
import { createEmitter } from '@/utils/emitter';

export interface MemoryQrCamera {
  (props: QrCameraProps): null;
  scan(text: string): void;
  fail(): void;
}

export function createMemoryQrCamera(): MemoryQrCamera {
  const scans = createEmitter<string>();
  const failures = createEmitter<void>();

  function Camera({ onScan, onError }: QrCameraProps): null {
    useEffect(() => scans.subscribe(onScan), [onScan]);
    useEffect(() => failures.subscribe(onError), [onError]);

    return null;
  }

  return Object.assign(Camera, { scan: scans.emit, fail: failures.emit });
}
