import type { Unsubscribe } from '@/utils/emitter';

import type { PickedMedia } from './media';

export interface KeyCombination {
  /** A `KeyboardEvent.key` value, in lower case. */
  key: string;
  /** Command on macOS, and Control elsewhere. */
  hasPrimaryModifier?: boolean;
  hasAlt?: boolean;
  hasShift?: boolean;
}

export interface ReceivedFiles {
  media: PickedMedia[];
  /** The number of files that are neither images nor videos. */
  unsupportedCount: number;
}

export interface DesktopNotification {
  /** Replaces an earlier notification with the same tag. */
  tag: string;
  title: string;
  body: string;
  onClick: () => void;
}

/** `waiting`: another tab holds the lock. */
export type TabLockStatus = 'acquiring' | 'held' | 'waiting';

/** Only one tab runs the app, since tabs would overwrite each other's send queue and caches. */
export interface TabLock {
  getStatus(): TabLockStatus;
  subscribe(listener: () => void): Unsubscribe;
  /** Takes the lock from the tab that holds it. */
  takeOver(): void;
}

/** What only the desktop has. Its entry point supplies it beside the `Platform`. */
export interface DesktopWindow {
  isMacOs: boolean;
  hasFocus(): boolean;
  setTitle(title: string): void;
  /** Silent while a dialog is open. `listener` returns true if it has handled the keys. */
  onKeyDown(listener: (keys: KeyCombination) => boolean): Unsubscribe;
  /** Reports pasted and dropped files. Silent while a dialog is open. */
  onFiles(listener: (files: ReceivedFiles) => void): Unsubscribe;
  onFileDragChange(listener: (isDragging: boolean) => void): Unsubscribe;
  /** Does nothing without the permission. Returns a function that closes the notification. */
  showNotification(notification: DesktopNotification): () => void;
}
