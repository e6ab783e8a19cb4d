import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui/toast';
import { usePlatform } from '@/hooks/app/use-platform';
import type { LibraryOptions, PickedMedia } from '@/platform/media';
import { logError } from '@/utils/log-error';

interface MediaPickerOptions extends LibraryOptions {
  onPick(items: PickedMedia[]): void;
  onCameraDenied(): void;
}

interface MediaPickerActions {
  pickFromLibrary(): Promise<void>;
  captureWithCamera(type: PickedMedia['type']): Promise<void>;
}

export function useMediaPicker({
  allowsVideo,
  maxItemCount,
  onPick,
  onCameraDenied,
}: MediaPickerOptions): MediaPickerActions {
  const { t } = useTranslation();
  const { media, permissions } = usePlatform();

  async function reportSelection(
    selection: Promise<PickedMedia[]>,
  ): Promise<void> {
    let items: PickedMedia[];
    try {
      items = await selection;
    } catch (error) {
      logError('The media picker failed', error);
      showToast(t('media.picker.failed'), 'danger');
      return;
    }

    // File dialogs and older Android pickers ignore the selection limit.
    if (items.length > maxItemCount) {
      showToast(t('media.picker.limit', { count: maxItemCount }), 'neutral');
    }
    if (items.length > 0) {
      onPick(items.slice(0, maxItemCount));
    }
  }

  return {
    pickFromLibrary: () =>
      reportSelection(
        media.picker.pickFromLibrary({ allowsVideo, maxItemCount }),
      ),

    async captureWithCamera(type) {
      if ((await permissions.request('camera')) !== 'granted') {
        onCameraDenied();
        return;
      }

      await reportSelection(
        media.picker.captureWithCamera({ type, facing: 'back' }),
      );
    },
  };
}
