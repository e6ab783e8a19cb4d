import { mapInTimeSlices } from '@/utils/map-in-time-slices';

import { type DeviceKeys, generateEncryptionKeyPair } from './device-keys';
import {
  concatBytes,
  decodeBase64,
  encodeBase64,
  encodeUtf8,
} from './encoding';

const HKDF_INFO = encodeUtf8('ciranda:key-wrap:v1');
const WRAP_ALGORITHM = { name: 'AES-KW', length: 256 };

export const WRAPPED_KEY_LENGTH_BYTES = 40;

/** A content key that one device can unwrap. */
export interface WrappedContentKey {
  ephemeralPublicKey: string;
  wrappedKey: string;
}

interface Recipient {
  readonly encryptionPublicKey: string;
}

interface KeyAgreement {
  privateKey: CryptoKey;
  peerPublicKey: CryptoKey;
  ephemeralPublicKey: string;
  recipientPublicKey: string;
}

// Each send wraps for the same device objects, so each key is imported once.
const recipientPublicKeys = new WeakMap<Recipient, CryptoKey>();

function importPublicKey(publicKey: string): Promise<CryptoKey> {
  return crypto.subtle.importKey(
    'raw',
    decodeBase64(publicKey),
    { name: 'X25519' },
    true,
    [],
  );
}

async function deriveWrappingKey(agreement: KeyAgreement): Promise<CryptoKey> {
  const sharedSecret = await crypto.subtle.deriveKey(
    { name: 'X25519', public: agreement.peerPublicKey },
    agreement.privateKey,
    { name: 'HKDF' },
    false,
    ['deriveKey'],
  );

  const salt = concatBytes(
    decodeBase64(agreement.ephemeralPublicKey),
    decodeBase64(agreement.recipientPublicKey),
  );
  return crypto.subtle.deriveKey(
    { name: 'HKDF', hash: 'SHA-256', salt, info: HKDF_INFO },
    sharedSecret,
    WRAP_ALGORITHM,
    false,
    ['wrapKey', 'unwrapKey'],
  );
}

/** Derives the key that wraps content keys for `recipient`. */
export async function deriveSenderWrappingKey(
  ephemeralKeyPair: { privateKey: CryptoKey; publicKey: string },
  recipient: Recipient,
): Promise<CryptoKey> {
  const peerPublicKey =
    recipientPublicKeys.get(recipient) ??
    (await importPublicKey(recipient.encryptionPublicKey));
  recipientPublicKeys.set(recipient, peerPublicKey);

  return deriveWrappingKey({
    privateKey: ephemeralKeyPair.privateKey,
    peerPublicKey,
    ephemeralPublicKey: ephemeralKeyPair.publicKey,
    recipientPublicKey: recipient.encryptionPublicKey,
  });
}

export async function wrapContentKey(
  contentKey: CryptoKey,
  wrappingKey: CryptoKey,
): Promise<string> {
  return encodeBase64(
    await crypto.subtle.wrapKey('raw', contentKey, wrappingKey, WRAP_ALGORITHM),
  );
}

/** Rejects when the key was modified or was wrapped for another device. */
export async function unwrapContentKey(
  { ephemeralPublicKey, wrappedKey }: WrappedContentKey,
  recipientKeys: DeviceKeys,
): Promise<CryptoKey> {
  const wrappingKey = await deriveWrappingKey({
    privateKey: recipientKeys.encryptionPrivateKey,
    peerPublicKey: await importPublicKey(ephemeralPublicKey),
    ephemeralPublicKey,
    recipientPublicKey: recipientKeys.encryptionPublicKey,
  });

  return crypto.subtle.unwrapKey(
    'raw',
    decodeBase64(wrappedKey),
    wrappingKey,
    WRAP_ALGORITHM,
    { name: 'AES-GCM' },
    true,
    ['decrypt'],
  );
}

/**
 * Wraps this device's content keys for another device. One ephemeral key serves
 * the whole batch, which AES-KW permits because it uses no nonce. A key that
 * does not unwrap is left out: its message is unreadable on this device too.
 */
export async function rewrapContentKeys<Entry extends WrappedContentKey>(
  entries: readonly Entry[],
  ownKeys: DeviceKeys,
  targetPublicKey: string,
): Promise<Entry[]> {
  const ephemeralKeyPair = await generateEncryptionKeyPair(false);
  const wrappingKey = await deriveSenderWrappingKey(ephemeralKeyPair, {
    encryptionPublicKey: targetPublicKey,
  });

  const results = await mapInTimeSlices(entries, async (entry) => {
    const contentKey = await unwrapContentKey(entry, ownKeys).catch(() => null);
    if (contentKey === null) {
      return null;
    }
    return {
      ...entry,
      ephemeralPublicKey: ephemeralKeyPair.publicKey,
      wrappedKey: await wrapContentKey(contentKey, wrappingKey),
    };
  });
  return results.filter((result) => result !== null);
}
