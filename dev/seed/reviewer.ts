import { hasErrorCode } from '@/services/api/api-error';
import {
  type ApiClient,
  createApiClient,
  unwrapResponse,
} from '@/services/api/client';

import { TEST_REVIEWER } from '../test-logins/test-logins';
import { registerAccount } from './test-user';

async function signIn(apiUrl: string): Promise<ApiClient> {
  const { email: identifier, password } = TEST_REVIEWER;
  const { token } = await unwrapResponse(
    createApiClient({ apiUrl, fetch }).POST('/review/session', {
      body: { identifier, password },
    }),
  );

  return createApiClient({ apiUrl, fetch, token });
}

/** Returns a client with a console session. The first call creates the reviewer. */
export async function signInTestReviewer(apiUrl: string): Promise<ApiClient> {
  try {
    return await signIn(apiUrl);
  } catch (error) {
    if (!hasErrorCode(error, 'invalid_credentials')) {
      throw error;
    }
  }

  await registerAccount(apiUrl, TEST_REVIEWER);
  await fetch(`${apiUrl}/dev/reviewers/${TEST_REVIEWER.username}`, {
    method: 'PUT',
  });

  return signIn(apiUrl);
}
