import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MediaViewer } from '@/components/modules/media/media-viewer';
import { ReportSheet } from '@/components/modules/reports/report-sheet';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { useMessageActions } from '@/hooks/messaging/use-message-actions';
import type { ChatMessage } from '@/services/messaging/view-models';

import { getMessageText, getSenderName } from '../message-summary';
import { MessageActionsSheet } from '../message/message-actions-sheet';
import { ReactionsSheet } from '../message/reactions-sheet';

export type Overlay = { messageId: string } & (
  | { type: 'actions' | 'reactions' | 'delete' | 'report' }
  | { type: 'viewer'; index: number }
);

interface Props {
  overlay: Overlay;
  message: ChatMessage;
  canSend: boolean;
  onReply: (message: ChatMessage) => void;
  onEdit: (message: ChatMessage) => void;
  onChange: (overlay: Overlay | null) => void;
}

/** The sheet or viewer that is open for one message. */
export function MessageOverlay({
  overlay,
  message,
  canSend,
  onReply,
  onEdit,
  onChange,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const { deleteMessage } = useMessageActions(message.conversationId);
  const { body } = message;

  function closeOverlay(): void {
    onChange(null);
  }

  function confirmDeletion(): void {
    deleteMessage(message.id);
    closeOverlay();
  }

  switch (overlay.type) {
    case 'actions':
      return (
        <MessageActionsSheet
          message={message}
          canSend={canSend}
          onReply={() => onReply(message)}
          onEdit={() => onEdit(message)}
          onDelete={() => onChange({ type: 'delete', messageId: message.id })}
          onReport={() => onChange({ type: 'report', messageId: message.id })}
          onClose={closeOverlay}
        />
      );
    case 'reactions':
      return (
        <ReactionsSheet
          message={message}
          canSend={canSend}
          onClose={closeOverlay}
        />
      );
    case 'report':
      return (
        <ReportSheet
          target={{
            type: 'message',
            id: message.id,
            text: getMessageText(body) ?? undefined,
          }}
          onClose={closeOverlay}
        />
      );
    case 'delete':
      return (
        <ConfirmSheet
          visible
          destructive
          title={t('conversation.actions.deleteTitle')}
          description={t('conversation.actions.deleteDescription')}
          confirmLabel={t('common.delete')}
          onConfirm={confirmDeletion}
          onClose={closeOverlay}
        />
      );
    case 'viewer':
      return body.type === 'media' ? (
        <MediaViewer
          items={body.attachments}
          initialIndex={overlay.index}
          title={getSenderName(message)}
          caption={body.caption || undefined}
          onClose={closeOverlay}
        />
      ) : null;
  }
}
