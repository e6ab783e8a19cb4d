import {
  Image,
  type ImageContentFit,
  type ImageProps,
  type ImageStyle,
} from 'expo-image';
import type { ReactElement } from 'react';
import type { StyleProp } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { durationsMs } from '@/config/theme';
import { useMediaUri } from '@/hooks/media/use-media-uri';
import { getMediaSourceKey } from '@/services/media/media-item';
import type { MediaSource } from '@/services/media/types';

interface MediaImageProps {
  source: MediaSource;
  /** A ThumbHash, shown until the image has loaded. */
  placeholder?: string | null;
  contentFit?: ImageContentFit;
  /** Omit it for an image that a parent already describes. */
  accessibilityLabel?: string;
  /** Decodes every pixel instead of those that fit the view. */
  isZoomable?: boolean;
  style?: StyleProp<ImageStyle>;
  onLoad?: ImageProps['onLoad'];
}

/** A photo or GIF from the media cache. `style` sets its size, so nothing shifts when it loads. */
export function MediaImage({
  source,
  placeholder,
  contentFit = 'cover',
  accessibilityLabel,
  isZoomable = false,
  style,
  onLoad,
}: MediaImageProps): ReactElement {
  const { data: uri } = useMediaUri(source);
  const isMotionReduced = useReducedMotion();

  return (
    <Image
      source={uri === undefined ? null : { uri }}
      placeholder={placeholder ? { thumbhash: placeholder } : null}
      contentFit={contentFit}
      placeholderContentFit={contentFit}
      transition={isMotionReduced ? 0 : durationsMs.normal}
      allowDownscaling={!isZoomable}
      recyclingKey={getMediaSourceKey(source)}
      // A copy in expo-image's disk cache would outlive a purge of the media cache.
      cachePolicy="memory"
      accessible={accessibilityLabel !== undefined}
      accessibilityLabel={accessibilityLabel ?? ''}
      style={style}
      onLoad={onLoad}
    />
  );
}
