type TimeName = `${string}At` | `${string}Date`;

/** A row that `fromJsonRow` can rebuild. Its times are known by their names, so one named otherwise is unusable. */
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

/** Turns nested rows from PostgreSQL's `to_json` into what Prisma would give, at a fraction of its cost. */
export function fromJsonRow(value: unknown): unknown {
  if (typeof value !== 'object' || value === null) return value;
  if (Array.isArray(value)) return value.map(fromJsonRow);
  const row: Record<string, unknown> = {};
  for (const [column, stored] of Object.entries(value)) {
    const { name, isTime } = fieldOf(column);
    row[name] = isTime && stored !== null ? new Date(stored) : fromJsonRow(stored);
  }
  return row;
}
