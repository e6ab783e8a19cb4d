import {
  addNotificationResponseReceivedListener,
  addPushTokenListener,
  clearLastNotificationResponse,
  dismissNotificationAsync,
  getDevicePushTokenAsync,
  getLastNotificationResponse,
  getPresentedNotificationsAsync,
  type NotificationResponse,
} from 'expo-notifications';

import type { NotificationData, Notifications } from '../notifications';

/** Clears the response, which expo-notifications would report again at the next read. */
function consumeResponse(response: NotificationResponse): NotificationData {
  clearLastNotificationResponse();
  return response.notification.request.content.data ?? {};
}

export const nativeNotifications: Notifications = {
  async getPushToken() {
    const { data } = await getDevicePushTokenAsync();
    return data;
  },
  onPushTokenChange(listener) {
    const subscription = addPushTokenListener(({ data }) => listener(data));
    return () => subscription.remove();
  },
  takeLaunchTap() {
    const response = getLastNotificationResponse();
    return response && consumeResponse(response);
  },
  onTap(listener) {
    const subscription = addNotificationResponseReceivedListener((response) => {
      listener(consumeResponse(response));
    });
    return () => subscription.remove();
  },
  async dismiss(shouldDismiss) {
    for (const { request } of await getPresentedNotificationsAsync()) {
      if (shouldDismiss(request.content.data ?? {})) {
        await dismissNotificationAsync(request.identifier);
      }
    }
  },
};
