import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { spacing } from '@/config/theme';

export function PrivacyNote(): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={styles.note}>
      <Icon name="lock-closed" size={16} color="textSecondary" />
      <Text variant="small" color="textSecondary" style={styles.text}>
        {t('verification.privacy')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  text: { flex: 1 },
});
