import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { AccountServices } from '@/services/account/account-services';
import type { PreparedMedia } from '@/services/media/types';

const PHOTO_SIZE = { width: 1080, height: 810 };

/** The ThumbHash of each file in `photos/`. */
const PLACEHOLDERS = {
  beach: 'LpcJLYZcl5d5iHhtiAeGZ3lgzCT2',
  boat: 'q4YNLYyIeId/d4dzd2iIiGiKgNUH',
  bonfire: 'U0cGFYQ3t2h5eoVxeah3cAdxeBYH',
  cake: 'rWgOFYaXd3h/eIiFdZiYcxdwdgiX',
  coffee: 'bVkKFYTIZ3d7h4l/g1iohfh3eTQI',
  hills: 'qqcRDYaGiIiPd4eFh3eHd7JtUPlX',
  kites: 'L6cNJYiXeIiKd3dwiMh3hWeAZFYI',
  plant: 'bcgJFYT4Z4h5h3h+hKd4hhhwewP4',
  sunset: 'HagGFYYG2aePeHdybXR5dyh/cPeo',
  town: 'qigONZCIhnh/h3eHh5d4h09K+YuV',
};

export type SeedPhotoName = keyof typeof PLACEHOLDERS;

export function getSeedPhotoPath(name: SeedPhotoName): string {
  return path.join(__dirname, 'photos', `${name}.jpg`);
}

/** Stages one of the sample photos. It is small enough to be its own thumbnail. */
export async function stageSeedPhoto(
  { media }: AccountServices,
  name: SeedPhotoName,
): Promise<PreparedMedia> {
  const bytes = new Uint8Array(await readFile(getSeedPhotoPath(name)));

  return {
    ...PHOTO_SIZE,
    id: crypto.randomUUID(),
    type: 'photo',
    durationMs: null,
    placeholder: PLACEHOLDERS[name],
    file: await media.staging.writeBytes(bytes, 'image/jpeg'),
    thumbnail: await media.staging.writeBytes(bytes, 'image/jpeg'),
  };
}
