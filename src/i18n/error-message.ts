import { en, type Catalog } from './en';
import { formatWaitTime } from './format-date';
import { i18n } from './i18n';

const DEFAULT_WAIT_SECONDS = 60;

function isTranslatedCode(code: unknown): code is keyof Catalog['errors'] {
  return typeof code === 'string' && code in en.errors;
}

/** Returns the user text for an error's `code`. The technical `message` is never shown. */
export function getErrorMessage(error: unknown): string {
  const hasCode = error instanceof Error && 'code' in error;

  if (!hasCode || !isTranslatedCode(error.code)) {
    return i18n.t('errors.unknown');
  }

  const waitSeconds =
    'retryAfterSeconds' in error && typeof error.retryAfterSeconds === 'number'
      ? error.retryAfterSeconds
      : DEFAULT_WAIT_SECONDS;

  return i18n.t(`errors.${error.code}`, {
    waitTime: formatWaitTime(waitSeconds),
  });
}
