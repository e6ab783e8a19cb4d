import type { SessionCredentials } from '@/services/account/account-context';
import type { AccountServices } from '@/services/account/account-services';
import {
  type CurrentUser,
  setCurrentUser,
} from '@/services/account/current-user';
import { type OpenAccount, openAccount } from '@/services/account/open-account';
import type { AppEnvironment } from '@/services/app-environment';
import {
  clearCaches,
  deleteAccountStores,
  prepareAccountStores,
} from '@/services/storage/account-stores';
import type { SessionStore, SignOutReason } from '@/state/session-store';
import { logError } from '@/utils/log-error';
import { createTaskQueue } from '@/utils/task-queue';

import {
  loadLeftoverToken,
  loadSession,
  removeSession,
  saveSession,
} from './stored-session';
import type { TokenRevocation } from './token-revocation';

/** The transitions of the session state. They run one at a time, in call order. */
export interface SessionLifecycle {
  restore(): Promise<void>;
  begin(
    credentials: SessionCredentials,
    user?: CurrentUser,
  ): Promise<AccountServices>;
  end(): Promise<void>;
  forget(userId: string): Promise<void>;
  stop(): Promise<void>;
}

export function createSessionLifecycle(
  environment: AppEnvironment,
  sessionStore: SessionStore,
  revocation: TokenRevocation,
): SessionLifecycle {
  const { platform } = environment;
  const enqueueTask = createTaskQueue();
  let currentAccount: OpenAccount | null = null;

  async function activateAccount(
    credentials: SessionCredentials,
    user?: CurrentUser,
  ): Promise<AccountServices> {
    currentAccount = await openAccount(environment, credentials, () => {
      expireSession(credentials.token);
    });

    const account = currentAccount.services;
    if (user) {
      setCurrentUser(account.queryClient, user);
    }
    sessionStore.setState({ status: 'signed_in', account }, true);
    return account;
  }

  async function endSession(reason: SignOutReason): Promise<void> {
    if (!currentAccount) {
      return;
    }
    const { services, close } = currentAccount;
    await removeSession(platform);

    currentAccount = null;
    sessionStore.setState({ status: 'signed_out', reason }, true);
    await close({ isSigningOut: true });
    await clearCaches(platform);

    // A phone can resume its device. The server revokes a desktop for good.
    if (platform.device.type === 'desktop') {
      await deleteDeviceData(services.userId);
    }
  }

  async function deleteDeviceData(userId: string): Promise<void> {
    await platform.deviceKeyStore.remove(userId);
    await deleteAccountStores(platform, userId);
  }

  async function forgetAccount(userId: string): Promise<void> {
    await endSession(null);
    // The closed socket may have ended the session first, as expired.
    sessionStore.setState({ status: 'signed_out', reason: null }, true);
    await deleteDeviceData(userId);
  }

  function expireSession(token: string): void {
    enqueueTask(async () => {
      // A late response to an earlier session must not end the current one.
      if (currentAccount?.services.token === token) {
        await endSession('expired');
      }
    }).catch((error: unknown) => logError('Could not end the session', error));
  }

  async function signOut(): Promise<void> {
    if (currentAccount) {
      await revocation.addToken(currentAccount.services.token);
      await endSession(null);
    }
  }

  /** Finishes a sign-out that a crash or an uninstall skipped. */
  async function discardLeftovers(): Promise<void> {
    try {
      await clearCaches(platform);
      const token = await loadLeftoverToken(platform);
      if (token !== null) {
        await revocation.addToken(token);
        await removeSession(platform);
      }
    } catch (error) {
      logError('Could not discard the leftover session', error);
    }
  }

  async function restoreSession(): Promise<void> {
    try {
      const credentials = await loadSession(platform);
      if (credentials) {
        await activateAccount(credentials);
        return;
      }
      await discardLeftovers();
      sessionStore.setState({ status: 'signed_out', reason: null }, true);
    } catch (error) {
      // Nothing is deleted: the secure store may be readable at the next start.
      logError('Could not restore the session', error);
      sessionStore.setState({ status: 'signed_out', reason: 'expired' }, true);
    }
  }

  return {
    restore: () =>
      enqueueTask(async () => {
        if (!currentAccount) {
          await restoreSession();
        }
      }),
    begin: (credentials, user) =>
      enqueueTask(async () => {
        await endSession(null);
        await prepareAccountStores(platform, credentials.userId);
        await saveSession(platform, credentials);
        return activateAccount(credentials, user);
      }),
    end: () => enqueueTask(signOut),
    forget: (userId) => enqueueTask(() => forgetAccount(userId)),
    stop: () =>
      enqueueTask(async () => {
        sessionStore.setState({ status: 'restoring' }, true);
        await currentAccount?.close({ isSigningOut: false });
        currentAccount = null;
      }),
  };
}
