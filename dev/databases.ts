import pg from "pg";
import { explainUnreachable } from "@wayflag/backend/core/database";

const SERVER_URL = process.env.DATABASE_URL || "postgres://localhost:5432";

// Not `new URL`, which rejects the host-less addresses of a Unix socket.
const [, server, namedDatabase, options] =
  /^([^/]*\/\/[^/?]*)\/?([^?]*)(.*)$/.exec(SERVER_URL) ?? [];

/** The database that DATABASE_URL names, if it names one. */
export const NAMED_DATABASE = namedDatabase ? decodeURIComponent(namedDatabase) : undefined;

export const databaseUrl = (name: string): string =>
  `${server}/${encodeURIComponent(name)}${options}`;

async function administer(work: (client: pg.Client) => Promise<unknown>): Promise<void> {
  const client = new pg.Client(databaseUrl("postgres"));
  await client.connect().catch(explainUnreachable);
  try {
    await work(client);
  } finally {
    await client.end();
  }
}

/** Creates the database unless it exists, and gives its address. */
export async function ensureDatabase(name: string, template = "template0"): Promise<string> {
  await administer(async (client) => {
    const { rowCount } = await client.query("select from pg_database where datname = $1", [name]);
    if (rowCount) return;
    await client.query(
      `create database ${pg.escapeIdentifier(name)} encoding 'UTF8' template ${pg.escapeIdentifier(template)}`,
    );
  });
  return databaseUrl(name);
}

export function dropDatabase(name: string): Promise<void> {
  return administer((client) =>
    client.query(`drop database if exists ${pg.escapeIdentifier(name)} with (force)`),
  );
}
