import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

import {
  fontFamilies,
  typography,
  type ColorName,
  type TextVariant,
} from '@/config/theme';
import { useTheme } from '@/hooks/use-theme';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: keyof typeof fontFamilies;
  align?: 'left' | 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  style,
  ...textProps
}: Props): ReactElement {
  const { colors } = useTheme();

  return (
    <NativeText
      {...textProps}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: fontFamilies[weight] },
        style,
      ]}
    />
  );
}
