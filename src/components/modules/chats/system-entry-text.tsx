import { useTranslation } from 'react-i18next';

import { useAccount } from '@/hooks/app/use-account';
import { useChatUser } from '@/hooks/messaging/use-chat-user';
import type { Schemas } from '@/services/api/types';
import type { ChatMessage } from '@/services/messaging/view-models';

import { getDisplayName } from './message-summary';

interface Props {
  message: ChatMessage;
  reference: Extract<Schemas['MessageReference'], { type: 'system' }>;
}

function useSubjectName(userId: string | undefined): string {
  const { t } = useTranslation();
  const account = useAccount();
  const user = useChatUser(userId ?? account.userId);

  return userId === account.userId
    ? t('conversation.system.you')
    : getDisplayName(user);
}

/** Names at most two of `userIds`, the current user first, and counts the rest. */
function useSubjectList(userIds: string[]): string {
  const { t } = useTranslation();
  const { userId } = useAccount();
  const [firstId, secondId] = [
    ...userIds.filter((id) => id === userId),
    ...userIds.filter((id) => id !== userId),
  ];
  const first = useSubjectName(firstId);
  const second = useSubjectName(secondId);

  if (userIds.length > 2) {
    const count = userIds.length - 1;

    return t('conversation.system.manyNames', { first, count });
  }

  return userIds.length === 2
    ? t('conversation.system.twoNames', { first, second })
    : first;
}

/** The sentence for a group change. Render it inside a `Text`. */
export function SystemEntryText({ message, reference }: Props): string {
  const { t } = useTranslation();
  const { userId } = useAccount();
  const subjects = useSubjectList(reference.userIds);
  const { event } = reference;

  if (event === 'admin_promoted') {
    return reference.userIds.includes(userId)
      ? t('conversation.system.admin_promoted_toYou')
      : t('conversation.system.admin_promoted', { subjects });
  }

  const actor = getDisplayName(message.sender);

  return message.isOwn
    ? t(`conversation.system.${event}_byYou`, { subjects })
    : t(`conversation.system.${event}`, { actor, subjects });
}
