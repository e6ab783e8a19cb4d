import type { PickedMedia } from '@/platform/media';
import type { AccountServices } from '@/services/account/account-services';
import { toAvatarSource } from '@/services/media/media-item';

const PROFILE_PHOTO_MAX_EDGE_PX = 720;

export async function setProfilePhoto(
  { api, media }: AccountServices,
  picked: PickedMedia,
): Promise<void> {
  const { file, thumbnail } = await media.preparePhoto(
    picked,
    PROFILE_PHOTO_MAX_EDGE_PX,
  );

  try {
    const { ref, url } = await media.uploadMedia({
      purpose: 'profile_photo',
      file,
    });
    await media.cache.addStagedFile(toAvatarSource(url), file);
    await api.PUT('/me/photo', { body: { ref } });
  } finally {
    await media.staging.deleteFiles([file, thumbnail]);
  }
}
