import { useState } from 'react';

import type { AccountServices } from '@/services/account/account-services';

import { useAppServices } from './use-app-services';

/**
 * Returns the services of the account that was signed in when the component mounted.
 * A sheet that is still closing after sign-out therefore keeps rendering.
 */
export function useAccount(): AccountServices {
  const { sessionStore } = useAppServices();
  const [sessionState] = useState(sessionStore.getState);

  if (sessionState.status !== 'signed_in') {
    throw new Error(`useAccount was called while ${sessionState.status}`);
  }
  return sessionState.account;
}
