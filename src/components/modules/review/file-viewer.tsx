import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { spacing } from '@/config/theme';
import { createStyles } from '@/hooks/use-theme';

import { FileContent } from './file-content';

const MAX_ZOOM = 4;
const ZOOM_STEP = 0.5;

interface Props {
  file: Blob;
  label: string;
  onClose(): void;
}

/** Shows a file full screen. A zoomed image follows the pointer; other types have their own controls. */
export function FileViewer({ file, label, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [zoom, setZoom] = useState(1);
  const [rotationDegrees, setRotationDegrees] = useState(0);
  const [transformOrigin, setTransformOrigin] = useState('center');
  const isImage = file.type.startsWith('image/');

  return (
    <Modal aria-label={label} onRequestClose={onClose}>
      <View style={styles.viewer}>
        <View style={styles.toolbar}>
          <Text role="heading" variant="heading" style={styles.fill}>
            {label}
          </Text>
          {isImage && (
            <>
              <IconButton
                icon="remove"
                label={t('review.files.zoomOut')}
                disabled={zoom === 1}
                onPress={() => setZoom(zoom - ZOOM_STEP)}
              />
              <Text variant="label" align="center" style={styles.zoom}>
                {zoom * 100}%
              </Text>
              <IconButton
                icon="add"
                label={t('review.files.zoomIn')}
                disabled={zoom === MAX_ZOOM}
                onPress={() => setZoom(zoom + ZOOM_STEP)}
              />
              <IconButton
                icon="refresh"
                label={t('review.files.rotate')}
                onPress={() => setRotationDegrees(rotationDegrees + 90)}
              />
            </>
          )}
          <IconButton
            icon="close"
            label={t('common.close')}
            onPress={onClose}
          />
        </View>
        <View
          pointerEvents={isImage ? 'box-only' : 'auto'}
          onPointerMove={({ nativeEvent: { offsetX, offsetY } }) =>
            setTransformOrigin(`${offsetX}px ${offsetY}px`)
          }
          style={styles.stage}
        >
          <View
            style={[
              styles.fill,
              { transformOrigin, transform: [{ scale: zoom }] },
            ]}
          >
            <View
              style={[
                styles.fill,
                { transform: [{ rotate: `${rotationDegrees}deg` }] },
              ]}
            >
              <FileContent file={file} label={label} />
            </View>
          </View>
        </View>
      </View>
    </Modal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  viewer: { flex: 1, backgroundColor: colors.background },
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xl,
  },
  zoom: { minWidth: 52 },
  stage: { flex: 1, overflow: 'hidden', backgroundColor: colors.surface },
  fill: { flex: 1 },
}));
