import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { useAccount } from '@/hooks/app/use-account';
import { usePlatform } from '@/hooks/app/use-platform';
import { getErrorMessage } from '@/i18n/error-message';
import type { Submission } from '@/services/verification/submission';

interface SubmissionState {
  submit(): void;
  isPending: boolean;
  progress: number;
  error: string | undefined;
}

/** Uploads the documents and submits them. Unmounting cancels the upload. */
export function useSubmission(
  documents: Submission['documents'],
): SubmissionState {
  const { verification } = useAccount();
  const { haptics } = usePlatform();
  const [progress, setProgress] = useState(0);
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  const { mutate, isPending, error } = useMutation({
    mutationFn: (signal: AbortSignal) =>
      verification.submitVerification({
        documents,
        signal,
        onProgress: setProgress,
      }),
    onSuccess: () => haptics.play('success'),
  });

  function submit(): void {
    controllerRef.current = new AbortController();
    mutate(controllerRef.current.signal);
  }

  return {
    submit,
    isPending,
    progress,
    error: error ? getErrorMessage(error) : undefined,
  };
}
