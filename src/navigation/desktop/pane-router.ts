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

function withHistory(state: PaneState): PaneState {
  return state.history ? state : { ...state, history: [] };
}

/** React Navigation adds a browser history entry whenever `state.history` grows. */
function recordVisit(previousState: PaneState, state: PaneState): PaneState {
  const { routes, index, history = [] } = previousState;
  const route = state.routes[state.index];
  const isSameScreen =
    route?.key === routes[index]?.key &&
    isEqual(route?.params, routes[index]?.params);

  return isSameScreen ? state : { ...state, history: [...history, routes] };
}

function restoreLastVisit(state: PaneState): PaneState | null {
  const routes = state.history?.at(-1);
  if (!Array.isArray(routes)) {
    return null;
  }

  return {
    ...state,
    routes,
    index: routes.length - 1,
    history: state.history?.slice(0, -1),
  };
}

/**
 * A stack whose first route is the list pane. A screen that the list opens replaces the
 * detail pane. `state.history` holds the earlier stacks, to which the browser's Back returns.
 */
export function createPaneRouter(
  options: StackRouterOptions,
): ReturnType<typeof StackRouter> {
  const stackRouter = StackRouter(options);

  return {
    ...stackRouter,
    getInitialState: (config) =>
      withHistory(stackRouter.getInitialState(config)),
    getRehydratedState: (state, config) =>
      withHistory(stackRouter.getRehydratedState(state, config)),
    // The route names change with the session.
    getStateForRouteNamesChange: (state, config) => ({
      ...stackRouter.getStateForRouteNamesChange(state, config),
      history: [],
    }),

    getStateForAction(state, action, config) {
      // A screen's own Back has a source, and closes that screen.
      const isBrowserBack = action.type === 'GO_BACK' && !action.source;
      const lastVisit = isBrowserBack && restoreLastVisit(state);
      if (lastVisit) {
        return lastVisit;
      }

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
