import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { IconCircle } from '@/components/ui/icon-circle';
import { spacing } from '@/config/theme';
import { useShortcut } from '@/hooks/desktop/use-shortcut';
import type { ChatMessage } from '@/services/messaging/view-models';

import { getDisplayName } from '../message-summary';
import { MessageQuote } from '../message/message-quote';

interface Props {
  mode: 'reply' | 'edit';
  message: ChatMessage;
  onCancel: () => void;
}

/** Shows the message that the composer replies to or edits. */
export function ComposerContextBar({
  mode,
  message,
  onCancel,
}: Props): ReactElement {
  const { t } = useTranslation();
  const isEdit = mode === 'edit';
  const replyTitle = message.isOwn
    ? t('conversation.composer.replyingToSelf')
    : t('conversation.composer.replyingTo', {
        name: getDisplayName(message.sender),
      });

  useShortcut('close', onCancel, useIsFocused());

  return (
    <View style={styles.bar}>
      <IconCircle icon={isEdit ? 'pencil' : 'arrow-undo'} tone="primary" />
      <View style={styles.quote}>
        <MessageQuote
          title={isEdit ? t('conversation.composer.editing') : replyTitle}
          body={message.body}
          parent="screen"
        />
      </View>
      <IconButton
        variant="plain"
        icon="close"
        label={t(
          `conversation.composer.${isEdit ? 'cancelEdit' : 'cancelReply'}`,
        )}
        onPress={onCancel}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  quote: { flex: 1 },
});
