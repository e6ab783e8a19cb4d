import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { AccountServices } from '@/services/account/account-services';
import type { PreparedMedia } from '@/services/media/types';

import { openDirectChat } from '../../dev/messaging/messaging-client';
import { stageSeedPhoto } from '../../dev/seed/seed-photos';

const VIDEO_PATH = path.join(__dirname, '../media/files/beach.mp4');

async function stageVideo(account: AccountServices): Promise<PreparedMedia> {
  const bytes = new Uint8Array(await readFile(VIDEO_PATH));

  return {
    ...(await stageSeedPhoto(account, 'beach')),
    type: 'video',
    durationMs: 24_000,
    file: await account.media.staging.writeBytes(bytes, 'video/mp4'),
  };
}

/** Sends a photo, a video and a photo in one message, and returns the conversation's path. */
export async function sendAlbum(
  sender: AccountServices,
  recipient: AccountServices,
): Promise<string> {
  const conversationId = await openDirectChat(sender, recipient);
  const items = [
    await stageSeedPhoto(sender, 'sunset'),
    await stageVideo(sender),
    await stageSeedPhoto(sender, 'town'),
  ];
  sender.messaging
    .getMessageActions(conversationId)
    .sendMedia(items, 'Três dias sem sinal, o melhor fim de semana do ano.');

  return `chats/${conversationId}`;
}
