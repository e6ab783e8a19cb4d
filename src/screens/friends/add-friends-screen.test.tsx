import { fireEvent, screen } from '@testing-library/react-native';

import { buildUserSummary } from '@test/builders/accounts';
import { buildUserProfile } from '@test/builders/friends';
import { pressButton } from '@test/interactions';
import { createTestApp } from '@test/test-app';

function createApp() {
  const app = createTestApp();
  let relationship = 'none';
  app.api.on('GET', '/users/search', ({ query }) =>
    query.query === 'bruno' ? [buildUserSummary()] : [],
  );
  app.api.on('POST', '/users/profiles', () => [
    buildUserProfile({ relationship }),
  ]);
  app.api.on('PUT', '/friend-requests/{userId}', () => {
    relationship = 'request_sent';
  });
  return app;
}

async function renderAddFriends(app = createApp()) {
  await app.signIn();
  await app.render('friends/add');
}

async function searchUsers(text) {
  fireEvent.changeText(await screen.findByPlaceholderText('Username'), text);
}

it('sends a request to a search result', async () => {
  await renderAddFriends();
  await searchUsers('bruno');

  await pressButton('Add Bruno Lima');

  expect(
    await screen.findByRole('button', { name: 'Cancel request to Bruno Lima' }),
  ).toBeOnTheScreen();
});

it('says when nobody matches', async () => {
  await renderAddFriends();

  await searchUsers('zzz');

  expect(await screen.findByText('Nobody found')).toBeOnTheScreen();
});

it('suggests contacts once the permission is granted', async () => {
  const app = createApp();
  const phone = '(11) 98765-0000';
  app.platform.contacts.setContacts([
    { id: '1', name: 'Bruno', phoneNumbers: [phone] },
  ]);
  app.api.on('POST', '/users/lookup', ({ body }) => [
    { phone: body.phones[0], user: buildUserSummary() },
  ]);
  await renderAddFriends(app);

  await pressButton('Find from contacts');

  expect(
    await screen.findByRole('button', { name: 'Add Bruno Lima' }),
  ).toBeOnTheScreen();
});

it('links to Settings when the contacts permission is denied', async () => {
  const app = createApp();
  app.platform.permissions.setStatus('contacts', 'denied');
  await renderAddFriends(app);

  await pressButton('Open Settings');

  expect(app.platform.links.settingsOpenCount).toBe(1);
});
