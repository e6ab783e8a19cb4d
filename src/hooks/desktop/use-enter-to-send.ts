import { useState } from 'react';

import { useDesktopWindow } from './use-desktop-window';
import { useShortcut } from './use-shortcut';

interface InputProps {
  autoFocus?: boolean;
  onFocus?: () => void;
  onBlur?: () => void;
}

/** Returns the props of a multiline input that, on the desktop, starts focused and sends on Enter. */
export function useEnterToSend(onSend: () => void): InputProps {
  const isDesktop = useDesktopWindow() !== null;
  const [isFocused, setIsFocused] = useState(false);

  useShortcut('send', onSend, isFocused);

  if (!isDesktop) {
    return {};
  }

  return {
    autoFocus: true,
    onFocus: () => setIsFocused(true),
    onBlur: () => setIsFocused(false),
  };
}
