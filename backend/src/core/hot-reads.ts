import DataLoader from "dataloader";
import { SQL, sql, type SQLChunk } from "drizzle-orm";
import pg from "pg";
import { perDatabase, type Queries } from "./database";
import type { Packed } from "./packing";

/** More would save little, and leave PostgreSQL's other cores idle. */
const CALLS_AT_ONCE = 8;

/** For a read that can be slow, so that no other call waits for it. */
export const ALONE = 1;

class Given extends SQL {
  constructor(
    readonly name: string,
    readonly type: string,
  ) {
    super([sql`given.${sql.identifier(name)}`]);
  }
}

/** A value that each call of a hot read brings. The planner can't see it, and so plans only once. */
export function given(name: string, type: string): SQL {
  return new Given(name, type);
}

/** Null for a guest. */
export const givenViewer: SQL = given("viewerId", "uuid");

function givensIn(chunk: SQLChunk): string[] {
  if (chunk instanceof Given) return [`"${chunk.name}" ${chunk.type}`];
  return chunk instanceof SQL ? chunk.queryChunks.flatMap(givensIn) : [];
}

function isBadValue(error: unknown): boolean {
  const cause = error instanceof Error ? error.cause : undefined;
  return cause instanceof pg.DatabaseError && cause.code?.startsWith("22") === true;
}

export type HotRead<Values, Result> = (db: Queries, values: Values) => Promise<Result>;

/**
 * Prepares a read whose calls share one round trip when they arrive together. Each is worked out
 * from its own values. Nothing is kept, and no call joins a query that is already sent.
 */
export function rowQuery<Values extends object, Row>(
  name: string,
  row: Packed<Row>,
  callsAtOnce = CALLS_AT_ONCE,
): HotRead<Values, Row | undefined> {
  const columns = sql.raw([...new Set(givensIn(row.json))].join());
  const loader = perDatabase((db: Queries) => {
    const statement = db
      .select({ found: row.column })
      .from(
        sql`rows from (json_to_recordset(${sql.placeholder("calls")}) as (${columns})) with ordinality given`,
      )
      .orderBy(sql`given.ordinality`)
      .prepare(name);
    const answer = async (calls: readonly Values[]): Promise<(Row | undefined)[]> =>
      (await statement.execute({ calls: JSON.stringify(calls) })).map(
        ({ found }) => found ?? undefined,
      );
    return {
      answer,
      batches: new DataLoader(answer, {
        cache: false,
        maxBatchSize: callsAtOnce,
        batchScheduleFn: setImmediate,
      }),
    };
  });

  return (db, values) => {
    const { answer, batches } = loader(db);
    // One member's bad value must not fail the calls that happened to travel with it.
    return batches.load(values).catch(async (error: unknown) => {
      if (!isBadValue(error)) throw error;
      return (await answer([values]))[0];
    });
  };
}

export function listQuery<Values extends object, Row>(
  name: string,
  rows: Packed<Row[]>,
  callsAtOnce?: number,
): HotRead<Values, Row[]> {
  const read = rowQuery<Values, Row[]>(name, rows, callsAtOnce);
  return async (db, values) => (await read(db, values)) ?? [];
}
