import {
  type Bytes,
  concatBytes,
  decodeBase64,
  decodeUtf8,
  encodeBase64,
  encodeUtf8,
} from './encoding';

const ALGORITHM_NAME = 'AES-GCM';
const KEY_LENGTH_BYTES = 32;
const NONCE_LENGTH_BYTES = 12;

export function generateRandomBytes(length: number): Bytes {
  const bytes = new Uint8Array(length);
  crypto.getRandomValues(bytes);
  return bytes;
}

export function generateKeyBytes(): Bytes {
  return generateRandomBytes(KEY_LENGTH_BYTES);
}

export function importSymmetricKey(
  keyBytes: Bytes,
  { extractable } = { extractable: false },
): Promise<CryptoKey> {
  return crypto.subtle.importKey(
    'raw',
    keyBytes,
    { name: ALGORITHM_NAME },
    extractable,
    ['encrypt', 'decrypt'],
  );
}

/** Encrypts with AES-256-GCM, and returns the nonce, the ciphertext and the tag. */
export async function encryptBytes(
  key: CryptoKey,
  plaintext: Bytes,
): Promise<Bytes> {
  const nonce = generateRandomBytes(NONCE_LENGTH_BYTES);
  const ciphertext = await crypto.subtle.encrypt(
    { name: ALGORITHM_NAME, iv: nonce },
    key,
    plaintext,
  );
  return concatBytes(nonce, new Uint8Array(ciphertext));
}

/** Rejects when `encrypted` was modified or was made with another key. */
export async function decryptBytes(
  key: CryptoKey,
  encrypted: Bytes,
): Promise<Bytes> {
  const plaintext = await crypto.subtle.decrypt(
    { name: ALGORITHM_NAME, iv: encrypted.slice(0, NONCE_LENGTH_BYTES) },
    key,
    encrypted.subarray(NONCE_LENGTH_BYTES),
  );
  return new Uint8Array(plaintext);
}

export async function encryptText(
  key: CryptoKey,
  text: string,
): Promise<string> {
  return encodeBase64(await encryptBytes(key, encodeUtf8(text)));
}

export async function decryptText(
  key: CryptoKey,
  encrypted: string,
): Promise<string> {
  return decodeUtf8(await decryptBytes(key, decodeBase64(encrypted)));
}
