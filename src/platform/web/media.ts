import type { FormUpload, MediaPlatform } from '@/platform/media';
import { mediaPicker } from '@/platform/media-picker';
import { createFormData, sendFormData } from '@/platform/send-form-data';
import { createWebFileStore } from '@/platform/web/file-store';
import { webMediaEncoder } from '@/platform/web/media-encoder';
import { readBlob } from '@/platform/web/read-blob';

async function uploadForm(upload: FormUpload): Promise<Response> {
  const form = createFormData(upload.fields);
  for (const { fieldName, uri } of upload.files) {
    form.append(fieldName, await readBlob(uri), fieldName);
  }

  return sendFormData(form, upload);
}

export function createWebMedia(): MediaPlatform {
  return {
    picker: mediaPicker,
    encoder: webMediaEncoder,
    stagingStore: createWebFileStore('ciranda-staged-media'),
    cacheStore: createWebFileStore('ciranda-media-cache'),
    uploadForm,
  };
}
