import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListSkeleton } from '@/components/common/list-skeleton';
import { QueryState } from '@/components/common/query-state';
import { UserRow } from '@/components/common/user-row';
import { ListGroup } from '@/components/ui/list-group';
import { Pill } from '@/components/ui/pill';
import { spacing } from '@/config/theme';
import { useAccount } from '@/hooks/app/use-account';
import { useAppNavigation } from '@/hooks/app/use-app-navigation';
import { useChatMembers } from '@/hooks/messaging/use-chat-members';
import type { Schemas } from '@/services/api/types';
import type { ChatDetails } from '@/services/messaging/view-models';

import { IconRow } from '../icon-row';
import { SectionHeading } from '../section-heading';
import { GroupInfoHeader } from './group-info-header';
import { LeaveGroupRow } from './leave-group-row';
import { MemberSheet } from './member-sheet';

type Member = Schemas['ConversationMember'];

/** The settings and members of a group that the user is in. */
export function GroupInfo({ chat }: { chat: ChatDetails }): ReactElement {
  const { t } = useTranslation();
  const { userId } = useAccount();
  const navigation = useAppNavigation();
  const membersQuery = useChatMembers(chat.id);
  const [selectedMember, setSelectedMember] = useState<Member | null>(null);

  const { role, memberCount } = chat.conversation;
  const isAdmin = role === 'admin';
  const members = membersQuery.data ?? [];
  const adminCount = members.filter((item) => item.role === 'admin').length;

  function renderMember(member: Member): ReactElement {
    const isCurrentUser = member.user.id === userId;

    return (
      <UserRow
        user={member.user}
        description={isCurrentUser ? t('common.you') : undefined}
        trailing={
          member.role === 'admin' && (
            <Pill tone="primary" label={t('chatInfo.group.admin')} />
          )
        }
        onPress={isCurrentUser ? undefined : () => setSelectedMember(member)}
      />
    );
  }

  const header = (
    <>
      <GroupInfoHeader chat={chat} isAdmin={isAdmin} />
      <SectionHeading
        title={t('conversation.memberCount', { count: memberCount })}
      />
      {isAdmin && (
        <IconRow
          icon="person-add"
          title={t('chatInfo.group.addMembers')}
          onPress={() =>
            navigation.navigate('AddMembers', { conversationId: chat.id })
          }
        />
      )}
      <QueryState query={membersQuery} skeleton={<ListSkeleton rowCount={3} />}>
        {() => null}
      </QueryState>
    </>
  );

  const footer = (
    <View style={styles.footer}>
      <ListGroup>
        <LeaveGroupRow
          chat={chat}
          isLastAdmin={isAdmin && adminCount === 1 && memberCount > 1}
        />
      </ListGroup>
    </View>
  );

  return (
    <>
      <FlashList
        data={members}
        keyExtractor={({ user }) => user.id}
        renderItem={({ item }) => renderMember(item)}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        maintainVisibleContentPosition={{ disabled: true }}
      />
      <MemberSheet
        conversationId={chat.id}
        member={selectedMember}
        isAdmin={isAdmin}
        onClose={() => setSelectedMember(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  footer: { paddingVertical: spacing.lg, paddingHorizontal: spacing.gutter },
});
