import { buildCurrentUser } from '@test/builders/accounts';
import { errorResponse } from '@test/fake-api';
import { createTestServices } from '@test/test-services';
import { waitUntil } from '@test/wait-until';

import { currentUserQueryKey } from '@/services/account/current-user';

import { createMemoryPlatform } from '../../../dev/stand-ins/memory-platform';

function getState(app) {
  return app.services.sessionStore.getState();
}

function listRevokedTokens(app) {
  return app.api.getRequests('POST', '/auth/signout').map(({ token }) => token);
}

async function createSignedInApp(options) {
  const app = createTestServices(options);
  return { ...app, account: await app.signIn() };
}

async function restartApp({ services, platform }, changeDevice = () => {}) {
  await services.session.stop();
  changeDevice(platform);
  const restartedApp = createTestServices({ platform });
  await restartedApp.services.session.restore();
  return restartedApp;
}

async function receiveUnauthorized(app) {
  app.api.on('GET', '/me', () => errorResponse(401, 'unauthorized'));
  await expect(app.account.api.GET('/me')).rejects.toThrow();
}

afterEach(() => jest.restoreAllMocks());

describe('restore', () => {
  it('is signed out on a fresh install', async () => {
    const app = createTestServices();

    await app.services.session.restore();

    expect(getState(app)).toEqual({ status: 'signed_out', reason: null });
  });

  it('resumes the account with its profile while offline', async () => {
    const app = await restartApp(await createSignedInApp(), ({ network }) =>
      network.setOnline(false),
    );

    const { token, queryClient } = getState(app).account;
    expect(token).toBe('token-1');
    expect(queryClient.getQueryData(currentUserQueryKey)).toEqual(app.user);
  });

  it('leads to a working sign-in when the secure store is unreadable', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const app = await restartApp(await createSignedInApp(), ({ secureStore }) =>
      secureStore.corruptValues(),
    );
    expect(getState(app)).toEqual({ status: 'signed_out', reason: 'expired' });

    await app.signIn();

    expect(getState(await restartApp(app)).status).toBe('signed_in');
  });

  it('revokes the session that the iOS keychain kept through a reinstall', async () => {
    const app = await restartApp(await createSignedInApp(), (platform) =>
      platform.keyValueStore.values.clear(),
    );

    expect(getState(app)).toEqual({ status: 'signed_out', reason: null });
    await waitUntil(() => listRevokedTokens(app).includes('token-1'));
  });
});

describe('signOut', () => {
  it('lasts through a restart', async () => {
    const app = await createSignedInApp();

    await app.services.session.signOut();

    expect(getState(await restartApp(app)).status).toBe('signed_out');
  });

  it('revokes the token', async () => {
    const app = await createSignedInApp();

    await app.services.session.signOut();

    expect(listRevokedTokens(app)).toEqual(['token-1']);
  });

  it('works offline, and revokes the token when the network returns', async () => {
    const app = await restartApp(await createSignedInApp());
    app.platform.network.setOnline(false);

    await app.services.session.signOut();
    expect(getState(app).status).toBe('signed_out');

    app.platform.network.setOnline(true);
    await waitUntil(() => listRevokedTokens(app).includes('token-1'));
  });

  it('clears the cache, also of a write that arrives late', async () => {
    const { account, platform, services } = await createSignedInApp();
    await account.cache.set('early', 1);

    await services.session.signOut();
    await account.cache.set('late', 2);

    const keys = await platform.keyValueStore.listKeys();
    expect(keys.filter((key) => key.startsWith('cache/'))).toEqual([]);
  });

  it("keeps a phone's durable data for that account alone", async () => {
    const { account, platform, services, signIn } = await createSignedInApp();
    await account.storage.set('unsent', 'Oi');
    await services.session.signOut();

    const user = buildCurrentUser({ id: 'user-bruno' });
    const bruno = await createSignedInApp({ platform, user });
    expect(await bruno.account.storage.get('unsent')).toBeNull();
    await bruno.services.session.signOut();

    expect(await (await signIn()).storage.get('unsent')).toBe('Oi');
  });

  it("deletes a desktop's keys and data", async () => {
    const platform = createMemoryPlatform({ type: 'desktop', name: 'Chrome' });
    const { account, services } = await createSignedInApp({ platform });
    await account.storage.set('unsent', 'Oi');

    await services.session.signOut();

    expect(await platform.deviceKeyStore.load('user-ana')).toBeNull();
    expect(await platform.keyValueStore.listKeys()).toEqual([]);
  });

  it('runs the stop cleanups and then the sign-out cleanups', async () => {
    const { account, services } = await createSignedInApp();
    const steps = [];
    account.onSignOut(() => steps.push('sign-out'));
    account.onStop(() => steps.push('stop'));

    await services.session.signOut();

    expect(steps).toEqual(['stop', 'sign-out']);
  });
});

it('runs no sign-out cleanup when the app only stops', async () => {
  const { account, services } = await createSignedInApp();
  const cleanup = jest.fn();
  account.onSignOut(cleanup);

  await services.session.stop();

  expect(cleanup).not.toHaveBeenCalled();
});

describe('a 401', () => {
  it('ends the session as expired', async () => {
    const app = await createSignedInApp();

    await receiveUnauthorized(app);

    await waitUntil(() => getState(app).status === 'signed_out');
    expect(getState(app).reason).toBe('expired');
  });

  it('keeps the durable data', async () => {
    const app = await createSignedInApp();
    await app.account.storage.set('unsent', 'Oi');

    await receiveUnauthorized(app);

    expect(await (await app.signIn()).storage.get('unsent')).toBe('Oi');
  });

  it('is ignored when it answers an earlier session', async () => {
    const app = await createSignedInApp();
    await app.services.session.signOut();
    await app.signIn();

    await receiveUnauthorized(app);

    expect(getState(await restartApp(app)).account.token).toBe('token-2');
  });
});
