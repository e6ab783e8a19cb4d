import { useStore } from 'zustand';

import type { SessionState } from '@/state/session-store';

import { useAppServices } from './use-app-services';

export function useSessionState(): SessionState {
  return useStore(useAppServices().sessionStore);
}
