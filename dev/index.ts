import '@/platform/native/install-crypto';

import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';

import { App } from '@/app';
import { PhoneShell } from '@/navigation/phone-shell';
import { createNativePlatform } from '@/platform/native/native-platform';

import { getDevApiUrl } from './api-url';
import { DevBar } from './tools/dev-bar';

const bundlerHost = Constants.expoConfig?.hostUri ?? 'localhost';

const appProps = {
  platform: createNativePlatform(),
  apiUrl: getDevApiUrl(new URL(`http://${bundlerHost}`).hostname),
  shell: createElement(PhoneShell, null, createElement(DevBar)),
};

registerRootComponent(() => createElement(App, appProps));
