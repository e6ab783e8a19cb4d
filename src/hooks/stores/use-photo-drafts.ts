import { useEffect, useState } from 'react';

import { useAccount } from '@/hooks/app/use-account';
import {
  createPhotoDrafts,
  type PhotoDrafts,
  type PhotoPurpose,
} from '@/services/stores/draft-photos';
import { logError } from '@/utils/log-error';

/** The staged files are deleted when the form unmounts. */
export function usePhotoDrafts(purpose: PhotoPurpose): PhotoDrafts {
  const { media } = useAccount();
  const [drafts] = useState(() => createPhotoDrafts(media, purpose));

  useEffect(
    () => () => {
      drafts.deleteStagedFiles().catch((error: unknown) => {
        logError(`Could not delete the staged "${purpose}" files`, error);
      });
    },
    [drafts, purpose],
  );

  return drafts;
}
