import {
  createNavigatorFactory,
  getFocusedRouteNameFromRoute,
  type ParamListBase,
  type StackActionHelpers,
  type StackNavigationState,
  type StackRouterOptions,
  useNavigationBuilder,
} from '@react-navigation/native';
import type {
  createNativeStackNavigator,
  NativeStackNavigationEventMap,
  NativeStackNavigationOptions,
  NativeStackNavigatorProps,
} from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { DetailRouteContext } from '@/hooks/desktop/use-detail-param';
import { useShortcut } from '@/hooks/desktop/use-shortcut';

import { PaneLayout } from './pane-layout';
import { createPaneRouter } from './pane-router';
import { desktopSections } from './sections';

function PaneNavigator(props: NativeStackNavigatorProps): ReactNode {
  const { state, descriptors, navigation, render } = useNavigationBuilder<
    StackNavigationState<ParamListBase>,
    StackRouterOptions,
    StackActionHelpers<ParamListBase>,
    NativeStackNavigationOptions,
    NativeStackNavigationEventMap
  >(createPaneRouter, props);
  const [root, ...details] = state.routes.flatMap(
    ({ key }) => descriptors[key] ?? [],
  );
  const isFullScreen =
    details.at(-1)?.options.presentation === 'fullScreenModal';

  useShortcut(
    'close',
    () => navigation.pop(),
    details.length > 0 && !isFullScreen,
  );

  if (root?.route.name !== 'Tabs') {
    return render(root?.render());
  }

  const sectionName = getFocusedRouteNameFromRoute(root.route) ?? 'Chats';

  return render(
    <DetailRouteContext value={details[0]?.route}>
      <PaneLayout
        section={desktopSections.find(({ name }) => name === sectionName)}
        list={root.render()}
        details={details}
        isFullScreen={isFullScreen}
      />
    </DetailRouteContext>,
  );
}

/** Takes the same screens as the phone's stack, and shows them beside the first. */
export const createPaneNavigator: typeof createNativeStackNavigator =
  createNavigatorFactory(PaneNavigator);
