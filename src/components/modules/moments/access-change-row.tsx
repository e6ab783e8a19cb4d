import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { UserRow } from '@/components/common/user-row';
import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { radii, sizes, spacing } from '@/config/theme';
import { createStyles } from '@/hooks/use-theme';
import type { Schemas } from '@/services/api/types';

import { formatNames } from './audience-text';
import { UserAvatar } from './user-avatar';

const MAX_AVATAR_COUNT = 3;
const AVATAR_SIZE = 26;
const AVATAR_BORDER_WIDTH = 2;
const AVATAR_OVERLAP = 8;
const MAX_NAMED_COUNT = 2;

interface Props {
  change: 'gains' | 'loses';
  users: Schemas['UserSummary'][];
}

/** Summarizes who gains or loses access, and opens the list of their names. */
export function AccessChangeRow({ change, users }: Props): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isListVisible, setIsListVisible] = useState(false);
  const count = users.length;
  const isGain = change === 'gains';

  if (count === 0) {
    return null;
  }

  const countText = t(
    isGain ? 'moments.audience.morePeople' : 'moments.audience.personCount',
    { count },
  );

  return (
    <>
      <Pressable
        feedback="highlight"
        onPress={() => setIsListVisible(true)}
        style={styles.row}
      >
        <View style={styles.avatars}>
          {users.slice(0, MAX_AVATAR_COUNT).map((user) => (
            <View key={user.id} style={styles.avatar}>
              <UserAvatar user={user} size={AVATAR_SIZE} />
            </View>
          ))}
        </View>
        <Text variant="small" style={styles.text}>
          <Text variant="small" weight="bold">
            {count > MAX_NAMED_COUNT ? countText : formatNames(users)}
          </Text>{' '}
          {t(`moments.audience.${change}`, { count })}
        </Text>
        <Icon name="chevron-forward" size={16} />
      </Pressable>
      <Sheet
        fullHeight
        visible={isListVisible}
        title={t(
          isGain
            ? 'moments.audience.gainedTitle'
            : 'moments.audience.lostTitle',
        )}
        onClose={() => setIsListVisible(false)}
      >
        <FlashList
          data={users}
          keyExtractor={(user) => user.id}
          renderItem={({ item }) => <UserRow user={item} />}
        />
      </Sheet>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
  },
  avatars: { flexDirection: 'row', paddingRight: AVATAR_OVERLAP },
  avatar: {
    marginRight: -AVATAR_OVERLAP,
    borderWidth: AVATAR_BORDER_WIDTH,
    borderColor: colors.surface,
    borderRadius: radii.pill,
  },
  text: { flex: 1, paddingVertical: spacing.xs },
}));
