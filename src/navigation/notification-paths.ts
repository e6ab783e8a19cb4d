import type { NotificationData } from '@/platform/notifications';

/** The id field of a push payload and the path that it opens. The first match applies. */
const PATHS_BY_ID_FIELD = [
  { idField: 'conversationId', pathPrefix: 'chats' },
  { idField: 'momentId', pathPrefix: 'moments' },
  { idField: 'orderId', pathPrefix: 'orders' },
  { idField: 'splitBillId', pathPrefix: 'split-bills' },
  { idField: 'transactionId', pathPrefix: 'transactions' },
  { idField: 'userId', pathPrefix: 'users' },
];

/** The path for each `type` of payload that has no id. */
const PATHS_BY_TYPE = new Map<unknown, string>([
  ['receiving_limit', 'wallet/limits'],
  ['verification', 'me/verification'],
  ['store', 'my-store'],
]);

/** Returns the deep-link path that a tap opens, or `null` to stay on the current screen. */
export function getNotificationPath(data: NotificationData): string | null {
  for (const { idField, pathPrefix } of PATHS_BY_ID_FIELD) {
    const id = data[idField];
    if (typeof id === 'string') {
      return `${pathPrefix}/${encodeURIComponent(id)}`;
    }
  }
  return PATHS_BY_TYPE.get(data.type) ?? null;
}
