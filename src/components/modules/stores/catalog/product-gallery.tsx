import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { MediaImage } from '@/components/modules/media/media-image';
import { MediaViewer } from '@/components/modules/media/media-viewer';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { radii, spacing } from '@/config/theme';
import { createStyles } from '@/hooks/use-theme';
import {
  toProductMediaItem,
  toStoreImageSource,
} from '@/services/stores/store-media';
import type { Product } from '@/services/stores/types';
import type { ImageSize } from '@/utils/image-size';

const MAX_WINDOW_HEIGHT_RATIO = 0.5;

/** Full-width pages of photos. The content under it overlaps its bottom by `radii.sheet`. */
export function ProductGallery({
  product,
}: {
  product: Product;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const [pageIndex, setPageIndex] = useState(0);
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  const [photoSizes, setPhotoSizes] = useState<Record<string, ImageSize>>({});
  const { photos } = product;
  const pageSize = {
    width,
    height: Math.min(width + radii.sheet, height * MAX_WINDOW_HEIGHT_RATIO),
  };

  return (
    <View style={styles.gallery}>
      <ScrollView
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) =>
          setPageIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
      >
        {photos.map((photo, index) => (
          <Pressable
            key={photo.ref}
            aria-label={t('stores.product.photo', {
              number: index + 1,
              total: photos.length,
            })}
            onPress={() => setViewerIndex(index)}
          >
            <MediaImage
              source={toStoreImageSource(photo.thumbnailUrl)}
              style={pageSize}
              onLoad={({ source }) =>
                setPhotoSizes((sizes) => ({ ...sizes, [photo.ref]: source }))
              }
            />
          </Pressable>
        ))}
      </ScrollView>
      {photos.length > 1 && (
        <View aria-hidden style={styles.counter}>
          <Text variant="caption" weight="bold" color="onPrimary">
            {pageIndex + 1} / {photos.length}
          </Text>
        </View>
      )}
      {viewerIndex !== null && (
        <MediaViewer
          items={photos.map((photo) =>
            toProductMediaItem(photo, photoSizes[photo.ref] ?? pageSize),
          )}
          initialIndex={viewerIndex}
          title={product.title}
          onClose={() => setViewerIndex(null)}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  gallery: { marginBottom: -radii.sheet, backgroundColor: colors.surface },
  counter: {
    position: 'absolute',
    right: spacing.gutter,
    bottom: radii.sheet + spacing.lg,
    paddingVertical: spacing.xs,
    paddingHorizontal: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.scrim,
  },
}));
