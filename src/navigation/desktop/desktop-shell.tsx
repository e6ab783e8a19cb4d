import { type ReactElement, useEffect, useState } from 'react';

import { SheetPresentationContext } from '@/components/ui/sheet-context';
import { usePlatform } from '@/hooks/app/use-platform';
import { useIsSignedIn } from '@/hooks/app/use-session-state';
import { DesktopWindowContext } from '@/hooks/desktop/use-desktop-window';
import type { DesktopWindow } from '@/platform/desktop-window';
import { createDesktopInput } from '@/services/desktop/desktop-input';

import { CallHost } from '../call-host';
import { NavigationRoot } from '../navigation-root';
import { createDesktopLinking } from './desktop-linking';
import { desktopStack } from './desktop-stack';
import { SignedInEffects } from './signed-in-effects';

const DesktopStack = desktopStack.getComponent();

export function DesktopShell({
  desktopWindow,
}: {
  desktopWindow: DesktopWindow;
}): ReactElement {
  const { links } = usePlatform();
  const isSignedIn = useIsSignedIn();
  const [linking] = useState(() => createDesktopLinking(links));
  const [desktop] = useState(() => ({
    ...desktopWindow,
    ...createDesktopInput(),
  }));

  useEffect(() => desktop.onKeyDown(desktop.dispatchKeys), [desktop]);

  return (
    <DesktopWindowContext value={desktop}>
      <SheetPresentationContext value="dialog">
        <NavigationRoot linking={linking}>
          <CallHost>
            <DesktopStack />
          </CallHost>
          {isSignedIn && <SignedInEffects />}
        </NavigationRoot>
      </SheetPresentationContext>
    </DesktopWindowContext>
  );
}
