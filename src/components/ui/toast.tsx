import type { ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { radii, shadows, sizes, spacing, toneColors } from '@/config/theme';
import { createStyles } from '@/hooks/use-theme';
import { getErrorMessage } from '@/i18n/error-message';

import { Icon } from './icon';
import { Text } from './text';

const toneIcons = {
  success: 'checkmark-circle',
  danger: 'alert-circle',
  neutral: 'information-circle',
} as const;

type ToastTone = keyof typeof toneIcons;

export function showToast(message: string, tone: ToastTone = 'success'): void {
  Toast.show({ type: tone, text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error), 'danger');
}

interface ToastCardProps {
  tone: ToastTone;
  message?: string;
  isVisible: boolean;
}

function ToastCard({
  tone,
  message,
  isVisible,
}: ToastCardProps): ReactElement | null {
  const styles = useStyles();

  // The library keeps a hidden toast mounted, where a screen reader would still find it.
  if (!isVisible) {
    return null;
  }

  return (
    <View accessible role="alert" style={styles.card}>
      <Icon name={toneIcons[tone]} color={toneColors[tone].foreground} />
      <Text variant="small" weight="bold" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

function createToastRenderer(tone: ToastTone): ToastConfig[string] {
  return function renderToast({ text1, isVisible }) {
    return <ToastCard tone={tone} message={text1} isVisible={isVisible} />;
  };
}

const toastConfig: ToastConfig = {
  success: createToastRenderer('success'),
  danger: createToastRenderer('danger'),
  neutral: createToastRenderer('neutral'),
};

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();

  return <Toast config={toastConfig} topOffset={insets.top + spacing.sm} />;
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    maxWidth: sizes.formMaxWidth,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.gutter,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.sheet,
    backgroundColor: colors.surfaceRaised,
    boxShadow: shadows.high,
  },
  message: { flexShrink: 1 },
}));
