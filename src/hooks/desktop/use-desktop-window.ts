import { createContext, useContext } from 'react';

import type { DesktopWindow } from '@/platform/desktop-window';
import type { DesktopInput } from '@/services/desktop/desktop-input';

export const DesktopWindowContext = createContext<
  (DesktopWindow & DesktopInput) | null
>(null);

/** Returns null on a phone. */
export function useDesktopWindow(): (DesktopWindow & DesktopInput) | null {
  return useContext(DesktopWindowContext);
}
