import { io } from 'socket.io-client';

import type { Platform } from '@/platform/platform';
import { createEmitter, type Unsubscribe } from '@/utils/emitter';
import { createObservableValue } from '@/utils/observable-value';

import { requestAck } from './request-ack';
import type { ManagedSocketConnection } from './socket-connection';

export interface SocketOptions {
  apiUrl: string;
  token: string;
  platform: Pick<Platform, 'appState' | 'device' | 'network'>;
  onUnauthorized(): void;
}

const CONNECT_TIMEOUT_MS = 10_000;
const MIN_RECONNECT_DELAY_MS = 500;
const MAX_RECONNECT_DELAY_MS = 10_000;

/** Exponential backoff, with jitter so that clients do not all return at once. */
function getReconnectDelayMs(failureCount: number): number {
  const delayMs = Math.min(
    MIN_RECONNECT_DELAY_MS * 2 ** failureCount,
    MAX_RECONNECT_DELAY_MS,
  );
  return delayMs * (0.5 + Math.random() / 2);
}

export function createSocketConnection({
  apiUrl,
  token,
  platform: { appState, device, network },
  onUnauthorized,
}: SocketOptions): ManagedSocketConnection {
  const socket = io(apiUrl, {
    auth: { token },
    transports: ['websocket'],
    timeout: CONNECT_TIMEOUT_MS,
    autoConnect: false,
    forceNew: true,
    // The built-in reconnection skips server-side disconnects and refused handshakes.
    reconnection: false,
  });
  const isConnected = createObservableValue(false);
  const resynchronizeSignal = createEmitter();
  const retainers = new Set<symbol>();
  let subscriptions: Unsubscribe[] = [];
  let isStarted = false;
  let failureCount = 0;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  // The server pushes only to devices that are not connected, so a phone in the
  // background has to disconnect before the system suspends it.
  function isConnectionNeeded(): boolean {
    const isInUse =
      device.type === 'desktop' ||
      appState.isForeground() ||
      retainers.size > 0;
    return isStarted && isInUse && network.isOnline();
  }

  function updateConnection(): void {
    clearTimeout(reconnectTimer);
    if (isConnectionNeeded()) {
      socket.connect();
    } else {
      socket.disconnect();
    }
  }

  function scheduleReconnect(): void {
    clearTimeout(reconnectTimer);
    if (isConnectionNeeded()) {
      const delayMs = getReconnectDelayMs(failureCount);
      reconnectTimer = setTimeout(updateConnection, delayMs);
      failureCount += 1;
    }
  }

  function retainConnection(): Unsubscribe {
    const retainer = Symbol();
    retainers.add(retainer);
    return () => {
      retainers.delete(retainer);
      if (!isConnectionNeeded()) {
        updateConnection();
      }
    };
  }

  function handleAppStateChange(isForeground: boolean): void {
    if (isForeground && socket.connected) {
      resynchronizeSignal.emit();
    }
    updateConnection();
  }

  socket.on('connect', () => {
    failureCount = 0;
    isConnected.set(true);
    resynchronizeSignal.emit();
  });
  socket.on('disconnect', () => {
    isConnected.set(false);
    scheduleReconnect();
  });
  socket.on('connect_error', (error) => {
    if (error.message === 'unauthorized') {
      onUnauthorized();
    } else {
      scheduleReconnect();
    }
  });

  return {
    isConnected: isConnected.get,
    onConnectionChange: isConnected.subscribe,
    onResynchronize: resynchronizeSignal.subscribe,
    on(event, listener) {
      socket.on<string>(event, listener);
      return () => socket.off<string>(event, listener);
    },
    async emitWithAck(event, payload) {
      const releaseConnection = retainConnection();
      try {
        return await requestAck(socket, event, payload);
      } finally {
        releaseConnection();
      }
    },
    retainConnection,
    connect() {
      isStarted = true;
      subscriptions = [
        appState.subscribe(handleAppStateChange),
        network.subscribe(updateConnection),
      ];
      updateConnection();
    },
    close() {
      isStarted = false;
      subscriptions.forEach((unsubscribe) => unsubscribe());
      updateConnection();
    },
  };
}
