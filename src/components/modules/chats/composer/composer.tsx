import {
  memo,
  useImperativeHandle,
  useRef,
  type ReactElement,
  type Ref,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { Banner } from '@/components/common/banner';
import { DiscardGuard } from '@/components/common/discard-guard';
import { SendMoneyButton } from '@/components/modules/wallet/cards/send-money-button';
import { IconButton } from '@/components/ui/icon-button';
import { TextInput, type TextInputHandle } from '@/components/ui/text-input';
import { sizes, spacing } from '@/config/theme';
import { useComposer } from '@/hooks/chats/use-composer';
import { useEnterToSend } from '@/hooks/desktop/use-enter-to-send';
import { createStyles } from '@/hooks/use-theme';
import type { ChatMessage } from '@/services/messaging/view-models';

import { getMessageText } from '../message-summary';
import { AttachButton } from './attach-button';
import { AttachmentStrip } from './attachment-strip';
import { ComposerContextBar } from './composer-context-bar';

const MAX_INPUT_HEIGHT = 140;

export interface ComposerHandle {
  startReply: (message: ChatMessage) => void;
  startEdit: (message: ChatMessage) => void;
}

interface Props {
  conversationId: string;
  onSent: () => void;
  ref: Ref<ComposerHandle>;
}

/** Keeps the typed text in its own state, so that typing does not re-render the timeline. */
export const Composer = memo(function Composer({
  conversationId,
  onSent,
  ref,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const inputRef = useRef<TextInputHandle>(null);
  const composer = useComposer(conversationId, onSent);
  const { replyTarget, editTarget, excessLength } = composer;
  const { attachments, addItems, discardItem } = composer.pendingAttachments;
  const hasAttachments = attachments.length > 0 && !editTarget;

  const desktopInputProps = useEnterToSend(composer.submit);

  useImperativeHandle(ref, () => ({
    startReply(message) {
      composer.cancelEdit();
      composer.setReplyTarget(message);
      inputRef.current?.focus();
    },
    startEdit(message) {
      composer.startEdit(message, getMessageText(message.body) ?? '');
      inputRef.current?.focus();
    },
  }));

  return (
    <View style={styles.composer}>
      {editTarget && (
        <ComposerContextBar
          mode="edit"
          message={editTarget}
          onCancel={composer.cancelEdit}
        />
      )}
      {replyTarget && !editTarget && (
        <ComposerContextBar
          mode="reply"
          message={replyTarget}
          onCancel={() => composer.setReplyTarget(null)}
        />
      )}
      {hasAttachments && (
        <AttachmentStrip attachments={attachments} onRemove={discardItem} />
      )}
      {excessLength > 0 && (
        <Banner
          message={t('conversation.composer.tooLong', { count: excessLength })}
          style={styles.banner}
        />
      )}
      <View style={styles.inputRow}>
        <AttachButton
          attachmentCount={attachments.length}
          disabled={editTarget !== null}
          onPick={addItems}
        />
        <View style={styles.field}>
          <TextInput
            ref={inputRef}
            {...desktopInputProps}
            multiline
            aria-label={t('conversation.composer.message')}
            placeholder={t(
              `conversation.composer.${hasAttachments ? 'caption' : 'message'}`,
            )}
            value={composer.text}
            onChangeText={composer.changeText}
            style={styles.input}
          />
          <SendMoneyButton conversationId={conversationId} />
        </View>
        <IconButton
          variant="primary"
          icon={editTarget ? 'checkmark' : 'arrow-up'}
          label={t(`conversation.composer.${editTarget ? 'saveEdit' : 'send'}`)}
          disabled={!composer.canSubmit}
          onPress={composer.submit}
        />
      </View>
      <DiscardGuard enabled={attachments.length > 0} />
    </View>
  );
});

const useStyles = createStyles(({ colors }) => ({
  composer: { gap: spacing.sm, paddingTop: 6, paddingBottom: spacing.sm },
  banner: { marginHorizontal: spacing.md },
  inputRow: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  field: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: sizes.touchTarget / 2,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    maxHeight: MAX_INPUT_HEIGHT,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    paddingHorizontal: spacing.lg,
    // A native multiline input grows with its text; a textarea needs this property.
    ...Platform.select({ web: { fieldSizing: 'content' } }),
  },
}));
