import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useAccount } from '@/hooks/app/use-account';
import type {
  GroupChanges,
  NewGroup,
} from '@/services/messaging/conversations/conversation-actions';
import { findDirectChat } from '@/state/messaging-store';

import { useMessaging } from './use-messaging';

/** Resolves to the conversation's id. */
type ChatMutation<Input> = UseMutationResult<string, Error, Input>;

/** A chat that is on the device opens without a request, so also offline. */
export function useOpenDirectChat(): ChatMutation<string> {
  const { openDirectChat, store } = useMessaging();
  return useMutation({
    mutationFn: async (userId) =>
      findDirectChat(store, userId)?.id ?? openDirectChat(userId),
  });
}

export function useCreateGroup(): ChatMutation<NewGroup> {
  const { createGroup } = useMessaging();
  return useMutation({ mutationFn: (group) => createGroup(group) });
}

export function useUpdateGroup(
  conversationId: string,
): ChatMutation<GroupChanges> {
  const { updateGroup } = useMessaging();
  return useMutation({
    mutationFn: (changes) => updateGroup(conversationId, changes),
  });
}

export function useAddMembers(conversationId: string): ChatMutation<string[]> {
  const { addMembers } = useMessaging();
  return useMutation({
    mutationFn: (userIds) => addMembers(conversationId, userIds),
  });
}

export function useRemoveMember(conversationId: string): ChatMutation<string> {
  const { removeMember } = useMessaging();
  return useMutation({
    mutationFn: (userId) => removeMember(conversationId, userId),
  });
}

export function usePromoteMember(conversationId: string): ChatMutation<string> {
  const { promoteMember } = useMessaging();
  return useMutation({
    mutationFn: (userId) => promoteMember(conversationId, userId),
  });
}

export function useLeaveGroup(conversationId: string): ChatMutation<void> {
  const { messaging, userId } = useAccount();
  return useMutation({
    mutationFn: () => messaging.removeMember(conversationId, userId),
  });
}

export function useSetMuted(conversationId: string): ChatMutation<boolean> {
  const { setMuted } = useMessaging();
  return useMutation({
    mutationFn: (isMuted) => setMuted(conversationId, isMuted),
  });
}
