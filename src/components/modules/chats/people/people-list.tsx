import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/empty-state';
import { ListSkeleton } from '@/components/common/list-skeleton';
import { NextPageButton } from '@/components/common/next-page-button';
import { QueryState } from '@/components/common/query-state';
import { useIsOnline } from '@/hooks/use-is-online';
import { usePeople } from '@/hooks/users/use-people';
import type { ChatUser } from '@/services/messaging/view-models';
import type { Person } from '@/services/contacts/people-rows';

import { SectionHeading } from '../section-heading';
import { ContactsStatus } from './contacts-status';

interface Props {
  searchText: string;
  /** Shown above the people while there is no search. */
  header?: ReactNode;
  renderUser: (user: ChatUser, description: string) => ReactElement;
}

function describePerson({ user, contact }: Person): string {
  return contact && contact.contactName !== user.displayName
    ? `@${user.username} · ${contact.contactName}`
    : `@${user.username}`;
}

/** The people whom the user can start a chat with or add to a group. */
export function PeopleList({
  searchText,
  header,
  renderUser,
}: Props): ReactElement {
  const { t } = useTranslation();
  const query = searchText.trim();
  const { people, friendsQuery, searchQuery, ...contacts } = usePeople(query);
  const isSearching = query !== '';
  const isOnline = useIsOnline();
  // One notice is enough: the offline banner, or the contacts' error above the list.
  const hasOtherNotice = isOnline
    ? !isSearching && contacts.contactsQuery.isError
    : people.length > 0;

  if (isSearching && people.length === 0) {
    return (
      <QueryState query={searchQuery} skeleton={<ListSkeleton />}>
        {() => (
          <EmptyState
            icon="search-outline"
            accentIcon="person"
            title={t('chats.people.emptyTitle')}
            description={t('chats.people.emptyDescription', { query })}
          />
        )}
      </QueryState>
    );
  }

  return (
    <FlashList
      data={people}
      keyExtractor={({ user }) => user.id}
      renderItem={({ item: person, index }) => (
        <>
          {person.section !== people[index - 1]?.section && (
            <SectionHeading title={t(`chats.people.${person.section}`)} />
          )}
          {renderUser(person.user, describePerson(person))}
        </>
      )}
      ListHeaderComponent={
        isSearching ? null : (
          <>
            {header}
            <ContactsStatus {...contacts} />
          </>
        )
      }
      ListFooterComponent={
        <>
          <NextPageButton query={friendsQuery} />
          {!hasOtherNotice && (
            <QueryState<unknown>
              query={isSearching ? searchQuery : friendsQuery}
              skeleton={<ListSkeleton rowCount={3} />}
            >
              {() => null}
            </QueryState>
          )}
        </>
      }
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}
