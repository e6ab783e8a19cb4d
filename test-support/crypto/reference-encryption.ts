// A second implementation of docs/encryption.md on node:crypto primitives.
// It shares no code with src/crypto, so the two check each other.
import {
  createCipheriv,
  createDecipheriv,
  createHash,
  createPrivateKey,
  createPublicKey,
  diffieHellman,
  hkdfSync,
  sign,
  verify,
} from 'node:crypto';

const PKCS8_PREFIXES = {
  x25519: '302e020100300506032b656e04220420',
  ed25519: '302e020100300506032b657004220420',
};
const SPKI_PREFIXES = {
  x25519: '302a300506032b656e032100',
  ed25519: '302a300506032b6570032100',
};
const KEY_WRAP_IV = Buffer.alloc(8, 0xa6);

function decode(base64) {
  return Buffer.from(base64, 'base64');
}

function encodePkcs8(curve, rawKey) {
  const prefix = Buffer.from(PKCS8_PREFIXES[curve], 'hex');
  return Buffer.concat([prefix, decode(rawKey)]);
}

function importPrivateKey(curve, rawKey) {
  const key = encodePkcs8(curve, rawKey);
  return createPrivateKey({ key, format: 'der', type: 'pkcs8' });
}

function importPublicKey(curve, rawKey) {
  const prefix = Buffer.from(SPKI_PREFIXES[curve], 'hex');
  const key = Buffer.concat([prefix, decode(rawKey)]);
  return createPublicKey({ key, format: 'der', type: 'spki' });
}

function derivePublicKey(curve, rawPrivateKey) {
  return createPublicKey(importPrivateKey(curve, rawPrivateKey))
    .export({ format: 'der', type: 'spki' })
    .subarray(-32)
    .toString('base64');
}

function deriveWrappingKey(privateKey, peerKey, ephemeralKey, recipientKey) {
  const sharedSecret = diffieHellman({
    privateKey: importPrivateKey('x25519', privateKey),
    publicKey: importPublicKey('x25519', peerKey),
  });
  const salt = Buffer.concat([decode(ephemeralKey), decode(recipientKey)]);
  return Buffer.from(
    hkdfSync('sha256', sharedSecret, salt, 'ciranda:key-wrap:v1', 32),
  );
}

function encodeSignedText(header, contentKey, ciphertext) {
  const lines = [
    'ciranda:message',
    '1',
    header.conversationId,
    header.messageId,
    header.senderDeviceId,
    header.kind,
    header.targetMessageId ?? '',
    createHash('sha256').update(contentKey).digest('base64'),
    ciphertext,
  ];
  return Buffer.from(lines.join('\n'));
}

function runCipher(cipher, input) {
  return Buffer.concat([cipher.update(input), cipher.final()]);
}

/** Converts raw private keys to the form that `importDeviceKeys` takes. */
export function buildExportedKeys({ x25519PrivateKey, ed25519PrivateKey }) {
  return {
    encryptionPublicKey: derivePublicKey('x25519', x25519PrivateKey),
    encryptionPrivateKey: encodePkcs8('x25519', x25519PrivateKey).toString(
      'base64',
    ),
    signingPublicKey: derivePublicKey('ed25519', ed25519PrivateKey),
    signingPrivateKey: encodePkcs8('ed25519', ed25519PrivateKey).toString(
      'base64',
    ),
  };
}

export function encryptWithReference(input) {
  const contentKey = decode(input.contentKey);
  const nonce = decode(input.nonce);
  const content = Buffer.from(input.plaintext);
  const padding = Buffer.alloc(128 - (content.length % 128));
  padding[0] = 0x80;

  const cipher = createCipheriv('aes-256-gcm', contentKey, nonce);
  const body = runCipher(cipher, Buffer.concat([content, padding]));
  const ciphertext = Buffer.concat([nonce, body, cipher.getAuthTag()]).toString(
    'base64',
  );

  const ephemeralKey = derivePublicKey('x25519', input.ephemeralPrivateKey);
  const recipientKey = derivePublicKey(
    'x25519',
    input.recipient.x25519PrivateKey,
  );
  const wrappingKey = deriveWrappingKey(
    input.ephemeralPrivateKey,
    recipientKey,
    ephemeralKey,
    recipientKey,
  );
  const wrapper = createCipheriv('id-aes256-wrap', wrappingKey, KEY_WRAP_IV);

  return {
    formatVersion: 1,
    ciphertext,
    ephemeralPublicKey: ephemeralKey,
    wrappedKey: runCipher(wrapper, contentKey).toString('base64'),
    signature: sign(
      null,
      encodeSignedText(input.header, contentKey, ciphertext),
      importPrivateKey('ed25519', input.sender.ed25519PrivateKey),
    ).toString('base64'),
  };
}

export function decryptWithReference({ header, payload, sender, recipient }) {
  const wrappingKey = deriveWrappingKey(
    recipient.x25519PrivateKey,
    payload.ephemeralPublicKey,
    payload.ephemeralPublicKey,
    derivePublicKey('x25519', recipient.x25519PrivateKey),
  );
  const contentKey = runCipher(
    createDecipheriv('id-aes256-wrap', wrappingKey, KEY_WRAP_IV),
    decode(payload.wrappedKey),
  );

  const isAuthentic = verify(
    null,
    encodeSignedText(header, contentKey, payload.ciphertext),
    createPublicKey(importPrivateKey('ed25519', sender.ed25519PrivateKey)),
    decode(payload.signature),
  );
  if (!isAuthentic) {
    throw new Error(`Invalid signature on message ${header.messageId}`);
  }

  const encrypted = decode(payload.ciphertext);
  const nonce = encrypted.subarray(0, 12);
  const decipher = createDecipheriv('aes-256-gcm', contentKey, nonce);
  decipher.setAuthTag(encrypted.subarray(-16));
  const padded = runCipher(decipher, encrypted.subarray(12, -16));
  return padded.subarray(0, padded.lastIndexOf(0x80)).toString();
}
