import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { COMPACT_MAX_FONT_SCALE, radii } from '@/config/theme';
import { createStyles } from '@/hooks/use-theme';

import { Text } from './text';

const MAX_DISPLAYED_COUNT = 99;

export function Badge({ count }: { count: number }): ReactElement | null {
  const styles = useStyles();

  if (count <= 0) {
    return null;
  }

  return (
    <View style={styles.badge}>
      <Text
        variant="caption"
        weight="bold"
        color="onPrimary"
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}

/** Returns the accessibility label of a control that shows a badge. */
export function useBadgeLabel(label: string, count: number): string {
  const { t } = useTranslation();

  return count > 0 ? t('common.labelWithBadge', { label, count }) : label;
}

const useStyles = createStyles(({ colors }) => ({
  badge: {
    minWidth: 22,
    minHeight: 22,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
}));
