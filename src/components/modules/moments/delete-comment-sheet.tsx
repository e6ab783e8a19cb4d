import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { useDeleteComment } from '@/hooks/moments/use-deletions';
import { getErrorMessage } from '@/i18n/error-message';

interface Props {
  momentId: string;
  commentId: string;
  onClose(): void;
}

export function DeleteCommentSheet({
  momentId,
  commentId,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { mutate, isPending, error } = useDeleteComment(momentId);

  return (
    <ConfirmSheet
      visible
      destructive
      title={t('moments.comments.deleteTitle')}
      description={t('moments.comments.deleteDescription')}
      confirmLabel={t('common.delete')}
      loading={isPending}
      error={error ? getErrorMessage(error) : undefined}
      onConfirm={() => mutate(commentId, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}
