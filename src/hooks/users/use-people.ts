import { usePermission } from '@/hooks/app/use-permission';
import { useFriends } from '@/hooks/friends/use-friends';
import { useChatList } from '@/hooks/messaging/use-chat-list';
import { useIsOnline } from '@/hooks/use-is-online';
import {
  listPeople,
  searchPeople,
  type PeopleSources,
  type Person,
} from '@/services/contacts/people-rows';
import type { ChatUser } from '@/services/messaging/view-models';

import { useContactMatches } from './use-contact-matches';
import { useUserSearch } from './use-user-search';

export interface People {
  people: Person[];
  contactsPermission: ReturnType<typeof usePermission>;
  contactsQuery: ReturnType<typeof useContactMatches>;
  friendsQuery: ReturnType<typeof useFriends>;
  searchQuery: ReturnType<typeof useUserSearch>;
}

/** Lists contacts, recent chats and friends; for a non-empty `query`, those who match it and any user found by username. */
export function usePeople(query: string): People {
  const contactsPermission = usePermission('contacts');
  const hasContactsAccess = contactsPermission.status === 'granted';
  const isOnline = useIsOnline();
  const contactsQuery = useContactMatches(hasContactsAccess && isOnline);
  const friendsQuery = useFriends(query);
  const searchQuery = useUserSearch(query);
  const { chats } = useChatList('all');

  function listPeers({ areFriends }: { areFriends: boolean }): ChatUser[] {
    return chats.flatMap(({ peer, conversation }) =>
      peer &&
      conversation.isPeerFriend === areFriends &&
      !conversation.sendRestriction
        ? [peer]
        : [],
    );
  }

  const sources: PeopleSources = {
    contacts: hasContactsAccess ? (contactsQuery.data ?? []) : [],
    recentUsers: listPeers({ areFriends: false }),
    // Offline and without a cached friend list, the chats name some of the friends.
    friends:
      friendsQuery.data?.map(({ user }) => user) ??
      (isOnline ? [] : listPeers({ areFriends: true })),
  };

  return {
    people:
      query === ''
        ? listPeople(sources)
        : searchPeople(sources, searchQuery.data ?? [], query),
    contactsPermission,
    contactsQuery,
    friendsQuery,
    searchQuery,
  };
}
