import { object, string } from 'yup';

import { i18n } from '@/i18n/i18n';

export const MAX_GROUP_MEMBER_COUNT = 256;
/** Not counting the creator. */
export const MIN_INVITED_MEMBER_COUNT = 2;

const MAX_GROUP_NAME_LENGTH = 60;

export const groupSchema = object({
  name: string()
    .trim()
    .required(() => i18n.t('chats.group.nameRequired'))
    .max(MAX_GROUP_NAME_LENGTH, ({ max }) =>
      i18n.t('chats.group.nameTooLong', { count: max }),
    ),
});
