import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from '@/components/ui/action-sheet';
import { showErrorToast, showToast } from '@/components/ui/toast';
import { useAppNavigation } from '@/hooks/app/use-app-navigation';
import { usePlatform } from '@/hooks/app/use-platform';
import { useMessageActions } from '@/hooks/messaging/use-message-actions';
import type { ChatMessage } from '@/services/messaging/view-models';

import { getMessageText, getSenderName } from '../message-summary';
import { getMessageCapabilities } from './message-capabilities';
import { MessageQuote } from './message-quote';
import { ReactionPicker } from './reaction-picker';

interface Props {
  message: ChatMessage;
  canSend: boolean;
  onReply: () => void;
  onEdit: () => void;
  /** Asks for confirmation. */
  onDelete: () => void;
  onReport: () => void;
  onClose: () => void;
}

export function MessageActionsSheet({
  message,
  canSend,
  onReply,
  onEdit,
  onDelete,
  onReport,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { clipboard, haptics } = usePlatform();
  const { id: messageId, conversationId } = message;
  const messageActions = useMessageActions(conversationId);
  const capabilities = getMessageCapabilities(message, canSend);

  function copyText(): void {
    clipboard
      .copyText(getMessageText(message.body) ?? '')
      .then(() => showToast(t('conversation.actions.copied')), showErrorToast);
  }

  function selectReaction(emoji: string | null): void {
    haptics.play('light');
    messageActions.setReaction(messageId, emoji);
    onClose();
  }

  const actions: (SheetAction | false)[] = [
    capabilities.canRetry && {
      label: t('common.retry'),
      icon: 'refresh',
      onPress: () => messageActions.retryMessage(messageId),
    },
    capabilities.canRespond && {
      label: t('conversation.actions.reply'),
      icon: 'arrow-undo-outline',
      onPress: onReply,
    },
    capabilities.canCopy && {
      label: t('conversation.actions.copy'),
      icon: 'copy-outline',
      onPress: copyText,
    },
    capabilities.canEdit && {
      label: t('common.edit'),
      icon: 'pencil-outline',
      onPress: onEdit,
    },
    capabilities.canShowInfo && {
      label: t('conversation.actions.info'),
      icon: 'information-circle-outline',
      onPress: () =>
        navigation.navigate('MessageInfo', { conversationId, messageId }),
    },
    capabilities.canDiscard && {
      label: t('conversation.actions.discard'),
      icon: 'trash-outline',
      destructive: true,
      onPress: () => messageActions.deleteMessage(messageId),
    },
    capabilities.canDelete && {
      label: t('conversation.actions.deleteForEveryone'),
      icon: 'trash-outline',
      destructive: true,
      onPress: onDelete,
    },
    capabilities.canReport && {
      label: t('reports.action'),
      icon: 'flag-outline',
      destructive: true,
      onPress: onReport,
    },
  ];
  const ownReaction = message.reactions.find(({ isOwn }) => isOwn);

  return (
    <ActionSheet
      visible
      title={t('conversation.actions.title')}
      actions={actions.filter((action) => action !== false)}
      onClose={onClose}
    >
      <MessageQuote
        title={getSenderName(message)}
        body={message.body}
        parent="screen"
      />
      {capabilities.canRespond && (
        <ReactionPicker
          selectedEmoji={ownReaction?.emoji ?? null}
          onSelect={selectReaction}
        />
      )}
    </ActionSheet>
  );
}
