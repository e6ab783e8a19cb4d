import { ApiError } from '@/services/api/api-error';
import { MediaError } from '@/services/media/media-error';

import type { SendFailure } from '../view-models';

export const SEND_TIMEOUT_MS = 24 * 60 * 60 * 1000;

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

const RETRIED_CODES: ApiError['code'][] = [
  'device_mismatch',
  'media_unavailable',
  // The session ends, and the queue resumes after the next sign-in.
  'unauthorized',
];

const FAILURES_BY_CODE: Partial<Record<ApiError['code'], SendFailure>> = {
  user_blocked: 'blocked',
  user_unavailable: 'blocked',
  not_member: 'not-member',
  recipient_has_no_device: 'no-devices',
  media_too_large: 'attachment-rejected',
  media_type_unsupported: 'attachment-rejected',
};

/** Doubles from 1 s to 60 s, less up to a quarter so that clients do not retry in step. */
export function getRetryDelayMs(failedAttemptCount: number): number {
  const delayMs = Math.min(
    FIRST_RETRY_DELAY_MS * 2 ** (failedAttemptCount - 1),
    MAX_RETRY_DELAY_MS,
  );
  return delayMs * (1 - Math.random() / 4);
}

/** Returns null when another attempt can succeed. */
export function getPermanentFailure(error: unknown): SendFailure | null {
  if (error instanceof MediaError) {
    return 'attachment-rejected';
  }
  if (!(error instanceof ApiError)) {
    return 'rejected';
  }
  if (error.isTransient || RETRIED_CODES.includes(error.code)) {
    return null;
  }
  return FAILURES_BY_CODE[error.code] ?? 'rejected';
}
