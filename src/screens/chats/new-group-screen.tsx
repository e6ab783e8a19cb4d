import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '@/components/common/header';
import { Screen } from '@/components/common/screen';
import { MemberPicker } from '@/components/modules/chats/people/member-picker';
import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useAccount } from '@/hooks/app/use-account';
import { useAppNavigation } from '@/hooks/app/use-app-navigation';
import { MIN_INVITED_MEMBER_COUNT } from '@/schema/group';
import type { ChatUser } from '@/services/messaging/view-models';

/** The first step of a new group: its members. */
export function NewGroupScreen(): ReactElement {
  const { t } = useTranslation();
  const { userId } = useAccount();
  const navigation = useAppNavigation();
  const [members, setMembers] = useState<ChatUser[]>([]);
  const hasEnoughMembers = members.length >= MIN_INVITED_MEMBER_COUNT;

  const footer = (
    <>
      <Text variant="small" color="textSecondary" align="center">
        {hasEnoughMembers
          ? t('chats.group.selectedCount', { count: members.length })
          : t('chats.group.membersHint', { count: MIN_INVITED_MEMBER_COUNT })}
      </Text>
      <Button
        label={t('common.continue')}
        disabled={!hasEnoughMembers}
        onPress={() => navigation.navigate('NewGroupDetails', { members })}
      />
    </>
  );

  return (
    <Screen header={<Header title={t('chats.newGroup')} />}>
      <MemberPicker
        memberIds={[userId]}
        selectedUsers={members}
        onChange={setMembers}
        footer={footer}
      />
    </Screen>
  );
}
