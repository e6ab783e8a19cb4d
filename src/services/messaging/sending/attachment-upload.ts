import { encryptFile } from '@/crypto/file-encryption';
import type { PreparedMedia, StagedFile } from '@/services/media/types';
import { updateQueuedItem } from '@/state/send-queue-store';

import { toAttachmentSource } from '../attachment-source';
import { reportBackgroundError } from '../background-errors';
import type { Attachment, EncryptedFileReference } from '../message-content';
import type { MessagingContext } from '../messaging-context';
import type { QueuedItem } from './queued-item';

const CIPHERTEXT_MIME_TYPE = 'application/octet-stream';

interface UploadOptions {
  signal: AbortSignal;
  onProgress(fraction: number): void;
}

export function listStagedFiles(files: PreparedMedia[]): StagedFile[] {
  return files.flatMap(({ file, thumbnail }) => [thumbnail, file]);
}

async function uploadEncryptedFile(
  { media }: MessagingContext,
  file: StagedFile,
  options: UploadOptions,
): Promise<EncryptedFileReference> {
  const { ciphertext, key, digest } = await encryptFile(
    await media.staging.readBytes(file),
  );
  const encryptedFile = await media.staging.writeBytes(
    ciphertext,
    CIPHERTEXT_MIME_TYPE,
  );

  try {
    const { ref } = await media.uploadMedia(
      { purpose: 'message_attachment', file: encryptedFile },
      options,
    );
    return { ref, key, digest };
  } finally {
    await media.staging.deleteFiles([encryptedFile]);
  }
}

/** Encrypts and uploads, one at a time, the files that earlier attempts did not finish. */
export async function uploadAttachments(
  context: MessagingContext,
  item: QueuedItem,
  files: PreparedMedia[],
  signal: AbortSignal,
): Promise<Attachment[]> {
  const { media, queueStore } = context;
  const totalBytes = listStagedFiles(files).reduce(
    (sum, { sizeBytes }) => sum + sizeBytes,
    0,
  );
  let finishedBytes = 0;

  function setProgress(fraction: number | undefined): void {
    queueStore.setState(({ uploadProgress }) => ({
      uploadProgress: { ...uploadProgress, [item.id]: fraction },
    }));
  }

  async function uploadFile(file: StagedFile): Promise<EncryptedFileReference> {
    const reference = await uploadEncryptedFile(context, file, {
      signal,
      onProgress: (fraction) =>
        setProgress((finishedBytes + fraction * file.sizeBytes) / totalBytes),
    });
    updateQueuedItem(queueStore, item.id, ({ uploads }) => ({
      uploads: { ...uploads, [file.name]: reference },
    }));

    // Saves the sender from downloading their own file.
    const source = toAttachmentSource(item.id, reference, file.mimeType);
    await media.cache.addStagedFile(source, file).catch(reportBackgroundError);
    return reference;
  }

  async function getUpload(file: StagedFile): Promise<EncryptedFileReference> {
    setProgress(finishedBytes / totalBytes);
    const reference = item.uploads[file.name] ?? (await uploadFile(file));
    finishedBytes += file.sizeBytes;
    return reference;
  }

  try {
    const attachments: Attachment[] = [];
    for (const { id: _id, file, thumbnail, ...description } of files) {
      attachments.push({
        ...description,
        thumbnail: await getUpload(thumbnail),
        file: await getUpload(file),
      });
    }
    return attachments;
  } finally {
    setProgress(undefined);
  }
}
