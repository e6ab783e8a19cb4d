import { errorResponse } from '@test/fake-api';
import { createTestServices } from '@test/test-services';

import { verifyFields } from '@/crypto/signatures';

const SIGN_UP_INPUT = { signupId: 'signup-1', code: '123456' };

function listSentSigningKeys(app) {
  return app.api
    .getRequests('POST', '/auth/session')
    .map(({ body }) => body.device.signingPublicKey);
}

/** Answers the next session request with `response`, and later ones with a session. */
function failNextSessionRequest(app, response) {
  const session = { token: 'token', deviceId: 'device', account: app.user };
  const responses = [response];
  app.api.on('POST', '/auth/session', () => responses.shift() ?? session);
}

it('signs the challenge with the device key', async () => {
  const app = createTestServices();

  await app.signIn();

  const [{ body }] = app.api.getRequests('POST', '/auth/session');
  const isValid = await verifyFields(
    body.device.signingPublicKey,
    'ciranda.signin.v1',
    ['nonce'],
    body.signature,
  );
  expect(isValid).toBe(true);
});

it('stores nothing after a wrong password', async () => {
  const app = createTestServices();
  app.api.on('POST', '/auth/signin', () =>
    errorResponse(403, 'invalid_credentials'),
  );

  await expect(app.signIn()).rejects.toMatchObject({
    code: 'invalid_credentials',
  });

  expect(app.platform.secureStore.values.size).toBe(0);
});

it('resumes the device after a sign-out', async () => {
  const app = createTestServices();
  await app.signIn();
  await app.services.session.signOut();

  await app.signIn();

  const [firstKey, secondKey] = listSentSigningKeys(app);
  expect(secondKey).toBe(firstKey);
});

it('creates new keys when the device was revoked', async () => {
  const app = createTestServices();
  const { deviceKeys: revokedKeys } = await app.signIn();
  await app.services.session.signOut();
  failNextSessionRequest(app, errorResponse(409, 'device_revoked'));

  const { deviceKeys } = await app.signIn();

  expect(deviceKeys.signingPublicKey).not.toBe(revokedKeys.signingPublicKey);
});

it('repeats the same keys after a failed response', async () => {
  const app = createTestServices();
  failNextSessionRequest(app, errorResponse(500, 'internal_error'));
  await expect(app.signIn()).rejects.toThrow();

  await app.signIn();

  const [firstKey, secondKey] = listSentSigningKeys(app);
  expect(secondKey).toBe(firstKey);
});

it('names the device to remove at the device limit', async () => {
  const app = createTestServices();

  await app.services.session.signIn({
    identifier: 'ana@example.com',
    password: 'secret12',
    replacedDeviceId: 'old-phone',
  });

  const [{ body }] = app.api.getRequests('POST', '/auth/session');
  expect(body.removeDeviceId).toBe('old-phone');
});

describe('completeSignUp', () => {
  function createSignUp() {
    const app = createTestServices();
    app.api.on('POST', '/auth/verify-email', () => ({
      userId: app.user.id,
      nonce: 'nonce',
    }));
    return app;
  }

  it('signs in to the new account', async () => {
    const { services } = createSignUp();

    await services.session.completeSignUp(SIGN_UP_INPUT);

    expect(services.sessionStore.getState().account.userId).toBe('user-ana');
  });

  it('does not submit a used code again when it is retried', async () => {
    const app = createSignUp();
    const { session } = app.services;
    failNextSessionRequest(app, errorResponse(500, 'internal_error'));
    await expect(session.completeSignUp(SIGN_UP_INPUT)).rejects.toThrow();

    await session.completeSignUp(SIGN_UP_INPUT);

    expect(app.api.getRequests('POST', '/auth/verify-email')).toHaveLength(1);
  });
});
