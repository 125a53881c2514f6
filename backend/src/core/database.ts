import { userInfo } from "node:os";
import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from "drizzle-orm/node-postgres";
import type { PgDatabase } from "drizzle-orm/pg-core";
import pg from "pg";
import type { Logger } from "pino";
import { SetupError, type DatabaseSettings } from "./settings";

export type Database = NodePgDatabase & { $client: pg.Pool };

/** The database, or a transaction on it. */
export type Queries = PgDatabase<NodePgQueryResultHKT>;

const NAMING = { casing: "snake_case" } as const;

// node-postgres reads its default user from $USER, which containers leave unset.
pg.defaults.user ??= userInfo().username;

export function openDatabase(settings: DatabaseSettings, log: Logger): Database {
  const pool = new pg.Pool({
    connectionString: settings.DATABASE_URL,
    max: settings.DATABASE_POOL_SIZE,
    connectionTimeoutMillis: 10_000,
    // The compiler would spend 100 ms on every call of a query that the planner overrates. At the
    // usual cost of a page, and with no statistics yet, it would sort all of Paris to show 20 posts.
    onConnect: (client) => client.query("set jit = off; set random_page_cost = 1.1"),
  });
  // Without listeners, a dropped connection would end the process.
  const noteLoss = (err: Error): void => log.warn({ err }, "database connection lost");
  pool.on("error", noteLoss);
  pool.on("connect", (client) => client.on("error", noteLoss));
  return drizzle(pool, NAMING);
}

export function explainUnreachable(error: NodeJS.ErrnoException): never {
  throw new SetupError(
    `PostgreSQL can't be reached (${error.message || error.code}). Start it, or point DATABASE_URL to it.`,
  );
}

/** Runs `work` in one process at a time, so that servers can start together. */
export async function withStartupLock(db: Database, work: () => Promise<void>): Promise<void> {
  const holder = await db.$client.connect().catch(explainUnreachable);
  try {
    await holder.query("select pg_advisory_lock(hashtext('wayflag start-up'))");
    await work();
  } finally {
    holder.release(true);
  }
}

/** Builds a hot query once per database; building it per request costs two thirds of its speed. */
export function perDatabase<Built extends object, Db extends Queries = Database>(
  build: (db: Db) => Built,
): (db: Db) => Built {
  const built = new WeakMap<Db, Built>();
  return (db) => {
    const value = built.get(db) ?? build(db);
    built.set(db, value);
    return value;
  };
}

const connections = new WeakMap<pg.PoolClient, Queries>();

/** `tx` is the connection's own for good, so what `perDatabase` builds on it serves the next transaction too. */
export async function inTransaction<Result>(
  db: Database,
  work: (tx: Queries) => Promise<Result>,
): Promise<Result> {
  const client = await db.$client.connect();
  const tx = connections.get(client) ?? drizzle(client, NAMING);
  connections.set(client, tx);
  return tx.transaction(() => work(tx)).finally(() => client.release());
}
