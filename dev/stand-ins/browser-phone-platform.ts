import { createSecureDeviceKeyStore } from '@/platform/device-key-store';
import type { Platform } from '@/platform/platform';
import type { SecureStore } from '@/platform/secure-store';
import { createWebKeyValueStore } from '@/platform/web/indexed-db-stores';
import { createWebMedia } from '@/platform/web/media';
import { createWebPlatform } from '@/platform/web/web-platform';

import { createMemoryNotifications } from './memory-capabilities';
import { PastedQrCamera } from './pasted-qr-camera';
import { createScriptedPermissions } from './scripted-permissions';

const KEY_PREFIX = 'stand-in:';

const presets = {
  get: (key: string) => localStorage.getItem(KEY_PREFIX + key),
  set: (key: string, value: string) =>
    localStorage.setItem(KEY_PREFIX + key, value),
  remove: (key: string) => localStorage.removeItem(KEY_PREFIX + key),
};

const secureStore: SecureStore = {
  get: async (key) => presets.get(`secure:${key}`),
  set: async (key, value) => presets.set(`secure:${key}`, value),
  remove: async (key) => presets.remove(`secure:${key}`),
};

/**
 * A phone in a browser tab. It shares no storage with the desktop on the same origin.
 *
 * Tests preset it through localStorage:
 * - `stand-in:contacts`: a JSON array of `Contact`
 * - `stand-in:permission:<name>`: the current status
 * - `stand-in:permission-answer:<name>`: the answer to the prompt
 * - `stand-in:secure:<key>`: a secure store value
 *
 * `stand-in:settings-opened` is set when the app opens the system settings.
 */
export function createBrowserPhonePlatform(): Platform {
  const webPlatform = createWebPlatform();

  return {
    ...webPlatform,
    device: { type: 'android', name: 'Browser phone' },
    contacts: {
      listContacts: async () => JSON.parse(presets.get('contacts') ?? '[]'),
    },
    deviceKeyStore: createSecureDeviceKeyStore(secureStore),
    keyValueStore: createWebKeyValueStore('ciranda-browser-phone'),
    links: {
      ...webPlatform.links,
      openSettings: async () => presets.set('settings-opened', 'true'),
    },
    media: createWebMedia('ciranda-browser-phone'),
    notifications: createMemoryNotifications(),
    permissions: createScriptedPermissions(presets),
    qrCamera: PastedQrCamera,
    secureStore,
  };
}
