import type { AppStateMonitor } from './app-state';
import type { CallAudio, WebRtc } from './calls';
import type { Clipboard } from './clipboard';
import type { Contacts } from './contacts';
import type { DeviceKeyStore } from './device-key-store';
import type { Haptics } from './haptics';
import type { KeyValueStore } from './key-value-store';
import type { Links } from './links';
import type { MediaPlatform } from './media';
import type { NetworkMonitor } from './network';
import type { Notifications } from './notifications';
import type { Permissions } from './permissions';
import type { QrCamera } from './qr-camera';
import type { SecureStore } from './secure-store';

export interface DeviceDescription {
  type: 'ios' | 'android' | 'desktop';
  /** Shown in the account's device list. */
  name: string;
}

/** Every device capability that the app uses. The entry point supplies it. */
export interface Platform {
  device: DeviceDescription;
  appState: AppStateMonitor;
  callAudio: CallAudio;
  clipboard: Clipboard;
  contacts: Contacts;
  deviceKeyStore: DeviceKeyStore;
  haptics: Haptics;
  keyValueStore: KeyValueStore;
  links: Links;
  media: MediaPlatform;
  network: NetworkMonitor;
  notifications: Notifications;
  permissions: Permissions;
  /** Null on the desktop, which scans nothing. */
  qrCamera: QrCamera | null;
  secureStore: SecureStore;
  webRtc: WebRtc;
}
