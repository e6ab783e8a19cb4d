import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from '@/components/ui/action-sheet';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { showErrorToast } from '@/components/ui/toast';
import { useAppNavigation } from '@/hooks/app/use-app-navigation';
import { useOpenChat } from '@/hooks/chats/use-open-chat';
import {
  useOpenDirectChat,
  usePromoteMember,
  useRemoveMember,
} from '@/hooks/messaging/use-chat-mutations';
import { getErrorMessage } from '@/i18n/error-message';
import type { Schemas } from '@/services/api/types';

import { getFirstName } from '../message-summary';

type AdminAction = 'promote' | 'remove';

interface ConfirmationProps {
  conversationId: string;
  action: AdminAction;
  user: Schemas['UserSummary'];
  onClose: () => void;
}

function AdminActionSheet({
  conversationId,
  action,
  user,
  onClose,
}: ConfirmationProps): ReactElement {
  const { t } = useTranslation();
  const promoteMember = usePromoteMember(conversationId);
  const removeMember = useRemoveMember(conversationId);
  const mutation = action === 'promote' ? promoteMember : removeMember;

  return (
    <ConfirmSheet
      visible
      destructive={action === 'remove'}
      title={t(`chatInfo.group.${action}Title`, { name: user.displayName })}
      description={t(`chatInfo.group.${action}Description`)}
      confirmLabel={t(`chatInfo.group.${action}`)}
      loading={mutation.isPending}
      error={mutation.error ? getErrorMessage(mutation.error) : undefined}
      onConfirm={() => mutation.mutate(user.id, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}

interface Props {
  conversationId: string;
  /** The member whose actions are shown, or null to hide the sheet. */
  member: Schemas['ConversationMember'] | null;
  isAdmin: boolean;
  onClose: () => void;
}

/** The actions for one group member, and their confirmations. */
export function MemberSheet({
  conversationId,
  member,
  isAdmin,
  onClose,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openChat = useOpenChat();
  const directChat = useOpenDirectChat();
  const [confirmation, setConfirmation] = useState<Pick<
    ConfirmationProps,
    'action' | 'user'
  > | null>(null);

  if (confirmation) {
    return (
      <AdminActionSheet
        {...confirmation}
        conversationId={conversationId}
        onClose={() => setConfirmation(null)}
      />
    );
  }

  if (!member) {
    return null;
  }

  const { user, role } = member;
  const actions: (SheetAction | false)[] = [
    {
      label: t('chatInfo.group.message', { name: getFirstName(user) }),
      icon: 'chatbubble-outline',
      onPress: () =>
        directChat.mutate(user.id, {
          onSuccess: (directChatId) => openChat(directChatId),
          onError: (error) => showErrorToast(error),
        }),
    },
    {
      label: t('chatInfo.viewProfile'),
      icon: 'person-outline',
      onPress: () => navigation.navigate('UserProfile', { userId: user.id }),
    },
    {
      label: t('chatInfo.safetyNumber.title'),
      icon: 'shield-checkmark-outline',
      onPress: () => navigation.navigate('SafetyNumber', { user }),
    },
    isAdmin &&
      role !== 'admin' && {
        label: t('chatInfo.group.promote'),
        icon: 'key-outline',
        onPress: () => setConfirmation({ action: 'promote', user }),
      },
    isAdmin && {
      label: t('chatInfo.group.remove'),
      icon: 'person-remove-outline',
      destructive: true,
      onPress: () => setConfirmation({ action: 'remove', user }),
    },
  ];

  return (
    <ActionSheet
      visible
      title={user.displayName}
      actions={actions.filter((action) => action !== false)}
      onClose={onClose}
    />
  );
}
