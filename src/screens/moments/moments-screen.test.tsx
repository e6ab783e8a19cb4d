import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildUserSummary } from '@test/builders/accounts';
import {
  buildAudiencePreview,
  buildMoment,
  buildOwnMoment,
} from '@test/builders/moments';
import { errorResponse } from '@test/fake-api';
import { serveMoments } from '@test/fake-moments';
import { pressButton } from '@test/interactions';
import { createTestApp } from '@test/test-app';

async function renderFeed(moments, prepareApi) {
  const app = createTestApp();
  const server = serveMoments(app.api, moments);
  prepareApi?.(app.api);
  await app.signIn();
  await app.render('moments');

  async function changeVisibility(visibleMoments) {
    server.moments = visibleMoments;
    await act(async () => app.socket.receive('moments:changed', {}));
  }

  return { app, server, changeVisibility };
}

function scrollFeed(y) {
  fireEvent.scroll(screen.getByTestId('moment-feed'), {
    nativeEvent: {
      contentOffset: { x: 0, y },
      contentSize: { width: 400, height: 2000 },
      layoutMeasurement: { width: 400, height: 900 },
    },
  });
}

it('offers Add friends while the feed is empty', async () => {
  await renderFeed([]);

  await pressButton('Add friends');

  expect(await screen.findByPlaceholderText('Username')).toBeOnTheScreen();
});

it('loads the feed with Retry after a failure', async () => {
  const { app } = await renderFeed([], (api) =>
    api.on('GET', '/moments', () => errorResponse(500, 'internal_error')),
  );
  await screen.findByText("That didn't load");
  serveMoments(app.api, [buildMoment(0)]);

  await pressButton('Retry');

  expect(await screen.findByText('Caption 0')).toBeOnTheScreen();
});

it('closes the viewer of a Moment that is no longer visible', async () => {
  const { changeVisibility } = await renderFeed([
    buildMoment(0),
    buildMoment(1),
  ]);
  fireEvent.press((await screen.findAllByRole('button', { name: 'Photo' }))[0]);
  await screen.findByRole('button', { name: 'Close' });

  await changeVisibility([buildMoment(1)]);

  await waitFor(() =>
    expect(screen.queryByRole('button', { name: 'Close' })).toBeNull(),
  );
  expect(screen.queryByText('Caption 0')).toBeNull();
});

it('defers a new Moment until the reader returns to the top', async () => {
  const { changeVisibility } = await renderFeed([buildMoment(1)]);
  await screen.findByText('Caption 1');
  scrollFeed(50);

  await changeVisibility([buildMoment(0), buildMoment(1)]);
  await screen.findByRole('button', { name: 'New Moments' });
  expect(screen.queryByText('Caption 0')).toBeNull();

  scrollFeed(0);
  expect(await screen.findByText('Caption 0')).toBeOnTheScreen();
});

it('shows a like at once, and rolls it back when it fails', async () => {
  let sendResponse;
  const response = new Promise((resolve) => (sendResponse = resolve));
  await renderFeed([buildMoment(0, { likeCount: 2 })], (api) =>
    api.on('PUT', '/moments/{momentId}/like', () => response),
  );

  await pressButton('Like, 2 likes');
  await screen.findByRole('button', { name: 'Remove like, 3 likes' });
  await act(async () => sendResponse(errorResponse(500, 'internal_error')));

  expect(
    await screen.findByRole('button', { name: 'Like, 2 likes' }),
  ).toBeOnTheScreen();
  expect(screen.getByRole('alert')).toBeOnTheScreen();
});

it("offers no audience or deletion on a friend's Moment", async () => {
  await renderFeed([buildMoment(0)]);

  await pressButton('Moment options');

  await screen.findByRole('button', { name: /View profile/ });
  expect(screen.queryByRole('button', { name: /audience|Delete/ })).toBeNull();
});

describe('the audience sheet', () => {
  async function openSheet(preview) {
    const feed = await renderFeed([buildOwnMoment(0)], (api) =>
      api.on('POST', '/moments/audience-preview', () =>
        buildAudiencePreview(preview),
      ),
    );
    await pressButton('Change audience: Friends · 3 people');

    return feed;
  }

  it('names who loses access', async () => {
    await openSheet({ lostUsers: [buildUserSummary()] });

    expect(
      await screen.findByText('Bruno Lima will no longer see it'),
    ).toBeOnTheScreen();
  });

  it('lists a larger group by name on request', async () => {
    const gainedUsers = ['Carla', 'Diego', 'Joana'].map((name) =>
      buildUserSummary({ id: name, displayName: name }),
    );
    await openSheet({ gainedUsers });

    await pressButton(/3 more people will now see it/);

    expect(await screen.findByText('Joana')).toBeOnTheScreen();
  });

  it('says when the Privacy setting narrows the audience', async () => {
    await openSheet({ hiddenByPrivacyCount: 2 });

    expect(
      await screen.findByText(/Privacy setting hides it from 2 people/),
    ).toBeOnTheScreen();
  });

  it('saves the version that it was opened with, then shows the newer audience', async () => {
    const { app, changeVisibility } = await openSheet();
    app.api.on('PUT', '/moments/audience', () =>
      errorResponse(409, 'audience_version_conflict'),
    );
    await changeVisibility([
      buildOwnMoment(0, { audience: 'only_me', version: 2 }),
    ]);

    await pressButton(/^Save/);

    await screen.findByRole('radio', { name: /Only me/, checked: true });
    const [request] = app.api.getRequests('PUT', '/moments/audience');
    expect(request.body.moments).toEqual([{ id: 'm0', version: 1 }]);
  });
});
