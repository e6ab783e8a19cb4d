import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/common/banner';
import { Link } from '@/components/ui/link';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { radii, spacing } from '@/config/theme';
import { useAppNavigation } from '@/hooks/app/use-app-navigation';
import { useRaiseLimit } from '@/hooks/wallet/use-raise-limit';
import type { Wallet } from '@/services/wallet/types';

import { BalanceCard } from './balance-card';
import { WalletActions } from './wallet-actions';

const CARD_HEIGHT = 162;

/** Everything above the activity rows. `wallet` is undefined while it loads. */
export function WalletOverview({ wallet }: { wallet?: Wallet }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const raiseLimit = useRaiseLimit();

  return (
    <View style={styles.overview}>
      {wallet ? (
        <BalanceCard wallet={wallet} />
      ) : (
        <Skeleton height={CARD_HEIGHT} radius={radii.sheet - spacing.xs} />
      )}
      <WalletActions />
      {wallet?.hasRefusedIncomingPayment && (
        <Banner
          icon="shield-checkmark-outline"
          message={t('wallet.refusedIncomingPayment')}
          action={{ label: t('wallet.verify'), onPress: raiseLimit }}
        />
      )}
      <View style={styles.heading}>
        <Text role="heading" variant="heading">
          {t('wallet.activity')}
        </Text>
        <View>
          <Link
            label={t('splitBills.listTitle')}
            onPress={() => navigation.navigate('SplitBills')}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: spacing.lg, paddingHorizontal: spacing.gutter },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: spacing.xs,
  },
});
