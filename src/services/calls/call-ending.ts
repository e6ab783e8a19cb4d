import { hasErrorCode } from '@/services/api/api-error';
import type { Call, CallEnding } from '@/state/call-store';

/** Explains why `call` no longer lists this device. Null for a call that ran to its end. */
export function getRemovalEnding(
  call: Call,
  userId: string,
): CallEnding | null {
  if (call.outcome) {
    return call.outcome === 'completed' ? null : { reason: call.outcome };
  }

  const isOnOtherDevice = call.participants.some(
    ({ user }) => user.id === userId,
  );
  return { reason: isOnOtherDevice ? 'moved' : 'dropped' };
}

export function getRefusalEnding(error: unknown): CallEnding {
  return hasErrorCode(error, 'call_full')
    ? { reason: 'full' }
    : { reason: 'failed', error };
}
