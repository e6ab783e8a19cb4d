import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MediaGrid } from '@/components/modules/media/media-grid';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { spacing } from '@/config/theme';
import { useAppNavigation } from '@/hooks/app/use-app-navigation';
import { useMomentLike } from '@/hooks/moments/use-moment-like';
import { listMediaItems } from '@/services/moments/moment-media';
import type { Moment } from '@/services/moments/types';

import { LikeBurst, type LikeBurstHandle } from './like-burst';
import { MomentHeader } from './moment-header';
import type { OverlayRequest } from './moment-overlay';
import { ReactionButton } from './reaction-button';

const FEED_CAPTION_LINE_COUNT = 4;

interface Props {
  moment: Moment;
  /** Shows the whole caption, and leaves the comments to the screen. */
  isDetail?: boolean;
  onOpenOverlay(request: OverlayRequest): void;
  onOpenComments(): void;
}

export function MomentCard({
  moment,
  isDetail = false,
  onOpenOverlay,
  onOpenComments,
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { isLiked, likeCount, setLiked } = useMomentLike(moment);
  const burstRef = useRef<LikeBurstHandle>(null);
  const { id: momentId, caption, commentCount, latestComments } = moment;
  const likeCountText = t('moments.card.likeCount', { count: likeCount });
  const likeActionText = t(
    isLiked ? 'moments.card.unlike' : 'moments.card.like',
  );

  function likeWithBurst(): void {
    burstRef.current?.playAnimation();
    setLiked(true);
  }

  function openLikes(): void {
    navigation.navigate('MomentLikes', { momentId });
  }

  return (
    <View
      role="article"
      aria-label={t('moments.card.label', { name: moment.owner.displayName })}
      style={styles.card}
    >
      <MomentHeader
        moment={moment}
        onEditAudience={() => onOpenOverlay({ kind: 'audience', momentId })}
      />
      <View style={styles.media}>
        <MediaGrid
          items={listMediaItems(moment)}
          onPressItem={(itemIndex) =>
            onOpenOverlay({ kind: 'viewer', momentId, itemIndex })
          }
          onDoublePress={likeWithBurst}
        />
        <LikeBurst ref={burstRef} />
      </View>
      {caption !== null && (
        <Text
          selectable={isDetail}
          numberOfLines={isDetail ? undefined : FEED_CAPTION_LINE_COUNT}
          onPress={isDetail ? undefined : onOpenComments}
        >
          {caption}
        </Text>
      )}
      <View style={styles.actions}>
        <ReactionButton
          icon={isLiked ? 'heart' : 'heart-outline'}
          count={likeCount}
          label={
            likeCount > 0
              ? `${likeActionText}, ${likeCountText}`
              : likeActionText
          }
          isActive={isLiked}
          onPress={() => setLiked(!isLiked)}
          onLongPress={openLikes}
        />
        <ReactionButton
          icon="chatbubble-outline"
          count={commentCount}
          label={t('moments.card.commentCount', { count: commentCount })}
          onPress={onOpenComments}
        />
        <View style={styles.trailingActions}>
          {isDetail && likeCount > 0 && (
            <Button
              variant="text"
              size="small"
              label={likeCountText}
              onPress={openLikes}
            />
          )}
          <IconButton
            variant="plain"
            icon="ellipsis-horizontal"
            label={t('moments.card.options')}
            onPress={() => onOpenOverlay({ kind: 'menu', momentId })}
          />
        </View>
      </View>
      {!isDetail &&
        latestComments.map(({ id, author, text }) => (
          <Text
            key={id}
            variant="small"
            numberOfLines={2}
            onPress={onOpenComments}
          >
            <Text variant="small" weight="bold">
              {author.displayName}
            </Text>{' '}
            {text}
          </Text>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.xs,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.gutter,
  },
  media: { marginVertical: spacing.xs },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  // The negative margin aligns the menu's icon with the gutter.
  trailingActions: {
    flex: 1,
    flexDirection: 'row',
    justifyContent: 'flex-end',
    marginRight: -spacing.md,
  },
});
