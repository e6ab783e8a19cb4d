import {
  useCallback,
  useMemo,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';

import { ChatIllustration } from '@/components/common/chat-illustration';
import { EmptyState } from '@/components/common/empty-state';
import { ErrorState } from '@/components/common/error-state';
import { usePlatform } from '@/hooks/app/use-platform';
import { useMessageActions } from '@/hooks/messaging/use-message-actions';
import { useTimeline } from '@/hooks/messaging/use-timeline';
import { createStyles } from '@/hooks/use-theme';
import type { ChatDetails } from '@/services/messaging/view-models';

import { Composer, type ComposerHandle } from '../composer/composer';
import type { MessageHandlers } from '../message/message-handlers';
import { KeyboardLiftedView } from '../keyboard-layout';
import { MessageList, type MessageListHandle } from './message-list';
import { MessageOverlay, type Overlay } from './message-overlay';
import { SendRestrictionBar } from './send-restriction-bar';
import { TimelineSkeleton } from './timeline-skeleton';

interface Props {
  chat: ChatDetails;
  initialMessageId?: string;
  isFocused: boolean;
}

/** The messages and the composer of a loaded chat. */
export function ConversationBody({
  chat,
  initialMessageId,
  isFocused,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { haptics } = usePlatform();
  const timeline = useTimeline(chat.id);
  const { retryMessage, deleteMessage } = useMessageActions(chat.id);
  const listRef = useRef<MessageListHandle>(null);
  const composerRef = useRef<ComposerHandle>(null);
  const [overlay, setOverlay] = useState<Overlay | null>(null);

  const { sendRestriction } = chat.conversation;
  const overlayRow =
    overlay && timeline.rows.find((row) => row.key === overlay.messageId);

  const handlers = useMemo<Omit<MessageHandlers, 'jumpToMessage'>>(
    () => ({
      startReply(message) {
        haptics.play('selection');
        composerRef.current?.startReply(message);
      },
      openActions(messageId) {
        haptics.play('selection');
        setOverlay({ type: 'actions', messageId });
      },
      openReactions: (messageId) =>
        setOverlay({ type: 'reactions', messageId }),
      openAttachment: (messageId, index) =>
        setOverlay({ type: 'viewer', messageId, index }),
      retryMessage,
      cancelMessage: deleteMessage,
    }),
    [deleteMessage, haptics, retryMessage],
  );

  const followOwnMessage = useCallback(
    () => listRef.current?.followOwnMessage(),
    [],
  );

  function renderMessages(): ReactElement {
    if (timeline.status === 'ready' && timeline.rows.length > 0) {
      return (
        <MessageList
          ref={listRef}
          chat={chat}
          timeline={timeline}
          initialMessageId={initialMessageId}
          isFocused={isFocused}
          handlers={handlers}
        />
      );
    }

    switch (timeline.status) {
      case 'loading':
        return <TimelineSkeleton />;
      case 'error':
        return <ErrorState error={timeline.error} onRetry={timeline.retry} />;
      case 'ready':
        return (
          <EmptyState
            illustration={<ChatIllustration />}
            title={t('conversation.emptyTitle')}
            description={t('conversation.emptyDescription')}
          />
        );
    }
  }

  return (
    <>
      {renderMessages()}
      {sendRestriction === null ? (
        <KeyboardLiftedView style={styles.footer}>
          <Composer
            ref={composerRef}
            conversationId={chat.id}
            onSent={followOwnMessage}
          />
        </KeyboardLiftedView>
      ) : (
        <SendRestrictionBar peer={chat.peer} restriction={sendRestriction} />
      )}
      {overlay &&
        overlayRow?.type === 'message' &&
        overlayRow.message.body.type !== 'deleted' && (
          <MessageOverlay
            overlay={overlay}
            message={overlayRow.message}
            canSend={sendRestriction === null}
            onReply={handlers.startReply}
            onEdit={(message) => composerRef.current?.startEdit(message)}
            onChange={setOverlay}
          />
        )}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  footer: { backgroundColor: colors.background },
}));
