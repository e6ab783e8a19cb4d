import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/config/theme';
import { createStyles } from '@/hooks/use-theme';

interface Props {
  children: ReactNode;
  header?: ReactNode;
  /** Stays at the bottom while the content scrolls. */
  footer?: ReactNode;
  scrollable?: boolean;
  /** Adds the gutter and a gap between children. */
  padded?: boolean;
  /** The tab bar covers the bottom inset. */
  inTabs?: boolean;
}

export function Screen({
  children,
  header,
  footer,
  scrollable = false,
  padded = scrollable,
  inTabs = false,
}: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const safeAreaStyle = {
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingBottom: inTabs ? 0 : insets.bottom,
    paddingLeft: insets.left,
  };

  return (
    <View style={[styles.screen, safeAreaStyle]}>
      {header}
      {scrollable ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.scrolling, padded && styles.padded]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.fixed, padded && styles.padded]}>{children}</View>
      )}
      {footer && <View style={styles.footer}>{footer}</View>}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fixed: { flex: 1 },
  scrolling: { flexGrow: 1 },
  padded: {
    gap: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
    paddingHorizontal: spacing.gutter,
  },
  footer: {
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.gutter,
  },
}));
