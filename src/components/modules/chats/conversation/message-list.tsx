import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import {
  startTransition,
  useCallback,
  useImperativeHandle,
  useMemo,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { showErrorToast, showToast } from '@/components/ui/toast';
import { useIsForeground } from '@/hooks/app/use-is-foreground';
import {
  LATEST_THRESHOLD,
  useTimelineScroll,
} from '@/hooks/chats/use-timeline-scroll';
import { useMarkRead } from '@/hooks/messaging/use-mark-read';
import type { Timeline } from '@/hooks/messaging/use-timeline';
import type {
  ChatDetails,
  TimelineRow,
} from '@/services/messaging/view-models';

import { KeyboardLiftedScrollView } from '../keyboard-layout';
import type { MessageHandlers } from '../message/message-handlers';
import { SwipeToReplyArea } from '../message/swipe-to-reply';
import { JumpToLatestButton } from './jump-to-latest-button';
import { getTimelineItemType, TimelineItem } from './timeline-item';
import { TimelineStart } from './timeline-start';

const POSITION_CONFIG = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: LATEST_THRESHOLD,
};
/** In viewport heights. */
const OLDER_PAGE_THRESHOLD = 1;
/** Rows this far outside the viewport are mounted, but only after the first paint. */
const DRAW_DISTANCE = 250;

export interface MessageListHandle {
  followOwnMessage: () => void;
}

interface Props {
  chat: ChatDetails;
  timeline: Timeline;
  initialMessageId?: string;
  isFocused: boolean;
  handlers: Omit<MessageHandlers, 'jumpToMessage'>;
  ref: Ref<MessageListHandle>;
}

/** Opens at `initialMessageId`, else at the first unread message, else at the newest one. */
export function MessageList({
  chat,
  timeline: { rows, hasOlder, olderStatus, loadOlder, revealMessage },
  initialMessageId,
  isFocused,
  handlers: conversationHandlers,
  ref,
}: Props): ReactElement {
  const { t } = useTranslation();
  const isForeground = useIsForeground();
  const { listRef, isAtLatest, followOwnMessage, scrollToMessage, ...scroll } =
    useTimelineScroll(rows);
  const [drawDistance, setDrawDistance] = useState(0);
  const [initialIndex] = useState(() =>
    rows.findIndex((row) =>
      initialMessageId
        ? row.key === initialMessageId
        : row.type === 'unread-divider',
    ),
  );

  useMarkRead(chat.id, isFocused && isForeground && isAtLatest === true);
  useImperativeHandle(ref, () => ({ followOwnMessage }), [followOwnMessage]);

  const handlers = useMemo<MessageHandlers>(
    () => ({
      ...conversationHandlers,
      jumpToMessage(messageId) {
        revealMessage(messageId).then((isAvailable) => {
          if (isAvailable) {
            scrollToMessage(messageId);
          } else {
            showToast(t('conversation.originalUnavailable'), 'neutral');
          }
        }, showErrorToast);
      },
    }),
    [conversationHandlers, revealMessage, scrollToMessage, t],
  );

  const isInGroup = chat.type === 'group';
  const canSend = chat.conversation.sendRestriction === null;
  const renderRow = useCallback<ListRenderItem<TimelineRow>>(
    ({ item }) => (
      <TimelineItem
        row={item}
        isInGroup={isInGroup}
        canSend={canSend}
        isHighlighted={item.key === scroll.highlightedMessageId}
        handlers={handlers}
      />
    ),
    [isInGroup, canSend, scroll.highlightedMessageId, handlers],
  );

  function startReply(messageId: string): void {
    const row = rows.find(({ key }) => key === messageId);

    if (row?.type === 'message') {
      handlers.startReply(row.message);
    }
  }

  function handleLoad(): void {
    // `onLoad` runs before the paint of its frame, and a transition renders after it.
    startTransition(() => setDrawDistance(DRAW_DISTANCE));
    scroll.updatePosition();

    if (initialMessageId) {
      handlers.jumpToMessage(initialMessageId);
    }
  }

  return (
    <View
      role="list"
      onLayout={scroll.keepLatestVisible}
      style={styles.container}
    >
      <SwipeToReplyArea onReply={startReply}>
        <FlashList
          ref={listRef}
          data={rows}
          keyExtractor={(row) => row.key}
          getItemType={getTimelineItemType}
          renderItem={renderRow}
          drawDistance={drawDistance}
          ListHeaderComponent={
            <TimelineStart
              hasOlder={hasOlder}
              hasFailed={olderStatus === 'error'}
              onRetry={loadOlder}
            />
          }
          initialScrollIndex={initialIndex >= 0 ? initialIndex : undefined}
          maintainVisibleContentPosition={POSITION_CONFIG}
          renderScrollComponent={KeyboardLiftedScrollView}
          keyboardDismissMode="interactive"
          keyboardShouldPersistTaps="handled"
          onStartReached={loadOlder}
          onStartReachedThreshold={OLDER_PAGE_THRESHOLD}
          onScroll={scroll.updatePosition}
          onLoad={handleLoad}
          onCommitLayoutEffect={scroll.applyPendingScroll}
        />
      </SwipeToReplyArea>
      {isAtLatest === false && (
        <JumpToLatestButton
          unreadCount={chat.unreadCount}
          onPress={scroll.scrollToLatest}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
