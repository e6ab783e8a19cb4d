import { type DeviceKeys, generateDeviceKeys } from '@/crypto/device-keys';
import { signFields } from '@/crypto/signatures';
import { hasErrorCode } from '@/services/api/api-error';
import { unwrapResponse } from '@/services/api/client';
import type { Schemas } from '@/services/api/types';
import type { AppServices } from '@/services/app-services';

import { formatLinkCode } from './link-code';

const SIGNATURE_LABEL = 'ciranda.link.v1';

export type LinkStatus = Schemas['DeviceLinkState']['status'] | 'expired';

/** A desktop's request to be linked. Each has keys of its own. */
export interface LinkRequest {
  linkId: string;
  /** The text of the QR code. */
  code: string;
  deviceKeys: DeviceKeys;
  signature: string;
}

export async function createLinkRequest({
  platform: { device, deviceKeyStore },
  publicApi,
}: AppServices): Promise<LinkRequest> {
  const deviceKeys = await generateDeviceKeys({
    extractable: deviceKeyStore.requiresExtractableKeys,
  });
  const { encryptionPublicKey, signingPublicKey } = deviceKeys;
  const keys = { encryptionPublicKey, signingPublicKey };

  const { id: linkId, nonce } = await unwrapResponse(
    publicApi.POST('/device-links', {
      body: { platform: 'desktop', name: device.name, ...keys },
    }),
  );

  return {
    linkId,
    code: formatLinkCode({ linkId, keys }),
    deviceKeys,
    signature: await signFields(deviceKeys, SIGNATURE_LABEL, [nonce]),
  };
}

/** Returns the request's status, and starts the session if a phone has approved it. */
export async function claimLinkRequest(
  { publicApi, session }: AppServices,
  { linkId, deviceKeys, signature }: LinkRequest,
): Promise<LinkStatus> {
  try {
    const state = await unwrapResponse(
      publicApi.POST('/device-links/{linkId}/claim', {
        params: { path: { linkId } },
        body: { signature },
      }),
    );
    if (state.status === 'approved') {
      const { token, userId, deviceId } = state;
      await session.start({ token, userId, deviceId, deviceKeys });
    }

    return state.status;
  } catch (error) {
    if (hasErrorCode(error, 'link_expired')) {
      return 'expired';
    }
    throw error;
  }
}
