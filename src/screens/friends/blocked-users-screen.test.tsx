import { screen } from '@testing-library/react-native';

import { buildUserSummary } from '@test/builders/accounts';
import { buildPage } from '@test/builders/friends';
import { pressButton } from '@test/interactions';
import { createTestApp } from '@test/test-app';

it('removes an unblocked user from the list', async () => {
  const app = createTestApp();
  let blocks = [
    { user: buildUserSummary(), createdAt: '2026-01-05T12:00:00Z' },
  ];
  app.api.on('GET', '/blocks', () => buildPage(blocks));
  app.api.on('DELETE', '/blocks/{userId}', () => {
    blocks = [];
  });
  await app.signIn();
  await app.render('friends/blocked');

  await pressButton('Unblock Bruno Lima');

  expect(
    await screen.findByText("You haven't blocked anyone"),
  ).toBeOnTheScreen();
});
