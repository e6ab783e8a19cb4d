import { FlashList } from '@shopify/flash-list';
import {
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
import type { ChatDetails } from '@/services/messaging/view-models';

import type { MessageHandlers } from '../message/message-handlers';
import { JumpToLatestButton } from './jump-to-latest-button';
import { KeyboardLiftedScrollView } from '../keyboard-layout';
import { getTimelineItemType, TimelineItem } from './timeline-item';
import { TimelineStart } from './timeline-start';

const POSITION_CONFIG = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: LATEST_THRESHOLD,
};
/** In viewport heights. */
const OLDER_PAGE_THRESHOLD = 1;

export interface MessageListHandle {
  scrollToLatest: () => void;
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
  const { listRef, isAtLatest, scrollToLatest, scrollToMessage, ...scroll } =
    useTimelineScroll(rows);
  const [initialIndex] = useState(() =>
    rows.findIndex((row) =>
      initialMessageId
        ? row.key === initialMessageId
        : row.type === 'unread-divider',
    ),
  );

  useMarkRead(chat.id, isFocused && isForeground && isAtLatest === true);
  useImperativeHandle(ref, () => ({ scrollToLatest }), [scrollToLatest]);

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

  function handleLoad(): void {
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
      <FlashList
        ref={listRef}
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={getTimelineItemType}
        renderItem={({ item }) => (
          <TimelineItem
            row={item}
            isInGroup={chat.type === 'group'}
            canSend={chat.conversation.sendRestriction === null}
            isHighlighted={item.key === scroll.highlightedMessageId}
            handlers={handlers}
          />
        )}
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
      />
      {isAtLatest === false && (
        <JumpToLatestButton
          unreadCount={chat.unreadCount}
          onPress={scrollToLatest}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
