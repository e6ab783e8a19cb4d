import { type ReactElement, type ReactNode, useMemo } from 'react';

import { usePlatform } from '@/hooks/app/use-platform';

import { CallHost } from './call-host';
import { NavigationRoot } from './navigation-root';
import { createPhoneLinking } from './phone-linking';
import { phoneStack } from './phone-stack';

const PhoneStack = phoneStack.getComponent();

interface PhoneShellProps {
  /** The first URL segment, when the shell runs in a browser. */
  basePath?: string;
  /** Rendered above the screens, inside all providers. */
  children?: ReactNode;
}

export function PhoneShell({
  basePath,
  children,
}: PhoneShellProps): ReactElement {
  const platform = usePlatform();
  const linking = useMemo(
    () => createPhoneLinking(platform, basePath),
    [basePath, platform],
  );

  return (
    <NavigationRoot linking={linking}>
      <CallHost>
        <PhoneStack />
      </CallHost>
      {children}
    </NavigationRoot>
  );
}
