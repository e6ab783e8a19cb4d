import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';

import { spacing } from '@/config/theme';
import { useDragToClose } from '@/hooks/media/use-drag-to-close';
import { useMediaUri } from '@/hooks/media/use-media-uri';
import { useVideoPlayback } from '@/hooks/media/use-video-playback';
import type { MediaItem } from '@/services/media/types';

import { getMediaLabel } from './media-label';
import { VideoControls } from './video-controls';
import { ViewerControls } from './viewer-controls';
import { ViewerPage } from './viewer-page';
import { ViewerStatus } from './viewer-status';

/** The active page and one on each side. */
const MOUNTED_PAGE_COUNT = 3;
const MAX_ZOOM_SCALE = 4;

export interface ViewerGalleryProps {
  items: MediaItem[];
  initialIndex: number;
  onClose(): void;
  title?: string;
  caption?: string | null;
}

export function ViewerGallery({
  items,
  initialIndex,
  onClose,
  title,
  caption,
}: ViewerGalleryProps): ReactElement {
  const galleryRef = useRef<GalleryRefType>(null);
  const windowSize = useWindowDimensions();
  const [activeIndex, setActiveIndex] = useState(initialIndex);
  const [areControlsVisible, setAreControlsVisible] = useState(true);

  const activeItem = items[activeIndex];
  const fileQuery = useMediaUri(activeItem?.source ?? null);
  const videoUri = activeItem?.type === 'video' ? fileQuery.data : undefined;
  const playback = useVideoPlayback(videoUri ?? null);
  const isVideoReady = videoUri !== undefined && !playback.hasFailed;

  const { backdropOpacity, onVerticalPull, onPanEnd } = useDragToClose(
    galleryRef,
    onClose,
  );
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: backdropOpacity.get(),
  }));

  function renderPage(item: MediaItem, index: number): ReactElement {
    const isActive = index === activeIndex;

    return (
      <ViewerPage
        item={item}
        label={getMediaLabel(item.type, index, items.length)}
        isActive={isActive}
        containerSize={windowSize}
        player={isActive && isVideoReady ? playback.player : null}
      />
    );
  }

  return (
    <View style={styles.container} onAccessibilityEscape={onClose}>
      <Animated.View style={[styles.backdrop, fadeStyle]} />
      <Gallery
        ref={galleryRef}
        data={items}
        renderItem={renderPage}
        initialIndex={initialIndex}
        windowSize={MOUNTED_PAGE_COUNT}
        maxScale={MAX_ZOOM_SCALE}
        gap={spacing.gutter}
        tapOnEdgeToItem={false}
        onIndexChange={setActiveIndex}
        onTap={() => setAreControlsVisible((isVisible) => !isVisible)}
        onVerticalPull={onVerticalPull}
        onPanEnd={onPanEnd}
      />
      {/* The gallery's gesture layer covers its pages, so every control is out here. */}
      <View style={styles.overlay}>
        {areControlsVisible && (
          <ViewerControls
            title={title}
            caption={caption}
            activeIndex={activeIndex}
            itemCount={items.length}
            onSelectIndex={(index) => galleryRef.current?.setIndex(index)}
            onClose={onClose}
            opacity={backdropOpacity}
          >
            <ViewerStatus
              fileQuery={fileQuery}
              hasPlaybackFailed={playback.hasFailed}
            />
            {isVideoReady && (
              <VideoControls
                key={videoUri}
                playback={playback}
                durationSeconds={(activeItem?.durationMs ?? 0) / 1000}
              />
            )}
          </ViewerControls>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: 'black' },
  overlay: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
});
