import { string, type StringSchema } from 'yup';

import { i18n } from '@/i18n/i18n';

/** Optional text. Surrounding spaces do not count toward `maxLength`. */
export function createTextSchema(maxLength: number): StringSchema {
  return string()
    .trim()
    .max(maxLength, () =>
      i18n.t('auth.validation.tooLong', { max: maxLength }),
    );
}
