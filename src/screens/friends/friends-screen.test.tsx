import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildUserSummary } from '@test/builders/accounts';
import { buildPage } from '@test/builders/friends';
import { errorResponse } from '@test/fake-api';
import { pressButton } from '@test/interactions';
import { createTestApp } from '@test/test-app';

const bruno = { user: buildUserSummary(), isClose: false };
const joao = {
  user: buildUserSummary({ id: 'user-joao', displayName: 'João Prado' }),
  isClose: true,
};

async function renderFriends(listFriends) {
  const app = createTestApp();
  app.api.on('GET', '/friends', listFriends);
  await app.signIn();
  await app.render('friends');
  return app;
}

it('offers Add friends when the list is empty', async () => {
  await renderFriends(() => buildPage([]));
  await screen.findByText('No friends here yet');

  await pressButton('Add friends');

  expect(await screen.findByText('Find the people you know')).toBeOnTheScreen();
});

it('loads the list on Retry after a failure', async () => {
  const app = await renderFriends(() => errorResponse(404, 'not_found'));
  await screen.findByRole('button', { name: 'Retry' });
  app.api.on('GET', '/friends', () => buildPage([bruno]));

  await pressButton('Retry');

  expect(await screen.findByText('Bruno Lima')).toBeOnTheScreen();
});

it('shows a new friend when the server reports a change', async () => {
  const app = await renderFriends(() => buildPage([bruno]));
  await screen.findByText('Bruno Lima');
  app.api.on('GET', '/friends', () => buildPage([bruno, joao]));

  act(() => app.socket.receive('friends:changed', {}));

  expect(await screen.findByText('João Prado')).toBeOnTheScreen();
});

it('searches without the surrounding spaces', async () => {
  await renderFriends(({ query }) =>
    buildPage(query.query === 'joao' ? [joao] : [bruno]),
  );

  fireEvent.changeText(
    await screen.findByPlaceholderText('Search friends'),
    ' joao ',
  );

  expect(await screen.findByText('João Prado')).toBeOnTheScreen();
});

it('keeps the list after an offline restart', async () => {
  const { platform, services } = await renderFriends(() => buildPage([bruno]));
  await screen.findByText('Bruno Lima');
  screen.unmount();
  await services.session.stop();
  platform.network.setOnline(false);

  await createTestApp({ platform }).render('friends');

  expect(await screen.findByText('Bruno Lima')).toBeOnTheScreen();
});
