import { i18n } from '@/i18n/i18n';
import { hasErrorCode } from '@/services/api/api-error';

/** Returns the status line of a card whose details have not loaded. */
export function getUnloadedStatus(error: Error | null): string {
  if (!error) {
    return i18n.t('common.loading');
  }

  return hasErrorCode(error, 'not_found')
    ? i18n.t('errors.not_found')
    : i18n.t('wallet.card.unloaded');
}
