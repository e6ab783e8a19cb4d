import type { DevicePublicKeys } from './device-keys';
import { encodeUtf8 } from './encoding';

const LABEL = 'ciranda:safety-number:v1';
const GROUPS_PER_USER = 6;
const BYTES_PER_GROUP = 5;
const DIGITS_PER_GROUP = 5;

export interface UserDevices {
  userId: string;
  devices: readonly DevicePublicKeys[];
}

async function calculateFingerprint(user: UserDevices): Promise<string[]> {
  const deviceLines = user.devices
    .map((device) => `${device.signingPublicKey} ${device.encryptionPublicKey}`)
    .sort();
  const input = encodeUtf8([LABEL, user.userId, ...deviceLines].join('\n'));
  const digest = new Uint8Array(await crypto.subtle.digest('SHA-256', input));

  return Array.from({ length: GROUPS_PER_USER }, (_, groupIndex) => {
    const offset = groupIndex * BYTES_PER_GROUP;
    const value = digest
      .subarray(offset, offset + BYTES_PER_GROUP)
      .reduce((total, byte) => total * 256 + byte, 0);
    return String(value % 10 ** DIGITS_PER_GROUP).padStart(
      DIGITS_PER_GROUP,
      '0',
    );
  });
}

/** Returns 12 groups of 5 digits. Both users get the same groups in the same order. */
export async function calculateSafetyNumber(
  first: UserDevices,
  second: UserDevices,
): Promise<string[]> {
  const users =
    first.userId < second.userId ? [first, second] : [second, first];
  const fingerprints = await Promise.all(users.map(calculateFingerprint));
  return fingerprints.flat();
}
