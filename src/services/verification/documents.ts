import { BYTES_PER_MEGABYTE, PDF_MIME_TYPE } from '@/config/media';
import type { PickedMedia, PickedPdf } from '@/platform/media';
import type { AccountContext } from '@/services/account/account-context';
import type { Schemas } from '@/services/api/types';
import { MediaError } from '@/services/media/media-error';
import type { MediaService } from '@/services/media/media-service';
import type { StagedFile } from '@/services/media/types';
import { logError } from '@/utils/log-error';

/** Keeps the small print of a full page legible. */
const MAX_PHOTO_EDGE_PX = 2400;
const MAX_PDF_SIZE_BYTES = 10 * BYTES_PER_MEGABYTE;

export type DocumentKind = Schemas['VerificationDocument'];

/** In the order of the steps. */
export const DOCUMENT_KINDS: DocumentKind[] = ['selfie', 'residence', 'id'];

export type StagedDocument =
  | { type: 'photo'; file: StagedFile }
  | { type: 'pdf'; file: StagedFile; name: string };

/** Holds documents between their selection and their upload, and no longer. */
export interface DocumentStaging {
  stagePhoto(picked: PickedMedia): Promise<StagedDocument>;
  stagePdf(picked: PickedPdf): Promise<StagedDocument>;
  /** Never rejects. */
  deleteDocuments(): Promise<void>;
}

export function createDocumentStaging(
  { platform }: AccountContext,
  { staging, preparePhoto }: MediaService,
): DocumentStaging {
  // Not stored, so after a crash the next start deletes these files as orphans.
  const stagedFiles: StagedFile[] = [];

  return {
    deleteDocuments: () =>
      staging
        .deleteFiles(stagedFiles.splice(0))
        .catch((error: unknown) =>
          logError('Could not delete the staged documents', error),
        ),

    async stagePhoto(picked) {
      const { file, thumbnail } = await preparePhoto(picked, MAX_PHOTO_EDGE_PX);
      stagedFiles.push(file, thumbnail);

      return { type: 'photo', file };
    },

    async stagePdf({ uri, name }) {
      const file = await staging
        .copyFile(uri, PDF_MIME_TYPE)
        .finally(() => platform.media.encoder.deleteTemporaryFile(uri));
      stagedFiles.push(file);

      if (file.sizeBytes > MAX_PDF_SIZE_BYTES) {
        throw new MediaError(
          'pdf_too_large',
          `PDF size ${file.sizeBytes} exceeds ${MAX_PDF_SIZE_BYTES} bytes`,
        );
      }

      return { type: 'pdf', file, name };
    },
  };
}
