import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import type { ColorName } from '@/config/theme';
import { useTheme } from '@/hooks/use-theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the enclosing control carries the accessibility label. */
export function Icon({ name, size = 22, color = 'text' }: Props): ReactElement {
  const { colors } = useTheme();

  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
