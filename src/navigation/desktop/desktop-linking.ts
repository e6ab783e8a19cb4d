import {
  createPathConfigForStaticNavigation,
  getStateFromPath,
  type LinkingOptions,
  type ParamListBase,
} from '@react-navigation/native';

import type { Links } from '@/platform/links';

import { desktopStack } from './desktop-stack';
import { desktopSections } from './sections';

/** API routes such as `/moments` have no prefix, so the screens' URLs need one. */
const BASE_PATH = 'app';

/** Puts the list of the screen's own section beside a screen that a URL opens. */
const getPaneStateFromPath: typeof getStateFromPath = (path, options) => {
  const state = getStateFromPath(path, options);
  const [route] = state?.routes ?? [];
  const section =
    route && desktopSections.find(({ screens }) => route.name in screens);

  if (!section) {
    return state;
  }

  const tabsRoute = {
    name: 'Tabs',
    state: { routes: [{ name: section.name }] },
  };

  return { index: 1, routes: [tabsRoute, route] };
};

export function createDesktopLinking(
  links: Links,
): LinkingOptions<ParamListBase> {
  return {
    prefixes: ['ciranda://'],
    config: {
      path: BASE_PATH,
      screens: createPathConfigForStaticNavigation(desktopStack) ?? {},
    },
    getInitialURL: links.getInitialUrl,
    getStateFromPath: getPaneStateFromPath,
  };
}
