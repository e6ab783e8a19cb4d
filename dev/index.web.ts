import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { WebApp } from '@/web-app';

import { getDevApiUrl } from './api-url';
import { BrowserPhone } from './browser-phone';
import { API_URL_KEY } from './presets';
import { codeSharingTransport } from './stand-ins/desktop-link-code';

const apiUrl =
  localStorage.getItem(API_URL_KEY) ?? getDevApiUrl(location.hostname);

registerRootComponent(() =>
  location.pathname.startsWith('/phone')
    ? createElement(BrowserPhone, { apiUrl })
    : createElement(WebApp, { apiUrl, transport: codeSharingTransport }),
);
