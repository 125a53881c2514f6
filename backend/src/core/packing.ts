import { sql, type Column, type GetColumnData, type SQL } from "drizzle-orm";
import { perDatabase, type Queries } from "./database";

/**
 * A record that travels from PostgreSQL as one JSON list of its values. On a page of posts, columns
 * cost Node four times as much, and JSON with names costs both sides twice as much.
 */
export class Packed<Value> {
  constructor(
    readonly json: SQL,
    readonly unpack: (values: unknown[]) => Value,
  ) {}

  /** For a query's `select`. */
  get column(): SQL<Value> {
    return sql`${this.json}`.mapWith(this.unpack);
  }

  /** From the one row that `source`, a table with its `where`, gives. */
  from(source: SQL): Packed<Value> {
    return new Packed(sql`(select ${this.json} from ${source})`, this.unpack);
  }

  allFrom(source: SQL): Packed<Value[]> {
    return new Packed(sql`to_json(array(select ${this.json} from ${source}))`, (lists) =>
      lists.filter(Array.isArray).map(this.unpack),
    );
  }

  nullUnless(condition: SQL): Packed<Value | null> {
    return new Packed(sql`case when ${condition} then ${this.json} end`, this.unpack);
  }
}

type ValueOf<Field> = Field extends Column
  ? Exclude<GetColumnData<Field>, Date>
  : Field extends Packed<infer Value> | SQL<infer Value>
    ? Value
    : never;

export function pack<Fields extends Record<string, Column | SQL | Packed<unknown>>>(
  fields: Fields,
): Packed<{ [Name in keyof Fields]: ValueOf<Fields[Name]> }> {
  const parts = Object.entries(fields).map(([name, field], index) =>
    field instanceof Packed
      ? { name, index, json: field.json, unpack: field.unpack }
      : { name, index, json: field, unpack: null },
  );
  const list = sql.join(
    parts.map(({ json }) => json),
    sql`, `,
  );
  return new Packed(sql`json_build_array(${list})`, (values) => {
    const record = Object.create(Object.prototype);
    for (const { name, index, unpack } of parts) {
      const value = values[index];
      record[name] = unpack && Array.isArray(value) ? unpack(value) : value;
    }
    return record;
  });
}

/** Prepares a hot read whose rows all come as one value. `Values` are its placeholders'. */
export function listQuery<Values extends object, Row>(
  name: string,
  rows: Packed<Row[]>,
): (db: Queries, values: Values) => Promise<Row[]> {
  const statement = perDatabase((db: Queries) =>
    db
      .select({ rows: rows.column })
      .from(sql`(select) once`)
      .prepare(name),
  );
  return async (db, values: object) => (await statement(db).execute({ ...values }))[0]?.rows ?? [];
}

/** JSON has no dates, so this is how one is packed: as the text that `Date.toISOString` gives. */
export function isoTime<Instant extends Column>(
  instant: Instant,
): SQL<string | Extract<GetColumnData<Instant>, null>> {
  return sql`to_char(${instant} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}
