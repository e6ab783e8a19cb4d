import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  type DerivedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { spacing } from '@/config/theme';
import { useTheme } from '@/hooks/use-theme';

import { ViewerPager } from './viewer-pager';

const MAX_CAPTION_LINE_COUNT = 4;

interface ViewerControlsProps {
  title?: string;
  caption?: string | null;
  activeIndex: number;
  itemCount: number;
  onSelectIndex(index: number): void;
  onClose(): void;
  opacity: DerivedValue<number>;
  /** Shown above the caption, which therefore does not move between pages. */
  children: ReactNode;
}

export function ViewerControls({
  title,
  caption,
  activeIndex,
  itemCount,
  onSelectIndex,
  onClose,
  opacity,
  children,
}: ViewerControlsProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <View style={styles.container}>
      <Animated.View style={fadeStyle}>
        <LinearGradient
          colors={[colors.scrim, colors.scrim, 'transparent']}
          style={[styles.header, { paddingTop: insets.top + spacing.sm }]}
        >
          <IconButton
            icon="close"
            label={t('common.close')}
            variant="overlay"
            onPress={onClose}
          />
          <Text variant="label" numberOfLines={1} style={styles.title}>
            {title}
          </Text>
          {itemCount > 1 && (
            <ViewerPager
              activeIndex={activeIndex}
              itemCount={itemCount}
              onSelectIndex={onSelectIndex}
            />
          )}
        </LinearGradient>
      </Animated.View>

      <Animated.View style={fadeStyle}>
        <LinearGradient
          colors={['transparent', colors.scrim, colors.scrim]}
          style={[styles.footer, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          {children}
          {caption ? (
            <Text numberOfLines={MAX_CAPTION_LINE_COUNT}>{caption}</Text>
          ) : null}
        </LinearGradient>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.xl,
  },
  title: { flex: 1 },
  footer: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xxl,
  },
});
