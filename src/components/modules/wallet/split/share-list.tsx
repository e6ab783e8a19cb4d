import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Pill } from '@/components/ui/pill';
import { Text } from '@/components/ui/text';
import { showErrorToast } from '@/components/ui/toast';
import { sizes, spacing, type Tone } from '@/config/theme';
import { useAccount } from '@/hooks/app/use-account';
import { useIsOnline } from '@/hooks/use-is-online';
import { useSplitBillAction } from '@/hooks/wallet/use-split-bills';
import { formatMoney } from '@/i18n/format-money';
import type { SplitBill } from '@/services/wallet/types';

import { ShareRow } from './share-row';

const SHARE_TONES = {
  open: 'warning',
  paid: 'success',
  declined: 'danger',
  unpaid: 'neutral',
} satisfies Record<string, Tone>;

export function ShareList({
  splitBill,
}: {
  splitBill: SplitBill;
}): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const isOnline = useIsOnline();
  const action = useSplitBillAction(splitBill.id);
  const { creator, state } = splitBill;
  const canRequest = creator.id === account.userId && state === 'open';

  function requestShare(userId: string): void {
    action.mutate({ type: 'request', userId }, { onError: showErrorToast });
  }

  return (
    <View style={styles.list}>
      {splitBill.shares.map(({ user, amountCents, status }) => {
        const shownStatus =
          status === 'open' && state === 'cancelled' ? 'unpaid' : status;

        return (
          <Fragment key={user.id}>
            <ShareRow
              user={user}
              description={
                user.id === creator.id ? t('splitBills.creator') : undefined
              }
            >
              <Text variant="label">{formatMoney(amountCents)}</Text>
              <Pill
                label={t(`splitBills.shareStatus.${shownStatus}`)}
                tone={SHARE_TONES[shownStatus]}
              />
            </ShareRow>
            {canRequest && status === 'declined' && (
              <Button
                variant="secondary"
                size="small"
                icon="refresh"
                label={t('splitBills.requestAgain')}
                disabled={!isOnline || action.isPending}
                onPress={() => requestShare(user.id)}
                style={styles.request}
              />
            )}
          </Fragment>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -spacing.gutter },
  request: {
    alignSelf: 'flex-start',
    marginBottom: spacing.sm,
    marginLeft: spacing.gutter + sizes.touchTarget + spacing.md,
  },
});
