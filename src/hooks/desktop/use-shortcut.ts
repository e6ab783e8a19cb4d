import { useEffect } from 'react';
import useLatestCallback from 'use-latest-callback';

import { type ShortcutName, SHORTCUTS } from '@/config/shortcuts';

import { useDesktopWindow } from './use-desktop-window';

/** Of several handlers for one shortcut, the last to be enabled runs. Does nothing on a phone. */
export function useShortcut(
  name: ShortcutName,
  onPress: () => void,
  isEnabled = true,
): void {
  const desktopWindow = useDesktopWindow();
  // React 19.2 does not update a `useEffectEvent` callback inside a `memo` component.
  const handlePress = useLatestCallback(onPress);

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }

    return desktopWindow?.addKeyHandler({
      keys: SHORTCUTS[name],
      run: () => handlePress(),
    });
  }, [desktopWindow, isEnabled, name, handlePress]);
}
