import { BYTES_PER_MEGABYTE, PDF_MIME_TYPE } from '@/config/media';
import type { PickedMedia, PickedPdf } from '@/platform/media';
import type { AccountContext } from '@/services/account/account-context';
import type { Schemas } from '@/services/api/types';
import { MediaError } from '@/services/media/media-error';
import type { MediaService } from '@/services/media/media-service';
import type { StagedFile } from '@/services/media/types';
import { logError } from '@/utils/log-error';

const STAGED_FILES_KEY = 'verification/staged-files';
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

/** Records each staged file, so that the next start deletes what a crash left behind. */
export async function openDocumentStaging(
  { storage, platform }: AccountContext,
  { staging, preparePhoto }: MediaService,
): Promise<DocumentStaging> {
  const stagedFiles = (await storage.get<StagedFile[]>(STAGED_FILES_KEY)) ?? [];

  function recordFiles(...files: StagedFile[]): Promise<void> {
    stagedFiles.push(...files);

    return storage.set(STAGED_FILES_KEY, stagedFiles);
  }

  async function deleteDocuments(): Promise<void> {
    if (stagedFiles.length === 0) {
      return;
    }

    try {
      await staging.deleteFiles(stagedFiles.splice(0));
      await storage.set(STAGED_FILES_KEY, stagedFiles);
    } catch (error) {
      logError('Could not delete the staged documents', error);
    }
  }

  await deleteDocuments();

  return {
    deleteDocuments,

    async stagePhoto(picked) {
      const { file, thumbnail } = await preparePhoto(picked, MAX_PHOTO_EDGE_PX);
      await recordFiles(file, thumbnail);

      return { type: 'photo', file };
    },

    async stagePdf({ uri, name }) {
      const file = await staging
        .copyFile(uri, PDF_MIME_TYPE)
        .finally(() => platform.media.encoder.deleteTemporaryFile(uri));
      await recordFiles(file);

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
