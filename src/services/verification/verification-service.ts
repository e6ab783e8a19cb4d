import type { AccountContext } from '@/services/account/account-context';
import { currentUserQueryKey } from '@/services/account/current-user';
import type { MediaService } from '@/services/media/media-service';

import { createDocumentStaging, type DocumentStaging } from './documents';
import {
  createVerificationSubmitter,
  type SubmitVerification,
} from './submission';

export const verificationQueryKey = ['verification'] as const;

export interface VerificationService extends DocumentStaging {
  /** Resolves once the cached status shows the new request. */
  submitVerification: SubmitVerification;
}

export function startVerification(
  context: AccountContext,
  media: MediaService,
): VerificationService {
  const { socket, queryClient, onStop } = context;
  const sendSubmission = createVerificationSubmitter(context, media);

  async function refreshStatus(): Promise<void> {
    await Promise.all([
      queryClient.invalidateQueries({ queryKey: verificationQueryKey }),
      queryClient.invalidateQueries({ queryKey: currentUserQueryKey }),
    ]);
  }

  onStop(socket.on('verification:changed', refreshStatus));
  // Almost any response can hold a name, a badge or a limit that depends on it.
  onStop(socket.on('user:changed', () => queryClient.invalidateQueries()));

  return {
    ...createDocumentStaging(context, media),

    async submitVerification(submission) {
      await sendSubmission(submission);
      await refreshStatus();
    },
  };
}
