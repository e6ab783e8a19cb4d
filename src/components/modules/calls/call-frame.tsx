import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { darkTheme, lightTheme } from '@/config/theme';

interface Props {
  /** Fills the screen behind the safe area. */
  backdrop?: ReactNode;
  children: ReactNode;
}

export function GradientBackdrop(): ReactElement {
  return (
    <LinearGradient
      colors={[lightTheme.colors.primary, darkTheme.colors.background]}
      locations={[0, 0.8]}
      style={StyleSheet.absoluteFill}
    />
  );
}

/** Darkens a video under the header and the controls, so that they stay legible. */
export function ControlScrim(): ReactElement {
  const { scrim } = darkTheme.colors;

  return (
    <LinearGradient
      colors={[scrim, 'transparent', 'transparent', scrim, scrim]}
      locations={[0.04, 0.28, 0.66, 0.92, 1]}
      style={StyleSheet.absoluteFill}
    />
  );
}

export function CallFrame({ backdrop, children }: Props): ReactElement {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const safeAreaStyle = {
    marginTop: top,
    marginRight: right,
    marginBottom: bottom,
    marginLeft: left,
  };

  return (
    <View style={styles.frame}>
      {backdrop}
      <View style={[styles.content, safeAreaStyle]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: darkTheme.colors.background },
  content: { flex: 1 },
});
