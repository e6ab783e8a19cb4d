import * as DocumentPicker from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';

import { MAX_VIDEO_DURATION_SECONDS, PDF_MIME_TYPE } from '@/config/media';
import type { MediaPicker, PickedMedia } from './media';

// Any other value makes the Android picker re-encode a GIF as a still image.
const ORIGINAL_FILE_OPTIONS = { quality: 1, allowsEditing: false };

function toPickedMedia(result: ImagePicker.ImagePickerResult): PickedMedia[] {
  return (result.assets ?? []).map((asset) => ({
    uri: asset.uri,
    type: asset.type === 'video' ? 'video' : 'photo',
  }));
}

/**
 * The system photo picker on phones and the file dialog on the desktop.
 * Neither needs a permission, since the app receives only the selected files.
 */
export const mediaPicker: MediaPicker = {
  async pickFromLibrary({ allowsVideo, maxItemCount }) {
    const result = await ImagePicker.launchImageLibraryAsync({
      ...ORIGINAL_FILE_OPTIONS,
      mediaTypes: allowsVideo ? ['images', 'videos'] : ['images'],
      allowsMultipleSelection: maxItemCount > 1,
      selectionLimit: maxItemCount,
      orderedSelection: true,
    });

    return toPickedMedia(result);
  },

  async captureWithCamera({ type, facing }) {
    const result = await ImagePicker.launchCameraAsync({
      ...ORIGINAL_FILE_OPTIONS,
      mediaTypes: type === 'video' ? ['videos'] : ['images'],
      cameraType: ImagePicker.CameraType[facing],
      videoMaxDuration: MAX_VIDEO_DURATION_SECONDS,
    });

    return toPickedMedia(result);
  },

  async pickPdf() {
    const result = await DocumentPicker.getDocumentAsync({
      type: PDF_MIME_TYPE,
      copyToCacheDirectory: true,
    });

    return result.assets?.[0];
  },
};
