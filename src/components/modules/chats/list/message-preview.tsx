import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CallPreview } from '@/components/modules/calls/call-preview';
import { getMoneyReference } from '@/components/modules/wallet/cards/money-card';
import { MoneyPreview } from '@/components/modules/wallet/cards/money-preview';
import { Icon } from '@/components/ui/icon';
import type { ChatMessage } from '@/services/messaging/view-models';

import { DeliveryStatusIcon } from '../delivery-status-icon';
import { getFirstName, summarizeMessageBody } from '../message-summary';
import { SystemEntryText } from '../system-entry-text';
import { PreviewText } from './preview-text';

interface Props {
  message: ChatMessage;
  isInGroup: boolean;
  isUnread: boolean;
}

export function MessagePreview({
  message,
  isInGroup,
  isUnread,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { body, status } = message;
  const color = isUnread ? 'text' : 'textSecondary';

  if (body.type === 'reference' && body.reference.type === 'system') {
    return (
      <PreviewText color={color}>
        <SystemEntryText message={message} reference={body.reference} />
      </PreviewText>
    );
  }

  if (body.type === 'reference' && body.reference.type === 'call') {
    return <CallPreview callId={body.reference.id} color={color} />;
  }

  const moneyReference = getMoneyReference(body);

  if (moneyReference) {
    return (
      <MoneyPreview
        reference={moneyReference}
        isOwn={message.isOwn}
        color={color}
      />
    );
  }

  const { text, icon } = summarizeMessageBody(body);
  const name = getFirstName(message.sender);

  return (
    <>
      {status && body.type !== 'deleted' && (
        <View role="img" aria-label={t(`conversation.status.${status}`)}>
          <DeliveryStatusIcon status={status} />
        </View>
      )}
      {icon && <Icon name={icon} size={16} color={color} />}
      <PreviewText color={color}>
        {isInGroup && !message.isOwn
          ? t('chats.row.senderPrefix', { name, text })
          : text}
      </PreviewText>
    </>
  );
}
