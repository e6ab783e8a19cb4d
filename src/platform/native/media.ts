import { Directory, Paths } from 'expo-file-system';

import type { FormUpload, MediaPlatform } from '@/platform/media';
import { mediaPicker } from '@/platform/media-picker';
import { createNativeFileStore } from '@/platform/native/file-store';
import { nativeMediaEncoder } from '@/platform/native/media-encoder';
import { createFormData, sendFormData } from '@/platform/send-form-data';

function uploadForm(upload: FormUpload): Promise<Response> {
  const form = createFormData(upload.fields);
  for (const { fieldName, uri, mimeType } of upload.files) {
    // React Native's XMLHttpRequest reads such a part from disk in native code.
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
