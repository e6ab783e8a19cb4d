import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { spacing } from '@/config/theme';
import { useWallet } from '@/hooks/wallet/use-wallet';
import { formatMoney } from '@/i18n/format-money';
import type { GatewayOperation } from '@/services/wallet/money-requests';

const TOPUP_SUGGESTIONS_CENTS = [5_000, 10_000, 20_000];

interface Props {
  operation: GatewayOperation;
  onSelect: (amountCents: number) => void;
}

export function AmountSuggestions({
  operation,
  onSelect,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { data: wallet } = useWallet();
  const maxWithdrawalCents = wallet
    ? Math.min(wallet.balanceCents, wallet.dailyRemainingCents)
    : 0;

  return (
    <View style={styles.suggestions}>
      {operation === 'topup' &&
        TOPUP_SUGGESTIONS_CENTS.map((cents) => (
          <Chip
            key={cents}
            label={formatMoney(cents).replace(/[.,]00$/, '')}
            onPress={() => onSelect(cents)}
          />
        ))}
      {operation === 'withdrawal' && maxWithdrawalCents > 0 && (
        <Chip
          label={t('wallet.withdrawal.maximum')}
          onPress={() => onSelect(maxWithdrawalCents)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  suggestions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.sm,
  },
});
