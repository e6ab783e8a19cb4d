import { type ReactNode, useState, useSyncExternalStore } from 'react';

import { App } from '@/app';
import { DesktopShell } from '@/navigation/desktop/desktop-shell';
import { createWebDesktopWindow } from '@/platform/web/desktop-window';
import { createWebTabLock } from '@/platform/web/tab-lock';
import { createWebPlatform } from '@/platform/web/web-platform';
import { ColorSchemeProvider } from '@/providers/color-scheme-provider';
import { UiProvider } from '@/providers/ui-provider';
import { OtherTabScreen } from '@/screens/desktop/other-tab-screen';
import type { AppServicesOptions } from '@/services/app-services';

export type DesktopAppProps = Omit<AppServicesOptions, 'platform'>;

/** The app in a desktop browser. It reads no store until this tab holds the lock. */
export function DesktopApp(props: DesktopAppProps): ReactNode {
  const [platform] = useState(createWebPlatform);
  const [desktopWindow] = useState(createWebDesktopWindow);
  const [tabLock] = useState(createWebTabLock);
  const lockStatus = useSyncExternalStore(tabLock.subscribe, tabLock.getStatus);

  switch (lockStatus) {
    case 'acquiring':
      return null;
    case 'waiting':
      return (
        <ColorSchemeProvider>
          <UiProvider>
            <OtherTabScreen onTakeOver={tabLock.takeOver} />
          </UiProvider>
        </ColorSchemeProvider>
      );
    case 'held':
      return (
        <App
          {...props}
          platform={platform}
          shell={<DesktopShell desktopWindow={desktopWindow} />}
        />
      );
  }
}
