import { decodeBase64, encodeBase64 } from './encoding';

/** The raw 32-byte X25519 and Ed25519 public keys of a device, in base64. */
export interface DevicePublicKeys {
  encryptionPublicKey: string;
  signingPublicKey: string;
}

export interface DeviceKeys extends DevicePublicKeys {
  encryptionPrivateKey: CryptoKey;
  signingPrivateKey: CryptoKey;
}

/** `DeviceKeys` with the private keys as base64 PKCS #8, for the secure store. */
export interface ExportedDeviceKeys extends DevicePublicKeys {
  encryptionPrivateKey: string;
  signingPrivateKey: string;
}

interface KeyPair {
  publicKey: string;
  privateKey: CryptoKey;
}

const ENCRYPTION_KEY_USAGES: KeyUsage[] = ['deriveKey'];

async function generateKeyPair(
  name: 'X25519' | 'Ed25519',
  extractable: boolean,
  usages: KeyUsage[],
): Promise<KeyPair> {
  const result = await crypto.subtle.generateKey({ name }, extractable, usages);
  if (!('privateKey' in result)) {
    throw new Error(`generateKey returned no key pair for algorithm ${name}`);
  }

  const publicKey = await crypto.subtle.exportKey('raw', result.publicKey);
  return { publicKey: encodeBase64(publicKey), privateKey: result.privateKey };
}

export function generateEncryptionKeyPair(
  extractable: boolean,
): Promise<KeyPair> {
  return generateKeyPair('X25519', extractable, ENCRYPTION_KEY_USAGES);
}

/** Only `extractable` keys can be passed to `exportDeviceKeys`. */
export async function generateDeviceKeys({
  extractable,
}: {
  extractable: boolean;
}): Promise<DeviceKeys> {
  const [encryption, signing] = await Promise.all([
    generateEncryptionKeyPair(extractable),
    generateKeyPair('Ed25519', extractable, ['sign', 'verify']),
  ]);

  return {
    encryptionPublicKey: encryption.publicKey,
    encryptionPrivateKey: encryption.privateKey,
    signingPublicKey: signing.publicKey,
    signingPrivateKey: signing.privateKey,
  };
}

async function exportPrivateKey(key: CryptoKey): Promise<string> {
  return encodeBase64(await crypto.subtle.exportKey('pkcs8', key));
}

export async function exportDeviceKeys(
  keys: DeviceKeys,
): Promise<ExportedDeviceKeys> {
  return {
    encryptionPublicKey: keys.encryptionPublicKey,
    encryptionPrivateKey: await exportPrivateKey(keys.encryptionPrivateKey),
    signingPublicKey: keys.signingPublicKey,
    signingPrivateKey: await exportPrivateKey(keys.signingPrivateKey),
  };
}

export async function importDeviceKeys(
  exported: ExportedDeviceKeys,
  { extractable } = { extractable: false },
): Promise<DeviceKeys> {
  return {
    encryptionPublicKey: exported.encryptionPublicKey,
    encryptionPrivateKey: await crypto.subtle.importKey(
      'pkcs8',
      decodeBase64(exported.encryptionPrivateKey),
      { name: 'X25519' },
      extractable,
      ENCRYPTION_KEY_USAGES,
    ),
    signingPublicKey: exported.signingPublicKey,
    signingPrivateKey: await crypto.subtle.importKey(
      'pkcs8',
      decodeBase64(exported.signingPrivateKey),
      { name: 'Ed25519' },
      extractable,
      ['sign'],
    ),
  };
}
