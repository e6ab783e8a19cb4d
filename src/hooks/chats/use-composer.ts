import { useState } from 'react';

import { useAccount } from '@/hooks/app/use-account';
import { useDraft } from '@/hooks/messaging/use-draft';
import { useMessageActions } from '@/hooks/messaging/use-message-actions';
import { MAX_MESSAGE_LENGTH } from '@/services/messaging/limits';
import type { ChatMessage } from '@/services/messaging/view-models';
import type { PendingAttachments } from '@/state/pending-attachment-store';
import { logError } from '@/utils/log-error';

import { usePendingAttachments } from './use-pending-attachments';

interface MessageEdit {
  message: ChatMessage;
  originalText: string;
  text: string;
}

interface Composer {
  text: string;
  /** The number of characters above the length limit; 0 within it. */
  excessLength: number;
  canSubmit: boolean;
  replyTarget: ChatMessage | null;
  editTarget: ChatMessage | null;
  pendingAttachments: PendingAttachments;
  changeText: (text: string) => void;
  setReplyTarget: (message: ChatMessage | null) => void;
  startEdit: (message: ChatMessage, text: string) => void;
  cancelEdit: () => void;
  submit: () => void;
}

/** An edit has its own text, so the draft, reply and attachments return when the edit ends. */
export function useComposer(
  conversationId: string,
  onSent: () => void,
): Composer {
  const { platform, push } = useAccount();
  const { initialText, saveDraft } = useDraft(conversationId);
  const actions = useMessageActions(conversationId);
  const pendingAttachments = usePendingAttachments();
  const [draftText, setDraftText] = useState(initialText);
  const [replyTarget, setReplyTarget] = useState<ChatMessage | null>(null);
  const [edit, setEdit] = useState<MessageEdit | null>(null);

  const { attachments } = pendingAttachments;
  const text = edit?.text ?? draftText;
  const trimmedText = text.trim();
  const excessLength = Math.max(0, trimmedText.length - MAX_MESSAGE_LENGTH);
  const hasMedia = edit
    ? edit.message.body.type === 'media'
    : attachments.length > 0;
  const isPreparing = !edit && attachments.some(({ media }) => media === null);
  const canSubmit =
    (trimmedText !== '' || hasMedia) && excessLength === 0 && !isPreparing;

  function changeText(nextText: string): void {
    if (edit) {
      setEdit({ ...edit, text: nextText });
    } else {
      setDraftText(nextText);
      saveDraft(nextText);
    }
  }

  function saveEdit({ message, originalText }: MessageEdit): void {
    if (trimmedText !== originalText) {
      actions.editMessage(message.id, trimmedText);
    }

    setEdit(null);
  }

  function sendMessage(): void {
    if (hasMedia) {
      const media = pendingAttachments.takeAll();

      actions.sendMedia(media, trimmedText, replyTarget?.id);
    } else {
      actions.sendText(trimmedText, replyTarget?.id);
    }

    setDraftText('');
    setReplyTarget(null);
    onSent();
    push.requestPermission().catch((error: unknown) => {
      logError('Could not request the notification permission', error);
    });
  }

  function submit(): void {
    if (!canSubmit) {
      return;
    }

    platform.haptics.play('light');

    if (edit) {
      saveEdit(edit);
    } else {
      sendMessage();
    }
  }

  return {
    text,
    excessLength,
    canSubmit,
    replyTarget,
    editTarget: edit?.message ?? null,
    pendingAttachments,
    changeText,
    setReplyTarget,
    startEdit: (message, originalText) =>
      setEdit({ message, originalText, text: originalText }),
    cancelEdit: () => setEdit(null),
    submit,
  };
}
