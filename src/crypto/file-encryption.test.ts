import vectors from '@test/crypto/vectors.json';

import { decodeBase64, decodeUtf8, encodeUtf8 } from './encoding';
import { decryptFile, encryptFile } from './file-encryption';

it('decrypts the known-answer vector', async () => {
  const ciphertext = decodeBase64(vectors.file.ciphertext);

  const plaintext = await decryptFile(ciphertext, vectors.file);

  expect(decodeUtf8(plaintext)).toBe('file contents');
});

it('decrypts what it encrypted', async () => {
  const file = await encryptFile(encodeUtf8('photo'));

  expect(decodeUtf8(await decryptFile(file.ciphertext, file))).toBe('photo');
});

it('rejects a file with another digest', async () => {
  const file = await encryptFile(encodeUtf8('photo'));
  const otherFile = await encryptFile(encodeUtf8('other'));

  await expect(decryptFile(otherFile.ciphertext, file)).rejects.toThrow(
    'File digest',
  );
});
