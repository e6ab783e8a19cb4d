import type { AccountServices } from '@/services/account/account-services';
import type { Transport } from '@/services/app-environment';
import type { Schemas } from '@/services/api/types';
import { type AppServices, createAppServices } from '@/services/app-services';

import {
  createMemoryPlatform,
  type MemoryPlatform,
} from '../dev/stand-ins/memory-platform';
import { buildCurrentUser } from './builders/accounts';
import { registerDefaultRoutes } from './default-routes';
import { createFakeApi, type FakeApi } from './fake-api';
import { createFakeSocket, type FakeSocket } from './fake-socket';

export interface TestOptions {
  /** Pass the platform of an earlier instance to simulate a restart. */
  platform?: MemoryPlatform;
  user?: Schemas['Account'];
  /** Replaces the fake API or the fake socket. */
  transport?: Partial<Transport>;
}

export interface TestServices {
  services: AppServices;
  platform: MemoryPlatform;
  api: FakeApi;
  socket: FakeSocket;
  user: Schemas['Account'];
  signIn(): Promise<AccountServices>;
}

const runningServices: AppServices[] = [];

afterEach(async () => {
  await Promise.all(
    runningServices.splice(0).map(({ session }) => session.stop()),
  );
});

/** The real services, over stand-ins for the device and the server. */
export function createTestServices({
  platform = createMemoryPlatform(),
  user = buildCurrentUser(),
  transport,
}: TestOptions = {}): TestServices {
  const api = createFakeApi(platform.network);
  const socket = createFakeSocket(platform.network);
  registerDefaultRoutes(api, user);
  platform.media.setFetch(transport?.fetch ?? api.fetch);

  const services = createAppServices({
    platform,
    apiUrl: 'https://api.ciranda.test',
    transport: {
      fetch: api.fetch,
      createSocketConnection: socket.createConnection,
      ...transport,
    },
  });
  runningServices.push(services);

  return {
    services,
    platform,
    api,
    socket,
    user,
    signIn: () =>
      services.session.signIn({ identifier: user.email, password: 'secret12' }),
  };
}
