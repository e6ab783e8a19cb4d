import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryState } from '@/components/common/query-state';
import { Screen } from '@/components/common/screen';
import { AmountSkeleton } from '@/components/modules/wallet/amount-skeleton';
import { SplitBillForm } from '@/components/modules/wallet/split/split-bill-form';
import { WalletHeader } from '@/components/modules/wallet/wallet-header';
import { useCurrentUser } from '@/hooks/app/use-current-user';
import { useChatMembers } from '@/hooks/messaging/use-chat-members';
import type { ScreenProps } from '@/navigation/routes';
import { toUserSummary } from '@/services/account/current-user';
import type { User } from '@/services/wallet/types';

interface GroupFormProps {
  header: ReactElement;
  creator: User;
  conversationId: string;
}

function GroupForm({ conversationId, ...props }: GroupFormProps): ReactElement {
  const membersQuery = useChatMembers(conversationId);
  const members = membersQuery.data
    ?.map(({ user }) => user)
    .filter(({ id }) => id !== props.creator.id);

  return members ? (
    <SplitBillForm {...props} group={{ id: conversationId, members }} />
  ) : (
    <Screen header={props.header}>
      <QueryState query={membersQuery} skeleton={<AmountSkeleton />}>
        {() => null}
      </QueryState>
    </Screen>
  );
}

export function NewSplitBillScreen({
  route: { params },
}: ScreenProps<'NewSplitBill'>): ReactElement {
  const { t } = useTranslation();
  const currentUser = useCurrentUser();
  const header = <WalletHeader title={t('splitBills.title')} />;

  if (!currentUser.data) {
    return (
      <Screen header={header}>
        <QueryState query={currentUser} skeleton={<AmountSkeleton />}>
          {() => null}
        </QueryState>
      </Screen>
    );
  }

  const formProps = { header, creator: toUserSummary(currentUser.data) };

  return params?.conversationId ? (
    <GroupForm {...formProps} conversationId={params.conversationId} />
  ) : (
    <SplitBillForm {...formProps} />
  );
}
