import { i18n } from '@/i18n/i18n';
import type { MediaType } from '@/services/media/types';

/** Returns "Photo 2 of 3", or "Photo" for a single item. */
export function getMediaLabel(
  type: MediaType,
  index: number,
  itemCount: number,
): string {
  const typeName = i18n.t(`media.type.${type}`);

  return itemCount === 1
    ? typeName
    : i18n.t('media.itemLabel', { typeName, position: index + 1, itemCount });
}
