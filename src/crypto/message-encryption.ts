import { mapInTimeSlices } from '@/utils/map-in-time-slices';

import { type DeviceKeys, generateEncryptionKeyPair } from './device-keys';
import { calculateDigest } from './digest';
import {
  type Bytes,
  decodeBase64,
  decodeUtf8,
  encodeBase64,
  encodeUtf8,
} from './encoding';
import {
  deriveSenderWrappingKey,
  unwrapContentKey,
  wrapContentKey,
  WRAPPED_KEY_LENGTH_BYTES,
  type WrappedContentKey,
} from './key-wrapping';
import { addPadding, removePadding } from './padding';
import { signFields, verifyFields } from './signatures';
import {
  decryptBytes,
  encryptBytes,
  generateKeyBytes,
  generateRandomBytes,
  importSymmetricKey,
} from './symmetric';

const FORMAT_VERSION = 1;
const SIGNATURE_LABEL = 'ciranda:message';

/** The plaintext fields that the signature binds a ciphertext to. */
export interface MessageHeader {
  conversationId: string;
  messageId: string;
  senderDeviceId: string;
  kind: string;
  targetMessageId: string | null;
}

interface RecipientDevice {
  id: string;
  encryptionPublicKey: string;
}

interface SignedCiphertext {
  formatVersion: number;
  ciphertext: string;
  signature: string;
}

export interface EncryptedMessage extends SignedCiphertext {
  ephemeralPublicKey: string;
  /** By device id. */
  wrappedKeys: Record<string, string>;
}

async function listSignedFields(
  header: MessageHeader,
  contentKeyBytes: Bytes,
  ciphertext: string,
): Promise<string[]> {
  return [
    String(FORMAT_VERSION),
    header.conversationId,
    header.messageId,
    header.senderDeviceId,
    header.kind,
    header.targetMessageId ?? '',
    await calculateDigest(contentKeyBytes),
    ciphertext,
  ];
}

async function wrapForRecipients(
  contentKey: CryptoKey,
  recipients: readonly RecipientDevice[],
  senderKeys: DeviceKeys,
): Promise<Pick<EncryptedMessage, 'ephemeralPublicKey' | 'wrappedKeys'>> {
  const ephemeralKeyPair = await generateEncryptionKeyPair(false);

  async function wrapForDevice(device: RecipientDevice): Promise<string> {
    try {
      const key = await deriveSenderWrappingKey(ephemeralKeyPair, device);
      return await wrapContentKey(contentKey, key);
    } catch (error) {
      if (device.encryptionPublicKey === senderKeys.encryptionPublicKey) {
        throw error;
      }
      // X25519 refuses a low-order public key. Such a device gets random
      // bytes, so that it cannot prevent sending to the other members.
      return encodeBase64(generateRandomBytes(WRAPPED_KEY_LENGTH_BYTES));
    }
  }

  const entries = await mapInTimeSlices(recipients, async (recipient) => [
    recipient.id,
    await wrapForDevice(recipient),
  ]);
  return {
    ephemeralPublicKey: ephemeralKeyPair.publicKey,
    wrappedKeys: Object.fromEntries(entries),
  };
}

/** `recipients` must include the sender's own devices. */
export async function encryptMessage(input: {
  header: MessageHeader;
  plaintext: string;
  senderKeys: DeviceKeys;
  recipients: readonly RecipientDevice[];
}): Promise<EncryptedMessage> {
  const { header, plaintext, senderKeys, recipients } = input;
  const contentKeyBytes = generateKeyBytes();
  const contentKey = await importSymmetricKey(contentKeyBytes, {
    extractable: true,
  });

  const ciphertext = encodeBase64(
    await encryptBytes(contentKey, addPadding(encodeUtf8(plaintext))),
  );
  const fields = await listSignedFields(header, contentKeyBytes, ciphertext);

  return {
    formatVersion: FORMAT_VERSION,
    ciphertext,
    signature: await signFields(senderKeys, SIGNATURE_LABEL, fields),
    ...(await wrapForRecipients(contentKey, recipients, senderKeys)),
  };
}

/** Verifies the signature and then decrypts. Rejects when any step fails. */
export async function decryptMessage(input: {
  header: MessageHeader;
  payload: SignedCiphertext & WrappedContentKey;
  senderSigningPublicKey: string;
  recipientKeys: DeviceKeys;
}): Promise<string> {
  const { header, payload, senderSigningPublicKey, recipientKeys } = input;
  if (payload.formatVersion !== FORMAT_VERSION) {
    throw new Error(`Unsupported formatVersion ${payload.formatVersion}`);
  }

  const contentKey = await unwrapContentKey(payload, recipientKeys);
  const contentKeyBytes = new Uint8Array(
    await crypto.subtle.exportKey('raw', contentKey),
  );

  const isAuthentic = await verifyFields(
    senderSigningPublicKey,
    SIGNATURE_LABEL,
    await listSignedFields(header, contentKeyBytes, payload.ciphertext),
    payload.signature,
  );
  if (!isAuthentic) {
    throw new Error(`Invalid signature on message ${header.messageId}`);
  }

  const ciphertext = decodeBase64(payload.ciphertext);
  return decodeUtf8(removePadding(await decryptBytes(contentKey, ciphertext)));
}
