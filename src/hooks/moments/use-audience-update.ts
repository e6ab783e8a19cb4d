import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';

import { useAccount } from '@/hooks/app/use-account';
import { hasErrorCode } from '@/services/api/api-error';
import type { AudienceSelection, Moment } from '@/services/moments/types';

import { useRetainedMoments } from './use-retained-moments';

interface AudienceUpdate {
  /** The Moments as the editor saw them. Only a version conflict replaces them. */
  editedMoments: Moment[];
  mutation: UseMutationResult<unknown, Error, AudienceSelection>;
}

export function useAudienceUpdate(
  initialMoments: Moment[],
  onSaved: () => void,
): AudienceUpdate {
  const { api, moments } = useAccount();
  const [editedMoments, setEditedMoments] = useState(initialMoments);
  useRetainedMoments(editedMoments.map(({ id }) => id));

  const mutation = useMutation({
    mutationFn(selection: AudienceSelection) {
      const versions = editedMoments.flatMap(({ id, sharing }) =>
        sharing ? { id, version: sharing.version } : [],
      );

      return api.PUT('/moments/audience', {
        body: { moments: versions, ...selection },
      });
    },
    async onSuccess() {
      await moments.updates.refreshAll();
      onSaved();
    },
    async onError(error) {
      if (hasErrorCode(error, 'audience_version_conflict')) {
        await moments.updates.refreshAll();
        const { entries } = moments.cache.store.getState();
        setEditedMoments(
          editedMoments.map((moment) => entries[moment.id]?.moment ?? moment),
        );
      }
    },
  });

  return { editedMoments, mutation };
}
