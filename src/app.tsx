import { type ReactNode, useState } from 'react';

import { AppServicesProvider } from '@/providers/app-services-provider';
import { ColorSchemeProvider } from '@/providers/color-scheme-provider';
import {
  type AppServicesOptions,
  createAppServices,
} from '@/services/app-services';

interface AppProps extends AppServicesOptions {
  /** The navigation of the phone or of the desktop. */
  shell: ReactNode;
}

export function App({ shell, ...options }: AppProps): ReactNode {
  const [services] = useState(() => createAppServices(options));

  return (
    <ColorSchemeProvider>
      <AppServicesProvider services={services}>{shell}</AppServicesProvider>
    </ColorSchemeProvider>
  );
}
