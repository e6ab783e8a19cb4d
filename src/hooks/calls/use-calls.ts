import { useStore } from 'zustand';

import { useAccount } from '@/hooks/app/use-account';
import type { Calls } from '@/services/calls/start-calls';
import type { Call, CallsState } from '@/state/call-store';

export function useCalls(): Calls {
  return useAccount().calls;
}

export function useCallsState<Selection>(
  select: (state: CallsState) => Selection,
): Selection {
  return useStore(useCalls().store, select);
}

/** Returns the conversation's ringing or active call, if this user may join it. */
export function useLiveCall(conversationId: string): Call | undefined {
  return useCallsState(({ calls }) =>
    Object.values(calls).find(
      (call) =>
        call.conversationId === conversationId && call.participants.length > 0,
    ),
  );
}

/** Whether a ringing, call or ending screen covers the app. */
export function useIsCallOnScreen(): boolean {
  return useCallsState(({ current, incomingCallId, ended }) =>
    current ? !current.isMinimized : incomingCallId !== null || ended !== null,
  );
}
