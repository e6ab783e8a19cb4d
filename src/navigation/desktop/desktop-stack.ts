import { useIsSignedIn, useIsSignedOut } from '@/hooks/app/use-session-state';
import { LinkScreen } from '@/screens/desktop/link-screen';

import { DesktopTabs } from './desktop-tabs';
import { createPaneNavigator } from './pane-navigator';
import { desktopSections } from './sections';

const sectionPaths = Object.fromEntries(
  desktopSections.map(({ name, path }) => [name, path]),
);
const detailScreens = Object.fromEntries(
  desktopSections.flatMap(({ screens }) => Object.entries(screens)),
);

export const desktopStack = createPaneNavigator({
  groups: {
    SignedIn: {
      if: useIsSignedIn,
      screens: {
        Tabs: { screen: DesktopTabs, linking: { screens: sectionPaths } },
        ...detailScreens,
      },
    },
    SignedOut: {
      if: useIsSignedOut,
      screens: { Link: { screen: LinkScreen, linking: 'link' } },
    },
  },
});
