import { fireEvent, screen } from '@testing-library/react-native';

import { buildUserSummary } from '@test/builders/accounts';
import { buildPage } from '@test/builders/friends';
import { errorResponse } from '@test/fake-api';
import { pressButton } from '@test/interactions';
import { createTestApp } from '@test/test-app';

const bruno = { user: buildUserSummary(), isClose: true };
const carla = {
  user: buildUserSummary({ id: 'user-carla', displayName: 'Carla Dias' }),
  isClose: false,
};

async function renderCloseList() {
  const app = createTestApp();
  app.api.on('GET', '/friends', ({ query }) =>
    buildPage(query.closeOnly ? [bruno] : [bruno, carla]),
  );
  app.api.on('PATCH', '/close-friends', () => undefined);
  await app.signIn();
  await app.render('friends/close');
  return app;
}

async function toggleFriend(name) {
  fireEvent.press(await screen.findByRole('checkbox', { name }));
}

it('saves only the additions and removals', async () => {
  const app = await renderCloseList();
  await toggleFriend(/Bruno Lima/);
  await toggleFriend(/Carla Dias/);

  await pressButton('Save · 1 person');

  expect(app.api.getRequests('PATCH', '/close-friends')).toMatchObject([
    { body: { addUserIds: ['user-carla'], removeUserIds: ['user-bruno'] } },
  ]);
});

it('keeps the selection when saving fails', async () => {
  const app = await renderCloseList();
  app.api.on('PATCH', '/close-friends', () =>
    errorResponse(500, 'internal_error'),
  );
  await toggleFriend(/Carla Dias/);

  await pressButton('Save · 2 people');

  await screen.findByText(/Something went wrong/);
  expect(screen.getByRole('checkbox', { name: /Carla Dias/ })).toBeChecked();
});

it('asks before leaving with unsaved changes', async () => {
  await renderCloseList();
  await toggleFriend(/Carla Dias/);

  await pressButton('Back');

  expect(
    await screen.findByRole('button', { name: 'Discard' }),
  ).toBeOnTheScreen();
});
