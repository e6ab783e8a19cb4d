import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing } from '@/config/theme';

interface Props {
  /** Skeletons. */
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function LoadingRegion({ children, style }: Props): ReactElement {
  const { t } = useTranslation();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.region, style]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  region: {
    flexShrink: 1,
    gap: spacing.md,
    overflow: 'hidden',
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
});
