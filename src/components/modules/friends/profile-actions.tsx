import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/common/banner';
import { Button } from '@/components/ui/button';
import { ListGroup } from '@/components/ui/list-group';
import { SwitchRow } from '@/components/ui/switch-row';
import { spacing } from '@/config/theme';
import { useAppNavigation } from '@/hooks/app/use-app-navigation';
import { useFriendshipAction } from '@/hooks/friends/use-friendship-action';
import type { Schemas } from '@/services/api/types';
import type { FriendshipAction } from '@/services/friends/friendship-actions';

import { MessageButton } from './message-button';

interface Props {
  profile: Schemas['UserProfile'];
}

/** What the viewer can do next, for each relationship. */
export function ProfileActions({ profile }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { user, relationship, isCloseFriend } = profile;
  const { runAction, pendingAction } = useFriendshipAction(user.id);
  const name = user.displayName;

  function renderButton(
    action: FriendshipAction,
    label: string,
    variant: 'primary' | 'secondary',
  ): ReactElement {
    return (
      <Button
        label={label}
        variant={variant}
        loading={pendingAction === action}
        onPress={() => runAction(action)}
        style={styles.button}
      />
    );
  }

  const messageButton = (
    <MessageButton userId={user.id} variant="secondary" style={styles.button} />
  );

  switch (relationship) {
    case 'self':
      return (
        <Button
          label={t('friends.profile.edit')}
          variant="secondary"
          onPress={() => navigation.navigate('EditProfile')}
        />
      );
    case 'none':
      return (
        <View style={styles.buttons}>
          {renderButton(
            'send_request',
            t('friends.actions.addFriend'),
            'primary',
          )}
          {messageButton}
        </View>
      );
    case 'request_sent':
      return (
        <>
          <Banner
            tone="neutral"
            icon="time-outline"
            message={t('friends.profile.requestSent', { name })}
          />
          <View style={styles.buttons}>
            {renderButton(
              'delete_request',
              t('friends.actions.cancelRequest'),
              'secondary',
            )}
            {messageButton}
          </View>
        </>
      );
    case 'request_received':
      return (
        <>
          <Banner
            tone="neutral"
            icon="person-add-outline"
            message={t('friends.profile.requestReceived', { name })}
          />
          <View style={styles.buttons}>
            {renderButton(
              'accept_request',
              t('friends.actions.accept'),
              'primary',
            )}
            {renderButton(
              'delete_request',
              t('friends.actions.decline'),
              'secondary',
            )}
          </View>
          <MessageButton userId={user.id} variant="text" />
        </>
      );
    case 'friend':
      return (
        <>
          <MessageButton userId={user.id} variant="primary" />
          <ListGroup>
            <SwitchRow
              icon="star-outline"
              title={t('friends.closeList.title')}
              description={t('friends.profile.closeListDescription')}
              value={
                pendingAction
                  ? pendingAction === 'add_to_close_list'
                  : isCloseFriend
              }
              onValueChange={(isClose) =>
                runAction(
                  isClose ? 'add_to_close_list' : 'remove_from_close_list',
                )
              }
            />
          </ListGroup>
        </>
      );
    case 'blocked':
      return (
        <>
          <Banner
            tone="neutral"
            icon="ban-outline"
            message={t('friends.profile.blocked', { name })}
          />
          <View style={styles.buttons}>
            {renderButton('unblock', t('friends.actions.unblock'), 'secondary')}
          </View>
        </>
      );
    case 'unavailable':
      return (
        <Banner
          tone="neutral"
          icon="information-circle-outline"
          message={t('friends.profile.unavailable')}
        />
      );
  }
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  button: { flexGrow: 1 },
});
