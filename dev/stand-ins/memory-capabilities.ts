import type { AppStateMonitor } from '@/platform/app-state';
import type { Clipboard } from '@/platform/clipboard';
import type { Contact, Contacts } from '@/platform/contacts';
import type { Links } from '@/platform/links';
import type { NetworkMonitor } from '@/platform/network';
import type { NotificationData, Notifications } from '@/platform/notifications';
import { createEmitter } from '@/utils/emitter';
import { createObservableValue } from '@/utils/observable-value';

export interface MemoryAppState extends AppStateMonitor {
  setForeground(isForeground: boolean): void;
}

export function createMemoryAppState(): MemoryAppState {
  const { get, set, subscribe } = createObservableValue(true);
  return { isForeground: get, setForeground: set, subscribe };
}

export interface MemoryNetwork extends NetworkMonitor {
  setOnline(isOnline: boolean): void;
}

export function createMemoryNetwork(): MemoryNetwork {
  const { get, set, subscribe } = createObservableValue(true);
  return { isOnline: get, setOnline: set, subscribe };
}

export interface MemoryClipboard extends Clipboard {
  text: string;
}

export function createMemoryClipboard(): MemoryClipboard {
  const clipboard: MemoryClipboard = {
    text: '',
    async copyText(text) {
      clipboard.text = text;
    },
  };
  return clipboard;
}

export interface MemoryContacts extends Contacts {
  setContacts(contacts: Contact[]): void;
}

export function createMemoryContacts(): MemoryContacts {
  const { get, set } = createObservableValue<Contact[]>([]);
  return { listContacts: async () => get(), setContacts: set };
}

export interface MemoryLinks extends Links {
  initialUrl: string | null;
  openedUrls: string[];
  settingsOpenCount: number;
  simulateUrl(url: string): void;
}

export function createMemoryLinks(): MemoryLinks {
  const urls = createEmitter<string>();
  const links: MemoryLinks = {
    initialUrl: null,
    openedUrls: [],
    settingsOpenCount: 0,
    async openUrl(url) {
      links.openedUrls.push(url);
    },
    async openSettings() {
      links.settingsOpenCount += 1;
    },
    getInitialUrl: async () => links.initialUrl,
    onUrl: urls.subscribe,
    simulateUrl: urls.emit,
  };
  return links;
}

export interface MemoryNotifications extends Notifications {
  launchTap: NotificationData | null;
  presented: NotificationData[];
  setPushToken(pushToken: string): void;
  simulateTap(data: NotificationData): void;
}

export function createMemoryNotifications(): MemoryNotifications {
  const pushToken = createObservableValue(`push-${crypto.randomUUID()}`);
  const taps = createEmitter<NotificationData>();
  const notifications: MemoryNotifications = {
    launchTap: null,
    presented: [],
    getPushToken: async () => pushToken.get(),
    onPushTokenChange: pushToken.subscribe,
    setPushToken: pushToken.set,
    takeLaunchTap() {
      const { launchTap } = notifications;
      notifications.launchTap = null;
      return launchTap;
    },
    onTap: taps.subscribe,
    simulateTap: taps.emit,
    async dismiss(shouldDismiss) {
      notifications.presented = notifications.presented.filter(
        (data) => !shouldDismiss(data),
      );
    },
  };
  return notifications;
}
