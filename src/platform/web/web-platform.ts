import type { Platform } from '../platform';
import { createWebAppState } from './app-state';
import { getBrowserName } from './browser-name';
import { webCallAudio } from './call-audio';
import {
  createWebDeviceKeyStore,
  createWebKeyValueStore,
  createWebSecureStore,
} from './indexed-db-stores';
import { webLinks } from './links';
import { createWebMedia } from './media';
import { createWebNetwork } from './network';
import { webNotifications } from './notifications';
import { webPermissions } from './permissions';
import { webWebRtc } from './webrtc';

export function createWebPlatform(): Platform {
  return {
    device: { type: 'desktop', name: getBrowserName(navigator.userAgent) },
    appState: createWebAppState(),
    callAudio: webCallAudio,
    clipboard: { copyText: (text) => navigator.clipboard.writeText(text) },
    // A desktop browser has no address book and no haptics.
    contacts: { listContacts: async () => [] },
    deviceKeyStore: createWebDeviceKeyStore(),
    haptics: { play: () => undefined },
    keyValueStore: createWebKeyValueStore('ciranda-data'),
    links: webLinks,
    media: createWebMedia('ciranda'),
    network: createWebNetwork(),
    notifications: webNotifications,
    permissions: webPermissions,
    qrCamera: null,
    secureStore: createWebSecureStore(),
    webRtc: webWebRtc,
  };
}
