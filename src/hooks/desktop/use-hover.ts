import { useState } from 'react';
import type { ViewProps } from 'react-native';

import { useDesktopWindow } from './use-desktop-window';

interface Hover {
  /** False on a phone. */
  canHover: boolean;
  isHovered: boolean;
  hoverProps: Pick<ViewProps, 'onPointerEnter' | 'onPointerLeave'>;
}

export function useHover(): Hover {
  const canHover = useDesktopWindow() !== null;
  const [isHovered, setIsHovered] = useState(false);
  const hoverProps = {
    onPointerEnter: () => setIsHovered(true),
    onPointerLeave: () => setIsHovered(false),
  };

  return { canHover, isHovered, hoverProps: canHover ? hoverProps : {} };
}
