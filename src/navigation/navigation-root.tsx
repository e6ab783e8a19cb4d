import {
  type LinkingOptions,
  NavigationContainer,
  type ParamListBase,
} from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { useNavigationTheme } from '@/hooks/use-navigation-theme';
import { UiProvider } from '@/providers/ui-provider';

interface NavigationRootProps {
  linking?: LinkingOptions<ParamListBase>;
  children: ReactNode;
}

// A browser tab would otherwise show the route's name.
const DOCUMENT_TITLE = { enabled: false };

/** The root of every shell. `UiProvider` is inside the container so that sheets can navigate. */
export function NavigationRoot({
  linking,
  children,
}: NavigationRootProps): ReactElement {
  const theme = useNavigationTheme();

  return (
    <NavigationContainer
      documentTitle={DOCUMENT_TITLE}
      linking={linking}
      theme={theme}
    >
      <UiProvider>{children}</UiProvider>
    </NavigationContainer>
  );
}
