import { getNotificationPath } from './notification-paths';

it.each([
  [{ type: 'message', conversationId: 'c1' }, 'chats/c1'],
  [{ type: 'moment_like', momentId: 'm1' }, 'moments/m1'],
  [{ conversationId: '../me?x=1' }, 'chats/..%2Fme%3Fx%3D1'],
  [{ conversationId: 7 }, null],
  [{}, null],
])('maps %j to %s', (data, expectedPath) => {
  expect(getNotificationPath(data)).toBe(expectedPath);
});
