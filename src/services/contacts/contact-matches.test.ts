import { buildUserSummary } from '@test/builders/accounts';
import { createTestServices } from '@test/test-services';

import { findContactMatches } from './contact-matches';

const bruno = buildUserSummary();

async function lookUpContacts(contacts) {
  const app = createTestServices();
  app.api.on('POST', '/users/lookup', ({ body }) =>
    body.phones.map((phone) => ({ phone, user: bruno })),
  );
  const { api } = await app.signIn();
  const matches = await findContactMatches(api, contacts);
  const requests = app.api.getRequests('POST', '/users/lookup');

  return { matches, bodies: requests.map(({ body }) => body) };
}

it('sends numbers as saved, and no names', async () => {
  const { bodies } = await lookUpContacts([
    { id: '1', name: 'Bruninho', phoneNumbers: ['(11) 8765-4321'] },
  ]);

  expect(bodies).toEqual([{ phones: ['(11) 8765-4321'] }]);
});

it('lists a user with two saved numbers once', async () => {
  const { matches } = await lookUpContacts([
    { id: '1', name: 'Bruninho', phoneNumbers: ['8765-4321', '98765-4321'] },
  ]);

  expect(matches).toEqual([
    { user: bruno, contactName: 'Bruninho', phoneNumber: '8765-4321' },
  ]);
});

it('splits a large address book into requests of 500 numbers', async () => {
  const phoneNumbers = Array.from({ length: 501 }, (_, index) => `9${index}`);

  const { bodies } = await lookUpContacts([
    { id: '1', name: '', phoneNumbers },
  ]);

  expect(bodies.map(({ phones }) => phones.length)).toEqual([500, 1]);
});

it('sends no request for an empty address book', async () => {
  expect((await lookUpContacts([])).bodies).toEqual([]);
});
