import { useStore } from 'zustand';

import { useAccount } from '@/hooks/app/use-account';
import type { Messaging } from '@/services/messaging/start-messaging';
import type { MessagingState } from '@/state/messaging-store';
import type { SendQueueState } from '@/state/send-queue-store';

export function useMessaging(): Messaging {
  return useAccount().messaging;
}

export function useMessagingState<Selection>(
  select: (state: MessagingState) => Selection,
): Selection {
  return useStore(useMessaging().store, select);
}

export function useSendQueueState<Selection>(
  select: (state: SendQueueState) => Selection,
): Selection {
  return useStore(useMessaging().queueStore, select);
}
