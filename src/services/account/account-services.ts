import {
  type PushRegistration,
  startPushRegistration,
} from '@/services/push/push-registration';

import type { AccountContext } from './account-context';

export interface AccountServices extends AccountContext {
  push: PushRegistration;
}

/**
 * Starts each area's services for the signed-in account. The socket connects afterwards.
 * A start function never waits for the network, and registers its cleanup with `context.onStop`.
 */
export async function startAccountServices(
  context: AccountContext,
): Promise<AccountServices> {
  const push = startPushRegistration(context);

  return {
    ...context,
    push,
  };
}
