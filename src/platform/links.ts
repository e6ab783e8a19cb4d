import type { Unsubscribe } from '@/utils/emitter';

export interface Links {
  /** Opens `url` outside the app. */
  openUrl(url: string): Promise<void>;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
  /** Returns the deep link that launched the app, if any. */
  getInitialUrl(): Promise<string | null>;
  /** Reports deep links that arrive while the app is running. */
  onUrl(listener: (url: string) => void): Unsubscribe;
}
