import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { showErrorToast } from '@/components/ui/toast';
import { useAccount } from '@/hooks/app/use-account';

interface NewComment {
  id: string;
  text: string;
}

export interface CommentForm {
  text: string;
  setText(text: string): void;
  canSubmit: boolean;
  submitComment(): void;
  /** The comment that is being sent. */
  pendingComment: NewComment | null;
}

export function useCommentForm(momentId: string): CommentForm {
  const { api, moments, platform } = useAccount();
  const [text, setText] = useState('');

  const { mutate, isPending, isError, variables } = useMutation({
    mutationFn: (body: NewComment) =>
      api.POST('/moments/{momentId}/comments', {
        params: { path: { momentId } },
        body,
      }),
    onSuccess: () => moments.updates.refreshReactions(momentId),
    onError(error, comment) {
      setText((typedText) => `${comment.text} ${typedText}`.trimEnd());
      showErrorToast(error);
    },
  });

  const trimmedText = text.trim();
  const canSubmit = trimmedText !== '' && !isPending;

  function submitComment(): void {
    if (!canSubmit) {
      return;
    }

    // A retry keeps its id, since the failed request may have been applied.
    const isRetry = isError && variables.text === trimmedText;
    mutate(
      isRetry ? variables : { id: crypto.randomUUID(), text: trimmedText },
    );
    setText('');
    platform.haptics.play('light');
  }

  return {
    text,
    setText,
    canSubmit,
    submitComment,
    pendingComment: isPending ? variables : null,
  };
}
