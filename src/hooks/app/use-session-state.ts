import { useStore } from 'zustand';

import type { SessionState } from '@/state/session-store';

import { useAppServices } from './use-app-services';

export function useSessionState(): SessionState {
  return useStore(useAppServices().sessionStore);
}

export function useIsSignedIn(): boolean {
  return useSessionState().status === 'signed_in';
}

export function useIsSignedOut(): boolean {
  return !useIsSignedIn();
}
