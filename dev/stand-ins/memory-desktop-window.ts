import type {
  DesktopNotification,
  DesktopWindow,
  KeyCombination,
  ReceivedFiles,
} from '@/platform/desktop-window';
import { createEmitter } from '@/utils/emitter';

export interface MemoryDesktopWindow extends DesktopWindow {
  title: string;
  isFocused: boolean;
  /** The notifications that are showing, by tag. */
  notifications: Map<string, DesktopNotification>;
  pressKeys(keys: KeyCombination): void;
  dropFiles(files: ReceivedFiles): void;
}

export function createMemoryDesktopWindow(): MemoryDesktopWindow {
  const keys = createEmitter<KeyCombination>();
  const files = createEmitter<ReceivedFiles>();

  const desktopWindow: MemoryDesktopWindow = {
    title: '',
    isFocused: true,
    isMacOs: false,
    notifications: new Map(),
    pressKeys: keys.emit,
    dropFiles: files.emit,
    hasFocus: () => desktopWindow.isFocused,
    setTitle(title) {
      desktopWindow.title = title;
    },
    onKeyDown: keys.subscribe,
    onFiles: files.subscribe,
    onFileDragChange: () => () => undefined,
    showNotification(notification) {
      desktopWindow.notifications.set(notification.tag, notification);

      return () => desktopWindow.notifications.delete(notification.tag);
    },
  };

  return desktopWindow;
}
