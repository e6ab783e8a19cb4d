import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/empty-state';
import { ListSkeleton } from '@/components/common/list-skeleton';
import { PermissionDeniedState } from '@/components/common/permission-denied-state';
import { QueryState } from '@/components/common/query-state';
import { useCurrentUser } from '@/hooks/app/use-current-user';
import { usePermission } from '@/hooks/app/use-permission';
import { usePlatform } from '@/hooks/app/use-platform';
import { useContactMatches } from '@/hooks/users/use-contact-matches';

import { SuggestedUserList } from './suggested-user-list';

/** What Add friends shows before a search: the contacts who have an account. */
export function FriendSuggestions(): ReactElement {
  const { t } = useTranslation();
  const { device, links } = usePlatform();
  const { status, request } = usePermission('contacts');
  const hasAddressBook = device.type !== 'desktop';
  const contactMatches = useContactMatches(
    hasAddressBook && status === 'granted',
  );

  if (!hasAddressBook) {
    return <SearchIntro />;
  }

  if (status === 'undetermined') {
    return <SearchIntro onFindContacts={request} />;
  }

  if (status === 'denied') {
    return (
      <PermissionDeniedState
        icon="people-outline"
        title={t('friends.add.introTitle')}
        description={t('friends.add.contactsDenied')}
        onOpenSettings={links.openSettings}
      />
    );
  }

  return (
    <QueryState query={contactMatches} skeleton={<ListSkeleton />}>
      {(matches) =>
        matches.length > 0 ? (
          <SuggestedUserList
            title={t('friends.add.contacts')}
            users={matches.map((match) => match.user)}
          />
        ) : (
          <SearchIntro />
        )
      }
    </QueryState>
  );
}

function SearchIntro({
  onFindContacts,
}: {
  onFindContacts?(): void;
}): ReactElement {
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
      action={
        onFindContacts && {
          label: t('friends.add.findContacts'),
          onPress: onFindContacts,
        }
      }
    />
  );
}
