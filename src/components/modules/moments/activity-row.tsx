import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MediaImage } from '@/components/modules/media/media-image';
import { IconCircle } from '@/components/ui/icon-circle';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { radii, spacing } from '@/config/theme';
import { useAppNavigation } from '@/hooks/app/use-app-navigation';
import { useRetainedMoments } from '@/hooks/moments/use-retained-moments';
import { createStyles } from '@/hooks/use-theme';
import { formatTimeAgo } from '@/i18n/format-date';
import type { Schemas } from '@/services/api/types';
import { toMediaItem } from '@/services/moments/moment-media';

import { UserAvatar } from './user-avatar';

const THUMBNAIL_SIZE = 52;

interface Props {
  activity: Schemas['MomentActivity'];
  isNew: boolean;
}

export function ActivityRow({ activity, isNew }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { actor, momentId, media, text } = activity;
  const isLike = activity.kind === 'like';
  const commentKey = activity.isOwnMoment ? 'commented' : 'alsoCommented';
  useRetainedMoments([momentId]);

  return (
    <Pressable
      feedback="highlight"
      onPress={() => navigation.navigate('MomentDetail', { momentId })}
      style={styles.row}
    >
      <View>
        <UserAvatar user={actor} />
        <View style={styles.kind}>
          <IconCircle
            filled
            icon={isLike ? 'heart' : 'chatbubble'}
            tone={isLike ? 'primary' : 'success'}
            size={20}
          />
        </View>
      </View>
      <View style={styles.text}>
        <Text variant="small" numberOfLines={3}>
          <Text variant="small" weight="bold">
            {actor.displayName}
          </Text>{' '}
          {isLike
            ? t('moments.activity.liked')
            : t(`moments.activity.${commentKey}`, { text })}
        </Text>
        <Text variant="caption" color="textSecondary">
          {isNew && (
            <Text variant="caption" weight="bold" color="primaryText">
              {t('moments.activity.unread')}
              {' · '}
            </Text>
          )}
          {formatTimeAgo(activity.createdAt)}
        </Text>
      </View>
      <MediaImage
        source={toMediaItem(momentId, media).thumbnailSource}
        placeholder={media.placeholder}
        style={styles.thumbnail}
      />
    </Pressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
    paddingHorizontal: spacing.gutter,
  },
  kind: {
    position: 'absolute',
    right: -6,
    bottom: -4,
    borderWidth: 2,
    borderColor: colors.background,
    borderRadius: radii.pill,
  },
  text: { flex: 1, gap: 2 },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
  },
}));
