import type { DeviceKeys } from '@/crypto/device-keys';
import { rewrapContentKeys } from '@/crypto/key-wrapping';
import { type ApiClient, unwrapResponse } from '@/services/api/client';
import type { Schemas } from '@/services/api/types';

import { type LinkCode, parseLinkCode } from './link-code';

export interface ScannedLink extends LinkCode {
  deviceName: string;
}

export async function scanLink(
  api: ApiClient,
  text: string,
): Promise<ScannedLink> {
  const { linkId, keys } = parseLinkCode(text);
  const { deviceName } = await unwrapResponse(
    api.POST('/device-links/{linkId}/scan', {
      params: { path: { linkId } },
      body: keys,
    }),
  );

  return { linkId, keys, deviceName };
}

export function approveLink(
  api: ApiClient,
  { linkId, keys }: LinkCode,
  transferHistory: boolean,
): Promise<Schemas['Device']> {
  return unwrapResponse(
    api.POST('/device-links/{linkId}/approval', {
      params: { path: { linkId } },
      body: { keys, transferHistory },
    }),
  );
}

/**
 * Wraps this phone's message keys for a desktop, from where the server's cursor
 * stands. `target.encryptionPublicKey` must be a key that this phone scanned.
 */
export async function transferMessageKeys(
  { api, deviceKeys }: { api: ApiClient; deviceKeys: DeviceKeys },
  target: { deviceId: string; encryptionPublicKey: string },
  signal?: AbortSignal,
): Promise<void> {
  const path = '/history-transfers/{deviceId}/batch';
  const request = { params: { path: { deviceId: target.deviceId } }, signal };
  let hasMore = true;

  while (hasMore) {
    const batch = await unwrapResponse(api.GET(path, request));
    const keys = await rewrapContentKeys(
      batch.keys,
      deviceKeys,
      target.encryptionPublicKey,
    );
    await api.POST(path, { ...request, body: { ...batch, keys } });

    hasMore = batch.nextCursor !== null;
  }
}
