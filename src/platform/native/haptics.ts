import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

import { logError } from '@/utils/log-error';

import type { HapticKind, Haptics } from '../haptics';

const EFFECTS: Record<HapticKind, () => Promise<void>> = {
  light: () => impactAsync(ImpactFeedbackStyle.Light),
  selection: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export const nativeHaptics: Haptics = {
  play(kind) {
    EFFECTS[kind]().catch((error: unknown) => {
      logError(`Haptic effect "${kind}" failed`, error);
    });
  },
};
