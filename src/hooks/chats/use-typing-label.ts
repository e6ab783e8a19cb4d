import { useTranslation } from 'react-i18next';

import { useTypingUsers } from '@/hooks/messaging/use-typing-users';
import type { ChatDetails } from '@/services/messaging/view-models';

/** Returns null while nobody is typing in `chat`. */
export function useTypingLabel(chat: ChatDetails): string | null {
  const { t } = useTranslation();
  const typingUsers = useTypingUsers(chat.id);
  const [firstUser] = typingUsers;

  if (!firstUser) {
    return null;
  }

  if (chat.type === 'direct') {
    return t('chats.typing.direct');
  }

  return typingUsers.length === 1
    ? t('chats.typing.member', { name: firstUser.displayName })
    : t('chats.typing.members', { count: typingUsers.length });
}
