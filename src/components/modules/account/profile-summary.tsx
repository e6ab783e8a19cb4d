import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/common/avatar';
import { UserName } from '@/components/common/user-name';
import { Chip } from '@/components/ui/chip';
import { Text } from '@/components/ui/text';
import { spacing } from '@/config/theme';
import type { CurrentUser } from '@/services/account/current-user';

export const PROFILE_AVATAR_SIZE = 76;

interface Props {
  user: CurrentUser;
  onEdit: () => void;
}

export function ProfileSummary({ user, onEdit }: Props): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={styles.row}>
      <Avatar
        id={user.id}
        name={user.displayName}
        photoUrl={user.avatarUrl}
        size={PROFILE_AVATAR_SIZE}
      />
      <View style={styles.names}>
        <UserName
          variant="heading"
          name={user.displayName}
          verified={user.verificationStatus === 'verified'}
        />
        <Text color="textSecondary" numberOfLines={1}>
          @{user.username}
        </Text>
      </View>
      <Chip
        label={t('common.edit')}
        accessibilityLabel={t('account.editProfile')}
        onPress={onEdit}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  names: { flex: 1 },
});
