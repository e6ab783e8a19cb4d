import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { UserName } from '@/components/common/user-name';
import { Chip } from '@/components/ui/chip';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { sizes, spacing } from '@/config/theme';
import { useAppNavigation } from '@/hooks/app/use-app-navigation';
import { formatTimeAgo } from '@/i18n/format-date';
import type { Schemas } from '@/services/api/types';
import type { Moment } from '@/services/moments/types';

import {
  appendViewerCount,
  AUDIENCE_ICONS,
  getAudienceName,
} from './audience-text';
import { UserAvatar } from './user-avatar';

const AVATAR_SIZE = 40;
/** Below this width the audience's name would truncate the owner's. */
const MIN_FULL_LABEL_WIDTH = 315;

interface Props {
  moment: Moment;
  onEditAudience(): void;
}

export function MomentHeader({ moment, onEditAudience }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { owner, sharing } = moment;
  const [isNarrow, setIsNarrow] = useState(false);

  function renderAudience({
    audience,
    viewerCount,
  }: Schemas['MomentSharing']): ReactElement {
    const name = getAudienceName(audience);
    const countLabel = isNarrow ? `${viewerCount}` : `${name} · ${viewerCount}`;

    return (
      <View style={styles.audience}>
        <Chip
          tinted
          icon={AUDIENCE_ICONS[audience]}
          trailingIcon="chevron-down"
          label={audience === 'only_me' ? name : countLabel}
          accessibilityLabel={t('moments.card.audience', {
            summary: appendViewerCount(name, audience, viewerCount),
          })}
          onPress={onEditAudience}
        />
      </View>
    );
  }

  return (
    <View
      onLayout={({ nativeEvent }) =>
        setIsNarrow(nativeEvent.layout.width < MIN_FULL_LABEL_WIDTH)
      }
      style={styles.header}
    >
      <Pressable
        aria-label={t('moments.card.openProfile', { name: owner.displayName })}
        onPress={() => navigation.navigate('UserProfile', { userId: owner.id })}
        style={styles.owner}
      >
        <UserAvatar user={owner} size={AVATAR_SIZE} />
        <View style={styles.name}>
          <UserName name={owner.displayName} verified={owner.isVerified} />
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {formatTimeAgo(moment.createdAt)}
          </Text>
        </View>
      </Pressable>
      {sharing && renderAudience(sharing)}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  owner: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  name: { flex: 1 },
  audience: { maxWidth: '52%' },
});
