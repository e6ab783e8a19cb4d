import { declineCall, joinCall } from '../messaging/call-client';
import { openDirectChat } from '../messaging/messaging-client';
import type { SeedAccounts } from './seed-accounts';

/** Gives Ana a declined call and a missed one. */
export async function seedCalls({
  ana,
  marina,
  rafael,
}: SeedAccounts): Promise<void> {
  await joinCall(ana, await openDirectChat(ana, marina));
  await declineCall(marina);

  await joinCall(rafael, await openDirectChat(rafael, ana));
  await rafael.calls.leaveCall();
}
