import { memo, useCallback, type ReactElement } from 'react';
import { Pressable as NativePressable, View } from 'react-native';

import { UserName } from '@/components/common/user-name';
import { MediaGrid } from '@/components/modules/media/media-grid';
import { Pressable } from '@/components/ui/pressable';
import { radii, spacing } from '@/config/theme';
import { createStyles } from '@/hooks/use-theme';
import { i18n } from '@/i18n/i18n';
import type { ChatMessage } from '@/services/messaging/view-models';

import { getSenderName } from '../message-summary';
import { BubbleText } from './bubble-text';
import { hasMessageActions } from './message-capabilities';
import type { MessageHandlers } from './message-handlers';
import { MessageMetadata } from './message-metadata';
import { MessageQuote } from './message-quote';
import { UploadOverlay } from './upload-overlay';

const BUBBLE_PADDING = 3;
const JOINED_CORNER_RADIUS = 6;
const LONG_PRESS_DELAY_MS = 350;

interface Props {
  message: ChatMessage;
  /** False when the previous bubble has the same sender. */
  isFirstInGroup: boolean;
  hasSenderName: boolean;
  handlers: MessageHandlers;
}

/** Translates with `i18n`, since `useTranslation` is costly per row. `handlers` changes with the language. */
export const MessageBubble = memo(function MessageBubble({
  message,
  isFirstInGroup,
  hasSenderName,
  handlers,
}: Props): ReactElement {
  const styles = useStyles();
  const { id, body, quote, isOwn } = message;

  const hasActions = hasMessageActions(message);
  const background = isOwn && hasActions ? 'primary' : 'surface';
  const isMediaOnly = body.type === 'media' && body.caption === '';
  const openActions = useCallback(
    () => handlers.openActions(id),
    [handlers, id],
  );

  return (
    <NativePressable
      accessible={false}
      tabIndex={-1}
      delayLongPress={LONG_PRESS_DELAY_MS}
      onLongPress={hasActions ? openActions : undefined}
      style={({ pressed }) => [
        styles.bubble,
        isOwn ? styles.own : styles.other,
        !isFirstInGroup && (isOwn ? styles.ownJoined : styles.otherJoined),
        background === 'primary' && styles.primary,
        body.type === 'media' && styles.stretched,
        pressed && hasActions && styles.pressed,
      ]}
    >
      {hasSenderName && (
        <View
          style={[
            styles.senderName,
            body.type === 'media' && styles.aboveMedia,
            quote && styles.aboveQuote,
          ]}
        >
          <UserName
            name={getSenderName(message)}
            verified={message.sender?.isVerified}
            variant="small"
            weight="bold"
            color="primaryText"
          />
        </View>
      )}
      {quote && (
        <Pressable
          accessibilityHint={i18n.t('conversation.actions.openQuote')}
          onPress={() => handlers.jumpToMessage(quote.messageId)}
          onLongPress={openActions}
          style={[styles.quote, body.type === 'media' && styles.aboveMedia]}
        >
          <MessageQuote
            title={getSenderName(quote)}
            body={quote.body}
            parent={isOwn ? 'ownBubble' : 'otherBubble'}
          />
        </Pressable>
      )}
      {body.type === 'media' && (
        <View>
          <MediaGrid
            items={body.attachments}
            borderRadius={radii.card - BUBBLE_PADDING}
            onPressItem={(index) => handlers.openAttachment(id, index)}
            onLongPress={openActions}
          />
          {message.status === 'sending' && (
            <UploadOverlay
              messageId={id}
              onCancel={() => handlers.cancelMessage(id)}
            />
          )}
        </View>
      )}
      {!isMediaOnly && (
        <BubbleText message={message} onLongPress={openActions} />
      )}
      <MessageMetadata
        message={message}
        background={isMediaOnly ? 'media' : background}
        onOpenActions={openActions}
      />
    </NativePressable>
  );
});

const useStyles = createStyles(({ colors }) => ({
  bubble: {
    maxWidth: '100%',
    padding: BUBBLE_PADDING,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    cursor: 'auto',
  },
  own: { borderBottomRightRadius: JOINED_CORNER_RADIUS },
  other: { borderBottomLeftRadius: JOINED_CORNER_RADIUS },
  ownJoined: { borderTopRightRadius: JOINED_CORNER_RADIUS },
  otherJoined: { borderTopLeftRadius: JOINED_CORNER_RADIUS },
  primary: { backgroundColor: colors.primary },
  stretched: { alignSelf: 'stretch' },
  pressed: { opacity: 0.85 },
  senderName: {
    marginBottom: -spacing.xs,
    paddingTop: spacing.xs,
    paddingHorizontal: 10,
  },
  quote: { marginTop: spacing.xs, marginHorizontal: spacing.xs },
  aboveQuote: { marginBottom: 0 },
  aboveMedia: { marginBottom: spacing.xs },
}));
