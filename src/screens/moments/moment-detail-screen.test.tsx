import { act, screen } from '@testing-library/react-native';

import { buildPage } from '@test/builders/friends';
import {
  buildComment,
  buildMoment,
  buildOwnMoment,
} from '@test/builders/moments';
import { errorResponse } from '@test/fake-api';
import { serveMoments } from '@test/fake-moments';
import { fillField, pressButton, selectRadio } from '@test/interactions';
import { createTestApp } from '@test/test-app';

async function renderDetail(moment, comments = []) {
  const app = createTestApp();
  const server = serveMoments(app.api, [moment]);
  app.api.on('GET', '/moments/{momentId}/comments', () => buildPage(comments));
  await app.signIn();
  await app.render('moments/m0');
  await screen.findByText('Caption 0');

  return { app, server };
}

it('replaces a Moment that is no longer visible, with its comments', async () => {
  const { app, server } = await renderDetail(buildMoment(0), [buildComment()]);
  await screen.findByText('What a sky');
  server.moments = [];

  await act(async () => app.socket.receive('moments:changed', {}));

  await screen.findByText("This Moment isn't available");
  expect(screen.queryByText('What a sky')).toBeNull();
});

it('shows a comment while it is being sent', async () => {
  const { app } = await renderDetail(buildMoment(0));
  let sendResponse;
  const response = new Promise((resolve) => (sendResponse = resolve));
  app.api.on('POST', '/moments/{momentId}/comments', () => response);

  await fillField('Add a comment', 'Lovely');
  await pressButton('Send comment');

  expect(await screen.findByText('Lovely')).toBeOnTheScreen();
  // A request that is left open would time out after the environment is torn down.
  await act(async () => sendResponse(buildComment()));
});

it('restores a failed comment, and sends it again with the same id', async () => {
  const { app } = await renderDetail(buildMoment(0));
  app.api.on('POST', '/moments/{momentId}/comments', () =>
    errorResponse(500, 'internal_error'),
  );
  await fillField('Add a comment', 'Lovely');
  await pressButton('Send comment');
  await screen.findByDisplayValue('Lovely');
  await screen.findByRole('button', { name: 'Send comment', disabled: false });

  await pressButton('Send comment');

  await screen.findByDisplayValue('Lovely');
  const [first, second] = app.api.getRequests(
    'POST',
    '/moments/{momentId}/comments',
  );
  expect(second.body).toEqual(first.body);
});

it.each([
  ['offers the owner', buildOwnMoment(0), 1],
  ['does not offer a viewer', buildMoment(0), 0],
])("%s the deletion of another's comment", async (_, moment, expectedCount) => {
  await renderDetail(moment, [buildComment()]);

  await pressButton("Options for Carla Dias's comment");

  expect(screen.queryAllByText('Delete comment')).toHaveLength(expectedCount);
});

it('reports a comment', async () => {
  const comment = buildComment();
  const { app } = await renderDetail(buildMoment(0), [comment]);
  app.api.on('POST', '/reports', () => undefined);

  await pressButton("Options for Carla Dias's comment");
  await pressButton('Report');
  await selectRadio('Spam');
  await pressButton('Send report');

  await screen.findByText("Thanks. We'll look into it.");
  expect(app.api.getRequests('POST', '/reports')[0].body).toMatchObject({
    targetType: 'comment',
    targetId: comment.id,
  });
});

it('lists who liked the Moment', async () => {
  const { app } = await renderDetail(buildMoment(0, { likeCount: 1 }));
  const { author, createdAt } = buildComment();
  app.api.on('GET', '/moments/{momentId}/likes', () =>
    buildPage([{ user: author, createdAt }]),
  );

  await pressButton(/^1 like$/);

  expect(await screen.findByText('Carla Dias')).toBeOnTheScreen();
});
