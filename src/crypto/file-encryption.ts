import { calculateDigest } from './digest';
import { type Bytes, decodeBase64, encodeBase64 } from './encoding';
import {
  decryptBytes,
  encryptBytes,
  generateKeyBytes,
  importSymmetricKey,
} from './symmetric';

/** What a recipient needs to read a file. It travels inside the encrypted message. */
export interface FileSecret {
  key: string;
  /** SHA-256 of the ciphertext, which binds the file to the signed message. */
  digest: string;
}

interface EncryptedFile extends FileSecret {
  ciphertext: Bytes;
}

export async function encryptFile(plaintext: Bytes): Promise<EncryptedFile> {
  const keyBytes = generateKeyBytes();
  const key = await importSymmetricKey(keyBytes);
  const ciphertext = await encryptBytes(key, plaintext);

  return {
    ciphertext,
    key: encodeBase64(keyBytes),
    digest: await calculateDigest(ciphertext),
  };
}

export async function decryptFile(
  ciphertext: Bytes,
  secret: FileSecret,
): Promise<Bytes> {
  const actualDigest = await calculateDigest(ciphertext);
  if (actualDigest !== secret.digest) {
    throw new Error(
      `File digest is ${actualDigest}, expected ${secret.digest}`,
    );
  }

  const key = await importSymmetricKey(decodeBase64(secret.key));
  return decryptBytes(key, ciphertext);
}
