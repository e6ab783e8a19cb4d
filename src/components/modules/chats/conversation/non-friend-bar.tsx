import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BlockUserSheet } from '@/components/modules/friends/block-user-sheet';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { spacing } from '@/config/theme';
import { useFriendshipAction } from '@/hooks/friends/use-friendship-action';
import { useUserProfile } from '@/hooks/friends/use-user-profile';
import { createStyles } from '@/hooks/use-theme';
import type { ChatUser } from '@/services/messaging/view-models';

import { getFirstName } from '../message-summary';

/** Offers Add friend and Block in a direct chat with a user who is not a friend. */
export const NonFriendBar = memo(function NonFriendBar({
  user,
}: {
  user: ChatUser;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const relationship = useUserProfile(user.id).data?.relationship;
  const { runAction, pendingAction } = useFriendshipAction(user.id);
  const [isBlockSheetVisible, setIsBlockSheetVisible] = useState(false);

  const isRequestReceived = relationship === 'request_received';
  const isRequestSent = relationship === 'request_sent';
  const status = isRequestReceived || isRequestSent ? relationship : 'none';

  return (
    <View style={styles.bar}>
      <Text variant="small" color="textSecondary" align="center">
        {t(`conversation.nonFriend.${status}`, { name: getFirstName(user) })}
      </Text>
      <View style={styles.buttons}>
        <Button
          variant="dangerSecondary"
          size="small"
          label={t('conversation.nonFriend.block')}
          onPress={() => setIsBlockSheetVisible(true)}
          style={styles.button}
        />
        {!isRequestSent && (
          <Button
            size="small"
            label={t(
              `conversation.nonFriend.${isRequestReceived ? 'accept' : 'addFriend'}`,
            )}
            loading={pendingAction !== null}
            onPress={() =>
              runAction(isRequestReceived ? 'accept_request' : 'send_request')
            }
            style={styles.button}
          />
        )}
      </View>
      <BlockUserSheet
        user={user}
        visible={isBlockSheetVisible}
        onClose={() => setIsBlockSheetVisible(false)}
      />
    </View>
  );
});

const useStyles = createStyles(({ colors }) => ({
  bar: {
    gap: spacing.sm,
    paddingVertical: 10,
    paddingHorizontal: spacing.gutter,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  buttons: { flexDirection: 'row', justifyContent: 'center', gap: spacing.sm },
  button: { flex: 1, maxWidth: 200 },
}));
