import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/common/avatar';
import { VerifiedBadge } from '@/components/common/verified-badge';
import { Pill } from '@/components/ui/pill';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { radii, sizes, spacing } from '@/config/theme';
import type { Schemas } from '@/services/api/types';

import { ProfileActions } from './profile-actions';

const AVATAR_SIZE = 112;

interface Props {
  profile: Schemas['UserProfile'];
}

/** A user's photo, name and actions. The parent supplies the gutter. */
export function ProfileHeader({ profile }: Props): ReactElement {
  const { t } = useTranslation();
  const { user, relationship } = profile;

  return (
    <View style={styles.header}>
      <View style={styles.identity}>
        <Avatar
          id={user.id}
          name={user.displayName}
          photoUrl={user.avatarUrl}
          size={AVATAR_SIZE}
        />
        <View style={styles.name}>
          <Text
            role="heading"
            variant="title"
            align="center"
            style={styles.nameText}
          >
            {user.displayName}
          </Text>
          {user.isVerified && <VerifiedBadge size={22} />}
        </View>
        <View style={styles.details}>
          <Text color="textSecondary">@{user.username}</Text>
          {relationship === 'friend' && (
            <Pill
              label={t('friends.status.friend')}
              tone="success"
              icon="checkmark"
            />
          )}
        </View>
      </View>
      <ProfileActions profile={profile} />
    </View>
  );
}

export function ProfileHeaderSkeleton(): ReactElement {
  const { t } = useTranslation();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.header}
    >
      <View style={styles.identity}>
        <Skeleton
          width={AVATAR_SIZE}
          height={AVATAR_SIZE}
          radius={radii.pill}
        />
        <Skeleton width={180} height={30} style={styles.name} />
        <Skeleton width={110} height={18} style={styles.name} />
      </View>
      <Skeleton height={sizes.button} radius={radii.pill} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  identity: { alignItems: 'center', paddingBottom: spacing.md },
  name: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.md,
  },
  nameText: { flexShrink: 1 },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    marginTop: spacing.xs,
  },
});
