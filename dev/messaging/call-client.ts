// The app's call service as awaitable steps, for the seed and for end-to-end
// tests. In Node it takes part in a call's signalling, and sends no media.
import type { AccountServices } from '@/services/account/account-services';
import type { Call, CallsState } from '@/state/call-store';

/** Resolves to the first truthy value that `select` returns. */
function waitForCallState<Value>(
  { calls }: AccountServices,
  select: (state: CallsState) => Value | null | undefined | false,
): Promise<Value> {
  return new Promise((resolve) => {
    const unsubscribe = calls.store.subscribe(checkState);

    function checkState(state: CallsState): void {
      const value = select(state);
      if (value) {
        unsubscribe();
        resolve(value);
      }
    }
    checkState(calls.store.getState());
  });
}

/** Starts the conversation's call, or joins it. Rejects if the server refuses. */
export async function joinCall(
  account: AccountServices,
  conversationId: string,
): Promise<Call> {
  account.calls.joinCall({ conversationId });
  const result = await waitForCallState(
    account,
    ({ current, ended }) => ended ?? current?.call,
  );

  if ('reason' in result) {
    throw new Error(`Joining a call ended with reason ${result.reason}`);
  }
  return result;
}

/** Waits for a ring, and declines it. */
export async function declineCall(account: AccountServices): Promise<void> {
  const callId = await waitForCallState(
    account,
    ({ incomingCallId }) => incomingCallId,
  );

  account.calls.declineCall(callId);
  await waitForCallState(
    account,
    ({ calls }) => calls[callId]?.ownStatus === 'declined',
  );
}
