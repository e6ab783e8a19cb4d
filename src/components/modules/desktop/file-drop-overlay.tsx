import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconCircle } from '@/components/ui/icon-circle';
import { Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import { radii, spacing } from '@/config/theme';
import { useDesktopWindow } from '@/hooks/desktop/use-desktop-window';
import { createStyles } from '@/hooks/use-theme';

/** Hands pasted and dropped files to the screen that accepts them, and covers the window during a drag. */
export function FileDropOverlay(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const desktopWindow = useDesktopWindow();
  const [isDragging, setIsDragging] = useState(false);

  useEffect(
    () => desktopWindow?.onFileDragChange(setIsDragging),
    [desktopWindow],
  );

  useEffect(
    () =>
      desktopWindow?.onFiles(({ media, unsupportedCount }) => {
        const handleFiles = desktopWindow.getFileHandler();

        if (!handleFiles) {
          showToast(t('desktop.drop.noTarget'), 'neutral');
          return;
        }
        if (unsupportedCount > 0) {
          showToast(t('errors.media_type_unsupported'), 'danger');
        }
        if (media.length > 0) {
          handleFiles(media);
        }
      }),
    [desktopWindow, t],
  );

  if (!isDragging) {
    return null;
  }

  const hasTarget = desktopWindow?.getFileHandler() !== undefined;

  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <View style={styles.card}>
        <IconCircle icon="images-outline" tone="primary" size={72} />
        <Text variant="heading" align="center">
          {t(hasTarget ? 'desktop.drop.title' : 'desktop.drop.noTarget')}
        </Text>
        <Text color="textSecondary">{t('desktop.drop.description')}</Text>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  overlay: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.scrim,
    pointerEvents: 'none',
  },
  card: {
    width: 440,
    alignItems: 'center',
    gap: spacing.md,
    padding: 2 * spacing.xl,
    borderRadius: radii.sheet,
    backgroundColor: colors.background,
    outlineStyle: 'dashed',
    outlineWidth: 2,
    outlineOffset: -spacing.md,
    outlineColor: colors.primaryText,
  },
}));
