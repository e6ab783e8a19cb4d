import { fireEvent, screen } from '@testing-library/react-native';

import { buildUserSummary } from '@test/builders/accounts';
import { buildPage, buildUserProfile } from '@test/builders/friends';
import { errorResponse } from '@test/fake-api';
import { pressButton } from '@test/interactions';
import { createTestApp } from '@test/test-app';

/** Renders one request in `direction`, which any answer removes. */
async function renderRequest(direction) {
  const app = createTestApp();
  let requests = [
    { user: buildUserSummary(), createdAt: '2026-01-05T12:00:00Z' },
  ];
  app.api.on('GET', '/friend-requests', ({ query }) =>
    buildPage(query.direction === direction ? requests : []),
  );
  app.api.on('DELETE', '/friend-requests/{userId}', () => {
    requests = [];
  });
  app.api.on('POST', '/friend-requests/{userId}/accept', () => {
    requests = [];
    return buildUserProfile();
  });
  await app.signIn();
  await app.render('friends/requests');
  return app;
}

it('confirms an accepted request', async () => {
  await renderRequest('incoming');

  await pressButton('Accept Bruno Lima');

  expect(
    await screen.findByText('You and Bruno Lima are now friends'),
  ).toBeOnTheScreen();
});

it('removes a declined request', async () => {
  await renderRequest('incoming');

  await pressButton('Decline Bruno Lima');

  expect(await screen.findByText('No new requests')).toBeOnTheScreen();
});

it('removes a cancelled request', async () => {
  await renderRequest('outgoing');
  fireEvent.press(await screen.findByRole('tab', { name: 'Sent' }));

  await pressButton('Cancel request to Bruno Lima');

  expect(await screen.findByText('Nothing waiting')).toBeOnTheScreen();
});

it('names the cause when the server refuses to accept', async () => {
  const app = await renderRequest('incoming');
  app.api.on('POST', '/friend-requests/{userId}/accept', () =>
    errorResponse(409, 'friend_limit_reached'),
  );

  await pressButton('Accept Bruno Lima');

  expect(await screen.findByText(/5,000 friends/)).toBeOnTheScreen();
});
