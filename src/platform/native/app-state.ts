import { AppState } from 'react-native';

import { createObservableValue } from '@/utils/observable-value';

import type { AppStateMonitor } from '../app-state';

export function createNativeAppState(): AppStateMonitor {
  // iOS reports `inactive` under a system prompt, while the app is still visible.
  const isForeground = createObservableValue(
    AppState.currentState !== 'background',
  );
  AppState.addEventListener('change', (state) => {
    isForeground.set(state !== 'background');
  });

  return { isForeground: isForeground.get, subscribe: isForeground.subscribe };
}
