import { uniqBy } from 'es-toolkit';

import type { Schemas } from '@/services/api/types';
import { foldText } from '@/utils/fold-text';
import { getDigits } from '@/utils/get-digits';

import type { ContactMatch } from './contact-matches';

type User = Schemas['UserSummary'];
type PeopleSection = 'contacts' | 'recent' | 'friends' | 'results';

export interface Person {
  user: User;
  section: PeopleSection;
  contact?: ContactMatch;
}

export interface PeopleSources {
  contacts: ContactMatch[];
  /** Peers of direct chats who are not friends. */
  recentUsers: User[];
  friends: User[];
}

function matchesQuery({ user, contact }: Person, query: string): boolean {
  const isPhoneQuery = /^[\s()+-]*\d[\d\s()+-]*$/.test(query);

  if (isPhoneQuery && contact) {
    return getDigits(contact.phoneNumber).includes(getDigits(query));
  }

  const names = `${user.displayName} @${user.username} ${contact?.contactName ?? ''}`;

  return foldText(names).includes(foldText(query));
}

/** Lists each user once, in the first section that has them. */
export function listPeople(sources: PeopleSources): Person[] {
  return uniqBy<Person, string>(
    [
      ...sources.contacts.map((contact) => ({
        user: contact.user,
        section: 'contacts' as const,
        contact,
      })),
      ...sources.recentUsers.map((user) => ({
        user,
        section: 'recent' as const,
      })),
      ...sources.friends.map((user) => ({ user, section: 'friends' as const })),
    ],
    ({ user }) => user.id,
  );
}

/** Lists the known people who match `query`, then the other `foundUsers`. */
export function searchPeople(
  sources: PeopleSources,
  foundUsers: User[],
  query: string,
): Person[] {
  const knownPeople = listPeople(sources).filter((person) =>
    matchesQuery(person, query),
  );

  return uniqBy<Omit<Person, 'section'>, string>(
    [...knownPeople, ...foundUsers.map((user) => ({ user }))],
    ({ user }) => user.id,
  ).map((person) => ({ ...person, section: 'results' }));
}
