import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { spacing } from '@/config/theme';
import { createStyles } from '@/hooks/use-theme';

export function UnreadDivider({ count }: { count: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View role="listitem" style={styles.divider}>
      <View style={styles.line} />
      <Text variant="caption" weight="bold" color="primaryText">
        {t('chats.row.unreadCount', { count })}
      </Text>
      <View style={styles.line} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  divider: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
    paddingHorizontal: spacing.md,
  },
  line: {
    flex: 1,
    height: 1,
    backgroundColor: colors.primaryText,
    opacity: 0.3,
  },
}));
