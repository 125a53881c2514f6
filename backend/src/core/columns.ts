import { customType, timestamp, type PgTimestampBuilderInitial } from "drizzle-orm/pg-core";

/** Milliseconds, as JavaScript has them, so that a cursor names its row exactly. */
export function instant(): PgTimestampBuilderInitial<""> {
  return timestamp({ withTimezone: true, precision: 3 });
}

/** Text in byte order. Under an ICU collation a prefix range would find nothing. */
export const prefixText = customType<{ data: string }>({ dataType: () => 'text COLLATE "C"' });
