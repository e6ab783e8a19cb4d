import { Camera } from 'expo-camera';
import * as Contacts from 'expo-contacts';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { PermissionName, Permissions } from '../permissions';

/** Must equal `defaultChannel` of the expo-notifications plugin in app.json. */
const ANDROID_CHANNEL_ID = 'default';

interface SystemPermission {
  get(): Promise<{ granted: boolean; canAskAgain: boolean }>;
  request(): Promise<{ granted: boolean }>;
}

/** Android shows notifications only on a channel, whose importance enables banners. */
async function createAndroidChannel(): Promise<void> {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
      name: 'Ciranda',
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
}

const SYSTEM_PERMISSIONS: Record<PermissionName, SystemPermission> = {
  camera: {
    get: () => Camera.getCameraPermissionsAsync(),
    request: () => Camera.requestCameraPermissionsAsync(),
  },
  contacts: {
    get: () => Contacts.getPermissionsAsync(),
    request: () => Contacts.requestPermissionsAsync(),
  },
  microphone: {
    get: () => Camera.getMicrophonePermissionsAsync(),
    request: () => Camera.requestMicrophonePermissionsAsync(),
  },
  notifications: {
    // Before Android 13 the permission starts as granted and is never requested.
    get: () => createAndroidChannel().then(Notifications.getPermissionsAsync),
    async request() {
      await createAndroidChannel();
      return Notifications.requestPermissionsAsync();
    },
  },
};

export const nativePermissions: Permissions = {
  async getStatus(name) {
    const { granted, canAskAgain } = await SYSTEM_PERMISSIONS[name].get();
    if (granted) {
      return 'granted';
    }
    return canAskAgain ? 'undetermined' : 'denied';
  },
  async request(name) {
    const { granted } = await SYSTEM_PERMISSIONS[name].request();
    return granted ? 'granted' : 'denied';
  },
};
