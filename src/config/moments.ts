export const MAX_MOMENT_ITEM_COUNT = 9;
export const MAX_CAPTION_LENGTH = 2000;
export const MAX_COMMENT_LENGTH = 1000;
export const MAX_SELECTED_MOMENT_COUNT = 100;
/** The limit of an except list and of the Hide-from list. */
export const MAX_EXCLUDED_USER_COUNT = 1000;
/** The newest feed Moments, which are readable offline. */
export const MAX_OFFLINE_MOMENT_COUNT = 200;
