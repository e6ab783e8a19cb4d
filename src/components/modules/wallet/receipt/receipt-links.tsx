import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { showToast } from '@/components/ui/toast';
import { useAppNavigation } from '@/hooks/app/use-app-navigation';
import { usePlatform } from '@/hooks/app/use-platform';
import { useOpenChat } from '@/hooks/chats/use-open-chat';
import type { Transaction } from '@/services/wallet/types';

export function ReceiptLinks({
  transaction,
}: {
  transaction: Transaction;
}): ReactElement {
  const { t } = useTranslation();
  const { clipboard, device } = usePlatform();
  const navigation = useAppNavigation();
  const openChat = useOpenChat();
  const { conversationId, order, splitBillId } = transaction;

  async function copyId(): Promise<void> {
    await clipboard.copyText(transaction.id);
    showToast(t('wallet.receipt.idCopied'));
  }

  return (
    <ListGroup>
      {splitBillId && (
        <ListRow
          icon="pie-chart-outline"
          title={t('wallet.receipt.viewSplit')}
          onPress={() => navigation.navigate('SplitBill', { splitBillId })}
        />
      )}
      {order && device.type !== 'desktop' && (
        <ListRow
          icon="receipt-outline"
          title={t('orders.view')}
          onPress={() => navigation.navigate('Order', { orderId: order.id })}
        />
      )}
      {conversationId && (
        <ListRow
          icon="chatbubble-outline"
          title={t('wallet.receipt.openChat')}
          onPress={() => openChat(conversationId)}
        />
      )}
      <ListRow
        icon="copy-outline"
        title={t('wallet.receipt.copyId')}
        trailing={null}
        onPress={copyId}
      />
    </ListGroup>
  );
}
