import type { AccountContext } from '@/services/account/account-context';
import type { Messaging } from '@/services/messaging/start-messaging';
import {
  type Call,
  type CallStore,
  type CallTarget,
  createCallStore,
} from '@/state/call-store';
import { logError } from '@/utils/log-error';

import { startCallRegistry } from './call-registry';
import { type CallSession, startCallSession } from './call-session';
import type { CallsContext } from './calls-context';
import { startRinger } from './ringer';

/** The controls act on the current call, and do nothing without one. */
export interface Calls {
  store: CallStore;
  /** Starts or joins a call. During a call, it shows that call instead. */
  joinCall(target: CallTarget): void;
  declineCall(callId: string): void;
  leaveCall(): Promise<void>;
  dismissEnding(): void;
  toggleMicrophone(): void;
  toggleCamera(): void;
  flipCamera(): void;
  toggleSpeaker(): void;
  setMinimized(isMinimized: boolean): void;
}

export function startCalls(
  account: AccountContext,
  messaging: Messaging,
): Calls {
  const store = createCallStore();
  const context: CallsContext = { ...account, messaging, store };
  const registry = startCallRegistry(context);
  const ringer = startRinger(context);
  let session: CallSession | undefined;

  /** A call that the user has answered or declined is not an unread message. */
  function markCallRead({ conversationId, startedAt }: Call): void {
    const { conversations } = messaging.store.getState();
    const conversation = conversations[conversationId];
    const isOnlyUnreadEntry =
      conversation?.unreadCount === 1 &&
      Date.parse(conversation.lastActivityAt) === Date.parse(startedAt);

    if (isOnlyUnreadEntry) {
      messaging.markRead(conversationId);
    }
  }

  function handleResponse(callId: string | undefined): void {
    const call = callId && store.getState().calls[callId];
    if (call) {
      ringer.silenceCall(call.id);
      markCallRead(call);
    }
  }

  // The request is not awaited: a session must end at once, also without a network.
  account.onStop(() => void session?.leave());

  return {
    store,

    joinCall(target) {
      if (store.getState().current) {
        session?.setMinimized(false);
        return;
      }

      session = startCallSession(context, registry, target);
      handleResponse(target.callId);
    },

    declineCall(callId) {
      // If the request fails, the call becomes a missed one.
      account.socket
        .emitWithAck('call:decline', { callId })
        .catch((error) => logError('Declining a call failed', error));
      handleResponse(callId);
    },

    leaveCall: async () => session?.leave(),
    dismissEnding: () => store.setState({ ended: null }),
    toggleMicrophone: () => void session?.localMedia.toggleMicrophone(),
    toggleCamera: () => void session?.localMedia.toggleCamera(),
    flipCamera: () => void session?.localMedia.flipCamera(),
    toggleSpeaker: () => session?.toggleSpeaker(),
    setMinimized: (isMinimized) => session?.setMinimized(isMinimized),
  };
}
