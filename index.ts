import '@/platform/native/install-crypto';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/app';
import { getConfiguredApiUrl } from '@/config/api-url';
import { PhoneShell } from '@/navigation/phone-shell';
import { createNativePlatform } from '@/platform/native/native-platform';

const appProps = {
  platform: createNativePlatform(),
  apiUrl: getConfiguredApiUrl(),
  shell: createElement(PhoneShell),
};

registerRootComponent(() => createElement(App, appProps));
