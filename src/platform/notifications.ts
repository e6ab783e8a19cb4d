import type { Unsubscribe } from '@/utils/emitter';

/** The `data` object of a push payload. */
export type NotificationData = Record<string, unknown>;

export interface Notifications {
  /** Returns the APNs or FCM token, or `null` on a device without push. */
  getPushToken(): Promise<string | null>;
  onPushTokenChange(listener: (pushToken: string) => void): Unsubscribe;
  /** Returns the notification whose tap launched the app, at most once. */
  takeLaunchTap(): NotificationData | null;
  onTap(listener: (data: NotificationData) => void): Unsubscribe;
  /** Removes the notifications that the system shows and `shouldDismiss` selects. */
  dismiss(shouldDismiss: (data: NotificationData) => boolean): Promise<void>;
}
