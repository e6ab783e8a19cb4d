import { range } from 'es-toolkit';

import {
  buildComment,
  buildMoment,
  buildOwnMoment,
} from '@test/builders/moments';
import { errorResponse } from '@test/fake-api';
import { serveMoments } from '@test/fake-moments';
import { createTestServices } from '@test/test-services';
import { waitUntil } from '@test/wait-until';

import { listMediaItems } from './moment-media';
import { listFeedMoments } from './moment-state';

const DAY_MS = 24 * 60 * 60 * 1000;

const buildMoments = (count) => range(count).map((age) => buildMoment(age));

const listFeedIds = (account) =>
  listFeedMoments(account.moments.cache.store.getState()).map(({ id }) => id);

async function openFeed(moments, pageCount = 1) {
  const app = createTestServices();
  const server = serveMoments(app.api, moments);
  const account = await app.signIn();
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex += 1) {
    await account.moments.sync.loadNextFeedPage();
  }

  return { app, server, account };
}

async function restartOffline({ services, platform }) {
  await services.session.stop();
  platform.network.setOnline(false);
  const app = createTestServices({ platform });
  await app.services.session.restore();

  return { app, account: app.services.sessionStore.getState().account };
}

function downloadMedia(account, moment) {
  return account.media.cache.getUri(listMediaItems(moment)[0].source);
}

function waitForThumbnails(account, momentCount) {
  return waitUntil(
    async () => (await account.media.cache.listGroups()).length === momentCount,
  );
}

function advanceClock(durationMs) {
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + durationMs);
}

afterEach(() => jest.restoreAllMocks());

describe('revalidation', () => {
  it('removes a Moment of the third page in one request on reconnect', async () => {
    const { app, server, account } = await openFeed(buildMoments(70), 3);
    app.platform.network.setOnline(false);
    server.moments = server.moments.filter(({ id }) => id !== 'm50');

    app.platform.network.setOnline(true);

    await waitUntil(() => !listFeedIds(account).includes('m50'));
    expect(listFeedIds(account)).toHaveLength(59);
    expect(app.api.getRequests('POST', '/moments/revalidate')).toHaveLength(1);
  });

  it('puts a Moment that became visible at its chronological position', async () => {
    const { app, server, account } = await openFeed([
      buildMoment(0),
      buildMoment(2),
    ]);
    server.moments = buildMoments(3);

    app.socket.receive('moments:changed', {});

    await waitUntil(() => listFeedIds(account).length === 3);
    expect(listFeedIds(account)).toEqual(['m0', 'm1', 'm2']);
  });

  it('deletes only the media of the lost Moment', async () => {
    const [lost, kept] = buildMoments(2);
    const { server, account } = await openFeed([lost, kept]);
    await downloadMedia(account, lost);
    await downloadMedia(account, kept);
    server.moments = [kept];

    await account.moments.sync.revalidateMoments();

    expect(await account.media.cache.listGroups()).toEqual(['moment-m1']);
  });

  it('discards a page that was in flight during the change', async () => {
    const { app, account } = await openFeed([], 0);
    const stalePage = { items: buildMoments(1), nextCursor: null };
    const seenIds = [];
    account.moments.cache.store.subscribe(() =>
      seenIds.push(...listFeedIds(account)),
    );
    app.api.on('GET', '/moments', () => {
      serveMoments(app.api, [buildMoment(1)]);
      app.socket.receive('moments:changed', {});
      return stalePage;
    });

    await account.moments.sync.loadNextFeedPage();

    expect(new Set(seenIds)).toEqual(new Set(['m1']));
  });

  it('sends one request for a burst of events', async () => {
    const { app, account } = await openFeed(buildMoments(1));

    range(5).forEach(() => app.socket.receive('moments:changed', {}));
    await account.moments.sync.revalidateMoments();

    expect(app.api.getRequests('POST', '/moments/revalidate')).toHaveLength(1);
  });

  it('tries again after a server failure', async () => {
    const { app, account } = await openFeed(buildMoments(1));
    app.api.on('POST', '/moments/revalidate', () =>
      errorResponse(500, 'internal_error'),
    );
    jest.useFakeTimers({
      doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
    });
    await account.moments.updates.refreshAll();
    serveMoments(app.api, []);

    jest.advanceTimersByTime(5000);
    jest.useRealTimers();

    await waitUntil(() => listFeedIds(account).length === 0);
    expect(app.api.getRequests('POST', '/moments/revalidate')).toHaveLength(2);
  });

  it('keeps the feed of a reader who has paged past the request limit', async () => {
    const { app, server, account } = await openFeed(buildMoments(340), 16);
    server.moments = server.moments.filter(({ id }) => id !== 'm310');

    await account.moments.sync.revalidateMoments();

    const requests = app.api.getRequests('POST', '/moments/revalidate');
    expect(requests.map(({ body }) => body.momentIds.length)).toEqual([
      300, 20,
    ]);
    expect(listFeedIds(account)).toHaveLength(319);
  });

  it('adds a Moment that became visible below the request limit', async () => {
    const moments = buildMoments(340);
    const { server, account } = await openFeed(moments.toSpliced(310, 1), 16);
    server.moments = moments;

    await account.moments.sync.revalidateMoments();

    expect(listFeedIds(account)).toEqual(range(321).map((age) => `m${age}`));
  });

  it('revalidates again after a change that arrives as the response is parsed', async () => {
    const { app, server, account } = await openFeed(buildMoments(1));
    await account.moments.sync.revalidateMoments();
    const parseJson = JSON.parse;
    const parseSpy = jest.spyOn(JSON, 'parse').mockImplementation((text) => {
      if (text.includes('removedIds')) {
        parseSpy.mockRestore();
        server.moments = [];
        app.socket.receive('moments:changed', {});
      }
      return parseJson(text);
    });

    await account.moments.sync.revalidateMoments();

    await waitUntil(() => listFeedIds(account).length === 0);
    expect(listFeedIds(account)).toEqual([]);
  });

  it('leaves no gap after more Moments were added than one response holds', async () => {
    const { server, account } = await openFeed([buildMoment(129)]);
    server.moments = buildMoments(130);

    await account.moments.sync.revalidateMoments();
    await account.moments.sync.loadNextFeedPage();

    expect(listFeedIds(account)).toEqual(range(120).map((age) => `m${age}`));
  });
});

describe('an offline restart', () => {
  it('restores the newest 200 Moments', async () => {
    const { app } = await openFeed(buildMoments(230), 12);

    const { account } = await restartOffline(app);

    expect(listFeedIds(account)).toEqual(range(200).map((age) => `m${age}`));
  });

  it('has the thumbnails of Moments that were never displayed', async () => {
    const { app, account } = await openFeed(buildMoments(2));
    await waitForThumbnails(account, 2);

    const restarted = await restartOffline(app);

    const [{ thumbnailSource }] = listMediaItems(buildMoment(1));
    expect(await restarted.account.media.getUri(thumbnailSource)).toBe(
      'data:;base64,AQID',
    );
  });

  it('restores no comment', async () => {
    const { app } = await openFeed([
      buildMoment(0, { latestComments: [buildComment()] }),
    ]);

    const { account } = await restartOffline(app);

    const [moment] = listFeedMoments(account.moments.cache.store.getState());
    expect(moment.latestComments).toEqual([]);
  });

  it('does not restore a lost Moment', async () => {
    const { app, server, account } = await openFeed(buildMoments(2));
    server.moments = [buildMoment(1)];
    await account.moments.sync.revalidateMoments();

    const restarted = await restartOffline(app);

    expect(listFeedIds(restarted.account)).toEqual(['m1']);
  });

  it.each([
    [6, ['m0', 'm1'], ['moment-m0', 'moment-m1']],
    [7, ['m1'], ['moment-m1']],
  ])(
    "after %d days keeps %j of a friend's and an own Moment",
    async (dayCount, expectedIds, expectedGroups) => {
      const { app, account } = await openFeed([
        buildMoment(0),
        buildOwnMoment(1),
      ]);
      await waitForThumbnails(account, 2);
      advanceClock(dayCount * DAY_MS);

      const { account: restarted } = await restartOffline(app);

      expect(listFeedIds(restarted)).toEqual(expectedIds);
      expect(await restarted.media.cache.listGroups()).toEqual(expectedGroups);
    },
  );
});

it('expires Moments when an offline app returns to the foreground', async () => {
  const { app, account } = await openFeed(buildMoments(1));
  app.platform.network.setOnline(false);
  app.platform.appState.setForeground(false);
  advanceClock(7 * DAY_MS);

  app.platform.appState.setForeground(true);

  expect(listFeedIds(account)).toEqual([]);
});
