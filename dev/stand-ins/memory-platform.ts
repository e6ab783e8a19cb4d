import { createSecureDeviceKeyStore } from '@/platform/device-key-store';
import type { DeviceDescription, Platform } from '@/platform/platform';

import { createMemoryCallAudio, createMemoryWebRtc } from './memory-calls';
import {
  createMemoryAppState,
  createMemoryClipboard,
  createMemoryContacts,
  createMemoryLinks,
  createMemoryNetwork,
  createMemoryNotifications,
} from './memory-capabilities';
import { createMemoryMedia } from './memory-media';
import { createMemoryQrCamera } from './memory-qr-camera';
import {
  createMemoryKeyValueStore,
  createMemorySecureStore,
} from './memory-stores';
import { createScriptedPermissions } from './scripted-permissions';

export type MemoryPlatform = ReturnType<typeof createMemoryPlatform>;

/** A phone for Jest and Node. The return type is inferred so that it keeps each stand-in's controls. */
export function createMemoryPlatform(
  device: DeviceDescription = { type: 'android', name: 'Test phone' },
) {
  const secureStore = createMemorySecureStore();

  return {
    device,
    appState: createMemoryAppState(),
    callAudio: createMemoryCallAudio(),
    clipboard: createMemoryClipboard(),
    contacts: createMemoryContacts(),
    deviceKeyStore: createSecureDeviceKeyStore(secureStore),
    haptics: { play: () => undefined },
    keyValueStore: createMemoryKeyValueStore(),
    links: createMemoryLinks(),
    media: createMemoryMedia(),
    network: createMemoryNetwork(),
    notifications: createMemoryNotifications(),
    permissions: createScriptedPermissions(new Map()),
    qrCamera: createMemoryQrCamera(),
    secureStore,
    webRtc: createMemoryWebRtc(),
  } satisfies Platform;
}
