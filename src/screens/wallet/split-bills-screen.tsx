import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/common/avatar';
import { EmptyState } from '@/components/common/empty-state';
import { PagedList } from '@/components/common/paged-list';
import { Screen } from '@/components/common/screen';
import { AmountRow } from '@/components/modules/wallet/amount-row';
import {
  getProgressText,
  SPLIT_STATE_TONES,
} from '@/components/modules/wallet/split/split-text';
import { WalletHeader } from '@/components/modules/wallet/wallet-header';
import { Button } from '@/components/ui/button';
import { Pill } from '@/components/ui/pill';
import { Text } from '@/components/ui/text';
import { useAccount } from '@/hooks/app/use-account';
import { useAppNavigation } from '@/hooks/app/use-app-navigation';
import { useIsOnline } from '@/hooks/use-is-online';
import { useSplitBills } from '@/hooks/wallet/use-split-bills';
import { formatDayLabel } from '@/i18n/format-date';
import { formatMoney } from '@/i18n/format-money';
import { findShare, isShareDue } from '@/services/wallet/split-shares';
import type { SplitBill } from '@/services/wallet/types';

function SplitBillRow({ splitBill }: { splitBill: SplitBill }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const ownShare = findShare(splitBill, useAccount().userId);
  const { id, creator, state } = splitBill;

  return (
    <AmountRow
      leading={
        <Avatar
          id={creator.id}
          name={creator.displayName}
          photoUrl={creator.avatarUrl}
        />
      }
      title={splitBill.title ?? t('splitBills.title')}
      description={`${getProgressText(splitBill)} · ${formatDayLabel(splitBill.createdAt)}`}
      onPress={() => navigation.navigate('SplitBill', { splitBillId: id })}
    >
      <Text variant="label">{formatMoney(splitBill.totalCents)}</Text>
      {ownShare && isShareDue(splitBill, ownShare) ? (
        <Pill label={t('splitBills.due')} tone="primary" />
      ) : (
        <Pill
          label={t(`splitBills.state.${state}`)}
          tone={SPLIT_STATE_TONES[state]}
        />
      )}
    </AmountRow>
  );
}

export function SplitBillsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const query = useSplitBills();

  return (
    <Screen
      header={<WalletHeader title={t('splitBills.listTitle')} />}
      footer={
        <Button
          label={t('splitBills.create')}
          disabled={!isOnline}
          onPress={() => navigation.navigate('NewSplitBill')}
        />
      }
    >
      <PagedList
        query={query}
        getKey={({ id }) => id}
        renderRow={(splitBill) => <SplitBillRow splitBill={splitBill} />}
        emptyState={
          <EmptyState
            icon="pie-chart-outline"
            accentIcon="people"
            title={t('splitBills.emptyTitle')}
            description={t('splitBills.emptyDescription')}
          />
        }
      />
    </Screen>
  );
}
