import { once } from 'node:events';
import { createServer } from 'node:http';

import { waitUntil } from '@test/wait-until';
import { Server } from 'socket.io';

import { createMemoryPlatform } from '../../../dev/stand-ins/memory-platform';
import { createSocketConnection } from './create-socket-connection';
import { ACK_TIMEOUT_MS } from './request-ack';

let server;
let connection;
let handshakeErrors;

beforeEach(async () => {
  const httpServer = createServer().listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  handshakeErrors = [];
  server = new Server(httpServer);
  server.use((_socket, next) => next(handshakeErrors.shift()));
});

afterEach(async () => {
  jest.useRealTimers();
  connection.close();
  await server.close();
});

function startConnection(platform = createMemoryPlatform()) {
  const onUnauthorized = jest.fn();
  const onResynchronize = jest.fn();
  connection = createSocketConnection({
    apiUrl: `http://127.0.0.1:${server.httpServer.address().port}`,
    token: 'token-1',
    platform,
    onUnauthorized,
  });
  connection.onResynchronize(onResynchronize);
  connection.connect();
  return { platform, onUnauthorized, onResynchronize };
}

async function connect(platform) {
  const context = startConnection(platform);
  const [serverSocket] = await once(server.sockets, 'connection');
  await waitUntil(connection.isConnected);
  return { ...context, serverSocket };
}

describe('connecting', () => {
  it('authenticates with the token', async () => {
    const { serverSocket } = await connect();

    expect(serverSocket.handshake.auth).toEqual({ token: 'token-1' });
  });

  it('reconnects and resynchronizes after a server-side disconnect', async () => {
    const { serverSocket, onResynchronize } = await connect();

    serverSocket.disconnect(true);

    await waitUntil(() => onResynchronize.mock.calls.length === 2);
    expect(connection.isConnected()).toBe(true);
  });

  it('retries a handshake that the server failed', async () => {
    handshakeErrors.push(new Error('internal_error'));

    const { onUnauthorized } = await connect();

    expect(onUnauthorized).not.toHaveBeenCalled();
  });

  it('reports a refused token', async () => {
    handshakeErrors.push(new Error('unauthorized'));

    const { onUnauthorized } = startConnection();

    await waitUntil(() => onUnauthorized.mock.calls.length === 1);
    expect(connection.isConnected()).toBe(false);
  });

  it('follows the network status', async () => {
    const { platform, onResynchronize } = await connect();

    platform.network.setOnline(false);
    expect(connection.isConnected()).toBe(false);

    platform.network.setOnline(true);
    await waitUntil(connection.isConnected);
    expect(onResynchronize).toHaveBeenCalledTimes(2);
  });
});

describe('in the background', () => {
  it('disconnects a phone until it returns to the foreground', async () => {
    const { platform, onResynchronize } = await connect();

    platform.appState.setForeground(false);
    expect(connection.isConnected()).toBe(false);

    platform.appState.setForeground(true);
    await waitUntil(connection.isConnected);
    expect(onResynchronize).toHaveBeenCalledTimes(2);
  });

  it('keeps a phone connected while the connection is retained', async () => {
    const { platform } = await connect();
    const releaseConnection = connection.retainConnection();

    platform.appState.setForeground(false);
    expect(connection.isConnected()).toBe(true);

    releaseConnection();
    expect(connection.isConnected()).toBe(false);
  });

  it('waits for a pending ack before it disconnects', async () => {
    const { platform, serverSocket } = await connect();
    serverSocket.on('echo', (payload, ack) => ack({ data: payload }));

    const ack = connection.emitWithAck('echo', 'hello');
    platform.appState.setForeground(false);

    expect(await ack).toBe('hello');
    expect(connection.isConnected()).toBe(false);
  });

  it('keeps a desktop connected, and resynchronizes on its return', async () => {
    const desktop = createMemoryPlatform({ type: 'desktop', name: 'Chrome' });
    const { onResynchronize } = await connect(desktop);

    desktop.appState.setForeground(false);
    desktop.appState.setForeground(true);

    expect(onResynchronize).toHaveBeenCalledTimes(2);
  });
});

describe('events', () => {
  it('delivers a server event', async () => {
    const { serverSocket } = await connect();
    const received = new Promise((resolve) =>
      connection.on('devices:changed', resolve),
    );

    serverSocket.emit('devices:changed', { addedDevice: null });

    expect(await received).toEqual({ addedDevice: null });
  });

  it('rejects with the error of an ack', async () => {
    const { serverSocket } = await connect();
    const error = { code: 'not_found', message: 'No such item', details: {} };
    serverSocket.on('echo', (_payload, ack) => ack({ error }));

    await expect(connection.emitWithAck('echo', 1)).rejects.toMatchObject(
      error,
    );
  });

  it('rejects an emit while disconnected', async () => {
    startConnection();

    await expect(connection.emitWithAck('echo', 1)).rejects.toMatchObject({
      code: 'network_unavailable',
    });
  });

  it('rejects when the connection drops before the ack', async () => {
    const { serverSocket } = await connect();
    serverSocket.on('echo', () => serverSocket.disconnect(true));

    await expect(connection.emitWithAck('echo', 1)).rejects.toMatchObject({
      code: 'network_unavailable',
    });
  });

  it('gives up the connection when an ack times out', async () => {
    // Socket.IO binds the timer functions when the connection is created.
    jest.useFakeTimers({ advanceTimers: true, doNotFake: ['nextTick'] });
    await connect();

    const ack = connection.emitWithAck('echo', 1);
    jest.advanceTimersByTime(ACK_TIMEOUT_MS);

    await expect(ack).rejects.toMatchObject({ code: 'timeout' });
    expect(connection.isConnected()).toBe(false);
  });
});
