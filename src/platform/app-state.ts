import type { Unsubscribe } from '@/utils/emitter';

export interface AppStateMonitor {
  isForeground(): boolean;
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}
