import { fireEvent, screen } from '@testing-library/react-native';

import { buildUserSummary } from '@test/builders/accounts';
import { errorResponse } from '@test/fake-api';
import { serveMoments } from '@test/fake-moments';
import { fillField, pressButton } from '@test/interactions';
import { createTestApp } from '@test/test-app';

async function renderComposer(files, settings = {}) {
  const app = createTestApp();
  serveMoments(app.api);
  app.api.on('GET', '/me/moment-settings', () => ({
    privacy: 'friends',
    hiddenUsers: [],
    lastAudience: 'friends',
    lastExceptUsers: [],
    ...settings,
  }));
  app.platform.media.picker.setSelection(files);
  await app.signIn();
  await app.render('moments');
  await pressButton('New Moment');
  await pressButton('Add photos or videos');
  await pressButton(/Choose from library/);

  return app;
}

async function pressShare() {
  fireEvent.press(
    await screen.findByRole('button', { name: 'Share', disabled: false }),
  );
}

it('shares with the last audience and its except list', async () => {
  const app = await renderComposer([{}], {
    lastAudience: 'except',
    lastExceptUsers: [buildUserSummary()],
  });
  await fillField('Caption', '  Sunset ');

  await pressShare();

  await screen.findByText('Moment shared');
  expect(app.api.getRequests('POST', '/moments')[0].body).toMatchObject({
    caption: 'Sunset',
    mediaRefs: ['ref-1'],
    audience: 'except',
    exceptUserIds: ['user-bruno'],
  });
});

it('cannot share a caption alone', async () => {
  await renderComposer([]);

  await fillField('Caption', 'Sunset');

  expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled();
});

it('names a failed conversion and keeps the draft', async () => {
  await renderComposer([{}, { type: 'video', isConvertible: false }]);

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /video can't be converted/,
  );
  expect(
    screen.getByRole('button', { name: 'Remove Photo' }),
  ).toBeOnTheScreen();
});

it('shows the progress of an item during its upload', async () => {
  const app = await renderComposer([{}]);
  app.api.on('POST', '/media', () => new Promise(() => undefined));

  await pressShare();

  expect(
    await screen.findByRole('progressbar', { name: 'Uploading Photo' }),
  ).toBeOnTheScreen();
});

it('offers Retry on the item that failed', async () => {
  const app = await renderComposer([{}, {}]);
  const responses = [{ ref: 'first' }, errorResponse(500, 'internal_error')];
  app.api.on('POST', '/media', () => responses.shift());

  await pressShare();

  await screen.findByText("One item didn't upload. Draft saved.");
  expect(
    screen.getByRole('button', { name: 'Retry Photo 2 of 2' }),
  ).toBeOnTheScreen();
});

it('reorders an item from its menu', async () => {
  await renderComposer([{}, { type: 'video' }]);

  await pressButton('Video 2 of 2');
  await pressButton(/Move earlier/);

  expect(
    await screen.findByRole('button', { name: 'Video 1 of 2' }),
  ).toBeOnTheScreen();
});

it('leaves a way back to the draft on the feed', async () => {
  await renderComposer([{}]);
  await screen.findByRole('button', { name: 'Remove Photo' });

  await pressButton('Close');

  expect(
    await screen.findByText('You have an unfinished Moment'),
  ).toBeOnTheScreen();
});
