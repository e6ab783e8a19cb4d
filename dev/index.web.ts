import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { WebApp } from '@/web-app';

import { getDevApiUrl } from './api-url';
import { BrowserPhone } from './browser-phone';
import { API_URL_KEY } from './presets';

const apiUrl =
  localStorage.getItem(API_URL_KEY) ?? getDevApiUrl(location.hostname);
const Root = location.pathname.startsWith('/phone') ? BrowserPhone : WebApp;

registerRootComponent(() => createElement(Root, { apiUrl }));
