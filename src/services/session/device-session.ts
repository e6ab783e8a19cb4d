import { type DeviceKeys, generateDeviceKeys } from '@/crypto/device-keys';
import { signFields } from '@/crypto/signatures';
import type { DeviceKeyStore } from '@/platform/device-key-store';
import type { Platform } from '@/platform/platform';
import type { SessionCredentials } from '@/services/account/account-context';
import type { CurrentUser } from '@/services/account/current-user';
import { hasErrorCode } from '@/services/api/api-error';
import { type ApiClient, unwrapResponse } from '@/services/api/client';
import type { Schemas } from '@/services/api/types';
import { logError } from '@/utils/log-error';

const SIGN_IN_LABEL = 'ciranda.signin.v1';

export interface DeviceSession {
  credentials: SessionCredentials;
  user: CurrentUser;
}

async function loadReadableKeys(
  deviceKeyStore: DeviceKeyStore,
  userId: string,
): Promise<DeviceKeys | null> {
  try {
    return await deviceKeyStore.load(userId);
  } catch (error) {
    logError(`The device keys of user ${userId} are unreadable`, error);
    return null;
  }
}

/** The keys are saved before the server sees them, so a lost response creates no second device. */
async function createKeys(
  deviceKeyStore: DeviceKeyStore,
  userId: string,
): Promise<DeviceKeys> {
  const keys = await generateDeviceKeys({
    extractable: deviceKeyStore.requiresExtractableKeys,
  });
  await deviceKeyStore.save(userId, keys);
  return keys;
}

/** Answers a sign-in challenge. Stored keys resume their device, and new keys create one. */
export async function requestDeviceSession(
  { device, deviceKeyStore }: Platform,
  publicApi: ApiClient,
  { userId, nonce }: Schemas['SigninChallenge'],
  removeDeviceId?: string,
): Promise<DeviceSession> {
  async function answerChallenge(
    deviceKeys: DeviceKeys,
  ): Promise<DeviceSession> {
    const { encryptionPublicKey, signingPublicKey } = deviceKeys;
    const body = {
      nonce,
      signature: await signFields(deviceKeys, SIGN_IN_LABEL, [nonce]),
      device: {
        platform: device.type,
        name: device.name,
        encryptionPublicKey,
        signingPublicKey,
      },
      removeDeviceId,
    };
    const { token, deviceId, account } = await unwrapResponse(
      publicApi.POST('/auth/session', { body }),
    );
    return {
      credentials: { token, userId, deviceId, deviceKeys },
      user: account,
    };
  }

  const storedKeys = await loadReadableKeys(deviceKeyStore, userId);
  if (storedKeys) {
    try {
      return await answerChallenge(storedKeys);
    } catch (error) {
      if (!hasErrorCode(error, 'device_revoked')) {
        throw error;
      }
    }
  }
  return answerChallenge(await createKeys(deviceKeyStore, userId));
}
