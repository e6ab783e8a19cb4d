import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/empty-state';

interface Props {
  searchText: string;
  onAddFriends?(): void;
}

export function FriendsEmptyState({
  searchText,
  onAddFriends,
}: Props): ReactElement {
  const { t } = useTranslation();
  const query = searchText.trim();
  const action = onAddFriends && {
    label: t('friends.add.title'),
    onPress: onAddFriends,
  };

  if (query !== '') {
    return (
      <EmptyState
        icon="search-outline"
        title={t('friends.list.noMatchesTitle')}
        description={t('friends.list.noMatchesDescription', { query })}
        action={action}
      />
    );
  }

  return (
    <EmptyState
      icon="people-outline"
      accentIcon="add"
      title={t('friends.list.emptyTitle')}
      description={t('friends.list.emptyDescription')}
      action={action}
    />
  );
}
