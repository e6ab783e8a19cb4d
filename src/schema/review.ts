import { object, string } from 'yup';

import { i18n } from '@/i18n/i18n';

export const MAX_REASON_LENGTH = 500;

export const reasonSchema = object({
  reason: string()
    .trim()
    .required(() => i18n.t('review.decision.reasonRequired')),
});
