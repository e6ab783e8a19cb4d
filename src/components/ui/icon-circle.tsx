import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  radii,
  sizes,
  toneColors,
  type ColorPair,
  type Tone,
} from '@/config/theme';
import { useTheme } from '@/hooks/use-theme';

import { Icon, type IconName } from './icon';

interface Props {
  icon: IconName;
  tone?: Tone;
  size?: number;
  filled?: boolean;
}

function getFilledColors(tone: Tone): ColorPair {
  return tone === 'primary'
    ? { background: 'primary', foreground: 'onPrimary' }
    : { background: toneColors[tone].foreground, foreground: 'background' };
}

export function IconCircle({
  icon,
  tone = 'neutral',
  size = sizes.touchTarget,
  filled = false,
}: Props): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = filled
    ? getFilledColors(tone)
    : toneColors[tone];

  return (
    <View
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: colors[background] },
      ]}
    >
      <Icon name={icon} size={size / 2} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
