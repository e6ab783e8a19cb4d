import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/app';
import { DesktopShell } from '@/navigation/desktop-shell';
import { createWebPlatform } from '@/platform/web/web-platform';

const appProps = {
  platform: createWebPlatform(),
  // Without the setting, the page and the API share an origin.
  apiUrl: process.env.EXPO_PUBLIC_API_URL || location.origin,
  shell: createElement(DesktopShell),
};

registerRootComponent(() => createElement(App, appProps));
