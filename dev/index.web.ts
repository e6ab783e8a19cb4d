import { registerRootComponent } from 'expo';

import { BrowserPhone } from './browser-phone';

registerRootComponent(BrowserPhone);
