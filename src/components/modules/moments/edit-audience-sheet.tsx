import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui/toast';
import { usePlatform } from '@/hooks/app/use-platform';
import { useAudienceUpdate } from '@/hooks/moments/use-audience-update';
import { getCommonSelection } from '@/services/moments/audience';
import type { Moment } from '@/services/moments/types';

import { AudienceSheet } from './audience-sheet';

interface Props {
  moments: Moment[];
  onClose(): void;
  onSaved?(): void;
}

/** Changes the audience of the user's own Moments. */
export function EditAudienceSheet({
  moments,
  onClose,
  onSaved,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { haptics } = usePlatform();

  const { editedMoments, mutation } = useAudienceUpdate(moments, () => {
    haptics.play('success');
    showToast(t('moments.audience.saved'));
    onClose();
    onSaved?.();
  });

  return (
    <AudienceSheet
      revision={editedMoments.map(({ sharing }) => sharing?.version).join()}
      momentIds={editedMoments.map(({ id }) => id)}
      initialSelection={getCommonSelection(editedMoments)}
      isSaving={mutation.isPending}
      error={mutation.error}
      onSubmit={mutation.mutate}
      onClose={onClose}
    />
  );
}
