import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { showToast } from '@/components/ui/toast';
import { useDeleteMoments } from '@/hooks/moments/use-deletions';
import { getErrorMessage } from '@/i18n/error-message';

interface Props {
  momentIds: string[];
  onClose(): void;
  onDeleted?(): void;
}

export function DeleteMomentsSheet({
  momentIds,
  onClose,
  onDeleted,
}: Props): ReactElement {
  const { t } = useTranslation();
  // The server's event can empty `momentIds` before its response arrives.
  const [deletedIds] = useState(momentIds);
  const count = deletedIds.length;

  const { mutate, isPending, error } = useDeleteMoments(() => {
    showToast(t('moments.deletion.done', { count }));
    onClose();
    onDeleted?.();
  });

  return (
    <ConfirmSheet
      visible
      destructive
      title={t('moments.deletion.title', { count })}
      description={t('moments.deletion.description', { count })}
      confirmLabel={t('common.delete')}
      loading={isPending}
      error={error ? getErrorMessage(error) : undefined}
      onConfirm={() => mutate(deletedIds)}
      onClose={onClose}
    />
  );
}
