import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';
import {
  brandGradient,
  COMPACT_MAX_FONT_SCALE,
  radii,
  sizes,
  spacing,
} from '@/config/theme';
import { useAccount } from '@/hooks/app/use-account';
import { useAppNavigation } from '@/hooks/app/use-app-navigation';
import { useIsOnline } from '@/hooks/use-is-online';
import { useIsBalanceHidden } from '@/hooks/wallet/use-is-balance-hidden';
import { useRaiseLimit } from '@/hooks/wallet/use-raise-limit';
import { formatMoney } from '@/i18n/format-money';
import type { Wallet } from '@/services/wallet/types';

import { BrandCard } from '../brand-card';

const MAX_DISPLAY_TEXT_LENGTH = 12;

export function BalanceCard({ wallet }: { wallet: Wallet }): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const navigation = useAppNavigation();
  const raiseLimit = useRaiseLimit();
  const isOnline = useIsOnline();
  const isHidden = useIsBalanceHidden();

  function formatVisibleMoney(cents: number): string {
    return isHidden ? t('wallet.hiddenAmount') : formatMoney(cents);
  }

  const balance = formatVisibleMoney(wallet.balanceCents);

  return (
    <BrandCard style={styles.card}>
      <View style={styles.row}>
        <Pressable
          aria-label={t(isHidden ? 'wallet.showBalance' : 'wallet.hideBalance')}
          onPress={() => account.wallet.isBalanceHidden.set(!isHidden)}
          style={styles.control}
        >
          <Text variant="small" weight="semibold" color="onPrimary">
            {t('wallet.balance')}
          </Text>
          <Icon
            name={isHidden ? 'eye-off-outline' : 'eye-outline'}
            size={17}
            color="onPrimary"
          />
        </Pressable>
        <Pressable
          aria-label={t('wallet.actions.withdraw')}
          disabled={!isOnline}
          onPress={() => navigation.navigate('Withdraw')}
          style={[styles.control, !isOnline && styles.disabled]}
        >
          <View style={styles.pill}>
            <Icon name="business-outline" size={14} color="onPrimary" />
            <Text variant="caption" weight="bold" color="onPrimary">
              {t('wallet.actions.withdraw')}
            </Text>
          </View>
        </Pressable>
      </View>
      <Text
        variant={balance.length > MAX_DISPLAY_TEXT_LENGTH ? 'title' : 'display'}
        color="onPrimary"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {balance}
      </Text>
      {wallet.heldCents > 0 && (
        <Text variant="caption" color="onPrimaryMuted">
          {t('wallet.held', { amount: formatVisibleMoney(wallet.heldCents) })}
        </Text>
      )}
      <View style={styles.progress}>
        <ProgressBar
          label={t('wallet.limits.daily')}
          progress={1 - wallet.dailyRemainingCents / wallet.dailyLimitCents}
          color="accent"
          trackColor="onPrimarySurface"
        />
      </View>
      <View style={styles.row}>
        <Pressable
          onPress={() => navigation.navigate('WalletLimits')}
          style={[styles.control, styles.limit]}
        >
          <Text variant="caption" color="onPrimary" style={styles.limit}>
            {t('wallet.dailyRemaining', {
              amount: formatVisibleMoney(wallet.dailyRemainingCents),
            })}
          </Text>
        </Pressable>
        {!wallet.isVerified && (
          <Pressable
            disabled={!isOnline}
            onPress={() => raiseLimit()}
            style={[styles.control, !isOnline && styles.disabled]}
          >
            <Text variant="caption" color="onPrimary" style={styles.link}>
              {t('wallet.raiseLimit')}
            </Text>
          </Pressable>
        )}
      </View>
    </BrandCard>
  );
}

const styles = StyleSheet.create({
  // The touch targets of the first and last rows supply most of the vertical padding.
  card: { paddingTop: spacing.sm, paddingBottom: spacing.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
  },
  control: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginRight: -spacing.xs,
    paddingVertical: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: brandGradient[0],
  },
  progress: { marginTop: spacing.lg, marginBottom: -spacing.xs },
  limit: { flexShrink: 1 },
  link: { textDecorationLine: 'underline' },
  disabled: { opacity: 0.5 },
});
