import type { Schemas } from '@/services/api/types';

import { buildWallet } from './builders/wallet';
import type { FakeApi } from './fake-api';

/** Answers the requests that every test causes, for an account with no data. */
export function registerDefaultRoutes(
  api: FakeApi,
  user: Schemas['Account'],
): void {
  let sessionCount = 0;

  api.on('POST', '/auth/signin', () => ({ userId: user.id, nonce: 'nonce' }));
  api.on('POST', '/auth/session', () => {
    sessionCount += 1;
    return {
      token: `token-${sessionCount}`,
      deviceId: `device-of-${user.id}`,
      account: user,
    };
  });
  api.on('POST', '/auth/signout', () => undefined);
  api.on('GET', '/friends', () => ({ items: [], nextCursor: null }));
  api.on('GET', '/friends/summary', () => ({
    friendCount: 0,
    closeFriendCount: 0,
    incomingRequestCount: 0,
  }));
  api.on('GET', '/moments', () => ({ items: [], nextCursor: null }));
  api.on('GET', '/users/{userId}/moments', () => ({
    items: [],
    nextCursor: null,
  }));
  api.on('GET', '/moment-activity/unread-count', () => ({ unreadCount: 0 }));
  api.on('POST', '/moments/revalidate', ({ body }) => ({
    moments: [],
    addedMoments: [],
    removedIds: body.momentIds,
    isFeedTruncated: false,
  }));
  api.on('GET', '/me/moment-settings', () => ({
    privacy: 'friends',
    hiddenUsers: [],
    lastAudience: 'friends',
    lastExceptUsers: [],
  }));
  api.on('GET', '/wallet', () => buildWallet());
  api.on('GET', '/wallet/transactions', () => ({
    items: [],
    nextCursor: null,
  }));
  api.on('GET', '/wallet/payment-methods', () => []);
  api.on('GET', '/me', () => user);
  api.on('GET', '/calls/live', () => []);
  api.on('GET', '/devices', () => []);
  api.on('GET', '/history-transfers', () => []);
  api.on('GET', '/conversations', () => ({ items: [], nextCursor: null }));
  api.on('PUT', '/me/push-token', () => undefined);
}
