import { setStringAsync } from 'expo-clipboard';
import { modelName } from 'expo-device';
import { Platform as ReactNativePlatform } from 'react-native';

import { createSecureDeviceKeyStore } from '../device-key-store';
import type { DeviceDescription, Platform } from '../platform';
import { createNativeAppState } from './app-state';
import { nativeCallAudio } from './call-audio';
import { nativeContacts } from './contacts';
import { nativeHaptics } from './haptics';
import { nativeKeyValueStore } from './key-value-store';
import { nativeLinks } from './links';
import { createNativeMedia } from './media';
import { createNativeNetwork } from './network';
import { nativeNotifications } from './notifications';
import { nativePermissions } from './permissions';
import { NativeQrCamera } from './qr-camera';
import { nativeSecureStore } from './secure-store';
import { nativeWebRtc } from './webrtc';

function describeDevice(): DeviceDescription {
  if (ReactNativePlatform.OS === 'ios') {
    return { type: 'ios', name: modelName ?? 'iPhone' };
  }
  return { type: 'android', name: modelName ?? 'Android' };
}

export function createNativePlatform(): Platform {
  return {
    device: describeDevice(),
    appState: createNativeAppState(),
    callAudio: nativeCallAudio,
    clipboard: {
      async copyText(text) {
        await setStringAsync(text);
      },
    },
    contacts: nativeContacts,
    deviceKeyStore: createSecureDeviceKeyStore(nativeSecureStore),
    haptics: nativeHaptics,
    keyValueStore: nativeKeyValueStore,
    links: nativeLinks,
    media: createNativeMedia(),
    network: createNativeNetwork(),
    notifications: nativeNotifications,
    permissions: nativePermissions,
    qrCamera: NativeQrCamera,
    secureStore: nativeSecureStore,
    webRtc: nativeWebRtc,
  };
}
