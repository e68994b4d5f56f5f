import type { Transaction } from '../../platform/paypal/reporting';
import type { Finding } from '../../trade/chargebacks/discrepancies';

/** PayPal's own record of a stretch of time, each line once. */
export interface Statement {
  from: Date;
  through: Date;
  lines: Transaction[];
}

export interface Comparison {
  findings: Finding[];
  /** The ids that were compared, so that earlier findings about them can be dropped. */
  compared: string[];
}

export function linesOf(
  { lines }: Statement,
  kind: Transaction['kind'],
  ...states: Transaction['state'][]
): Transaction[] {
  return lines.filter((line) => line.kind === kind && states.includes(line.state));
}

export function groupBy<Row, Key>(rows: Row[], keyOf: (row: Row) => Key): Map<Key, Row[]> {
  const groups = new Map<Key, Row[]>();
  for (const row of rows) {
    const group = groups.get(keyOf(row));
    if (group) group.push(row);
    else groups.set(keyOf(row), [row]);
  }
  return groups;
}
