import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetModalProps,
} from '@gorhom/bottom-sheet';
import { noop } from 'es-toolkit';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { durationsMs, radii, spacing } from '@/config/theme';
import { useAndroidBack } from '@/hooks/use-android-back';
import { createStyles } from '@/hooks/use-theme';

import {
  IsInBottomSheetContext,
  type SheetContainerProps,
} from './sheet-context';

const ANIMATION_CONFIG = { duration: durationsMs.slow };

const FULL_HEIGHT_PROPS: Partial<BottomSheetModalProps> = {
  snapPoints: ['100%'],
  enableDynamicSizing: false,
  // Leaves vertical drags to the content's list. The handle still closes the sheet.
  enableContentPanningGesture: false,
  keyboardBehavior: 'extend',
};

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  const { t } = useTranslation();

  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t('common.close')}
      accessibilityHint=""
    />
  );
}

function InertBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      pressBehavior="none"
      accessible={false}
    />
  );
}

/** Opens when it mounts. The library animates it out after it unmounts. */
export function BottomSheet({
  label,
  onClose,
  children,
  footer,
  fullHeight,
  dismissible,
}: SheetContainerProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  const [footerHeight, setFooterHeight] = useState(0);
  const requestClose = dismissible ? onClose : noop;

  useAndroidBack(requestClose);

  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
  }, []);

  // onDismiss also fires after an unmount, when the caller may have opened another sheet.
  function handleDismiss(): void {
    if (modalRef.current) {
      onClose();
    }
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      stackBehavior="push"
      keyboardBlurBehavior="restore"
      enableBlurKeyboardOnGesture
      topInset={insets.top + spacing.lg}
      animationConfigs={ANIMATION_CONFIG}
      enablePanDownToClose={dismissible}
      backdropComponent={dismissible ? Backdrop : InertBackdrop}
      backgroundComponent={null}
      handleComponent={Handle}
      style={styles.sheet}
      onDismiss={handleDismiss}
      {...(fullHeight && FULL_HEIGHT_PROPS)}
    >
      <IsInBottomSheetContext value>
        <View
          role="dialog"
          aria-modal
          aria-label={label}
          onAccessibilityEscape={requestClose}
          style={styles.body}
        >
          {fullHeight ? (
            <View style={[styles.body, { paddingBottom: footerHeight }]}>
              {children}
            </View>
          ) : (
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
              {/* The sheet is as tall as this view, so its padding reserves the footer's height. */}
              <View style={[styles.content, { paddingBottom: footerHeight }]}>
                {children}
              </View>
            </BottomSheetScrollView>
          )}
          <View
            onLayout={({ nativeEvent }) =>
              setFooterHeight(nativeEvent.layout.height)
            }
            style={[
              styles.footer,
              Boolean(footer) && styles.filledFooter,
              { paddingBottom: Math.max(insets.bottom, spacing.lg) },
            ]}
          >
            {footer}
          </View>
        </View>
      </IsInBottomSheetContext>
    </BottomSheetModal>
  );
}

function Handle(): ReactElement {
  const styles = useStyles();

  return <View style={styles.handle} />;
}

const useStyles = createStyles(({ colors }) => ({
  sheet: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
    boxShadow: `0 -1px 0 ${colors.border}`,
  },
  handle: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    marginVertical: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  body: { flex: 1 },
  content: {
    gap: spacing.lg,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
  footer: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
  filledFooter: { paddingTop: spacing.lg, backgroundColor: colors.background },
}));
