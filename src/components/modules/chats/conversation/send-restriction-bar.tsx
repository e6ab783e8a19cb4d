import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { spacing } from '@/config/theme';
import { useFriendshipAction } from '@/hooks/friends/use-friendship-action';
import { createStyles } from '@/hooks/use-theme';
import type { Schemas } from '@/services/api/types';
import type { ChatUser } from '@/services/messaging/view-models';

import { getFirstName } from '../message-summary';

function UnblockButton({ userId }: { userId: string }): ReactElement {
  const { t } = useTranslation();
  const { runAction, pendingAction } = useFriendshipAction(userId);

  return (
    <Button
      variant="secondary"
      size="small"
      label={t('conversation.restriction.unblock')}
      loading={pendingAction !== null}
      onPress={() => runAction('unblock')}
    />
  );
}

interface Props {
  restriction: Schemas['SendRestriction'];
  peer: ChatUser | null;
}

/** Replaces the composer when the user cannot send. */
export function SendRestrictionBar({ restriction, peer }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.bar}>
      <Text variant="small" color="textSecondary" align="center">
        {t(`conversation.restriction.${restriction}`, {
          name: getFirstName(peer),
        })}
      </Text>
      {restriction === 'user_blocked' && peer && (
        <UnblockButton userId={peer.id} />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.lg,
    paddingHorizontal: spacing.gutter,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
