import { rowsFrom, type Tx } from './database';
import { columnOf, raw, type Sql, sql } from './sql';

type TimeName = `${string}At` | `${string}Date`;

/** A row that `nestedRows` can rebuild. Its times are known by their names, so one named otherwise is unusable. */
export type JsonRow<Row> = {
  [Name in keyof Row]: Date extends Row[Name] ? (Name extends TimeName ? Row[Name] : unknown) : Row[Name];
};

const fields = new Map<string, { name: string; isTime: boolean }>();

function fieldOf(column: string): { name: string; isTime: boolean } {
  let field = fields.get(column);
  if (!field) {
    const name = column.replace(/_(.)/g, (_match, letter: string) => letter.toUpperCase());
    field = { name, isTime: /_(at|date)$/.test(column) };
    fields.set(column, field);
  }
  return field;
}

function fromJsonRow(value: unknown): unknown {
  if (typeof value !== 'object' || value === null) return value;
  if (Array.isArray(value)) return value.map(fromJsonRow);
  const row: Record<string, unknown> = {};
  for (const [column, stored] of Object.entries(value)) {
    const { name, isTime } = fieldOf(column);
    row[name] = isTime && stored !== null ? new Date(stored) : fromJsonRow(stored);
  }
  return row;
}

/** Gives as Prisma would, at a fraction of its cost, the rows that a statement returns as the text `json`. */
export async function jsonRows<Row>(db: Tx, statement: Sql): Promise<Row[]> {
  const rows = await rowsFrom<{ json: string }>(db, statement);
  return rows.map(({ json }) => fromJsonRow(JSON.parse(json)) as Row);
}

/** Reads rows with rows inside them. */
export function nestedRows<Row>(db: Tx, select: Sql): Promise<Row[]> {
  return jsonRows(db, sql`SELECT to_json(r)::text AS json FROM (${select}) r`);
}

function fieldsOf(table: string, fields: object): [columns: Sql, select: Sql] {
  const given = Object.entries(fields).filter(([, value]) => value !== undefined);
  const data = Object.fromEntries(given.map(([field, value]) => [columnOf(field), value]));
  const columns = raw(Object.keys(data).join());
  const record = sql`json_populate_record(NULL::${raw(table)}, ${JSON.stringify(data)}::json)`;
  return [columns, sql`SELECT ${columns} FROM ${record}`];
}

/** An INSERT of one row, by Prisma's names for its fields. */
export function inserting<Row extends object>(table: string, row: Row): Sql {
  const [columns, select] = fieldsOf(table, row);
  return sql`INSERT INTO ${raw(table)} (${columns}) ${select}`;
}

/** An UPDATE of one row, aliased `r`. An undefined field stays as it is. */
export function updating<Row>(table: string, id: string, changes: Partial<Row>): Sql {
  const [columns, select] = fieldsOf(table, changes);
  return sql`UPDATE ${raw(table)} r SET (${columns}) = (${select}) WHERE id = ${id}::uuid`;
}
