import { type Bytes, encodeBase64 } from './encoding';

/** Returns the SHA-256 digest of `bytes` in base64. */
export async function calculateDigest(bytes: Bytes): Promise<string> {
  return encodeBase64(await crypto.subtle.digest('SHA-256', bytes));
}
