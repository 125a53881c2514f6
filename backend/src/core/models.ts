import {
  bigint,
  bigserial,
  customType,
  index,
  integer,
  pgTable,
  text,
  uuid,
  varchar,
} from "drizzle-orm/pg-core";
import { instant } from "./columns";

/** Every id that a device has made a record with. A row outlives its record. */
export const usedIds = pgTable(
  "used_ids",
  { id: uuid().primaryKey(), kind: text().notNull(), ownerId: uuid().notNull() },
  (table) => [index("used_ids_by_owner").on(table.ownerId)],
);

/** In the shape that rate-limiter-flexible expects. */
export const rateLimits = pgTable("rate_limits", {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: "number" }),
});

/** The workers that have lately shown that they are alive. */
export const workerPulses = pgTable("worker_pulses", {
  workerId: text().primaryKey(),
  seenAt: instant().notNull().defaultNow(),
});

/** Events too large for a notification, in the shape that Socket.IO's adapter expects. */
export const socketAttachments = pgTable("socket_io_attachments", {
  id: bigserial({ mode: "number" }).primaryKey(),
  createdAt: instant().defaultNow(),
  payload: customType<{ data: Buffer }>({ dataType: () => "bytea" })(),
});
