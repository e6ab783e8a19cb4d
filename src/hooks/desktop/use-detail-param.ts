import type { Route } from '@react-navigation/native';
import { createContext, useContext } from 'react';

/** The first screen of the detail pane: the one that the list pane opened. */
export const DetailRouteContext = createContext<Route<string> | undefined>(
  undefined,
);

/** Returns undefined while no detail is open, and on a phone. */
export function useDetailRoute(): Route<string> | undefined {
  return useContext(DetailRouteContext);
}

/** Returns a text parameter of the open detail, with which a list marks its selected row. */
export function useDetailParam(name: string): string | undefined {
  const params: Record<string, unknown> = {
    ...useDetailRoute()?.params,
  };
  const value = params[name];

  return typeof value === 'string' ? value : undefined;
}
