import type { Platform } from '@/platform/platform';
import { createSessionStore, type SessionStore } from '@/state/session-store';

import { type ApiClient, createApiClient } from './api/client';
import { networkTransport, type Transport } from './app-environment';
import {
  createSessionService,
  type SessionService,
} from './session/session-service';

/** The services that exist whether or not an account is signed in. */
export interface AppServices {
  platform: Platform;
  apiUrl: string;
  /** Sends no token. */
  publicApi: ApiClient;
  session: SessionService;
  sessionStore: SessionStore;
}

export interface AppServicesOptions {
  platform: Platform;
  apiUrl: string;
  transport?: Transport;
}

export function createAppServices({
  platform,
  apiUrl: configuredApiUrl,
  transport = networkTransport,
}: AppServicesOptions): AppServices {
  const apiUrl = configuredApiUrl.replace(/\/+$/, '');
  const publicApi = createApiClient({ apiUrl, fetch: transport.fetch });
  const sessionStore = createSessionStore();
  const session = createSessionService(
    { platform, apiUrl, transport },
    publicApi,
    sessionStore,
  );

  return { platform, apiUrl, publicApi, session, sessionStore };
}
