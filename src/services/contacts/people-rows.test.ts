import { buildUserSummary } from '@test/builders/accounts';

import { listPeople, searchPeople } from './people-rows';

const bruno = buildUserSummary();
const joao = buildUserSummary({
  id: 'user-joao',
  username: 'jp',
  displayName: 'João Prado',
});
const sources = {
  contacts: [
    { user: bruno, contactName: 'Primo', phoneNumber: '(11) 98765-4321' },
  ],
  recentUsers: [],
  friends: [bruno, joao],
};

it('lists a friend who is also a contact once', () => {
  expect(listPeople(sources)).toMatchObject([
    { user: bruno, section: 'contacts' },
    { user: joao, section: 'friends' },
  ]);
});

it.each([
  ['joao', joao],
  ['@JP', joao],
  ['primo', bruno],
  ['98765 4321', bruno],
])('finds a known person by "%s"', (query, expectedUser) => {
  expect(searchPeople(sources, [], query)).toMatchObject([
    { user: expectedUser },
  ]);
});

it('lists known people before other search results', () => {
  const nonFriend = buildUserSummary({ id: 'user-bruna' });

  expect(searchPeople(sources, [nonFriend, bruno], 'bru')).toMatchObject([
    { user: bruno },
    { user: nonFriend },
  ]);
});
