import { useMutation } from '@tanstack/react-query';

import { useAccount } from '@/hooks/app/use-account';
import { usePlatform } from '@/hooks/app/use-platform';
import { getErrorMessage } from '@/i18n/error-message';
import type { PickedMedia } from '@/platform/media';
import type { StagedDocument } from '@/services/verification/documents';

interface DocumentCapture {
  /** Requires the camera permission. */
  takeSelfie(): void;
  addPhoto(picked: PickedMedia[]): void;
  choosePdf(): void;
  isPending: boolean;
  error: string | undefined;
}

/** Resolves to `undefined` when the user cancels. */
type Capture = () => Promise<StagedDocument | undefined>;

export function useDocumentCapture(
  onCapture: (document: StagedDocument) => void,
): DocumentCapture {
  const { verification } = useAccount();
  const { picker } = usePlatform().media;
  const { mutate, isPending, error } = useMutation({
    mutationFn: (capture: Capture) => capture(),
    onSuccess: (document) => document && onCapture(document),
  });

  async function stagePhoto([picked]: PickedMedia[]): ReturnType<Capture> {
    return picked && verification.stagePhoto(picked);
  }

  async function captureSelfie(): ReturnType<Capture> {
    return stagePhoto(
      await picker.captureWithCamera({ type: 'photo', facing: 'front' }),
    );
  }

  async function pickPdf(): ReturnType<Capture> {
    const picked = await picker.pickPdf();

    return picked && verification.stagePdf(picked);
  }

  return {
    takeSelfie: () => mutate(captureSelfie),
    addPhoto: (picked) => mutate(() => stagePhoto(picked)),
    choosePdf: () => mutate(pickPdf),
    isPending,
    error: error ? getErrorMessage(error) : undefined,
  };
}
