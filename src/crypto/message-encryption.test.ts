import {
  buildExportedKeys,
  decryptWithReference,
  encryptWithReference,
} from '@test/crypto/reference-encryption';
import vectors from '@test/crypto/vectors.json';
import fc from 'fast-check';

import { generateDeviceKeys, importDeviceKeys } from './device-keys';
import { decodeBase64, encodeBase64 } from './encoding';
import { rewrapContentKeys } from './key-wrapping';
import { decryptMessage, encryptMessage } from './message-encryption';

const { header } = vectors.messages[0];
const OTHER_ID = '00000000-0000-4000-8000-0000000000ff';

let senderKeys;
let recipientKeys;

beforeAll(async () => {
  senderKeys = await importDeviceKeys(buildExportedKeys(vectors.sender));
  recipientKeys = await importDeviceKeys(buildExportedKeys(vectors.recipient));
});

async function encrypt(plaintext, overrides = {}) {
  const { wrappedKeys, ...payload } = await encryptMessage({
    header,
    plaintext,
    senderKeys,
    recipients: [{ id: 'recipient', ...recipientKeys }],
    ...overrides,
  });
  return { ...payload, wrappedKey: wrappedKeys.recipient };
}

function decrypt(payload, overrides = {}) {
  return decryptMessage({
    header,
    payload,
    senderSigningPublicKey: senderKeys.signingPublicKey,
    recipientKeys,
    ...overrides,
  });
}

describe.each(vectors.messages)('the $header.kind vector', (vector) => {
  it('is what the reference implementation produces', () => {
    expect(encryptWithReference({ ...vectors, ...vector })).toEqual(
      vector.expectedPayload,
    );
  });

  it('decrypts to its plaintext', async () => {
    const plaintext = await decrypt(vector.expectedPayload, {
      header: vector.header,
    });

    expect(plaintext).toBe(vector.plaintext);
  });
});

describe('encryptMessage', () => {
  it('produces a payload that the reference implementation decrypts', async () => {
    const payload = await encrypt('Até já 👋');

    expect(decryptWithReference({ ...vectors, header, payload })).toBe(
      'Até já 👋',
    );
  });

  it('round-trips any text', async () => {
    const text = fc.string({ unit: 'grapheme', maxLength: 300, size: 'max' });

    await fc.assert(
      fc.asyncProperty(text, async (plaintext) => {
        expect(await decrypt(await encrypt(plaintext))).toBe(plaintext);
      }),
      { seed: 1, numRuns: 40 },
    );
  });

  it.each([
    [0, 156],
    [127, 156],
    [128, 284],
  ])('pads %i bytes to a ciphertext of %i', async (length, expectedLength) => {
    const payload = await encrypt('a'.repeat(length));

    expect(decodeBase64(payload.ciphertext)).toHaveLength(expectedLength);
  });

  it('still reaches the other devices when one has a low-order key', async () => {
    const lowOrderKey = encodeBase64(new Uint8Array(32));

    const payload = await encrypt('Oi', {
      recipients: [
        { id: 'invalid', encryptionPublicKey: lowOrderKey },
        { id: 'recipient', ...recipientKeys },
      ],
    });

    expect(await decrypt(payload)).toBe('Oi');
  });
});

describe('decryptMessage', () => {
  it('rejects a modified ciphertext', async () => {
    const payload = await encrypt('Oi');
    const bytes = decodeBase64(payload.ciphertext);
    bytes[20] ^= 1;

    await expect(
      decrypt({ ...payload, ciphertext: encodeBase64(bytes) }),
    ).rejects.toThrow('Invalid signature');
  });

  it('rejects on a device that the key was not wrapped for', async () => {
    const otherKeys = await generateDeviceKeys({ extractable: false });

    await expect(
      decrypt(await encrypt('Oi'), { recipientKeys: otherKeys }),
    ).rejects.toMatchObject({ name: 'OperationError' });
  });

  it('rejects a message signed by another device than its sender', async () => {
    const forgerKeys = await generateDeviceKeys({ extractable: false });

    const payload = await encrypt('Oi', { senderKeys: forgerKeys });

    await expect(decrypt(payload)).rejects.toThrow('Invalid signature');
  });

  it.each([
    ['conversationId', OTHER_ID],
    ['messageId', OTHER_ID],
    ['senderDeviceId', OTHER_ID],
    ['kind', 'edit'],
    ['targetMessageId', OTHER_ID],
  ])('rejects a replay with another %s', async (field, value) => {
    await expect(
      decrypt(await encrypt('Oi'), { header: { ...header, [field]: value } }),
    ).rejects.toThrow('Invalid signature');
  });

  it('rejects an unknown format version', async () => {
    const payload = { ...(await encrypt('Oi')), formatVersion: 2 };

    await expect(decrypt(payload)).rejects.toThrow('formatVersion 2');
  });
});

describe('rewrapContentKeys', () => {
  it('makes messages readable on the target device', async () => {
    const desktopKeys = await generateDeviceKeys({ extractable: false });
    const payloads = [await encrypt('Um'), await encrypt('Dois')];

    const rewrapped = await rewrapContentKeys(
      payloads,
      recipientKeys,
      desktopKeys.encryptionPublicKey,
    );

    const plaintexts = await Promise.all(
      rewrapped.map((item) => decrypt(item, { recipientKeys: desktopKeys })),
    );
    expect(plaintexts).toEqual(['Um', 'Dois']);
  });

  it('leaves out a key that this device cannot unwrap', async () => {
    const rewrapped = await rewrapContentKeys(
      [await encrypt('Oi')],
      senderKeys,
      recipientKeys.encryptionPublicKey,
    );

    expect(rewrapped).toEqual([]);
  });
});
