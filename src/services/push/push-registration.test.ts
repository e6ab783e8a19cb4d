import { createTestServices } from '@test/test-services';
import { waitUntil } from '@test/wait-until';

function createApp(permissionStatus) {
  const app = createTestServices();
  app.platform.notifications.setPushToken('push-1');
  app.platform.permissions.setStatus('notifications', permissionStatus);
  return app;
}

function listRegisteredTokens(app) {
  return app.api
    .getRequests('PUT', '/me/push-token')
    .map(({ body }) => body.pushToken);
}

it('does not prompt at sign-in', async () => {
  const app = createApp('undetermined');

  await app.signIn();

  const status = await app.platform.permissions.getStatus('notifications');
  expect(status).toBe('undetermined');
});

it('registers the token once the user allows notifications', async () => {
  const app = createApp('undetermined');
  const { push } = await app.signIn();

  await push.requestPermission();

  expect(listRegisteredTokens(app)).toEqual(['push-1']);
});

it('registers nothing when the user refuses', async () => {
  const app = createApp('undetermined');
  app.platform.permissions.setAnswer('notifications', 'denied');
  const { push } = await app.signIn();

  await push.requestPermission();

  expect(listRegisteredTokens(app)).toEqual([]);
});

it('prompts once, although Android would allow a second prompt', async () => {
  const app = createApp('undetermined');
  const request = jest.spyOn(app.platform.permissions, 'request');
  request.mockResolvedValue('denied');
  const { push } = await app.signIn();

  await push.requestPermission();
  await push.requestPermission();

  expect(request).toHaveBeenCalledTimes(1);
});

it('registers the current token at start, and each change', async () => {
  const app = createApp('granted');
  await app.signIn();
  await waitUntil(() => listRegisteredTokens(app).length === 1);

  app.platform.notifications.setPushToken('push-2');

  await waitUntil(() => listRegisteredTokens(app).length === 2);
  expect(listRegisteredTokens(app)).toEqual(['push-1', 'push-2']);
});

it('registers after a reconnect when the prompt was answered offline', async () => {
  const app = createApp('undetermined');
  const { push } = await app.signIn();
  app.platform.network.setOnline(false);
  await push.requestPermission();

  app.platform.network.setOnline(true);

  await waitUntil(() => listRegisteredTokens(app).length === 1);
  expect(listRegisteredTokens(app)).toEqual(['push-1']);
});
