import { Directory, Paths } from 'expo-file-system';

import type { FormUpload, MediaPlatform } from '../media';
import { mediaPicker } from '../media-picker';
import { createNativeFileStore } from './file-store';
import { nativeMediaEncoder } from './media-encoder';
import { createFormData, sendFormData } from '../send-form-data';

declare global {
  interface FormData {
    /** React Native's XMLHttpRequest reads such a part from disk in native code. */
    append(
      name: string,
      file: { uri: string; name: string; type: string },
    ): void;
  }
}

function uploadForm(upload: FormUpload): Promise<Response> {
  const form = createFormData(upload.fields);
  for (const { fieldName, uri, mimeType } of upload.files) {
    form.append(fieldName, { uri, name: fieldName, type: mimeType });
  }

  return sendFormData(form, upload);
}

export function createNativeMedia(): MediaPlatform {
  return {
    picker: mediaPicker,
    encoder: nativeMediaEncoder,
    stagingStore: createNativeFileStore(
      new Directory(Paths.document, 'staged-media'),
    ),
    cacheStore: createNativeFileStore(new Directory(Paths.cache, 'media')),
    uploadForm,
  };
}
