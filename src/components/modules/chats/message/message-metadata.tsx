import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { formatTime } from '@/i18n/format-date';
import { i18n } from '@/i18n/i18n';
import type { ChatMessage } from '@/services/messaging/view-models';

import { DeliveryStatusIcon } from '../delivery-status-icon';

interface Props {
  message: ChatMessage;
  isOnPrimary: boolean;
}

/** Returns what a screen reader announces for `MessageMetadata`. */
export function getMetadataLabel(message: ChatMessage): string {
  return [
    message.isEdited && i18n.t('conversation.body.edited'),
    formatTime(message.createdAt),
    message.status && i18n.t(`conversation.status.${message.status}`),
  ]
    .filter(Boolean)
    .join(', ');
}

/** The edit marker, time and delivery status in the corner of a bubble. */
export function MessageMetadata({ message, isOnPrimary }: Props): ReactElement {
  const { t } = useTranslation();
  const isDeleted = message.body.type === 'deleted';

  return (
    <View style={styles.metadata}>
      <Text
        variant="caption"
        color={isOnPrimary ? 'onPrimaryMuted' : 'textSecondary'}
        numberOfLines={1}
        style={styles.time}
      >
        {message.isEdited && `${t('conversation.body.edited')} `}
        {formatTime(message.createdAt)}
      </Text>
      {message.status && !isDeleted && (
        <DeliveryStatusIcon status={message.status} isOnPrimary={isOnPrimary} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  metadata: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  time: { fontSize: 11 },
});
