import type { SessionCredentials } from '@/services/account/account-context';
import type { AccountServices } from '@/services/account/account-services';
import { type ApiClient, unwrapResponse } from '@/services/api/client';
import type { Schemas } from '@/services/api/types';
import type { AppEnvironment } from '@/services/app-environment';
import type { SessionStore } from '@/state/session-store';
import type { Unsubscribe } from '@/utils/emitter';

import { requestDeviceSession } from './device-session';
import { createSessionLifecycle } from './session-lifecycle';
import { createTokenRevocation } from './token-revocation';

export interface SignInInput {
  /** An email address or a phone number. */
  identifier: string;
  password: string;
  /** The device to remove, after a `device_limit_reached` error. */
  replacedDeviceId?: string;
}

export interface SessionService {
  /** Resumes the stored session, without the network. Never rejects. */
  restore(): Promise<void>;
  /** Stops all services and keeps the stored session. */
  stop(): Promise<void>;
  /** Confirms the email code, which creates the account, and signs in to it. */
  completeSignUp(input: {
    signupId: string;
    code: string;
  }): Promise<AccountServices>;
  signIn(input: SignInInput): Promise<AccountServices>;
  /** Signs in with credentials that were obtained without a password. */
  start(credentials: SessionCredentials): Promise<AccountServices>;
  /** Works offline: the server is told when it can be reached. */
  signOut(): Promise<void>;
  /** Ends the session of a deleted account, and deletes its keys and stores on this device. */
  forgetAccount(userId: string): Promise<void>;
}

export function createSessionService(
  environment: AppEnvironment,
  publicApi: ApiClient,
  sessionStore: SessionStore,
): SessionService {
  const { platform } = environment;
  const revocation = createTokenRevocation(platform.secureStore, publicApi);
  const lifecycle = createSessionLifecycle(
    environment,
    sessionStore,
    revocation,
  );
  // An email code works once, so a retry after a later failure reuses its challenge.
  const challengesBySignupId = new Map<string, Schemas['SigninChallenge']>();
  let unsubscribeFromNetwork: Unsubscribe | undefined;

  async function answerChallenge(
    challenge: Schemas['SigninChallenge'],
    replacedDeviceId?: string,
  ): Promise<AccountServices> {
    const { credentials, user } = await requestDeviceSession(
      platform,
      publicApi,
      challenge,
      replacedDeviceId,
    );
    return lifecycle.begin(credentials, user);
  }

  return {
    async restore() {
      unsubscribeFromNetwork?.();
      unsubscribeFromNetwork = platform.network.subscribe((isOnline) => {
        if (isOnline) {
          void revocation.revokePendingTokens();
        }
      });
      await lifecycle.restore();
      void revocation.revokePendingTokens();
    },
    stop() {
      unsubscribeFromNetwork?.();
      return lifecycle.stop();
    },
    async completeSignUp(body) {
      const challenge =
        challengesBySignupId.get(body.signupId) ??
        (await unwrapResponse(publicApi.POST('/auth/verify-email', { body })));
      challengesBySignupId.set(body.signupId, challenge);
      return answerChallenge(challenge);
    },
    async signIn({ replacedDeviceId, ...body }) {
      const challenge = await unwrapResponse(
        publicApi.POST('/auth/signin', { body }),
      );
      return answerChallenge(challenge, replacedDeviceId);
    },
    async start(credentials) {
      const { userId, deviceKeys } = credentials;
      await platform.deviceKeyStore.save(userId, deviceKeys);
      return lifecycle.begin(credentials);
    },
    forgetAccount: lifecycle.forget,
    async signOut() {
      await lifecycle.end();
      await revocation.revokePendingTokens();
    },
  };
}
