import { isTransientError } from '@/services/api/api-error';
import { logError } from '@/utils/log-error';

/** A transient failure is expected on a phone; the next synchronization repeats the work. */
export function reportBackgroundError(error: unknown): void {
  if (!isTransientError(error)) {
    logError('Background messaging work failed', error);
  }
}
