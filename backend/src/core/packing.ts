import { Column, is, sql, type GetColumnData, type SQL } from "drizzle-orm";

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

type ValueOf<Part> = Part extends Column
  ? GetColumnData<Part>
  : Part extends Packed<infer Value> | SQL<infer Value>
    ? Value
    : never;

type Field = Column | SQL | Packed<unknown>;

function partOf(field: Field): { json: Column | SQL; revive?: (value: unknown) => unknown } {
  if (field instanceof Packed)
    return { json: field.json, revive: (list) => Array.isArray(list) && field.unpack(list) };
  if (is(field, Column) && field.dataType === "date")
    return { json: isoTime(field), revive: (time) => new Date(String(time)) };
  return { json: field };
}

export function pack<Fields extends Record<string, Field>>(
  fields: Fields,
): Packed<{ [Name in keyof Fields]: ValueOf<Fields[Name]> }> {
  const parts = Object.values(fields).map(partOf);
  const list = sql.join(
    parts.map(({ json }) => json),
    sql`, `,
  );
  const properties = Object.keys(fields).map((name, index) => {
    const value = `values[${index}]`;
    return `${JSON.stringify(name)}: ${parts[index]?.revive ? `${value} && parts[${index}].revive(${value})` : value}`;
  });
  // A literal is several times faster than a loop over the names, which come from our source alone.
  const unpack = new Function("parts", `return (values) => ({ ${properties.join()} })`)(parts);
  return new Packed(sql`json_build_array(${list})`, unpack);
}

/** JSON has no dates, so this is how one is packed: as the text that `Date.toISOString` gives. */
export function isoTime<Instant extends Column>(
  instant: Instant,
): SQL<string | Extract<GetColumnData<Instant>, null>> {
  return sql`to_char(${instant} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}
