import { FlashList } from '@shopify/flash-list';
import { sortBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/common/empty-state';
import { Header } from '@/components/common/header';
import { ListSkeleton } from '@/components/common/list-skeleton';
import { OfflineBanner } from '@/components/common/offline-banner';
import { QueryState } from '@/components/common/query-state';
import { Screen } from '@/components/common/screen';
import { UserRow } from '@/components/common/user-row';
import { DeliveryStatusIcon } from '@/components/modules/chats/delivery-status-icon';
import { MessageQuote } from '@/components/modules/chats/message/message-quote';
import { SectionHeading } from '@/components/modules/chats/section-heading';
import { spacing } from '@/config/theme';
import { useMessageReceipts } from '@/hooks/messaging/use-message-receipts';
import { useTimeline } from '@/hooks/messaging/use-timeline';
import { formatDateTime } from '@/i18n/format-date';
import type { ScreenProps } from '@/navigation/routes';
import type { Schemas } from '@/services/api/types';

const STATUS_ORDER = ['read', 'delivered', 'sent'];

function ReceiptList({
  receipts,
}: {
  receipts: Schemas['MessageReceipt'][];
}): ReactElement {
  const { t } = useTranslation();
  const sortedReceipts = sortBy(receipts, [
    ({ status }) => STATUS_ORDER.indexOf(status),
  ]);

  if (receipts.length === 0) {
    return (
      <EmptyState
        icon="people-outline"
        title={t('chatInfo.message.noRecipientsTitle')}
        description={t('chatInfo.message.noRecipients')}
      />
    );
  }

  return (
    <FlashList
      data={sortedReceipts}
      keyExtractor={({ user }) => user.id}
      renderItem={({ item: { user, status }, index }) => (
        <>
          {status !== sortedReceipts[index - 1]?.status && (
            <SectionHeading title={t(`chatInfo.message.${status}`)} />
          )}
          <UserRow
            user={user}
            trailing={<DeliveryStatusIcon status={status} />}
          />
        </>
      )}
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}

export function MessageInfoScreen({
  route: {
    params: { conversationId, messageId },
  },
}: ScreenProps<'MessageInfo'>): ReactElement {
  const { t } = useTranslation();
  const receiptsQuery = useMessageReceipts({ conversationId, id: messageId });
  const row = useTimeline(conversationId).rows.find(
    ({ key }) => key === messageId,
  );

  return (
    <Screen header={<Header title={t('chatInfo.message.title')} />}>
      <OfflineBanner />
      {row?.type === 'message' && (
        <View style={styles.message}>
          <MessageQuote
            title={t('chatInfo.message.sentAt', {
              date: formatDateTime(row.message.createdAt),
            })}
            body={row.message.body}
            parent="screen"
          />
        </View>
      )}
      <QueryState
        query={receiptsQuery}
        skeleton={<ListSkeleton rowCount={3} />}
      >
        {(receipts) => <ReceiptList receipts={receipts} />}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  message: { paddingVertical: spacing.sm, paddingHorizontal: spacing.gutter },
});
