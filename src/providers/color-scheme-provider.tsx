import type { PropsWithChildren, ReactElement } from 'react';
import { useColorScheme } from 'react-native';

import { ColorSchemeContext } from '@/hooks/use-theme';

/** Holds the only subscription to the device's color scheme, which every text and icon reads. */
export function ColorSchemeProvider({
  children,
}: PropsWithChildren): ReactElement {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  return <ColorSchemeContext value={scheme}>{children}</ColorSchemeContext>;
}
