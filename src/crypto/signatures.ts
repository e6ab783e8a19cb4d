import type { DeviceKeys } from './device-keys';
import { type Bytes, decodeBase64, encodeBase64, encodeUtf8 } from './encoding';

const ALGORITHM = { name: 'Ed25519' };
const FIELD_SEPARATOR = '\n';

/** Only the last field may contain the separator, so the encoding is unambiguous. */
function encodeFields(label: string, fields: string[]): Bytes {
  const lines = [label, ...fields];
  if (lines.slice(0, -1).some((line) => line.includes(FIELD_SEPARATOR))) {
    throw new Error(`A non-final field of ${label} contains a line feed`);
  }
  return encodeUtf8(lines.join(FIELD_SEPARATOR));
}

/** `label` names the purpose, so a signature is valid for that purpose only. */
export async function signFields(
  keys: DeviceKeys,
  label: string,
  fields: string[],
): Promise<string> {
  const signature = await crypto.subtle.sign(
    ALGORITHM,
    keys.signingPrivateKey,
    encodeFields(label, fields),
  );
  return encodeBase64(signature);
}

/** Resolves to false for a wrong signature, and rejects for a malformed key or field. */
export async function verifyFields(
  signingPublicKey: string,
  label: string,
  fields: string[],
  signature: string,
): Promise<boolean> {
  const publicKey = await crypto.subtle.importKey(
    'raw',
    decodeBase64(signingPublicKey),
    ALGORITHM,
    true,
    ['verify'],
  );
  return crypto.subtle.verify(
    ALGORITHM,
    publicKey,
    decodeBase64(signature),
    encodeFields(label, fields),
  );
}
