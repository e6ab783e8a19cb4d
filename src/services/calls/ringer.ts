import type { CallsState } from '@/state/call-store';
import type { Unsubscribe } from '@/utils/emitter';

import type { CallsContext } from './calls-context';

export interface Ringer {
  /** Stops ringing for a call on this device, without waiting for the server. */
  silenceCall(callId: string): void;
}

/** Keeps the store's `incomingCallId` and the ringtone in step with the calls. */
export function startRinger(context: CallsContext): Ringer {
  const { platform, socket, store } = context;
  const silencedCallIds = new Set<string>();
  let ringCleanups: Unsubscribe[] = [];

  function findIncomingCallId({ calls, current }: CallsState): string | null {
    const call = Object.values(calls).find(
      ({ id, ownStatus }) =>
        ownStatus === 'ringing' && !silencedCallIds.has(id),
    );
    return call && !current ? call.id : null;
  }

  function stopRinging(): void {
    ringCleanups.splice(0).forEach((cleanUp) => cleanUp());
  }

  function updateRinging(): void {
    const state = store.getState();
    const incomingCallId = findIncomingCallId(state);
    if (incomingCallId === state.incomingCallId) {
      return;
    }

    store.setState({ incomingCallId });
    stopRinging();
    if (incomingCallId) {
      // The connection is retained so that the ring can end in the background.
      ringCleanups = [
        platform.callAudio.startRingtone(),
        socket.retainConnection(),
      ];
    }
  }

  context.onStop(store.subscribe(updateRinging));
  context.onStop(stopRinging);

  return {
    silenceCall(callId) {
      silencedCallIds.add(callId);
      updateRinging();
    },
  };
}
