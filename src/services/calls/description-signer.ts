import { signFields, verifyFields } from '@/crypto/signatures';
import type { Call, CallParticipant } from '@/state/call-store';

import type { CallsContext } from './calls-context';

type DescriptionType = 'offer' | 'answer';

/**
 * An SDP holds the fingerprint of its connection's DTLS certificate, so a
 * signature over it ties the media encryption to the device's key.
 */
export interface DescriptionSigner {
  sign(type: DescriptionType, sdp: string): Promise<string>;
  /** Rejects unless the peer's device signed `sdp` for this call and this device. */
  verify(type: DescriptionType, sdp: string, signature: string): Promise<void>;
}

export function createDescriptionSigner(
  { deviceId, deviceKeys, messaging }: CallsContext,
  call: Call,
  peer: CallParticipant,
): DescriptionSigner {
  const getLabel = (type: DescriptionType) => `ciranda.call-${type}.v1`;

  return {
    sign: (type, sdp) =>
      signFields(deviceKeys, getLabel(type), [
        call.id,
        deviceId,
        peer.deviceId,
        sdp,
      ]),

    async verify(type, sdp, signature) {
      const device = await messaging.findDevice(
        call.conversationId,
        peer.deviceId,
      );
      const isValid =
        device?.userId === peer.user.id &&
        (await verifyFields(
          device.signingPublicKey,
          getLabel(type),
          [call.id, peer.deviceId, deviceId, sdp],
          signature,
        ));

      if (!isValid) {
        throw new Error(`The ${type} is not signed by device ${peer.deviceId}`);
      }
    },
  };
}
