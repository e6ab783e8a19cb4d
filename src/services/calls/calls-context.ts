import type { AccountContext } from '@/services/account/account-context';
import type { Messaging } from '@/services/messaging/start-messaging';
import type { CallStore } from '@/state/call-store';

export interface CallsContext extends AccountContext {
  messaging: Messaging;
  store: CallStore;
}
