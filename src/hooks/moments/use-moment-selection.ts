import { xor } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui/toast';
import { MAX_SELECTED_MOMENT_COUNT } from '@/config/moments';
import { usePlatform } from '@/hooks/app/use-platform';
import type { Moment } from '@/services/moments/types';

export interface MomentSelection {
  isSelecting: boolean;
  selectedMoments: Moment[];
  startSelecting(): void;
  stopSelecting(): void;
  toggleMoment(moment: Moment): void;
}

/** A Moment that leaves `moments` also leaves the selection. */
export function useMomentSelection(moments: Moment[]): MomentSelection {
  const { t } = useTranslation();
  const { haptics } = usePlatform();
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);
  const selectedMoments = moments.filter(({ id }) => selectedIds?.includes(id));

  function toggleMoment(moment: Moment): void {
    const nextIds = xor(
      selectedMoments.map(({ id }) => id),
      [moment.id],
    );

    if (nextIds.length > MAX_SELECTED_MOMENT_COUNT) {
      showToast(
        t('moments.mine.limit', { limit: MAX_SELECTED_MOMENT_COUNT }),
        'neutral',
      );
    } else {
      haptics.play('selection');
      setSelectedIds(nextIds);
    }
  }

  return {
    isSelecting: selectedIds !== null,
    selectedMoments,
    startSelecting: () => setSelectedIds([]),
    stopSelecting: () => setSelectedIds(null),
    toggleMoment,
  };
}
