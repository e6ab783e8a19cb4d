import { Platform } from 'react-native';
import BackgroundService from 'react-native-background-actions';

import { lightTheme } from '@/config/theme';
import { i18n } from '@/i18n/i18n';
import type { Unsubscribe } from '@/utils/emitter';
import { logError } from '@/utils/log-error';

/**
 * Android silences the microphone of an app in the background, unless the app runs
 * a foreground service. iOS has the `audio` background mode in app.json instead.
 */
export function startCallService(): Unsubscribe {
  if (Platform.OS !== 'android') {
    return () => undefined;
  }

  let finishTask: () => void;
  const task = new Promise<void>((resolve) => {
    finishTask = resolve;
  });

  // The service stops when its task ends. Stopping it directly could come before it has
  // started, which Android treats as a crash.
  BackgroundService.start(() => task, {
    taskName: 'call',
    taskTitle: i18n.t('calls.joinBar.title'),
    taskDesc: i18n.t('calls.returnToCall'),
    // The expo-notifications plugin generates this drawable.
    taskIcon: { name: 'notification_icon', type: 'drawable' },
    color: lightTheme.colors.primary,
    foregroundServiceType: ['microphone'],
  }).catch((error) => logError('Starting the call service failed', error));

  return () => finishTask();
}
