import { fireEvent, screen } from '@testing-library/react-native';

import { buildUserSummary } from '@test/builders/accounts';
import { buildPage } from '@test/builders/friends';
import { buildOwnMoment } from '@test/builders/moments';
import { serveMoments } from '@test/fake-moments';
import { pressButton } from '@test/interactions';
import { createTestApp } from '@test/test-app';

async function renderMyMoments() {
  const app = createTestApp();
  serveMoments(app.api, [
    buildOwnMoment(0),
    buildOwnMoment(1, { audience: 'close', version: 4 }),
    buildOwnMoment(2),
  ]);
  await app.signIn();
  await app.render('moments/mine');

  return app;
}

async function selectFirstTwo() {
  fireEvent(
    await screen.findByRole('button', { name: 'Caption 0, Friends' }),
    'longPress',
  );
  fireEvent.press(
    screen.getByRole('checkbox', { name: 'Caption 1, Close list' }),
  );
}

it('changes the audience of the selected Moments in one request', async () => {
  const app = await renderMyMoments();
  app.api.on('PUT', '/moments/audience', () => []);
  await selectFirstTwo();

  await pressButton('Audience');
  fireEvent.press(screen.getByRole('radio', { name: /Only me/ }));
  await pressButton('Save');

  await screen.findByText('Audience updated');
  expect(app.api.getRequests('PUT', '/moments/audience')[0].body).toEqual({
    moments: [
      { id: 'm0', version: 1 },
      { id: 'm1', version: 4 },
    ],
    audience: 'only_me',
    exceptUserIds: [],
  });
});

it('preselects no audience for Moments whose audiences differ', async () => {
  await renderMyMoments();
  await selectFirstTwo();

  await pressButton('Audience');

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

it('deletes the selected Moments after a confirmation', async () => {
  const app = await renderMyMoments();
  await selectFirstTwo();

  await pressButton('Delete');
  await screen.findByText('Delete 2 Moments?');
  await pressButton('Delete');

  await screen.findByText('2 Moments deleted');
  expect(app.api.getRequests('POST', '/moments/delete')[0].body).toEqual({
    momentIds: ['m0', 'm1'],
  });
});

it('shows what the server lists for a friend', async () => {
  const app = await renderMyMoments();
  app.api.on('GET', '/friends', () =>
    buildPage([{ user: buildUserSummary(), isClose: false }]),
  );
  await pressButton('View as…');
  app.api.on('GET', '/users/{userId}/moments', ({ query }) =>
    buildPage(query.viewAsUserId === 'user-bruno' ? [] : [buildOwnMoment(0)]),
  );

  await pressButton(/Bruno Lima/);

  expect(
    await screen.findByText("Bruno Lima can't see any of your Moments."),
  ).toBeOnTheScreen();
});
