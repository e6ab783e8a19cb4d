import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildUserProfile } from '@test/builders/friends';
import { pressButton } from '@test/interactions';
import { createTestApp } from '@test/test-app';

async function renderProfile(initialRelationship) {
  const app = createTestApp();
  let relationship = initialRelationship;
  const setRelationship = (value) => () => {
    relationship = value;
  };
  app.api.on('GET', '/users/{userId}/profile', () =>
    buildUserProfile({ relationship }),
  );
  app.api.on(
    'PUT',
    '/friend-requests/{userId}',
    setRelationship('request_sent'),
  );
  app.api.on('DELETE', '/friends/{userId}', setRelationship('none'));
  app.api.on('PUT', '/blocks/{userId}', setRelationship('blocked'));
  app.api.on('DELETE', '/blocks/{userId}', setRelationship('none'));
  await app.signIn();
  await app.render('users/user-bruno');
  return app;
}

it('sends a friend request', async () => {
  await renderProfile('none');

  await pressButton('Add friend');

  expect(
    await screen.findByRole('button', { name: 'Cancel request' }),
  ).toBeOnTheScreen();
});

it('adds a friend to the close list', async () => {
  const app = await renderProfile('friend');
  app.api.on('PATCH', '/close-friends', () => undefined);

  fireEvent(await screen.findByLabelText('Close list'), 'valueChange', true);

  await waitFor(() =>
    expect(app.api.getRequests('PATCH', '/close-friends')).toMatchObject([
      { body: { addUserIds: ['user-bruno'] } },
    ]),
  );
});

it('removes a friend after a confirmation', async () => {
  await renderProfile('friend');
  await pressButton('More options');
  await pressButton('Remove friend');
  await screen.findByText('Remove Bruno Lima from your friends?');

  await pressButton('Remove friend');

  expect(
    await screen.findByRole('button', { name: 'Add friend' }),
  ).toBeOnTheScreen();
});

it('blocks a user after a confirmation', async () => {
  await renderProfile('none');
  await pressButton('More options');
  await pressButton('Block');
  await screen.findByText('Block Bruno Lima?');

  await pressButton('Block');

  expect(await screen.findByText('You blocked Bruno Lima.')).toBeOnTheScreen();
});

it('unblocks a user', async () => {
  await renderProfile('blocked');

  await pressButton('Unblock');

  expect(
    await screen.findByRole('button', { name: 'Add friend' }),
  ).toBeOnTheScreen();
});

it('offers a blocked viewer neither a request nor a message', async () => {
  await renderProfile('unavailable');

  await screen.findByText("This profile isn't available.");

  expect(
    screen.queryByRole('button', { name: /Add friend|Message/ }),
  ).toBeNull();
});
