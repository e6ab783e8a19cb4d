import { useEffect } from 'react';
import useLatestCallback from 'use-latest-callback';

import type { PickedMedia } from '@/platform/media';

import { useDesktopWindow } from './use-desktop-window';

/** Receives pasted and dropped media while `isEnabled` holds. Does nothing on a phone. */
export function useFileDrop(
  onFiles: (media: PickedMedia[]) => void,
  isEnabled: boolean,
): void {
  const desktopWindow = useDesktopWindow();
  const handleFiles = useLatestCallback(onFiles);

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }

    return desktopWindow?.addFileHandler((media) => handleFiles(media));
  }, [desktopWindow, isEnabled, handleFiles]);
}
