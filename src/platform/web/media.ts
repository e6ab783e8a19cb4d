import type { FormUpload, MediaPlatform } from '../media';
import { mediaPicker } from '../media-picker';
import { createFormData, sendFormData } from '../send-form-data';
import { createWebFileStore } from './file-store';
import { webMediaEncoder } from './media-encoder';
import { readBlob } from './read-blob';

async function uploadForm(upload: FormUpload): Promise<Response> {
  const form = createFormData(upload.fields);
  for (const { fieldName, uri } of upload.files) {
    form.append(fieldName, await readBlob(uri), fieldName);
  }

  return sendFormData(form, upload);
}

export function createWebMedia(databasePrefix: string): MediaPlatform {
  return {
    picker: mediaPicker,
    encoder: webMediaEncoder,
    stagingStore: createWebFileStore(`${databasePrefix}-staged-media`),
    cacheStore: createWebFileStore(`${databasePrefix}-media-cache`),
    uploadForm,
  };
}
