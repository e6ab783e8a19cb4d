import * as Contacts from 'expo-contacts';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { nativePermissions } from './permissions';

jest.mock('expo-camera', () => ({}));
jest.mock('expo-contacts', () => ({
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  requestPermissionsAsync: async () => ({ granted: true }),
  setNotificationChannelAsync: jest.fn(),
}));

it.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('reads %j as %s', async (response, expectedStatus) => {
  Contacts.getPermissionsAsync.mockResolvedValue(response);

  expect(await nativePermissions.getStatus('contacts')).toBe(expectedStatus);
});

it('reports a refusal as denied even when the system would ask again', async () => {
  Contacts.requestPermissionsAsync.mockResolvedValue({
    granted: false,
    canAskAgain: true,
  });

  expect(await nativePermissions.request('contacts')).toBe('denied');
});

it('creates a notification channel on Android only', async () => {
  await nativePermissions.request('notifications');

  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(
    Platform.OS === 'android' ? 1 : 0,
  );
});
