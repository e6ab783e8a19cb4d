import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { VerifiedBadge } from '@/components/common/verified-badge';
import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { sizes, spacing } from '@/config/theme';
import { useAppNavigation } from '@/hooks/app/use-app-navigation';
import type { Schemas } from '@/services/api/types';

import { UserAvatar } from './user-avatar';

const AVATAR_SIZE = 36;

interface Props {
  author: Pick<Schemas['UserSummary'], 'id' | 'displayName' | 'avatarUrl'> & {
    isVerified?: boolean;
  };
  text: string;
  /** The time of the comment, or its sending state. */
  status: string;
  onOpenMenu?(): void;
}

export function CommentRow({
  author,
  text,
  status,
  onOpenMenu,
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const name = author.displayName;

  return (
    <View style={styles.row}>
      <Pressable
        aria-label={t('moments.card.openProfile', { name })}
        hitSlop={(sizes.touchTarget - AVATAR_SIZE) / 2}
        onPress={() =>
          navigation.navigate('UserProfile', { userId: author.id })
        }
      >
        <UserAvatar user={author} size={AVATAR_SIZE} />
      </Pressable>
      <View style={styles.body}>
        <View style={styles.heading}>
          <Text
            variant="small"
            weight="bold"
            numberOfLines={1}
            style={styles.name}
          >
            {name}
          </Text>
          {author.isVerified && <VerifiedBadge size={14} />}
          <Text variant="caption" color="textSecondary">
            {status}
          </Text>
        </View>
        <Text selectable>{text}</Text>
      </View>
      {onOpenMenu && (
        <Pressable
          aria-label={t('moments.comments.options', { name })}
          onPress={onOpenMenu}
          style={styles.menuButton}
        >
          <Icon name="ellipsis-horizontal" size={18} color="textSecondary" />
        </Pressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
  body: { flex: 1 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { flexShrink: 1 },
  menuButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: -spacing.md,
  },
});
