import type { Platform } from '@/platform/platform';

import type { Fetch } from './api/send-request';
import {
  createSocketConnection,
  type SocketOptions,
} from './socket/create-socket-connection';
import type { ManagedSocketConnection } from './socket/socket-connection';

/** How the app reaches its server. */
export interface Transport {
  fetch: Fetch;
  createSocketConnection(options: SocketOptions): ManagedSocketConnection;
}

export interface AppEnvironment {
  platform: Platform;
  /** The server's origin, without a trailing slash. */
  apiUrl: string;
  transport: Transport;
}

export const networkTransport: Transport = {
  fetch: (request, init) => fetch(request, init),
  createSocketConnection,
};
