import { useEffect, useEffectEvent, useState } from 'react';

import {
  getFirstName,
  summarizeMessageBody,
} from '@/components/modules/chats/message-summary';
import { useAccount } from '@/hooks/app/use-account';
import { useSocketEvent } from '@/hooks/app/use-socket-event';
import { useOpenChat } from '@/hooks/chats/use-open-chat';
import { useChatList } from '@/hooks/messaging/use-chat-list';
import { i18n } from '@/i18n/i18n';
import type {
  ChatMessage,
  ChatSummary,
} from '@/services/messaging/view-models';

import { useDesktopWindow } from './use-desktop-window';

/** Calls ring by themselves, and the other kinds are not messages to read. */
const NOTIFIED_KINDS = ['text', 'media', 'payment', 'split'];

function formatBody(chat: ChatSummary, { body, sender }: ChatMessage): string {
  const text =
    body.type === 'reference'
      ? i18n.t('desktop.notifications.newMessage')
      : summarizeMessageBody(body).text;

  return chat.type === 'group' ? `${getFirstName(sender)}: ${text}` : text;
}

/**
 * Shows one notification per chat for messages that arrive while the window is not
 * focused. It closes when the chat is read on any device, or the message is deleted.
 */
export function useMessageNotifications(): void {
  const { userId } = useAccount();
  const desktopWindow = useDesktopWindow();
  const { chats } = useChatList('all');
  const openChat = useOpenChat();
  // Both are keyed by conversation id. A message waits here until it is decrypted.
  const [pendingMessageIds] = useState(() => new Map<string, string>());
  const [closeFunctions] = useState(() => new Map<string, () => void>());

  useSocketEvent('message:new', ({ id, conversationId, kind, senderId }) => {
    if (senderId !== userId && NOTIFIED_KINDS.includes(kind)) {
      pendingMessageIds.set(conversationId, id);
    }
  });

  const updateNotification = useEffectEvent((chat: ChatSummary) => {
    const { id, lastMessage } = chat;

    if (chat.unreadCount === 0 || lastMessage?.body.type === 'deleted') {
      closeFunctions.get(id)?.();
      closeFunctions.delete(id);
      return;
    }
    if (!lastMessage || pendingMessageIds.get(id) !== lastMessage.id) {
      return;
    }

    pendingMessageIds.delete(id);
    if (desktopWindow && !desktopWindow.hasFocus() && !chat.isMuted) {
      // A replaced notification would make no sound.
      closeFunctions.get(id)?.();
      closeFunctions.set(
        id,
        desktopWindow.showNotification({
          tag: id,
          title: chat.title,
          body: formatBody(chat, lastMessage),
          onClick: () => openChat(id),
        }),
      );
    }
  });

  useEffect(() => {
    chats.forEach((chat) => updateNotification(chat));
  }, [chats]);

  useEffect(
    () => () => closeFunctions.forEach((close) => close()),
    [closeFunctions],
  );
}
