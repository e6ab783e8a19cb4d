import {
  createPathConfigForStaticNavigation,
  type LinkingOptions,
  type ParamListBase,
} from '@react-navigation/native';

import type { NotificationData } from '@/platform/notifications';
import type { Platform } from '@/platform/platform';

import { getNotificationPath } from './notification-paths';
import { phoneStack } from './phone-stack';

const URL_PREFIX = 'ciranda://';

function getNotificationUrl(data: NotificationData | null): string | null {
  const path = data && getNotificationPath(data);
  return path && URL_PREFIX + path;
}

/** Routes deep links and notification taps. In a browser, URLs start with `basePath`. */
export function createPhoneLinking(
  { links, notifications }: Platform,
  basePath?: string,
): LinkingOptions<ParamListBase> {
  return {
    prefixes: [URL_PREFIX],
    config: {
      path: basePath,
      // Puts the tabs under a linked screen, so that Back has a destination.
      initialRouteName: 'Tabs',
      screens: createPathConfigForStaticNavigation(phoneStack) ?? {},
    },
    getInitialURL: () =>
      getNotificationUrl(notifications.takeLaunchTap()) ??
      links.getInitialUrl(),
    subscribe(openUrl) {
      const unsubscribeFromLinks = links.onUrl(openUrl);
      const unsubscribeFromTaps = notifications.onTap((data) => {
        const url = getNotificationUrl(data);
        if (url) {
          openUrl(url);
        }
      });

      return () => {
        unsubscribeFromLinks();
        unsubscribeFromTaps();
      };
    },
  };
}
