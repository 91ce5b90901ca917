import { customType } from "drizzle-orm/pg-core";

/** An instant at the precision of a JavaScript Date, so that a value read back equals the stored one. */
export const TIMESTAMP_OPTIONS = { withTimezone: true, precision: 3, mode: "date" } as const;

export const bytea = customType<{ data: Buffer }>({ dataType: () => "bytea" });

/** Text that sorts by its bytes whatever the database's locale, so that a prefix is one index range. */
export const bytewiseText = customType<{ data: string }>({ dataType: () => 'text collate "C"' });
