import { useScrollToTop } from '@react-navigation/native';
import {
  FlashList,
  type FlashListRef,
  type ListRenderItem,
} from '@shopify/flash-list';
import {
  type ReactElement,
  useCallback,
  useEffect,
  useRef,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';

import { Button } from '@/components/ui/button';
import { showErrorToast } from '@/components/ui/toast';
import { durationsMs, radii, shadows, spacing } from '@/config/theme';
import { useAppNavigation } from '@/hooks/app/use-app-navigation';
import { useFeedPosition } from '@/hooks/moments/use-feed-position';
import type { MomentFeed } from '@/hooks/moments/use-moment-feed';
import { useRefreshProps } from '@/hooks/use-refresh-props';
import type { Moment } from '@/services/moments/types';

import { FeedFooter } from './feed-footer';
import { MomentCard } from './moment-card';
import { MomentOverlay, type OverlayRequest } from './moment-overlay';

/**
 * FlashList keeps its first visible row in position. At the top that row is
 * this spacer, so a new Moment appears below it instead of above the viewport.
 */
const SPACER_ROW = { id: 'spacer' } as const;
const SPACER_HEIGHT = spacing.sm;

type FeedRow = Moment | typeof SPACER_ROW;

interface Props {
  feed: MomentFeed;
  moments: Moment[];
}

export function FeedList({ feed, moments }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const listRef = useRef<FlashListRef<FeedRow>>(null);
  const [overlay, setOverlay] = useState<OverlayRequest | null>(null);
  const { shownMoments, deferredMoments, setIsAtTop } =
    useFeedPosition(moments);
  const hasOwnDeferredMoment = deferredMoments.some(({ sharing }) => sharing);

  const refreshProps = useRefreshProps(async () => {
    const { error } = await feed.refetch();
    if (error) {
      showErrorToast(error);
    }
  });

  useScrollToTop(listRef);

  useEffect(() => {
    if (hasOwnDeferredMoment) {
      listRef.current?.scrollToTop();
    }
  }, [hasOwnDeferredMoment]);

  function loadNextPage(): void {
    if (feed.hasNextPage && !feed.nextPage.isPending) {
      feed.nextPage.mutate();
    }
  }

  const renderRow = useCallback<ListRenderItem<FeedRow>>(
    ({ item }) =>
      'owner' in item ? (
        <MomentCard
          moment={item}
          onOpenOverlay={setOverlay}
          onOpenComments={() =>
            navigation.navigate('MomentDetail', { momentId: item.id })
          }
        />
      ) : (
        <View style={styles.spacer} />
      ),
    [navigation],
  );

  return (
    <View style={styles.container}>
      <FlashList<FeedRow>
        ref={listRef}
        testID="moment-feed"
        data={[SPACER_ROW, ...shownMoments]}
        keyExtractor={(row) => row.id}
        getItemType={(row) => ('owner' in row ? row.media.length : row.id)}
        renderItem={renderRow}
        ListFooterComponent={<FeedFooter feed={feed} />}
        refreshControl={<RefreshControl {...refreshProps} />}
        onEndReached={loadNextPage}
        onEndReachedThreshold={2}
        onScroll={({ nativeEvent }) =>
          setIsAtTop(nativeEvent.contentOffset.y < SPACER_HEIGHT)
        }
      />
      {deferredMoments.length > 0 && (
        <Animated.View
          entering={FadeInUp.duration(durationsMs.normal)}
          style={styles.pill}
        >
          <Button
            size="small"
            icon="arrow-up"
            label={t('moments.feed.newMoments')}
            onPress={() => listRef.current?.scrollToTop({ animated: true })}
          />
        </Animated.View>
      )}
      {overlay && <MomentOverlay request={overlay} onChange={setOverlay} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  spacer: { height: SPACER_HEIGHT },
  pill: {
    position: 'absolute',
    top: spacing.md,
    alignSelf: 'center',
    borderRadius: radii.pill,
    boxShadow: shadows.high,
  },
});
