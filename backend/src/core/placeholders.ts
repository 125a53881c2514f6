import { sql, type SQL } from "drizzle-orm";

/** A placeholder whose value the planner can't see. Seeing it, PostgreSQL plans every call anew. */
export function given(name: string, type: string): SQL {
  return sql`(select ${sql.placeholder(name)}::${sql.raw(type)})::${sql.raw(type)}`;
}
