import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { spacing } from '@/config/theme';
import type { ChatMessage } from '@/services/messaging/view-models';

import { getMessageText, summarizeMessageBody } from '../message-summary';
import { LinkedText } from './linked-text';
import { MessageMetadata } from './message-metadata';

interface Props {
  message: ChatMessage;
  isOnPrimary: boolean;
  onLongPress: () => void;
}

/** The text or caption of a bubble, or the notice for a deleted or unreadable message. */
export function BubbleText({
  message,
  isOnPrimary,
  onLongPress,
}: Props): ReactElement {
  const text = getMessageText(message.body);
  const notice = text === null ? summarizeMessageBody(message.body) : null;

  return (
    <View style={styles.content}>
      {notice?.icon && (
        <Icon name={notice.icon} size={16} color="textSecondary" />
      )}
      <Text style={styles.text}>
        {text === null ? (
          <Text variant="small" color="textSecondary">
            {notice?.text}
          </Text>
        ) : (
          <LinkedText
            text={text}
            isOwn={isOnPrimary}
            onLongPress={onLongPress}
          />
        )}
        {/* An invisible copy reserves room for the metadata at the end of the last line. */}
        <View aria-hidden style={styles.metadataSpacer}>
          <MessageMetadata message={message} isOnPrimary={isOnPrimary} />
        </View>
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: 5,
    paddingHorizontal: 10,
  },
  text: { flexShrink: 1 },
  metadataSpacer: {
    height: 1,
    overflow: 'hidden',
    paddingLeft: spacing.sm,
    opacity: 0,
  },
});
