import { useIsFocused } from '@react-navigation/native';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MediaSourceSheet } from '@/components/modules/media/media-source-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { showToast } from '@/components/ui/toast';
import { useFileDrop } from '@/hooks/desktop/use-file-drop';
import type { PickedMedia } from '@/platform/media';
import { MAX_ATTACHMENT_COUNT } from '@/services/messaging/limits';

interface Props {
  attachmentCount: number;
  disabled: boolean;
  onPick: (items: PickedMedia[]) => void;
}

export const AttachButton = memo(function AttachButton({
  attachmentCount,
  disabled,
  onPick,
}: Props): ReactElement {
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const remainingCount = MAX_ATTACHMENT_COUNT - attachmentCount;

  function showLimit(): void {
    const count = MAX_ATTACHMENT_COUNT;

    showToast(t('conversation.composer.attachmentLimit', { count }), 'neutral');
  }

  function openSheet(): void {
    if (remainingCount > 0) {
      setIsSheetVisible(true);
    } else {
      showLimit();
    }
  }

  function addDroppedItems(items: PickedMedia[]): void {
    if (items.length > remainingCount) {
      showLimit();
    }
    onPick(items.slice(0, remainingCount));
  }

  useFileDrop(addDroppedItems, useIsFocused() && !disabled);

  return (
    <>
      <IconButton
        icon="add"
        label={t('conversation.composer.attach')}
        disabled={disabled}
        onPress={openSheet}
      />
      <MediaSourceSheet
        visible={isSheetVisible}
        allowsVideo
        maxItemCount={remainingCount}
        onPick={onPick}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
});
