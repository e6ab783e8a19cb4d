import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { MIME_TYPES } from '@/config/media';
import type { AccountServices } from '@/services/account/account-services';
import { unwrapResponse } from '@/services/api/client';
import type { Audience, Moment } from '@/services/moments/types';

import { type SeedPhotoName, stageSeedPhoto } from './seed-photos';

/** The files in `photos/` that move, each with the photo that is its thumbnail. */
const ANIMATIONS = {
  video: { fileName: 'boat.mp4', thumbnail: 'boat' },
  gif: { fileName: 'bonfire.gif', thumbnail: 'bonfire' },
} as const;

type SeedItem = SeedPhotoName | keyof typeof ANIMATIONS;

export interface MomentContent {
  items?: SeedItem[];
  caption?: string;
  audience?: Audience;
  exceptUserIds?: string[];
}

async function uploadItem(
  account: AccountServices,
  item: SeedItem,
): Promise<string> {
  const { media } = account;
  const isAnimation = item === 'video' || item === 'gif';
  const upload = await stageSeedPhoto(
    account,
    isAnimation ? ANIMATIONS[item].thumbnail : item,
  );

  if (isAnimation) {
    const bytes = await readFile(
      path.join(__dirname, 'photos', ANIMATIONS[item].fileName),
    );
    upload.file = await media.staging.writeBytes(
      new Uint8Array(bytes),
      MIME_TYPES[item],
    );
  }

  const { ref } = await media.uploadMedia({ ...upload, purpose: 'moment' });

  return ref;
}

export async function shareMoment(
  owner: AccountServices,
  {
    items = ['sunset'],
    audience = 'friends',
    caption,
    exceptUserIds,
  }: MomentContent,
): Promise<Moment> {
  const mediaRefs = await Promise.all(
    items.map((item) => uploadItem(owner, item)),
  );
  const id = crypto.randomUUID();

  return unwrapResponse(
    owner.api.POST('/moments', {
      body: { id, mediaRefs, caption, audience, exceptUserIds },
    }),
  );
}

export async function likeMoment(
  { api }: AccountServices,
  momentId: string,
): Promise<void> {
  await api.PUT('/moments/{momentId}/like', { params: { path: { momentId } } });
}

export async function addComment(
  { api }: AccountServices,
  momentId: string,
  text: string,
): Promise<void> {
  await api.POST('/moments/{momentId}/comments', {
    params: { path: { momentId } },
    body: { id: crypto.randomUUID(), text },
  });
}
