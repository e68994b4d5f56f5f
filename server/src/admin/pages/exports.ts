import * as z from 'zod';
import { parseInput } from '../../platform/http/input';
import type { Services } from '../../platform/services';
import { raw, type Sql, sql } from '../../platform/sql';
import type { AdminRoute, Spreadsheet, Visit } from './page';

const ROWS_AT_ONCE = 2000;
const BEFORE_ALL_IDS = '00000000-0000-0000-0000-000000000000';

const NOT_A_YEAR = 'Give the year as four digits.';
const yearQuery = z.object({
  year: z.coerce.number(NOT_A_YEAR).int(NOT_A_YEAR).min(2000, NOT_A_YEAR).max(9999, NOT_A_YEAR).optional(),
});

const dollars = (cents: string): string => `round(coalesce(${cents}, 0) / 100.0, 2)`;
const onCampus = (time: string): string => `to_char(${time} AT TIME ZONE c.time_zone, 'YYYY-MM-DD HH24:MI')`;
const inYear = (time: string, year: number): Sql =>
  sql`extract(year FROM ${raw(time)} AT TIME ZONE c.time_zone) = ${year}`;

/** Headings, with the SQL of their cells. The first is the id that the rows are read in the order of. */
type Columns = Record<string, string>;

const ORDER_COLUMNS: Columns = {
  Order: 'o.id',
  Campus: 'c.name',
  Item: 'o.title',
  Type: 'o.type',
  Status: 'o.status',
  Buyer: '(SELECT username FROM users WHERE id = o.buyer_id)',
  Seller: '(SELECT username FROM users WHERE id = o.seller_id)',
  Price: dollars('o.item_cents'),
  Credit: dollars('o.credit_applied_cents'),
  Charged: dollars('o.charged_cents'),
  'Platform fee': dollars('o.platform_fee_cents'),
  'PayPal fee': dollars('o.paypal_fee_cents'),
  Payout: dollars('o.payout_cents'),
  'Paid on': onCampus('o.created_at'),
  'Paid out on': onCampus('o.completed_at'),
  'Cancelled on': onCampus('o.cancelled_at'),
  'PayPal capture': 'CASE WHEN o.charged_cents > 0 THEN o.payment_ref END',
  'PayPal payout batch': 'o.payout_ref',
};

const SELLER_COLUMNS: Columns = {
  'Seller id': 'u.id',
  Seller: 'u.username',
  Campus: 'c.name',
  'Orders paid out': 'count(*)',
  Gross: dollars('sum(o.item_cents)'),
  'Platform fees': dollars('sum(o.platform_fee_cents)'),
  'PayPal fees': dollars('sum(o.paypal_fee_cents)'),
  'Paid out': dollars('sum(o.payout_cents)'),
  'Gross refunded afterwards': dollars('sum(o.item_cents) FILTER (WHERE o.cancelled_at IS NOT NULL)'),
};

async function* rowsOf(
  { rows }: Services,
  columns: Columns,
  from: (afterId: string) => Sql,
): Spreadsheet['rows'] {
  yield Object.keys(columns);
  const cells = raw(
    Object.values(columns)
      .map((cell) => `(${cell})::text`)
      .join(', '),
  );
  for (let afterId: string | undefined = BEFORE_ALL_IDS; afterId;) {
    const some: { cells: string[] }[] = await rows(
      sql`SELECT ARRAY[${cells}] AS cells ${from(afterId)} LIMIT ${ROWS_AT_ONCE}`,
    );
    for (const row of some) yield row.cells;
    afterId = some[ROWS_AT_ONCE - 1]?.cells[0];
  }
}

function spreadsheet(
  name: string,
  columns: Columns,
  from: (year: number, afterId: string) => Sql,
): AdminRoute {
  async function handle({ services, request }: Visit): Promise<Spreadsheet> {
    const { year = services.clock.now().getUTCFullYear() } = parseInput(yearQuery, request.query);
    return {
      fileName: `${name}-${year}.csv`,
      rows: rowsOf(services, columns, (afterId) => from(year, afterId)),
    };
  }
  return { method: 'get', path: `/exports/${name}.csv`, handle };
}

export const exportRoutes: AdminRoute[] = [
  {
    method: 'get',
    path: '/exports',
    handle: async ({ services }) => ({
      view: 'exports',
      title: 'Exports',
      data: { values: { year: services.clock.now().getUTCFullYear() } },
    }),
  },
  spreadsheet(
    'orders',
    ORDER_COLUMNS,
    (year, afterId) => sql`
      FROM orders o JOIN campuses c ON c.id = o.campus_id
      WHERE o.id > ${afterId}::uuid AND ${inYear('o.created_at', year)} ORDER BY o.id`,
  ),
  spreadsheet(
    'sellers',
    SELLER_COLUMNS,
    // The planner takes a year's orders for a handful. OFFSET makes it look up each seller's in the index.
    (year, afterId) => sql`
      FROM users u JOIN campuses c ON c.id = u.campus_id,
        LATERAL (SELECT * FROM orders WHERE seller_id = u.id OFFSET 0) o
      WHERE u.id > ${afterId}::uuid AND ${inYear('o.completed_at', year)} GROUP BY u.id, c.id ORDER BY u.id`,
  ),
];
