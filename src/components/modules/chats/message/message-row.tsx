import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/common/avatar';
import {
  getMoneyReference,
  MoneyCard,
} from '@/components/modules/wallet/cards/money-card';
import { spacing } from '@/config/theme';
import { useHover } from '@/hooks/desktop/use-hover';
import { createStyles } from '@/hooks/use-theme';
import type { TimelineRow } from '@/services/messaging/view-models';

import { MessageBubble } from './message-bubble';
import {
  getMessageCapabilities,
  hasMessageActions,
} from './message-capabilities';
import type { MessageHandlers } from './message-handlers';
import {
  HOVER_ACTIONS_WIDTH,
  MessageHoverActions,
} from './message-hover-actions';
import { ReactionSummary } from './reaction-summary';
import { SendFailureNotice } from './send-failure-notice';
import { SwipeToReply } from './swipe-to-reply';

const AVATAR_SIZE = 30;
const MEDIA_BUBBLE_WIDTH = 264;
const MAX_BUBBLE_WIDTH = 520;

interface Props {
  row: Extract<TimelineRow, { type: 'message' }>;
  isInGroup: boolean;
  canSend: boolean;
  isHighlighted: boolean;
  handlers: MessageHandlers;
}

/** A bubble with its sender's avatar, reactions and send failure. */
export function MessageRow({
  row: { message, isFirstInGroup, isLastInGroup },
  isInGroup,
  canSend,
  isHighlighted,
  handlers,
}: Props): ReactElement {
  const styles = useStyles();
  const { sender, isOwn, reactions, failure } = message;
  const moneyReference = getMoneyReference(message.body);
  const hasSender = isInGroup && !isOwn;
  const { canRespond } = getMessageCapabilities(message, canSend);
  const { canHover, isHovered, hoverProps } = useHover();

  return (
    <View
      role="listitem"
      {...hoverProps}
      style={[
        styles.row,
        isLastInGroup && styles.lastInGroup,
        isHighlighted && styles.highlighted,
      ]}
    >
      <SwipeToReply
        messageId={message.id}
        isEnabled={canRespond}
        style={[
          styles.line,
          isOwn && styles.ownLine,
          canHover && (isOwn ? styles.ownHoverLine : styles.hoverLine),
        ]}
      >
        {hasSender && (
          <View style={styles.avatar}>
            {isLastInGroup && sender && (
              <Avatar
                id={sender.id}
                name={sender.displayName}
                photoUrl={sender.avatarUrl}
                size={AVATAR_SIZE}
              />
            )}
          </View>
        )}
        <View
          style={[
            styles.column,
            isOwn && styles.ownColumn,
            message.body.type === 'media' && styles.mediaColumn,
          ]}
        >
          {moneyReference ? (
            <MoneyCard message={message} reference={moneyReference} />
          ) : (
            <MessageBubble
              message={message}
              isFirstInGroup={isFirstInGroup}
              hasSenderName={hasSender && isFirstInGroup}
              handlers={handlers}
            />
          )}
          {canHover && hasMessageActions(message) && (
            <MessageHoverActions
              message={message}
              isHovered={isHovered}
              canRespond={canRespond}
              handlers={handlers}
            />
          )}
          {reactions.length > 0 && (
            <ReactionSummary
              reactions={reactions}
              onPress={() => handlers.openReactions(message.id)}
            />
          )}
        </View>
      </SwipeToReply>
      {failure && (
        <SendFailureNotice
          failure={failure}
          onRetry={() => handlers.retryMessage(message.id)}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { overflow: 'hidden', paddingVertical: 1 },
  // The gap is below a group, so that an older page cannot change the height of a loaded row.
  lastInGroup: { marginBottom: 6 },
  highlighted: { backgroundColor: colors.primarySurface },
  line: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 6,
    paddingLeft: spacing.md,
    paddingRight: 48,
  },
  ownLine: {
    justifyContent: 'flex-end',
    paddingLeft: 56,
    paddingRight: spacing.md,
  },
  hoverLine: { paddingRight: HOVER_ACTIONS_WIDTH },
  ownHoverLine: { paddingLeft: HOVER_ACTIONS_WIDTH },
  avatar: { width: AVATAR_SIZE },
  column: {
    maxWidth: MAX_BUBBLE_WIDTH,
    flexShrink: 1,
    alignItems: 'flex-start',
  },
  ownColumn: { alignItems: 'flex-end' },
  mediaColumn: { width: MEDIA_BUBBLE_WIDTH },
}));
