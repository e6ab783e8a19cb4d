import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useUnreadChatCount } from '@/hooks/messaging/use-unread-chat-count';

import { useDesktopWindow } from './use-desktop-window';

/** Shows the number of unread chats in the tab's title. */
export function useUnreadTitle(): void {
  const { t } = useTranslation();
  const desktopWindow = useDesktopWindow();
  const unreadCount = useUnreadChatCount();
  const appName = t('common.appName');

  useEffect(() => {
    desktopWindow?.setTitle(
      unreadCount > 0 ? `(${unreadCount}) ${appName}` : appName,
    );

    return () => desktopWindow?.setTitle(appName);
  }, [appName, desktopWindow, unreadCount]);
}
