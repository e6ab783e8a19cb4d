import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { MediaImage } from '@/components/modules/media/media-image';
import { Icon } from '@/components/ui/icon';
import { radii } from '@/config/theme';
import { createStyles } from '@/hooks/use-theme';
import { toStoreImageSource } from '@/services/stores/store-media';

interface Props {
  url: string | null | undefined;
  /** The edge of a square thumbnail. Without it, `style` sets the size. */
  size?: number;
  style?: StyleProp<ViewStyle>;
}

/** A decorative product photo. An icon shows until it has loaded. */
export function StoreImage({ url, size, style }: Props): ReactElement {
  const styles = useStyles();

  return (
    <View
      aria-hidden
      style={[
        styles.frame,
        size !== undefined && { width: size, height: size },
        style,
      ]}
    >
      <Icon name="image-outline" color="textSecondary" />
      {url ? (
        <MediaImage
          source={toStoreImageSource(url)}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.input,
    backgroundColor: colors.border,
  },
}));
