import { EventEmitter } from 'node:events';

import type { NetworkMonitor } from '@/platform/network';
import { ApiError } from '@/services/api/api-error';
import type { ManagedSocketConnection } from '@/services/socket/socket-connection';
import type {
  ClientEvents,
  ServerEvents,
} from '@/services/socket/socket-events';
import { createObservableValue } from '@/utils/observable-value';

type EmitHandler<Event extends keyof ClientEvents> = (
  payload: ClientEvents[Event]['payload'],
) => ClientEvents[Event]['ack'] | Promise<ClientEvents[Event]['ack']>;

export interface FakeSocket {
  createConnection(): ManagedSocketConnection;
  /** Delivers an event from the server. */
  receive<Event extends keyof ServerEvents>(
    event: Event,
    payload: ServerEvents[Event],
  ): void;
  /** Answers an event from the app. Throw an `ApiError` to refuse it. */
  onEmit<Event extends keyof ClientEvents>(
    event: Event,
    handler: EmitHandler<Event>,
  ): void;
  getEmittedPayloads(event: keyof ClientEvents): unknown[];
  setConnected(isConnected: boolean): void;
}

export function createFakeSocket(network: NetworkMonitor): FakeSocket {
  const isConnected = createObservableValue(false);
  const serverEvents = new EventEmitter();
  const handlers = new Map<string, Function>();
  const emits: { event: string; payload: unknown }[] = [];

  function createConnection(): ManagedSocketConnection {
    const subscriptions: (() => void)[] = [];

    function track(unsubscribe: () => void): () => void {
      subscriptions.push(unsubscribe);
      return unsubscribe;
    }

    return {
      isConnected: isConnected.get,
      onConnectionChange: (listener) => track(isConnected.subscribe(listener)),
      onResynchronize: (listener) =>
        track(isConnected.subscribe((value) => value && listener())),
      on(event, listener) {
        serverEvents.on(event, listener);
        return track(() => serverEvents.off(event, listener));
      },
      async emitWithAck(event, payload) {
        if (!isConnected.get()) {
          throw new ApiError({ code: 'network_unavailable', message: event });
        }
        emits.push({ event, payload });
        return handlers.get(event)?.(payload);
      },
      retainConnection: () => () => undefined,
      connect() {
        track(network.subscribe(isConnected.set));
        isConnected.set(network.isOnline());
      },
      close() {
        subscriptions.forEach((unsubscribe) => unsubscribe());
        isConnected.set(false);
      },
    };
  }

  return {
    createConnection,
    receive: (event, payload) => serverEvents.emit(event, payload),
    onEmit: (event, handler) => handlers.set(event, handler),
    getEmittedPayloads: (event) =>
      emits.filter((emit) => emit.event === event).map((emit) => emit.payload),
    setConnected: isConnected.set,
  };
}
