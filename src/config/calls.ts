/** The server enforces this limit; the app only displays it. */
export const MAX_CALL_PARTICIPANTS = 8;
