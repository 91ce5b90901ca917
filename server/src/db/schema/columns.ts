/** An instant at the precision of a JavaScript Date, so that a value read back equals the stored one. */
export const TIMESTAMP_OPTIONS = { withTimezone: true, precision: 3, mode: "date" } as const;
