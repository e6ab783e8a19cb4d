import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { useAccount } from '@/hooks/app/use-account';
import { useMessageUser } from '@/hooks/stores/use-message-user';
import type { Order, Store } from '@/services/stores/types';

interface Props {
  store: Store;
  hasLabel?: boolean;
}

/** Renders nothing for the store's owner. */
export function MessageStoreButton({
  store,
  hasLabel = false,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const { userId } = useAccount();
  const { openChat, isPending } = useMessageUser(store.owner.id);
  const buttonProps = {
    icon: 'chatbubble-outline',
    label: t('stores.messageStore'),
    onPress: openChat,
  } as const;

  if (store.owner.id === userId) {
    return null;
  }

  return hasLabel ? (
    <Button
      {...buttonProps}
      variant="secondary"
      size="small"
      loading={isPending}
    />
  ) : (
    <IconButton {...buttonProps} variant="tinted" disabled={isPending} />
  );
}

/** Messages the other side of `order`. */
export function MessageOrderButton({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const isOwner = order.role === 'owner';
  const { openChat, isPending } = useMessageUser(
    isOwner ? order.buyer.id : order.store.ownerId,
  );

  return (
    <IconButton
      icon="chatbubble-outline"
      label={t(isOwner ? 'orders.messageBuyer' : 'stores.messageStore')}
      disabled={isPending}
      onPress={openChat}
    />
  );
}
