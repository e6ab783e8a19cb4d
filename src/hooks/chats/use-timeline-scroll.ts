import type { FlashListRef } from '@shopify/flash-list';
import {
  useCallback,
  useEffect,
  useRef,
  useState,
  type RefObject,
} from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

import type { TimelineRow } from '@/services/messaging/view-models';

/** Within this fraction of the viewport from the end, the list follows new messages. */
export const LATEST_THRESHOLD = 0.2;
const HIGHLIGHT_DURATION_MS = 1600;

interface TimelineScroll {
  listRef: RefObject<FlashListRef<TimelineRow> | null>;
  /** Null until the list has been laid out. */
  isAtLatest: boolean | null;
  highlightedMessageId: string | null;
  handleLoad: () => void;
  handleScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  scrollToLatest: () => void;
  /** Scrolls to the message and highlights it, as soon as `rows` contains it. */
  scrollToMessage: (messageId: string) => void;
}

export function useTimelineScroll(rows: TimelineRow[]): TimelineScroll {
  const listRef = useRef<FlashListRef<TimelineRow>>(null);
  const [isAtLatest, setIsAtLatest] = useState<boolean | null>(null);
  // An object, so that a repeated request for the same message scrolls again.
  const [target, setTarget] = useState<{ messageId: string } | null>(null);
  const targetIndex = target
    ? rows.findIndex((row) => row.key === target.messageId)
    : -1;

  useEffect(() => {
    if (targetIndex < 0) {
      return;
    }

    void listRef.current?.scrollToIndex({
      index: targetIndex,
      viewPosition: 0.5,
    });
    const timer = setTimeout(() => setTarget(null), HIGHLIGHT_DURATION_MS);

    return () => clearTimeout(timer);
  }, [target, targetIndex]);

  function handleLoad(): void {
    const lastVisibleIndex = listRef.current?.computeVisibleIndices().endIndex;

    setIsAtLatest(lastVisibleIndex === rows.length - 1);
  }

  const handleScroll = useCallback(
    ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) => {
      const viewportHeight = nativeEvent.layoutMeasurement.height;
      const distanceToEnd =
        nativeEvent.contentSize.height -
        nativeEvent.contentOffset.y -
        viewportHeight;

      setIsAtLatest(distanceToEnd <= viewportHeight * LATEST_THRESHOLD);
    },
    [],
  );

  const scrollToLatest = useCallback(() => {
    setTarget(null);
    listRef.current?.scrollToEnd({ animated: true });
  }, []);

  const scrollToMessage = useCallback(
    (messageId: string) => setTarget({ messageId }),
    [],
  );

  return {
    listRef,
    isAtLatest,
    highlightedMessageId: target?.messageId ?? null,
    handleLoad,
    handleScroll,
    scrollToLatest,
    scrollToMessage,
  };
}
