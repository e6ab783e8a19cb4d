import { type VideoPlayer, VideoView } from 'expo-video';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { fitContainer } from 'react-native-zoom-toolkit';

import { usePreviewSource } from '@/hooks/media/use-preview-source';
import type { MediaItem } from '@/services/media/types';
import type { ImageSize } from '@/utils/image-size';

import { MediaImage } from './media-image';

interface ViewerPageProps {
  item: MediaItem;
  label: string;
  isActive: boolean;
  containerSize: ImageSize;
  /** Null unless this page is the video that plays. */
  player: VideoPlayer | null;
}

/** The thumbnail lies under the full file, so that a page is readable at once and offline. */
export function ViewerPage({
  item,
  label,
  isActive,
  containerSize,
  player,
}: ViewerPageProps): ReactElement {
  const previewSource = usePreviewSource(item);

  return (
    <View
      accessible={isActive}
      aria-hidden={!isActive}
      role="img"
      aria-label={label}
      style={fitContainer(item.width / item.height, containerSize)}
    >
      <MediaImage
        source={previewSource}
        placeholder={item.placeholder}
        style={styles.layer}
      />
      {item.type === 'photo' && (
        <MediaImage source={item.source} isZoomable style={styles.layer} />
      )}
      {player && (
        <VideoView
          player={player}
          nativeControls={false}
          playsInline
          // Android's default SurfaceView ignores the gallery's transforms.
          surfaceType="textureView"
          style={styles.layer}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', width: '100%', height: '100%' },
});
