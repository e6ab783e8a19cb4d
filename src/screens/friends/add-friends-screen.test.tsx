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
  app.api.on('GET', '/users/{userId}/profile', () =>
    buildUserProfile({ relationship }),
  );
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
