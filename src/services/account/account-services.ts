import { type Calls, startCalls } from '@/services/calls/start-calls';
import {
  type DesktopLinking,
  startDesktopLinking,
} from '@/services/devices/desktop-linking';
import { startHistoryTransferUpdates } from '@/services/devices/history-transfers';
import { startFriendUpdates } from '@/services/friends/friend-queries';
import { type MediaService, startMedia } from '@/services/media/media-service';
import {
  type Messaging,
  startMessaging,
} from '@/services/messaging/start-messaging';
import {
  type MomentService,
  startMoments,
} from '@/services/moments/moment-service';
import { startNotificationDismissal } from '@/services/push/notification-dismissal';
import {
  type PushRegistration,
  startPushRegistration,
} from '@/services/push/push-registration';
import {
  startVerification,
  type VerificationService,
} from '@/services/verification/verification-service';
import {
  startStores,
  type StoreService,
} from '@/services/stores/store-service';
import {
  startWallet,
  type WalletService,
} from '@/services/wallet/wallet-service';

import type { AccountContext } from './account-context';

export interface AccountServices extends AccountContext {
  desktopLinking: DesktopLinking;
  calls: Calls;
  media: MediaService;
  messaging: Messaging;
  moments: MomentService;
  push: PushRegistration;
  verification: VerificationService;
  stores: StoreService;
  wallet: WalletService;
}

/**
 * Starts each area's services for the signed-in account. The socket connects afterwards.
 * A start function never waits for the network, and registers its cleanup with `context.onStop`.
 */
export async function startAccountServices(
  context: AccountContext,
): Promise<AccountServices> {
  startFriendUpdates(context);
  const media = await startMedia(context);
  const messaging = await startMessaging(context, media);
  const moments = await startMoments(context, media);
  startHistoryTransferUpdates(context, messaging);
  const calls = startCalls(context, messaging);
  startNotificationDismissal(context, messaging.store);
  const push = startPushRegistration(context);
  const wallet = await startWallet(context);
  const stores = await startStores(context);

  return {
    ...context,
    calls,
    desktopLinking: startDesktopLinking(context),
    media,
    messaging,
    moments,
    push,
    verification: startVerification(context, media),
    stores,
    wallet,
  };
}
