import { FormikProvider } from 'formik';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DiscardGuard } from '@/components/common/discard-guard';
import { FormScreen } from '@/components/common/form-screen';
import { IconRow } from '@/components/modules/chats/icon-row';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { spacing } from '@/config/theme';
import { useIsOnline } from '@/hooks/use-is-online';
import { useSplitBillForm } from '@/hooks/wallet/use-split-bill-form';
import { formatMoney } from '@/i18n/format-money';
import { MAX_SPLIT_PARTICIPANT_COUNT } from '@/schema/wallet';
import type { User } from '@/services/wallet/types';

import { DetailList } from '../detail-list';
import { LargeAmountField } from '../large-amount-field';
import { NoteField } from '../note-field';
import { PaymentSheet } from '../payment-sheet';
import { DraftShareList } from './draft-share-list';
import { ParticipantsSheet } from './participants-sheet';
import { ShareSumStatus } from './share-sum-status';

interface Props {
  header: ReactElement;
  creator: User;
  /** The group that gets the card. `members` excludes the creator. */
  group?: { id: string; members: User[] };
}

export function SplitBillForm({ header, creator, group }: Props): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [isChoosingPeople, setIsChoosingPeople] = useState(false);
  const members = group?.members ?? [];
  const {
    form: { formik, submit, getFieldProps },
    totalCents,
    participants,
    setParticipants,
    splitShares,
    confirmation,
  } = useSplitBillForm({
    creator,
    conversationId: group?.id,
    initialParticipants:
      members.length <= MAX_SPLIT_PARTICIPANT_COUNT ? members : [],
  });

  const { differenceCents, requestedCents } = splitShares;
  const hasPeople = participants.length > 0;
  const hasShares = hasPeople && totalCents > 0;
  const requestLabel = t('splitBills.form.request', {
    amount: formatMoney(requestedCents),
  });

  return (
    <FormikProvider value={formik}>
      <FormScreen
        header={header}
        notice={
          hasShares && <ShareSumStatus differenceCents={differenceCents} />
        }
        submitLabel={hasShares ? requestLabel : t('common.continue')}
        submitDisabled={!isOnline || (hasShares && differenceCents !== 0)}
        onSubmit={hasPeople ? submit : () => setIsChoosingPeople(true)}
      >
        <View style={styles.total}>
          <LargeAmountField
            {...getFieldProps('total')}
            label={t('splitBills.total')}
          />
          <NoteField
            {...getFieldProps('title')}
            label={t('splitBills.form.title')}
          />
        </View>
        <SegmentedControl
          options={[
            { value: 'equal', label: t('splitBills.form.equal') },
            { value: 'custom', label: t('splitBills.form.custom') },
          ]}
          value={splitShares.mode}
          onChange={splitShares.changeMode}
        />
        <View style={styles.shares}>
          <DraftShareList
            splitShares={splitShares}
            areErrorsVisible={
              hasShares && (formik.submitCount > 0 || differenceCents !== 0)
            }
          />
          <IconRow
            icon="person-add-outline"
            title={t(
              `splitBills.form.${hasPeople ? 'editPeople' : 'addPeople'}`,
            )}
            onPress={() => setIsChoosingPeople(true)}
          />
        </View>
      </FormScreen>
      <ParticipantsSheet
        visible={isChoosingPeople}
        groupMembers={group?.members}
        participants={participants}
        onChange={setParticipants}
        onClose={() => setIsChoosingPeople(false)}
      />
      <PaymentSheet
        confirmation={confirmation}
        title={t('splitBills.form.confirmTitle', {
          count: participants.length,
        })}
        description={t(`splitBills.form.${group ? 'toGroup' : 'toChats'}`)}
        amountCents={requestedCents}
        confirmLabel={t('splitBills.form.confirm')}
      >
        <DetailList
          rows={[
            { label: t('wallet.details.note'), value: formik.values.title },
            { label: t('splitBills.total'), value: formatMoney(totalCents) },
            {
              label: t('splitBills.ownShare'),
              value: formatMoney(totalCents - requestedCents),
            },
          ]}
        />
      </PaymentSheet>
      <DiscardGuard enabled={formik.dirty && !confirmation.isSuccess} />
    </FormikProvider>
  );
}

const styles = StyleSheet.create({
  total: { gap: spacing.sm, marginBottom: spacing.md },
  shares: { marginHorizontal: -spacing.gutter },
});
