/** In UTF-16 code units, as `TextInput`'s `maxLength` counts. */
export const MAX_MESSAGE_LENGTH = 4000;
export const MAX_ATTACHMENT_COUNT = 9;
export const MAX_UNREAD_COUNT = 100;

/** The most recent conversations are kept readable and searchable offline. */
export const MAX_CACHED_HISTORY_COUNT = 40;
export const MAX_CACHED_MESSAGE_COUNT = 150;
