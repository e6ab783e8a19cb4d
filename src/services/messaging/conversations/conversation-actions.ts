import type { PickedMedia } from '@/platform/media';
import { unwrapResponse } from '@/services/api/client';
import type { Schemas } from '@/services/api/types';

import type { MessagingContext } from '../messaging-context';
import type { ConversationList } from './conversation-list';

const GROUP_PHOTO_MAX_EDGE_PX = 720;

export interface NewGroup {
  name: string;
  memberIds: string[];
  photo?: PickedMedia | null;
}

export interface GroupChanges {
  name?: string;
  /** Null removes the photo. */
  photo?: PickedMedia | null;
}

/** Each action needs a connection, stores the server's answer and resolves to the conversation id. */
export interface ConversationActions {
  openDirectChat(userId: string): Promise<string>;
  createGroup(group: NewGroup): Promise<string>;
  updateGroup(conversationId: string, changes: GroupChanges): Promise<string>;
  addMembers(conversationId: string, userIds: string[]): Promise<string>;
  /** With the signed-in user's id, this leaves the group. */
  removeMember(conversationId: string, userId: string): Promise<string>;
  promoteMember(conversationId: string, userId: string): Promise<string>;
  setMuted(conversationId: string, isMuted: boolean): Promise<string>;
}

export function createConversationActions(
  { api, media }: MessagingContext,
  list: ConversationList,
): ConversationActions {
  async function storeResponse(
    request: Promise<Schemas['Conversation']>,
  ): Promise<string> {
    const conversation = await request;
    await list.storeConversations([conversation]);
    return conversation.id;
  }

  async function uploadPhoto(picked: PickedMedia): Promise<string> {
    const { file, thumbnail } = await media.preparePhoto(
      picked,
      GROUP_PHOTO_MAX_EDGE_PX,
    );

    try {
      const upload = await media.uploadMedia({ purpose: 'group_photo', file });
      return upload.ref;
    } finally {
      await media.staging.deleteFiles([file, thumbnail]);
    }
  }

  return {
    openDirectChat(userId) {
      const request = api.POST('/conversations/direct', { body: { userId } });
      return storeResponse(unwrapResponse(request));
    },

    async createGroup({ name, memberIds, photo }) {
      const photoRef = photo ? await uploadPhoto(photo) : undefined;
      const request = api.POST('/conversations/groups', {
        body: { name, memberIds, photoRef },
      });
      return storeResponse(unwrapResponse(request));
    },

    async updateGroup(conversationId, { name, photo }) {
      const photoRef = photo && (await uploadPhoto(photo));
      const request = api.PATCH('/conversations/{conversationId}', {
        params: { path: { conversationId } },
        body: { name, photoRef },
      });
      return storeResponse(unwrapResponse(request));
    },

    addMembers(conversationId, userIds) {
      const request = api.POST('/conversations/{conversationId}/members', {
        params: { path: { conversationId } },
        body: { userIds },
      });
      return storeResponse(unwrapResponse(request));
    },

    removeMember(conversationId, userId) {
      const request = api.DELETE(
        '/conversations/{conversationId}/members/{userId}',
        { params: { path: { conversationId, userId } } },
      );
      return storeResponse(unwrapResponse(request));
    },

    promoteMember(conversationId, userId) {
      const request = api.PUT(
        '/conversations/{conversationId}/admins/{userId}',
        { params: { path: { conversationId, userId } } },
      );
      return storeResponse(unwrapResponse(request));
    },

    setMuted(conversationId, isMuted) {
      const request = api.PUT('/conversations/{conversationId}/mute', {
        params: { path: { conversationId } },
        body: { isMuted },
      });
      return storeResponse(unwrapResponse(request));
    },
  };
}
