import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Pill } from '@/components/ui/pill';
import { showToast } from '@/components/ui/toast';
import { useFriendshipAction } from '@/hooks/friends/use-friendship-action';
import type { Schemas } from '@/services/api/types';
import type { FriendshipAction } from '@/services/friends/friendship-actions';

interface Props {
  user: Schemas['UserSummary'];
  relationship: Schemas['Relationship'];
}

/** The next step of a relationship, for the end of a user's row. */
export function RelationshipControls({
  user,
  relationship,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const { runAction, pendingAction } = useFriendshipAction(user.id);
  const name = user.displayName;

  function getButtonProps(action: FriendshipAction, successMessage?: string) {
    return {
      size: 'small' as const,
      loading: pendingAction === action,
      onPress: () =>
        runAction(action, () => successMessage && showToast(successMessage)),
    };
  }

  switch (relationship) {
    case 'none':
      return (
        <Button
          label={t('friends.actions.add')}
          accessibilityLabel={t('friends.labels.add', { name })}
          {...getButtonProps('send_request')}
        />
      );
    case 'request_sent':
      return (
        <Button
          variant="secondary"
          label={t('common.cancel')}
          accessibilityLabel={t('friends.labels.cancel', { name })}
          {...getButtonProps('delete_request')}
        />
      );
    case 'request_received':
      return (
        <>
          <IconButton
            icon="close"
            label={t('friends.labels.decline', { name })}
            disabled={pendingAction !== null}
            onPress={() => runAction('delete_request')}
          />
          <IconButton
            icon="checkmark"
            variant="primary"
            label={t('friends.labels.accept', { name })}
            disabled={pendingAction !== null}
            onPress={() =>
              runAction('accept_request', () =>
                showToast(t('friends.toasts.accepted', { name })),
              )
            }
          />
        </>
      );
    case 'friend':
      return (
        <Pill
          label={t('friends.status.friend')}
          tone="success"
          icon="checkmark"
        />
      );
    case 'blocked':
      return (
        <Button
          variant="secondary"
          label={t('friends.actions.unblock')}
          accessibilityLabel={t('friends.labels.unblock', { name })}
          {...getButtonProps(
            'unblock',
            t('friends.toasts.unblocked', { name }),
          )}
        />
      );
    case 'self':
    case 'unavailable':
      return null;
  }
}
