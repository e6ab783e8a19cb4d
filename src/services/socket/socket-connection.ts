import type { Unsubscribe } from '@/utils/emitter';

import type { ClientEvents, ServerEvents } from './socket-events';

/** An account's realtime connection. It reconnects by itself. */
export interface SocketConnection {
  isConnected(): boolean;
  onConnectionChange(listener: (isConnected: boolean) => void): Unsubscribe;
  /** Signals that events may have been missed: on each connect, and on return to the foreground. */
  onResynchronize(listener: () => void): Unsubscribe;
  on<Event extends keyof ServerEvents>(
    event: Event,
    listener: (payload: ServerEvents[Event]) => void,
  ): Unsubscribe;
  /** Rejects with an `ApiError`. Nothing is buffered while disconnected. */
  emitWithAck<Event extends keyof ClientEvents>(
    event: Event,
    payload: ClientEvents[Event]['payload'],
  ): Promise<ClientEvents[Event]['ack']>;
  /** Keeps a phone connected in the background until the returned function is called. */
  retainConnection(): Unsubscribe;
}

export interface ManagedSocketConnection extends SocketConnection {
  connect(): void;
  close(): void;
}
