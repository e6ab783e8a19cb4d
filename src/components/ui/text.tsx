import { mapValues } from 'es-toolkit';
import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';

import {
  fontFamilies,
  typography,
  type ColorName,
  type TextVariant,
} from '@/config/theme';
import { createStyles } from '@/hooks/use-theme';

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
  const colorStyles = useColorStyles();

  return (
    <NativeText
      {...textProps}
      style={[
        variantStyles[variant],
        colorStyles[color],
        align && { textAlign: align },
        weight && weightStyles[weight],
        style,
      ]}
    />
  );
}

const variantStyles = StyleSheet.create(typography);
const weightStyles = StyleSheet.create(
  mapValues(fontFamilies, (fontFamily) => ({ fontFamily })),
);
const useColorStyles = createStyles(({ colors }) =>
  mapValues(colors, (color) => ({ color })),
);
