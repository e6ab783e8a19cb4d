import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/empty-state';
import { useCurrentUser } from '@/hooks/app/use-current-user';

/** What Add friends shows before a search. */
export function FriendSuggestions(): ReactElement {
  const { t } = useTranslation();
  const { data: currentUser } = useCurrentUser();

  return (
    <EmptyState
      icon="people-outline"
      accentIcon="search"
      title={t('friends.add.introTitle')}
      description={t('friends.add.introDescription', {
        username: currentUser?.username,
      })}
    />
  );
}
