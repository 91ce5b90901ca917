// The server's limits that several features apply or quote.
export const MAX_NAME_LENGTH = 200;
/** For how long a deleted survey or response can be restored. */
export const RESTORE_PERIOD_DAYS = 30;
