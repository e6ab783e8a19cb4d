import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { spacing } from '@/config/theme';
import { formatMoney } from '@/i18n/format-money';

interface Props {
  /** The total minus the sum of the shares. */
  differenceCents: number;
}

export function ShareSumStatus({ differenceCents }: Props): ReactElement {
  const { t } = useTranslation();
  const isExact = differenceCents === 0;
  const color = isExact ? 'success' : 'danger';
  const mismatchText = t(
    differenceCents > 0 ? 'splitBills.form.under' : 'splitBills.form.over',
    { amount: formatMoney(Math.abs(differenceCents)) },
  );

  return (
    <View aria-live="polite" style={styles.status}>
      <Icon
        name={isExact ? 'checkmark-circle' : 'alert-circle'}
        size={18}
        color={color}
      />
      <Text variant="small" weight="bold" color={color} style={styles.text}>
        {isExact ? t('splitBills.form.exact') : mismatchText}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    marginBottom: spacing.xs,
  },
  text: { flexShrink: 1 },
});
