import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getMediaLabel } from '@/components/modules/media/media-label';
import { MediaViewer } from '@/components/modules/media/media-viewer';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { useAccount } from '@/hooks/app/use-account';
import { toStagedMediaItem } from '@/services/media/media-item';
import type { DraftItem } from '@/services/moments/draft-store';

interface Props {
  items: DraftItem[];
  index: number;
  onClose(): void;
}

/** Previews an item, or reorders it without a drag gesture. */
export function DraftItemMenu({ items, index, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { drafts } = useAccount().moments;
  const [isPreviewing, setIsPreviewing] = useState(false);
  const mediaItems = items.map((item) => toStagedMediaItem(item.media));

  function moveItem(toIndex: number): void {
    void drafts.moveItem(index, toIndex);
    onClose();
  }

  if (isPreviewing) {
    return (
      <MediaViewer items={mediaItems} initialIndex={index} onClose={onClose} />
    );
  }

  return (
    <Sheet
      visible
      title={getMediaLabel(
        mediaItems[index]?.type ?? 'photo',
        index,
        items.length,
      )}
      onClose={onClose}
    >
      <ListGroup>
        <ListRow
          icon="expand-outline"
          title={t('moments.composer.preview')}
          trailing={null}
          onPress={() => setIsPreviewing(true)}
        />
        <ListRow
          icon="arrow-back"
          title={t('moments.composer.moveEarlier')}
          trailing={null}
          disabled={index === 0}
          onPress={() => moveItem(index - 1)}
        />
        <ListRow
          icon="arrow-forward"
          title={t('moments.composer.moveLater')}
          trailing={null}
          disabled={index === items.length - 1}
          onPress={() => moveItem(index + 1)}
        />
      </ListGroup>
    </Sheet>
  );
}
