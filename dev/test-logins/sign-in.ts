import type { AccountServices } from '@/services/account/account-services';
import { unwrapResponse } from '@/services/api/client';
import type { AppServices } from '@/services/app-services';

import { importTestLoginKeys, type TestLogin } from './test-logins';

/** Signs in as the login's own phone, so that its seeded chats are readable. */
export async function signInWithTestLogin(
  { platform, publicApi, session }: AppServices,
  login: TestLogin,
): Promise<AccountServices> {
  const credentials = { identifier: login.email, password: login.password };
  const { userId } = await unwrapResponse(
    publicApi.POST('/auth/signin', { body: credentials }),
  );

  const deviceKeys = await importTestLoginKeys(login.id);
  await platform.deviceKeyStore.save(userId, deviceKeys);

  return session.signIn(credentials);
}
