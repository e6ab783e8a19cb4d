import { keyBy } from 'es-toolkit';

import { unwrapResponse } from '@/services/api/client';
import { setPersistedQueryData } from '@/services/query/query-persistence';
import type { Call } from '@/state/call-store';
import { createEmitter, type Unsubscribe } from '@/utils/emitter';
import { logError } from '@/utils/log-error';

import { callHistoryQueryKey, getCallQueryKey } from './call-queries';
import type { CallsContext } from './calls-context';

/** Keeps the store's `calls` equal to what the server has announced. */
export interface CallRegistry {
  /** Stores `call` unless a newer snapshot of it is known. */
  storeCall(call: Call): void;
  /** Calls `listener` with the newest snapshot after each `storeCall`. */
  onCall(listener: (call: Call) => void): Unsubscribe;
}

export function getNewerCall(known: Call | undefined, call: Call): Call {
  return known && known.version >= call.version ? known : call;
}

export function startCallRegistry(context: CallsContext): CallRegistry {
  const { api, queryClient, socket, store } = context;
  const snapshots = createEmitter<Call>();

  function storeCall(snapshot: Call): void {
    const known = store.getState().calls[snapshot.id];
    const call = getNewerCall(known, snapshot);

    if (call !== known) {
      store.setState(({ calls }) => ({ calls: { ...calls, [call.id]: call } }));
    }
    if (call.state !== known?.state) {
      setPersistedQueryData(queryClient, getCallQueryKey(call.id), call);
      void queryClient.invalidateQueries({ queryKey: callHistoryQueryKey });
    }
    snapshots.emit(call);
  }

  function removeCalls(isRemoved: (call: Call) => boolean): void {
    const keptCalls = Object.values(store.getState().calls).filter(
      (call) => !isRemoved(call),
    );
    store.setState({ calls: keyBy(keptCalls, ({ id }) => id) });
  }

  async function refreshLiveCalls(): Promise<void> {
    const earlierCalls = store.getState().calls;
    const liveCalls = await unwrapResponse(api.GET('/calls/live'));

    // A call that was announced during the request is newer than the response.
    removeCalls(
      (call) =>
        call === earlierCalls[call.id] &&
        !liveCalls.some(({ id }) => id === call.id),
    );
    liveCalls.forEach(storeCall);
  }

  function startRefresh(): void {
    refreshLiveCalls().catch((error) =>
      logError('Loading live calls failed', error),
    );
  }

  const subscriptions = [
    socket.on('call:ring', storeCall),
    socket.on('call:changed', storeCall),
    socket.onResynchronize(startRefresh),
    // Joining or leaving a group changes which calls this user may join.
    socket.on('conversation:changed', startRefresh),
    // Without a connection nothing would stop a ring.
    socket.onConnectionChange((isConnected) => {
      if (!isConnected) {
        removeCalls(() => true);
      }
    }),
  ];
  context.onStop(() => subscriptions.forEach((unsubscribe) => unsubscribe()));

  return { storeCall, onCall: snapshots.subscribe };
}
