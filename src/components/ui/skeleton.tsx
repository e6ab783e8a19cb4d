import { useEffect, type ReactElement } from 'react';
import type { DimensionValue, StyleProp, ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { radii } from '@/config/theme';
import { useTheme } from '@/hooks/use-theme';

const PULSE_DURATION_MS = 800;
const MIN_OPACITY = 0.45;

interface Props {
  width?: DimensionValue;
  height?: DimensionValue;
  radius?: number;
  style?: StyleProp<ViewStyle>;
}

export function Skeleton({
  width = '100%',
  height = 14,
  radius = radii.pill,
  style,
}: Props): ReactElement {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    const fadeOut = withTiming(MIN_OPACITY, { duration: PULSE_DURATION_MS });
    opacity.set(withRepeat(fadeOut, -1, true));
  }, [opacity]);

  return (
    <Animated.View
      style={[
        { width, height, borderRadius: radius, backgroundColor: colors.border },
        style,
        pulseStyle,
      ]}
    />
  );
}
