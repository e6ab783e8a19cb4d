import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListSkeleton } from '@/components/common/list-skeleton';
import { QueryState } from '@/components/common/query-state';
import { UserRow } from '@/components/common/user-row';
import { IconRow } from '@/components/modules/chats/icon-row';
import { SectionHeading } from '@/components/modules/chats/section-heading';
import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Sheet } from '@/components/ui/sheet';
import { showToast } from '@/components/ui/toast';
import { radii, sizes, spacing } from '@/config/theme';
import { useAccount } from '@/hooks/app/use-account';
import { useAppNavigation } from '@/hooks/app/use-app-navigation';
import { useChat } from '@/hooks/messaging/use-chat';
import { useChatMembers } from '@/hooks/messaging/use-chat-members';
import { useIsOnline } from '@/hooks/use-is-online';
import type { User } from '@/services/wallet/types';

interface MemberRowsProps {
  conversationId: string;
  onSelect: (user: User) => void;
}

function MemberRows({
  conversationId,
  onSelect,
}: MemberRowsProps): ReactElement {
  const { userId } = useAccount();
  const membersQuery = useChatMembers(conversationId);

  return (
    <QueryState query={membersQuery} skeleton={<ListSkeleton rowCount={3} />}>
      {(members) =>
        members
          .filter(({ user }) => user.id !== userId)
          .map(({ user }) => (
            <UserRow key={user.id} user={user} onPress={() => onSelect(user)} />
          ))
      }
    </QueryState>
  );
}

/** The composer's money action: it pays the peer, or offers a group's members and a split. */
export function SendMoneyButton({
  conversationId,
}: {
  conversationId: string;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const peer = useChat(conversationId).chat?.peer;
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openTransfer({ username }: User): void {
    setIsSheetOpen(false);
    navigation.navigate('Transfer', { username });
  }

  function openSplit(): void {
    setIsSheetOpen(false);
    navigation.navigate('NewSplitBill', { conversationId });
  }

  function handlePress(): void {
    if (!isOnline) {
      showToast(t('wallet.offline'), 'neutral');
    } else if (peer) {
      openTransfer(peer);
    } else {
      setIsSheetOpen(true);
    }
  }

  return (
    <>
      <Pressable
        aria-label={t('wallet.sendMoney')}
        onPress={handlePress}
        style={styles.button}
      >
        <Icon
          name="cash-outline"
          color={isOnline ? 'primaryText' : 'textSecondary'}
        />
      </Pressable>
      <Sheet
        visible={isSheetOpen}
        title={t('wallet.sendMoney')}
        onClose={() => setIsSheetOpen(false)}
      >
        <View style={styles.rows}>
          <IconRow
            icon="pie-chart-outline"
            title={t('splitBills.withGroup')}
            onPress={openSplit}
          />
          <SectionHeading title={t('wallet.transfer.toMember')} />
          <MemberRows conversationId={conversationId} onSelect={openTransfer} />
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignSelf: 'flex-end',
    alignItems: 'center',
    justifyContent: 'center',
    marginLeft: -spacing.md,
    marginRight: spacing.xs,
    borderRadius: radii.pill,
  },
  rows: { marginHorizontal: -spacing.gutter },
});
