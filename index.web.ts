import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { WebApp } from '@/web-app';

// Without the setting, the page and the API share an origin.
const apiUrl = process.env.EXPO_PUBLIC_API_URL || location.origin;

registerRootComponent(() => createElement(WebApp, { apiUrl }));
