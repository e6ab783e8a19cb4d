import type { ApiClient } from '@/services/api/client';

export type FriendshipAction =
  | 'send_request'
  | 'accept_request'
  /** Declines a received request or cancels a sent one. */
  | 'delete_request'
  | 'unfriend'
  | 'add_to_close_list'
  | 'remove_from_close_list'
  | 'block'
  | 'unblock';

export function sendFriendshipAction(
  api: ApiClient,
  userId: string,
  action: FriendshipAction,
): Promise<unknown> {
  const options = { params: { path: { userId } } };

  switch (action) {
    case 'send_request':
      return api.PUT('/friend-requests/{userId}', options);
    case 'accept_request':
      return api.POST('/friend-requests/{userId}/accept', options);
    case 'delete_request':
      return api.DELETE('/friend-requests/{userId}', options);
    case 'unfriend':
      return api.DELETE('/friends/{userId}', options);
    case 'add_to_close_list':
      return api.PATCH('/close-friends', {
        body: { addUserIds: [userId], removeUserIds: [] },
      });
    case 'remove_from_close_list':
      return api.PATCH('/close-friends', {
        body: { addUserIds: [], removeUserIds: [userId] },
      });
    case 'block':
      return api.PUT('/blocks/{userId}', options);
    case 'unblock':
      return api.DELETE('/blocks/{userId}', options);
  }
}
