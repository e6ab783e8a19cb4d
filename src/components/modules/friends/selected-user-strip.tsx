import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { Avatar } from '@/components/common/avatar';
import { IconCircle } from '@/components/ui/icon-circle';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { radii, sizes, spacing } from '@/config/theme';
import { createStyles } from '@/hooks/use-theme';
import type { Schemas } from '@/services/api/types';

interface Props {
  users: Schemas['UserSummary'][];
  onRemove(user: Schemas['UserSummary']): void;
}

export function SelectedUserStrip({ users, onRemove }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <FlatList
      horizontal
      data={users}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.content}
      renderItem={({ item: user }) => (
        <Pressable
          aria-label={t('friends.picker.remove', { name: user.displayName })}
          onPress={() => onRemove(user)}
          style={styles.user}
        >
          <Avatar
            id={user.id}
            name={user.displayName}
            photoUrl={user.avatarUrl}
            size={sizes.chatAvatar}
          />
          <View style={styles.removeMark}>
            <IconCircle icon="close" size={20} />
          </View>
          <Text variant="caption" numberOfLines={1}>
            {user.displayName.split(' ')[0]}
          </Text>
        </Pressable>
      )}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  strip: { flexGrow: 0, flexShrink: 0 },
  content: {
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  user: { width: 60, alignItems: 'center', gap: spacing.xs },
  removeMark: {
    position: 'absolute',
    top: -4,
    right: -2,
    padding: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.background,
  },
}));
