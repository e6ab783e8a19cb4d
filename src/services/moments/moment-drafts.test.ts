import { range } from 'es-toolkit';

import { buildCurrentUser } from '@test/builders/accounts';
import { errorResponse } from '@test/fake-api';
import { serveMoments } from '@test/fake-moments';
import { createTestServices } from '@test/test-services';

const FRIENDS = { audience: 'friends', exceptUserIds: [] };
const ONLY_ME = { audience: 'only_me', exceptUserIds: [] };

async function createDraft(itemCount, platform) {
  const app = createTestServices({ platform });
  serveMoments(app.api);
  const account = await app.signIn();
  const { drafts } = account.moments;
  await drafts.addItems(
    range(itemCount).map(() => app.platform.media.createPickedMedia()),
  );

  return { app, account, drafts };
}

function listCreateBodies(app) {
  return app.api.getRequests('POST', '/moments').map(({ body }) => body);
}

/** Answers the next request to create a Moment with `response`. */
function failNextCreation(app, response) {
  app.api.on('POST', '/moments', () => {
    serveMoments(app.api);
    return response;
  });
}

it('uploads only the failed item after a restart', async () => {
  const { app, drafts } = await createDraft(3);
  const responses = [
    { ref: 'first' },
    errorResponse(500, 'internal_error'),
    { ref: 'third' },
  ];
  app.api.on('POST', '/media', () => responses.shift());
  await drafts.publishDraft(FRIENDS);
  await app.services.session.stop();
  const restarted = await createDraft(0, app.platform);

  await restarted.drafts.publishDraft(FRIENDS);

  expect(listCreateBodies(restarted.app)[0].mediaRefs).toEqual([
    'first',
    'ref-1',
    'third',
  ]);
});

it('uploads an item again once the server has discarded it', async () => {
  const { app, drafts } = await createDraft(2);
  failNextCreation(
    app,
    errorResponse(409, 'media_unavailable', { mediaRefs: ['ref-2'] }),
  );

  const moment = await drafts.publishDraft(FRIENDS);

  expect(moment).not.toBeNull();
  expect(app.api.getRequests('POST', '/media')).toHaveLength(3);
});

it('repeats the same request after a lost response', async () => {
  const { app, drafts } = await createDraft(1);
  failNextCreation(app, errorResponse(500, 'internal_error'));
  await drafts.publishDraft(FRIENDS);

  await drafts.publishDraft(FRIENDS);

  const [firstBody, secondBody] = listCreateBodies(app);
  expect(secondBody).toEqual(firstBody);
});

it('withdraws an unconfirmed Moment whose audience was then changed', async () => {
  const { app, drafts } = await createDraft(1);
  failNextCreation(app, errorResponse(500, 'internal_error'));
  await drafts.publishDraft(FRIENDS);

  await drafts.publishDraft(ONLY_ME);

  const [firstBody, secondBody] = listCreateBodies(app);
  const [deletion] = app.api.getRequests('POST', '/moments/delete');
  expect(deletion.body.momentIds).toEqual([firstBody.id]);
  expect(secondBody.id).not.toBe(firstBody.id);
});

it('creates one Moment for two simultaneous calls', async () => {
  const { app, drafts } = await createDraft(1);

  await Promise.all([
    drafts.publishDraft(FRIENDS),
    drafts.publishDraft(FRIENDS),
  ]);

  expect(listCreateBodies(app)).toHaveLength(1);
});

it('holds at most nine items', async () => {
  const { drafts } = await createDraft(11);

  expect(drafts.store.getState().draft.items).toHaveLength(9);
});

it.each([
  ['publishing', (drafts) => drafts.publishDraft(FRIENDS)],
  ['discarding', (drafts) => drafts.discardDraft()],
  [
    'removing the item',
    (drafts) =>
      drafts.removeItem(drafts.store.getState().draft.items[0].media.id),
  ],
])('deletes the staged files after %s', async (_, runAction) => {
  const { app, drafts } = await createDraft(1);

  await runAction(drafts);

  expect(await app.platform.media.stagingStore.listFiles()).toEqual([]);
});

describe('at the next start', () => {
  it('deletes staged files that never reached the draft', async () => {
    const { app, account } = await createDraft(0);
    await account.media.prepareMedia(app.platform.media.createPickedMedia());
    await app.services.session.stop();

    await createDraft(0, app.platform);

    expect(await app.platform.media.stagingStore.listFiles()).toEqual([]);
  });

  it("keeps another account's staged files", async () => {
    const { app } = await createDraft(1);
    await app.services.session.signOut();
    const user = buildCurrentUser({ id: 'user-bruno' });

    await createTestServices({ platform: app.platform, user }).signIn();

    expect(await app.platform.media.stagingStore.listFiles()).toHaveLength(2);
  });
});
