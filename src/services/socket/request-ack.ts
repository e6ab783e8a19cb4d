import type { Socket } from 'socket.io-client';

import { ApiError } from '@/services/api/api-error';
import type { Schemas } from '@/services/api/types';

import type { ClientEvents } from './socket-events';

export const ACK_TIMEOUT_MS = 10_000;

type Ack<Data> = { data: Data } | { error: Schemas['ErrorBody'] };

/** Emits `event` and returns the data of its ack. Rejects with an `ApiError`. */
export async function requestAck<Event extends keyof ClientEvents>(
  socket: Socket,
  event: Event,
  payload: ClientEvents[Event]['payload'],
): Promise<ClientEvents[Event]['ack']> {
  if (!socket.connected) {
    const message = `Cannot emit "${event}" while disconnected`;
    throw new ApiError({ code: 'network_unavailable', message });
  }

  let ack: Ack<ClientEvents[Event]['ack']>;
  try {
    ack = await socket
      .timeout(ACK_TIMEOUT_MS)
      .emitWithAck<string>(event, payload);
  } catch (cause) {
    const code = socket.connected ? 'timeout' : 'network_unavailable';
    if (code === 'timeout') {
      // After a change of network a dead connection looks open until the next heartbeat.
      socket.disconnect();
    }
    throw new ApiError({ code, message: `"${event}" got no ack`, cause });
  }

  if ('error' in ack) {
    throw new ApiError(ack.error);
  }
  return ack.data;
}
