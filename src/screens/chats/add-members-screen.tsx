import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/banner';
import { Header } from '@/components/common/header';
import { ListSkeleton } from '@/components/common/list-skeleton';
import { QueryState } from '@/components/common/query-state';
import { Screen } from '@/components/common/screen';
import { MemberPicker } from '@/components/modules/chats/people/member-picker';
import { Button } from '@/components/ui/button';
import { useAppNavigation } from '@/hooks/app/use-app-navigation';
import { useChatMembers } from '@/hooks/messaging/use-chat-members';
import { useAddMembers } from '@/hooks/messaging/use-chat-mutations';
import { getErrorMessage } from '@/i18n/error-message';
import type { ScreenProps } from '@/navigation/routes';
import type { ChatUser } from '@/services/messaging/view-models';

export function AddMembersScreen({
  route: { params },
}: ScreenProps<'AddMembers'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const membersQuery = useChatMembers(params.conversationId);
  const addMembers = useAddMembers(params.conversationId);
  const [selectedUsers, setSelectedUsers] = useState<ChatUser[]>([]);

  function addSelectedUsers(): void {
    addMembers.mutate(
      selectedUsers.map(({ id }) => id),
      { onSuccess: () => navigation.goBack() },
    );
  }

  const footer = (
    <>
      {addMembers.error && (
        <Banner tone="danger" message={getErrorMessage(addMembers.error)} />
      )}
      <Button
        label={t('chatInfo.group.add')}
        disabled={selectedUsers.length === 0}
        loading={addMembers.isPending}
        onPress={addSelectedUsers}
      />
    </>
  );

  return (
    <Screen header={<Header title={t('chatInfo.group.addMembers')} />}>
      <QueryState query={membersQuery} skeleton={<ListSkeleton />}>
        {(members) => (
          <MemberPicker
            memberIds={members.map(({ user }) => user.id)}
            selectedUsers={selectedUsers}
            onChange={setSelectedUsers}
            footer={footer}
          />
        )}
      </QueryState>
    </Screen>
  );
}
