import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { spacing, typography } from '@/config/theme';
import type { ChatMessage } from '@/services/messaging/view-models';
import { isShortEmojiText } from '@/utils/emoji';

import { getMessageText, summarizeMessageBody } from '../message-summary';
import { LinkedText } from './linked-text';
import { estimateMetadataWidth } from './message-metadata';

interface Props {
  message: ChatMessage;
  onLongPress: () => void;
}

/** The text or caption of a bubble, or the notice for a deleted or unreadable message. */
export function BubbleText({ message, onLongPress }: Props): ReactElement {
  const { body, isOwn } = message;
  const text = getMessageText(body);
  // Reserves room for the metadata at the end of the last line.
  const spacer = (
    <View
      style={{ width: estimateMetadataWidth(message) + spacing.sm, height: 1 }}
    />
  );

  if (text === null) {
    const notice = summarizeMessageBody(body);

    return (
      <View style={[styles.content, styles.notice]}>
        {notice.icon && (
          <Icon name={notice.icon} size={16} color="textSecondary" />
        )}
        <Text variant="small" color="textSecondary" style={styles.noticeText}>
          {notice.text}
          {spacer}
        </Text>
      </View>
    );
  }

  return (
    <Text
      color={isOwn ? 'onPrimary' : 'text'}
      style={[styles.content, isShortEmojiText(text) && styles.largeEmoji]}
    >
      <LinkedText text={text} isOwn={isOwn} onLongPress={onLongPress} />
      {spacer}
    </Text>
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: 5, paddingHorizontal: 10 },
  largeEmoji: { fontSize: 36, lineHeight: 46 },
  notice: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  noticeText: { flexShrink: 1, lineHeight: typography.body.lineHeight },
});
