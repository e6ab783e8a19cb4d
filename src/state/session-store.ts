import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AccountServices } from '@/services/account/account-services';

/** `expired`: the server ended the session, or its stored copy was unreadable. */
export type SignOutReason = 'expired' | null;

export type SessionState =
  | { status: 'restoring' }
  | { status: 'signed_out'; reason: SignOutReason }
  | { status: 'signed_in'; account: AccountServices };

/** Only the session service writes to it. */
export type SessionStore = StoreApi<SessionState>;

export function createSessionStore(): SessionStore {
  return createStore<SessionState>(() => ({ status: 'restoring' }));
}
