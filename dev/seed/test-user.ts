import type { AccountServices } from '@/services/account/account-services';
import { createApiClient, unwrapResponse } from '@/services/api/client';
import { createAppServices } from '@/services/app-services';

import { createMemoryPlatform } from '../stand-ins/memory-platform';
import { signInWithTestLogin } from '../test-logins/sign-in';
import { TEST_LOGINS } from '../test-logins/test-logins';
import type { TestLogin, TestLoginId } from '../test-logins/test-logins';
import { waitForCode } from './inbox';

/** A signed-in phone without screens: the app's services, running in Node. */
export interface TestUser {
  login: TestLogin;
  account: AccountServices;
  /** Stops the services and closes the socket. `account.api` keeps working. */
  disconnect: () => Promise<void>;
}

export async function registerAccount(
  apiUrl: string,
  { displayName, username, phone, email, password }: Omit<TestLogin, 'id'>,
): Promise<void> {
  const api = createApiClient({ apiUrl, fetch });

  const { signupId } = await unwrapResponse(
    api.POST('/auth/signup', {
      body: { displayName, username, phone, email, password, locale: 'en' },
    }),
  );
  await api.POST('/auth/verify-phone', {
    body: { signupId, code: await waitForCode(apiUrl, phone) },
  });
  await api.POST('/auth/verify-email', {
    body: { signupId, code: await waitForCode(apiUrl, email) },
  });
}

/** Registers a test login through the public API, and signs it in. */
export async function createTestUser(
  apiUrl: string,
  loginId: TestLoginId,
): Promise<TestUser> {
  const login = TEST_LOGINS[loginId];
  await registerAccount(apiUrl, login);

  const platform = createMemoryPlatform();
  const services = createAppServices({ platform, apiUrl });
  const account = await signInWithTestLogin(services, login);

  return { login, account, disconnect: () => services.session.stop() };
}
