import {
  type NavigationAction,
  type ParamListBase,
  type StackNavigationState,
  StackRouter,
  type StackRouterOptions,
} from '@react-navigation/native';
import { isEqual } from 'es-toolkit';

type PaneState = StackNavigationState<ParamListBase>;

const OPENING_ACTION_TYPES = ['NAVIGATE', 'PUSH'];
const IN_PLACE_ACTION_TYPES = [
  'REPLACE',
  'RESET',
  'SET_PARAMS',
  'REPLACE_PARAMS',
];

function isOpenedFromList(
  state: PaneState,
  { type, source }: NavigationAction,
): boolean {
  const detailKeys = state.routes.slice(1).map(({ key }) => key);

  return (
    OPENING_ACTION_TYPES.includes(type) &&
    source !== undefined &&
    !detailKeys.includes(source)
  );
}

function keepNewestDetail(state: PaneState): PaneState {
  const routes = state.routes.filter(
    (_, index) => index === 0 || index === state.index,
  );

  return { ...state, routes, index: routes.length - 1 };
}

/** React Navigation adds a browser history entry only when `state.history` grows. */
function recordVisit(previousState: PaneState, state: PaneState): PaneState {
  const previousRoute = previousState.routes[previousState.index];
  const route = state.routes[state.index];
  const isSameScreen =
    route?.key === previousRoute?.key &&
    isEqual(route?.params, previousRoute?.params);
  const history =
    previousState.history ?? previousState.routes.map(({ key }) => key);

  return isSameScreen ? state : { ...state, history: [...history, route?.key] };
}

/**
 * A stack whose first route is the list pane. A screen that the list opens replaces the
 * detail pane, and the browser's Back returns to whatever was showing before.
 */
export function createPaneRouter(
  options: StackRouterOptions,
): ReturnType<typeof StackRouter> {
  const stackRouter = StackRouter(options);

  return {
    ...stackRouter,
    getStateForAction(state, action, config) {
      const result = stackRouter.getStateForAction(state, action, config);
      if (
        result?.stale !== false ||
        IN_PLACE_ACTION_TYPES.includes(action.type)
      ) {
        return result;
      }

      return recordVisit(
        state,
        isOpenedFromList(state, action) ? keepNewestDetail(result) : result,
      );
    },
  };
}
