import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Logo } from '@/components/common/logo';
import { brandGradient, radii, spacing } from '@/config/theme';

interface Props {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A card with the brand gradient and the logo as a watermark. Its text is `onPrimary`. */
export function BrandCard({ children, style }: Props): ReactElement {
  return (
    <LinearGradient
      colors={brandGradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.card, style]}
    >
      <View aria-hidden style={styles.watermark}>
        <Logo size={200} color="onPrimary" />
      </View>
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    padding: spacing.gutter,
    borderRadius: radii.sheet - spacing.xs,
  },
  watermark: { position: 'absolute', top: -44, right: -40, opacity: 0.12 },
});
