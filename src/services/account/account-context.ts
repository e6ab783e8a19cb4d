import type { QueryClient } from '@tanstack/react-query';

import type { DeviceKeys } from '@/crypto/device-keys';
import type { Platform } from '@/platform/platform';
import type { ApiClient } from '@/services/api/client';
import type { Fetch } from '@/services/api/send-request';
import type { SocketConnection } from '@/services/socket/socket-connection';
import type { JsonStore } from '@/services/storage/json-store';

export type Cleanup = () => void | Promise<void>;

export interface SessionCredentials {
  token: string;
  userId: string;
  deviceId: string;
  deviceKeys: DeviceKeys;
}

/** What an area's services are built on. Nothing in it is shared between accounts. */
export interface AccountContext extends SessionCredentials {
  platform: Platform;
  apiUrl: string;
  api: ApiClient;
  /** For responses that are not JSON. It adds no token. */
  fetch: Fetch;
  socket: SocketConnection;
  queryClient: QueryClient;
  /** Encrypted and bounded, and cleared at sign-out. `set` never rejects. */
  cache: JsonStore;
  /** Encrypted and never evicted. A phone keeps it after sign-out. */
  storage: JsonStore;
  /** Registers work for when the session ends or the app unmounts. */
  onStop(cleanup: Cleanup): void;
  /** Registers work for when the session ends. It runs after the `onStop` work. */
  onSignOut(cleanup: Cleanup): void;
}
