import type { Notifications } from '../notifications';

/** The desktop receives events over its socket, and has no push token. */
export const webNotifications: Notifications = {
  getPushToken: async () => null,
  onPushTokenChange: () => () => undefined,
  takeLaunchTap: () => null,
  onTap: () => () => undefined,
  dismiss: async () => undefined,
};
