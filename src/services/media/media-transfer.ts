import type { Bytes } from '@/crypto/encoding';
import type { FormFile } from '@/platform/media';
import type { AccountContext } from '@/services/account/account-context';
import { ApiError, parseApiError } from '@/services/api/api-error';
import type { Schemas } from '@/services/api/types';

import type { MediaStaging } from './media-staging';
import type { StagedFile } from './types';

/** Measured from the last progress event, so a slow upload of a large file is not cut off. */
const UPLOAD_IDLE_TIMEOUT_MS = 60_000;
const DOWNLOAD_TIMEOUT_MS = 5 * 60_000;

export interface MediaUpload {
  purpose: Schemas['MediaPurpose'];
  file: StagedFile;
  thumbnail?: StagedFile;
  placeholder?: string;
}

export interface UploadOptions {
  onProgress?(fraction: number): void;
  signal?: AbortSignal;
}

/** Both methods reject with an `ApiError`, unless the caller aborted them or a staged file is missing. */
export interface MediaTransfer {
  uploadMedia(
    upload: MediaUpload,
    options?: UploadOptions,
  ): Promise<Schemas['UploadedMedia']>;
  downloadFile(url: string, signal: AbortSignal): Promise<Bytes>;
}

type Transfer<Result> = (
  signal: AbortSignal,
  restartTimeout: () => void,
) => Promise<Result>;

async function runTransfer<Result>(
  timeoutMs: number,
  callerSignal: AbortSignal | undefined,
  transfer: Transfer<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const abortTransfer = (): void => controller.abort();
  let timer = setTimeout(abortTransfer, timeoutMs);

  function restartTimeout(): void {
    clearTimeout(timer);
    timer = setTimeout(abortTransfer, timeoutMs);
  }

  callerSignal?.addEventListener('abort', abortTransfer);
  if (callerSignal?.aborted) {
    abortTransfer();
  }

  try {
    return await transfer(controller.signal, restartTimeout);
  } catch (error) {
    if (error instanceof ApiError || callerSignal?.aborted) {
      throw error;
    }
    throw new ApiError({
      code: controller.signal.aborted ? 'timeout' : 'network_unavailable',
      message: 'The media transfer did not complete',
      cause: error,
    });
  } finally {
    clearTimeout(timer);
    callerSignal?.removeEventListener('abort', abortTransfer);
  }
}

async function assertSuccess(response: Response): Promise<void> {
  if (!response.ok) {
    throw parseApiError(response.status, await response.text());
  }
}

export function createMediaTransfer(
  { apiUrl, token, fetch, platform }: AccountContext,
  staging: MediaStaging,
): MediaTransfer {
  const headers = { Authorization: `Bearer ${token}` };

  async function toFormFile(
    fieldName: string,
    file: StagedFile,
  ): Promise<FormFile> {
    return {
      fieldName,
      uri: await staging.getUri(file),
      mimeType: file.mimeType,
    };
  }

  return {
    async uploadMedia({ purpose, file, thumbnail, placeholder }, options = {}) {
      const files = [await toFormFile('file', file)];
      if (thumbnail) {
        files.push(await toFormFile('thumbnail', thumbnail));
      }

      return runTransfer(
        UPLOAD_IDLE_TIMEOUT_MS,
        options.signal,
        async (signal, restartTimeout) => {
          const response = await platform.media.uploadForm({
            url: `${apiUrl}/media?purpose=${purpose}`,
            headers,
            fields: placeholder === undefined ? {} : { placeholder },
            files,
            signal,
            onProgress(fraction) {
              restartTimeout();
              options.onProgress?.(fraction);
            },
          });
          await assertSuccess(response);

          return response.json();
        },
      );
    },

    async downloadFile(url, callerSignal) {
      // Appended to `apiUrl`, any other prefix could name another host and send it the token.
      if (!url.startsWith('/media/')) {
        throw new Error(`Media URL ${url} does not start with /media/`);
      }

      return runTransfer(DOWNLOAD_TIMEOUT_MS, callerSignal, async (signal) => {
        const request = new Request(apiUrl + url, { headers });
        const response = await fetch(request, { signal });
        await assertSuccess(response);

        // A captive portal answers any request with its own page, which must not be cached.
        if (response.headers.get('Content-Type')?.startsWith('text/')) {
          throw parseApiError(response.status, await response.text());
        }

        return new Uint8Array(await response.arrayBuffer());
      });
    },
  };
}
