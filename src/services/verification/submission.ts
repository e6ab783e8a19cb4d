import { sumBy } from 'es-toolkit';

import type { AccountContext } from '@/services/account/account-context';
import { hasErrorCode } from '@/services/api/api-error';
import type { MediaService } from '@/services/media/media-service';
import type { StagedFile } from '@/services/media/types';

import type { DocumentKind, StagedDocument } from './documents';

export interface Submission {
  documents: Record<DocumentKind, StagedDocument>;
  /** Reports the fraction of all three files' bytes. */
  onProgress(fraction: number): void;
  signal?: AbortSignal;
}

export type SubmitVerification = (submission: Submission) => Promise<void>;

/** The returned function remembers finished uploads, so a retry sends only the rest. */
export function createVerificationSubmitter(
  { api }: AccountContext,
  media: MediaService,
): SubmitVerification {
  const uploadedRefs = new WeakMap<StagedFile, string>();

  return async ({ documents, onProgress, signal }) => {
    const files = Object.values(documents).map(({ file }) => file);
    const totalBytes = sumBy(files, (file) => file.sizeBytes);
    let uploadedBytes = 0;

    async function uploadDocument(kind: DocumentKind): Promise<string> {
      const { file } = documents[kind];
      const purpose =
        kind === 'selfie' ? 'verification_selfie' : 'verification_document';
      const reportProgress = (fraction: number): void =>
        onProgress((uploadedBytes + fraction * file.sizeBytes) / totalBytes);

      let ref = uploadedRefs.get(file);
      if (ref === undefined) {
        const options = { signal, onProgress: reportProgress };
        ref = (await media.uploadMedia({ purpose, file }, options)).ref;
        uploadedRefs.set(file, ref);
      }
      reportProgress(1);
      uploadedBytes += file.sizeBytes;

      return ref;
    }

    const body = {
      selfieRef: await uploadDocument('selfie'),
      residenceDocumentRef: await uploadDocument('residence'),
      idDocumentRef: await uploadDocument('id'),
    };

    try {
      await api.POST('/me/verification', { body, signal });
    } catch (error) {
      if (hasErrorCode(error, 'media_unavailable')) {
        files.forEach((file) => uploadedRefs.delete(file));
      }
      // This code means that an earlier attempt succeeded and its response was lost.
      if (!hasErrorCode(error, 'verification_submitted')) {
        throw error;
      }
    }
  };
}
