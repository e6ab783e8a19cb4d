import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { radii, spacing, type ColorName } from '@/config/theme';
import { createStyles } from '@/hooks/use-theme';
import { formatMoney } from '@/i18n/format-money';

interface TotalRowProps {
  label: string;
  amount: string;
  variant?: 'body' | 'heading';
  color?: ColorName;
}

interface Props {
  totals: { subtotalCents: number; discountCents: number; totalCents: number };
  discountPercent: number;
  /** Dims amounts that are being recalculated. */
  isStale?: boolean;
  /** Shown above the amounts. */
  children?: ReactNode;
}

function TotalRow({
  label,
  amount,
  variant,
  color,
}: TotalRowProps): ReactElement {
  const styles = useStyles();

  return (
    <View
      accessible
      aria-label={`${label}: ${amount}`}
      role="group"
      style={styles.row}
    >
      <Text variant={variant} color={color} style={styles.label}>
        {label}
      </Text>
      <Text variant={variant} color={color} weight="bold">
        {amount}
      </Text>
    </View>
  );
}

export function TotalsCard({
  totals,
  discountPercent,
  isStale = false,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View aria-busy={isStale} style={[styles.card, isStale && styles.stale]}>
      {children}
      <TotalRow
        label={t('checkout.subtotal')}
        amount={formatMoney(totals.subtotalCents)}
      />
      {totals.discountCents > 0 && (
        <TotalRow
          color="success"
          label={t('checkout.discount', { percent: discountPercent })}
          amount={`−${formatMoney(totals.discountCents)}`}
        />
      )}
      <View style={styles.divider} />
      <TotalRow
        variant="heading"
        label={t('checkout.total')}
        amount={formatMoney(totals.totalCents)}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    gap: 10,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  stale: { opacity: 0.5 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
  divider: { height: 1, backgroundColor: colors.border },
}));
