import { once } from 'node:events';
import { createServer } from 'node:http';

import { Server, type Socket } from 'socket.io';

import { ApiError } from '@/services/api/api-error';
import type { Schemas } from '@/services/api/types';

import type { MemoryBackend } from './memory-backend';

/** `lose_ack` stores the message and then drops the connection. */
type SendFault = 'lose_ack' | Schemas['ErrorCode'];

export interface InMemorySocketServer {
  url: string;
  /** Every `message:send` payload so far, repeats included. */
  sendRequests: Schemas['SendMessageRequest'][];
  /** Each `message:send` takes the first of these, if there is one. */
  sendFaults: SendFault[];
  close(): Promise<void>;
}

function toAck(handleEvent: () => unknown): object {
  try {
    return { data: handleEvent() };
  } catch (error) {
    if (!(error instanceof ApiError)) {
      throw error;
    }
    const { code, message, details } = error;
    return { error: { code, message, details } };
  }
}

/**
 * A Socket.IO server on a loopback port that acks each message and echoes it
 * to the conversation's other devices. A client's token is its device id.
 */
export async function startInMemorySocketServer(
  backend: MemoryBackend,
): Promise<InMemorySocketServer> {
  const httpServer = createServer();
  const server = new Server(httpServer, { transports: ['websocket'] });
  const sendRequests: Schemas['SendMessageRequest'][] = [];
  const sendFaults: SendFault[] = [];

  function handleConnection(socket: Socket): void {
    const device = backend.devices.get(socket.handshake.auth.token);
    if (!device) {
      socket.disconnect(true);
      return;
    }
    void socket.join(device.id);

    socket.on('message:send', (request, acknowledge) => {
      sendRequests.push(request);
      const fault = sendFaults.shift();

      if (fault === 'lose_ack') {
        backend.sendMessage(device, request);
        socket.disconnect(true);
      } else if (fault) {
        acknowledge({ error: { code: fault, message: fault, details: {} } });
      } else {
        acknowledge(toAck(() => backend.sendMessage(device, request)));
      }
    });
    socket.on('message:status', (request, acknowledge) =>
      acknowledge(toAck(() => backend.updateMarker(device, request))),
    );
  }

  server.on('connection', handleConnection);
  backend.events.subscribe(({ deviceId, name, payload }) =>
    server.to(deviceId).emit(name, payload),
  );

  await once(httpServer.listen(0, '127.0.0.1'), 'listening');
  const address = httpServer.address();
  if (address === null || typeof address === 'string') {
    throw new Error(`Expected a TCP address, got ${address}`);
  }

  return {
    url: `http://127.0.0.1:${address.port}`,
    sendRequests,
    sendFaults,
    close: () => server.close(),
  };
}
