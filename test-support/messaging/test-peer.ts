import { generateDeviceKeys } from '@/crypto/device-keys';
import { encryptFile } from '@/crypto/file-encryption';
import { decryptMessage, encryptMessage } from '@/crypto/message-encryption';
import type { Schemas } from '@/services/api/types';

import type { MemoryBackend } from '../../dev/messaging/memory-backend';
import {
  listCurrentMembers,
  type MemoryEntry,
} from '../../dev/messaging/memory-conversation';

/** Fields of the stored entry, such as `createdAt`, and the message that it replies to. */
type SendOptions = Partial<MemoryEntry> & { replyToId?: string };

export type TestPeer = Awaited<ReturnType<typeof createTestPeer>>;

/** One device of `user`, without an app: it encrypts and calls the backend directly. */
export async function createTestPeer(
  backend: MemoryBackend,
  files: Map<string, Uint8Array>,
  user: Schemas['UserSummary'],
) {
  const keys = await generateDeviceKeys({ extractable: false });
  const device = {
    id: crypto.randomUUID(),
    userId: user.id,
    encryptionPublicKey: keys.encryptionPublicKey,
    signingPublicKey: keys.signingPublicKey,
  };
  backend.devices.set(device.id, device);

  /** Encrypts any `content`, valid or not, and returns the message id. */
  async function sendContent(
    conversationId: string,
    kind: Schemas['MessageKind'],
    content: object,
    { replyToId, ...overrides }: SendOptions = {},
  ): Promise<string> {
    const { conversation } = backend.getMembership(user.id, conversationId);
    const id = crypto.randomUUID();
    const targetMessageId = overrides.targetMessageId ?? null;
    const fields = { conversationId, kind, targetMessageId };

    const payload = await encryptMessage({
      header: { ...fields, messageId: id, senderDeviceId: device.id },
      plaintext: JSON.stringify({ ...content, replyToId }),
      senderKeys: keys,
      recipients: backend.listDevices(listCurrentMembers(conversation)),
    });
    backend.sendMessage(device, { id, ...fields, ...payload }, overrides);
    return id;
  }

  async function uploadFile() {
    const jpegBytes = new Uint8Array([0xff, 0xd8, 0xff, 0xd9]);
    const { ciphertext, key, digest } = await encryptFile(jpegBytes);
    const ref = crypto.randomUUID();
    files.set(ref, ciphertext);
    return { ref, key, digest };
  }

  async function decryptContent(message: Schemas['Message']) {
    const { id: messageId, kind, payload, key } = message;
    const plaintext = await decryptMessage({
      header: {
        ...message,
        messageId,
        senderDeviceId: payload.senderDevice.id,
      },
      payload: { ...payload, ...key },
      senderSigningPublicKey: payload.senderDevice.signingPublicKey,
      recipientKeys: keys,
    });
    return { kind, ...JSON.parse(plaintext) };
  }

  return {
    user,
    device,
    keys,
    sendContent,

    sendText: (conversationId: string, text: string, options?: SendOptions) =>
      sendContent(conversationId, 'text', { text }, options),

    async sendPhoto(conversationId: string, text = '', options?: SendOptions) {
      const attachment = {
        type: 'photo',
        width: 1200,
        height: 900,
        durationMs: null,
        placeholder: '1QcSHQRnh493V4dIh4eXh1h4kJUI',
        file: await uploadFile(),
        thumbnail: await uploadFile(),
      };
      const content = { text, attachments: [attachment] };
      return sendContent(conversationId, 'media', content, options);
    },

    editMessage: (
      conversationId: string,
      targetMessageId: string,
      text: string,
    ) => sendContent(conversationId, 'edit', { text }, { targetMessageId }),

    setReaction: (
      conversationId: string,
      targetMessageId: string,
      emoji: string | null,
    ) =>
      sendContent(conversationId, 'reaction', { emoji }, { targetMessageId }),

    deleteMessage: (conversationId: string, messageId: string) =>
      backend.deleteMessage(device, conversationId, messageId),

    /** Moves this user's marker, by default to the newest entry. */
    sendMarker(
      conversationId: string,
      status: Schemas['MarkerStatus'],
      sequenceNumber = backend.conversations.get(conversationId).entries.length,
    ) {
      backend.updateMarker(device, { conversationId, status, sequenceNumber });
    },

    /** Decrypts every entry that this device has a key for: `{ kind, text }`, `{ kind, emoji }`. */
    readContents(conversationId: string) {
      const { messages } = backend
        .getView(device, conversationId)
        .getChanges(0, Infinity);
      return Promise.all(messages.filter(({ key }) => key).map(decryptContent));
    },
  };
}
