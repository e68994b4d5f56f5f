import type { Tx } from './database';
import type { Sql } from './sql';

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

/** Reads rows with rows inside them as Prisma would give them, at a fraction of its cost. */
export async function nestedRows<Row>(db: Tx, select: Sql): Promise<Row[]> {
  const rows = await db.$queryRaw<{ json: string }[]>`SELECT to_json(r)::text AS json FROM (${select}) r`;
  return rows.map(({ json }) => fromJsonRow(JSON.parse(json)) as Row);
}
