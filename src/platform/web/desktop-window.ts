import type { DesktopNotification, DesktopWindow } from '../desktop-window';
import { onFileDragChange, onFiles, onKeyDown } from './window-events';

function showNotification({
  tag,
  title,
  body,
  onClick,
}: DesktopNotification): () => void {
  if (Notification.permission !== 'granted') {
    return () => undefined;
  }

  const notification = new Notification(title, {
    tag,
    body,
    icon: '/favicon.ico',
  });
  notification.addEventListener('click', () => {
    window.focus();
    notification.close();
    onClick();
  });

  return () => notification.close();
}

export function createWebDesktopWindow(): DesktopWindow {
  const isMacOs = navigator.userAgent.includes('Macintosh');

  return {
    isMacOs,
    hasFocus: () => document.hasFocus(),
    setTitle(title) {
      document.title = title;
    },
    onKeyDown: (listener) => onKeyDown(isMacOs, listener),
    onFiles,
    onFileDragChange,
    showNotification,
  };
}
