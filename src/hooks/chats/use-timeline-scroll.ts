import type { FlashListRef } from '@shopify/flash-list';
import {
  useCallback,
  useEffect,
  useRef,
  useState,
  type RefObject,
} from 'react';

import type { TimelineRow } from '@/services/messaging/view-models';

/** Within this fraction of the viewport from the end, the list follows new messages. */
export const LATEST_THRESHOLD = 0.2;
const HIGHLIGHT_DURATION_MS = 1600;

interface TimelineScroll {
  listRef: RefObject<FlashListRef<TimelineRow> | null>;
  /** Null until the list has been laid out. */
  isAtLatest: boolean | null;
  highlightedMessageId: string | null;
  /** Call it when the list has loaded or scrolled. */
  updatePosition: () => void;
  /** Call it when the list is resized, as it is by a growing composer. */
  keepLatestVisible: () => void;
  scrollToLatest: () => void;
  /** Call it when a message is sent. At the end of the list, the row is in view in its first frame. */
  followOwnMessage: () => void;
  /** Call it when the list has committed a layout. */
  applyPendingScroll: () => void;
  /** Scrolls to the message and highlights it, as soon as `rows` contains it. */
  scrollToMessage: (messageId: string) => void;
}

function isNearEnd(list: FlashListRef<TimelineRow>): boolean {
  const viewportHeight = list.getWindowSize().height;
  const contentHeight =
    list.getFirstItemOffset() + list.getChildContainerDimensions().height;
  const distanceToEnd =
    contentHeight - list.getAbsoluteLastScrollOffset() - viewportHeight;

  return distanceToEnd <= viewportHeight * LATEST_THRESHOLD;
}

export function useTimelineScroll(rows: TimelineRow[]): TimelineScroll {
  const listRef = useRef<FlashListRef<TimelineRow>>(null);
  const [isAtLatest, setIsAtLatest] = useState<boolean | null>(null);
  const isScrollPendingRef = useRef(false);
  // An object, so that a repeated request for the same message scrolls again.
  const [target, setTarget] = useState<{ messageId: string } | null>(null);
  const targetIndex = target
    ? rows.findIndex((row) => row.key === target.messageId)
    : -1;

  useEffect(() => {
    if (targetIndex < 0) {
      return;
    }

    // When a page arrives while the list is at its end, FlashList scrolls to the end in
    // the next frame. This callback is registered after that one, so it takes precedence.
    const frame = requestAnimationFrame(() => {
      void listRef.current?.scrollToIndex({
        index: targetIndex,
        viewPosition: 0.5,
      });
    });
    const timer = setTimeout(() => setTarget(null), HIGHLIGHT_DURATION_MS);

    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, [target, targetIndex]);

  const updatePosition = useCallback(() => {
    if (listRef.current) {
      setIsAtLatest(isNearEnd(listRef.current));
    }
  }, []);

  function keepLatestVisible(): void {
    if (isAtLatest && !target) {
      listRef.current?.scrollToEnd({ animated: false });
    }
  }

  const scrollToLatest = useCallback(() => {
    setTarget(null);
    listRef.current?.scrollToEnd({ animated: true });
  }, []);

  const followOwnMessage = useCallback(() => {
    if (listRef.current && isNearEnd(listRef.current)) {
      setTarget(null);
      isScrollPendingRef.current = true;
    } else {
      scrollToLatest();
    }
  }, [scrollToLatest]);

  const applyPendingScroll = useCallback(() => {
    if (isScrollPendingRef.current) {
      isScrollPendingRef.current = false;
      // The list's own `scrollToEnd` waits for a timer.
      listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
    }
  }, []);

  const scrollToMessage = useCallback(
    (messageId: string) => setTarget({ messageId }),
    [],
  );

  return {
    listRef,
    isAtLatest,
    highlightedMessageId: target?.messageId ?? null,
    updatePosition,
    keepLatestVisible,
    scrollToLatest,
    followOwnMessage,
    applyPendingScroll,
    scrollToMessage,
  };
}
