import { useMemo, useState } from 'react';

import { createApiClient, unwrapResponse } from '@/services/api/client';
import type { Schemas } from '@/services/api/types';
import { networkTransport } from '@/services/app-environment';
import {
  createReviewerSession,
  type ReviewerSession,
} from '@/services/review/reviewer-session';

/** In `sessionStorage`: it survives a reload, and ends with the tab. */
const TOKEN_KEY = 'ciranda.reviewer-token';

interface ConsoleSignIn {
  session: ReviewerSession | null;
  hasExpired: boolean;
  signIn(credentials: Schemas['SigninRequest']): Promise<void>;
}

export function useConsoleSignIn(configuredApiUrl: string): ConsoleSignIn {
  const apiUrl = configuredApiUrl.replace(/\/+$/, '');
  const [token, setToken] = useState(() => sessionStorage.getItem(TOKEN_KEY));
  const [hasExpired, setHasExpired] = useState(false);

  const session = useMemo(() => {
    if (token === null) {
      return null;
    }

    return createReviewerSession({
      apiUrl,
      token,
      onEnd(reason) {
        sessionStorage.removeItem(TOKEN_KEY);
        setToken(null);
        setHasExpired(reason === 'expired');
      },
    });
  }, [apiUrl, token]);

  async function signIn(body: Schemas['SigninRequest']): Promise<void> {
    const api = createApiClient({ apiUrl, fetch: networkTransport.fetch });
    const response = await unwrapResponse(
      api.POST('/review/session', { body }),
    );

    sessionStorage.setItem(TOKEN_KEY, response.token);
    setToken(response.token);
  }

  return { session, hasExpired, signIn };
}
