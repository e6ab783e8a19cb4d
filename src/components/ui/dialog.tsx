import { noop } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';

import { radii, shadows, sizes, spacing } from '@/config/theme';
import { createStyles } from '@/hooks/use-theme';

import { IconButton } from './icon-button';
import type { SheetContainerProps } from './sheet-context';

/** On the web, `Modal` traps the focus and calls `onRequestClose` on Escape. */
export function Dialog({
  label,
  onClose,
  children,
  footer,
  fullHeight,
  dismissible,
}: SheetContainerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const requestClose = dismissible ? onClose : noop;

  return (
    <Modal transparent aria-label={label} onRequestClose={requestClose}>
      <View style={styles.overlay}>
        <View onPointerDown={requestClose} style={StyleSheet.absoluteFill} />
        <View style={[styles.dialog, fullHeight && styles.fullHeight]}>
          <View style={styles.closeButton}>
            <IconButton
              variant="plain"
              icon="close"
              label={t('common.close')}
              disabled={!dismissible}
              onPress={onClose}
            />
          </View>
          {fullHeight ? (
            <View style={styles.list}>{children}</View>
          ) : (
            <ScrollView contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          )}
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </View>
    </Modal>
  );
}

const useStyles = createStyles(({ colors }) => ({
  overlay: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
    backgroundColor: colors.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: sizes.formMaxWidth,
    maxHeight: '100%',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.sheet,
    backgroundColor: colors.background,
    boxShadow: shadows.high,
  },
  fullHeight: { height: 720 },
  closeButton: {
    position: 'absolute',
    top: spacing.lg,
    right: spacing.md,
    zIndex: 1,
  },
  content: { gap: spacing.lg, padding: spacing.xl },
  list: { flex: 1, paddingTop: spacing.xl, paddingBottom: spacing.md },
  footer: { gap: spacing.sm, padding: spacing.xl, paddingTop: 0 },
}));
