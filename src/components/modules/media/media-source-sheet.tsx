import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from '@/components/ui/action-sheet';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { usePlatform } from '@/hooks/app/use-platform';
import { useMediaPicker } from '@/hooks/media/use-media-picker';
import type { PickedMedia } from '@/platform/media';

interface MediaSourceSheetProps {
  visible: boolean;
  onClose(): void;
  /** Called with 1 to `maxItemCount` items, after the sheet has closed. */
  onPick(items: PickedMedia[]): void;
  maxItemCount?: number;
  allowsVideo?: boolean;
  title?: string;
  extraActions?: SheetAction[];
}

/** Offers the library and the camera. Keep it mounted while it is hidden. */
export function MediaSourceSheet({
  visible,
  onClose,
  onPick,
  maxItemCount = 1,
  allowsVideo = false,
  title,
  extraActions = [],
}: MediaSourceSheetProps): ReactElement {
  const { t } = useTranslation();
  const { device, links } = usePlatform();
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  const { pickFromLibrary, captureWithCamera } = useMediaPicker({
    allowsVideo,
    maxItemCount,
    onPick,
    onCameraDenied: () => setIsCameraDenied(true),
  });

  const isPhone = device.type !== 'desktop';
  const actions: SheetAction[] = [
    {
      label: t(isPhone ? 'media.picker.library' : 'media.picker.files'),
      icon: 'images-outline',
      onPress: pickFromLibrary,
    },
  ];
  if (isPhone) {
    actions.push({
      label: t('media.picker.takePhoto'),
      icon: 'camera-outline',
      onPress: () => captureWithCamera('photo'),
    });
  }
  if (isPhone && allowsVideo) {
    actions.push({
      label: t('media.picker.recordVideo'),
      icon: 'videocam-outline',
      onPress: () => captureWithCamera('video'),
    });
  }

  async function openSettings(): Promise<void> {
    setIsCameraDenied(false);
    await links.openSettings();
  }

  return (
    <>
      <ActionSheet
        visible={visible}
        onClose={onClose}
        title={
          title ??
          t(allowsVideo ? 'media.picker.addMedia' : 'media.picker.addPhoto')
        }
        actions={[...actions, ...extraActions]}
      />
      <ConfirmSheet
        visible={isCameraDenied}
        onClose={() => setIsCameraDenied(false)}
        title={t('media.cameraDenied.title')}
        description={t('media.cameraDenied.description')}
        confirmLabel={t('common.openSettings')}
        onConfirm={openSettings}
      />
    </>
  );
}
