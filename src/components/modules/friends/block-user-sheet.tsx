import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { useFriendshipAction } from '@/hooks/friends/use-friendship-action';
import type { Schemas } from '@/services/api/types';

interface Props {
  user: Schemas['UserSummary'];
  visible: boolean;
  onClose(): void;
}

export function BlockUserSheet({
  user,
  visible,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { runAction, pendingAction } = useFriendshipAction(user.id);

  return (
    <ConfirmSheet
      visible={visible}
      onClose={onClose}
      title={t('friends.block.title', { name: user.displayName })}
      description={t('friends.block.description')}
      confirmLabel={t('friends.actions.block')}
      destructive
      loading={pendingAction !== null}
      onConfirm={() => runAction('block', onClose)}
    />
  );
}
