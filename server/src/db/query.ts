import type { Actor } from "@solewright/domain";
import type { Pool, QueryResultRow } from "pg";

/** The pool, or the client of a transaction. */
export type Queryable = Pick<Pool, "query">;

/**
 * A named statement is prepared once per connection. Name only frequent lookups
 * by key: a list needs a plan made for its parameter values.
 */
interface NamedStatement {
  readonly name: string;
  /** Its columns must have JSON types, so select a timestamp with `to_iso_timestamp`. */
  readonly text: string;
}

type Statement = string | NamedStatement;

export async function queryRows<Row extends QueryResultRow>(
  db: Queryable,
  statement: Statement,
  values: unknown[] = [],
): Promise<Row[]> {
  const { rows } = await db.query<Row>(statement, values);
  return rows;
}

/** Receives the row as one JSON value, which pg decodes far faster than its separate columns. */
async function queryJsonRow<Row>(
  db: Queryable,
  { name, text }: NamedStatement,
  values?: unknown[],
): Promise<Row | undefined> {
  const { rows } = await db.query<{ json: Row }>({
    name,
    text: `WITH result AS (${text}) SELECT to_json(result) AS json FROM result`,
    values,
  });
  return rows.at(0)?.json;
}

export async function queryOptionalRow<Row extends QueryResultRow>(
  db: Queryable,
  statement: Statement,
  values?: unknown[],
): Promise<Row | undefined> {
  if (typeof statement !== "string") return queryJsonRow(db, statement, values);
  const rows = await queryRows<Row>(db, statement, values);
  return rows.at(0);
}

export async function queryRow<Row extends QueryResultRow>(
  db: Queryable,
  statement: Statement,
  values?: unknown[],
): Promise<Row> {
  const row = await queryOptionalRow<Row>(db, statement, values);
  if (!row) throw new Error("Expected the statement to return a row");
  return row;
}

/** Every query that applies an access rule takes these as $1, $2 and $3. */
export function toActorValues({ id, role, clinicId }: Actor): unknown[] {
  return [id, role, clinicId];
}

/** For a jsonb parameter. pg would encode an array as a PostgreSQL array. */
export function toJsonValue(value: object | null | undefined): string | null {
  return value ? JSON.stringify(value) : null;
}
