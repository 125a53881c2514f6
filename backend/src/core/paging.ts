import { sql, type SQL, type SQLWrapper } from "drizzle-orm";
import { z } from "zod";
import { Refusal } from "@wayflag/contract/errors";
import { LIMITS } from "@wayflag/contract/limits";
import { given } from "./hot-reads";

export class Page<Data> {
  constructor(
    readonly data: Data,
    readonly nextCursor: string | null,
  ) {}

  with<Next>(change: (data: Data) => Next): Page<Next> {
    return new Page(change(this.data), this.nextCursor);
  }
}

/** The extra row tells whether another page follows. */
export const PAGE_FETCH_SIZE = LIMITS.pageSize + 1;

export function pageOf<Row>(
  rows: Row[],
  sortKey: (row: Row) => (string | number)[],
  size: number = LIMITS.pageSize,
): Page<Row[]> {
  const shown = rows.slice(0, size);
  const last = rows.length > shown.length ? shown.at(-1) : undefined;
  return new Page(shown, last ? writeCursor(sortKey(last)) : null);
}

export function writeCursor(sortKey: (string | number)[]): string {
  return Buffer.from(JSON.stringify(sortKey)).toString("base64url");
}

export function readCursor<Key>(cursor: string, sortKey: z.ZodType<Key>): Key {
  try {
    return sortKey.parse(JSON.parse(Buffer.from(cursor, "base64url").toString()));
  } catch {
    throw new Refusal("invalid_input", "This cursor isn't one of ours.");
  }
}

const END_OF_TIME = Date.UTC(9999, 0);
const timeKey = z.tuple([z.int().min(Date.UTC(1000, 0)).max(END_OF_TIME), z.guid()]);

interface TimeOrdered<Time, Id> {
  createdAt: Time;
  id: Id;
}

export function timePageOf<Row extends TimeOrdered<Date, string>>(rows: Row[]): Page<Row[]> {
  return pageOf(rows, (row) => [row.createdAt.getTime(), row.id]);
}

/** What `beforeCursor` is given. */
export type TimeCursor = Record<"beforeTime" | "beforeId", string>;

export function timeCursor(cursor: string | undefined): TimeCursor {
  const [time, beforeId] = cursor ? readCursor(cursor, timeKey) : [END_OF_TIME, "0".repeat(32)];
  return { beforeTime: new Date(time).toISOString(), beforeId };
}

export function beforeCursor({ createdAt, id }: TimeOrdered<SQLWrapper, SQLWrapper>): SQL {
  return sql`(${createdAt}, ${id}) < (${given("beforeTime", "timestamptz")}, ${given("beforeId", "uuid")})`;
}

const PLAIN_LIMIT = sql.raw(`limit ${PAGE_FETCH_SIZE}`);

/**
 * For a list that is usually short, such as one member's or one place's. Expecting less than a
 * page, the planner would fetch and sort all of it, in Paris too. With a limit that it can't read,
 * it walks the index and stops.
 */
export const UNSEEN_LIMIT = sql.raw(`limit (select ${PAGE_FETCH_SIZE})`);

/** Follows `order by`. */
export function newestPage(
  { createdAt, id }: TimeOrdered<SQLWrapper, SQLWrapper>,
  limit = PLAIN_LIMIT,
): SQL {
  return sql`${createdAt} desc, ${id} desc ${limit}`;
}
