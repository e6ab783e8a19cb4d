import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ReportSheet } from '@/components/modules/reports/report-sheet';
import { ActionSheet, type SheetAction } from '@/components/ui/action-sheet';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { useFriendshipAction } from '@/hooks/friends/use-friendship-action';
import type { Schemas } from '@/services/api/types';

import { BlockUserSheet } from './block-user-sheet';

interface Props {
  profile: Schemas['UserProfile'];
}

/** The header button with the actions that end a relationship, and Report. */
export function ProfileMenu({ profile }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { user, relationship } = profile;
  const { runAction, pendingAction } = useFriendshipAction(user.id);
  const [sheet, setSheet] = useState<
    'menu' | 'unfriend' | 'block' | 'report' | null
  >(null);

  if (relationship === 'self') {
    return null;
  }

  function closeSheet(): void {
    setSheet(null);
  }

  const actions: (SheetAction | false)[] = [
    relationship === 'friend' && {
      label: t('friends.actions.unfriend'),
      icon: 'person-remove-outline',
      destructive: true,
      onPress: () => setSheet('unfriend'),
    },
    relationship !== 'blocked' && {
      label: t('friends.actions.block'),
      icon: 'ban-outline',
      destructive: true,
      onPress: () => setSheet('block'),
    },
    {
      label: t('reports.action'),
      icon: 'flag-outline',
      destructive: true,
      onPress: () => setSheet('report'),
    },
  ];

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('friends.profile.moreOptions')}
        onPress={() => setSheet('menu')}
      />
      <ActionSheet
        visible={sheet === 'menu'}
        onClose={closeSheet}
        title={user.displayName}
        actions={actions.filter((action) => action !== false)}
      />
      <ConfirmSheet
        visible={sheet === 'unfriend'}
        onClose={closeSheet}
        title={t('friends.unfriend.title', { name: user.displayName })}
        description={t('friends.unfriend.description')}
        confirmLabel={t('friends.actions.unfriend')}
        destructive
        loading={pendingAction !== null}
        onConfirm={() => runAction('unfriend', closeSheet)}
      />
      <BlockUserSheet
        user={user}
        visible={sheet === 'block'}
        onClose={closeSheet}
      />
      {sheet === 'report' && (
        <ReportSheet
          target={{ type: 'user', id: user.id }}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
