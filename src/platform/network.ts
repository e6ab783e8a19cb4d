import type { Unsubscribe } from '@/utils/emitter';

export interface NetworkMonitor {
  isOnline(): boolean;
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}
