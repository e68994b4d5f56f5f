import { CHECKOUT_ENDINGS, type CheckoutEnding } from '@campus-market/core/checkout-endings';
import type { Tx } from '../../platform/database';
import type { Services } from '../../platform/services';
import { sql } from '../../platform/sql';
import { type CheckoutRecord, type Line, openCheckoutsOf, readCheckout } from './checkout-record';

export function allEnded({ lines }: CheckoutRecord, ending: CheckoutEnding): Line[] {
  return lines.map((line) => ({ ...line, ending }));
}

/** Null while any line can be had. */
export function endingOfAll(lines: Line[]): CheckoutEnding | null {
  const endings = lines.map(({ ending }) => ending);
  if (endings.includes(null)) return null;
  return endings.includes('sold') ? 'sold' : endings[0]!;
}

/** Records each line's fate, unless the checkout has moved on since it was read. Gives it as it then stands. */
export async function closeCheckout(
  services: Services,
  before: CheckoutRecord,
  changes: Pick<CheckoutRecord, 'lines'> &
    Partial<
      Pick<CheckoutRecord, 'refusal' | 'capturingAt' | 'captureId' | 'capturedCents' | 'captureFeeCents'>
    >,
  tx?: Tx,
): Promise<CheckoutRecord> {
  const ending = endingOfAll(changes.lines);
  const status = ending ? CHECKOUT_ENDINGS[ending].status : 'completed';
  const after: CheckoutRecord = { ...before, ...changes, status, ending, nextCheckAt: null };
  const closed = await services.rows(
    sql`WITH closed AS (
          UPDATE checkouts SET status = ${status}::checkout_status, ending = ${ending}::checkout_ending,
            refusal = ${after.refusal}, capturing_at = ${after.capturingAt}, capture_id = ${after.captureId},
            captured_cents = ${after.capturedCents}, capture_fee_cents = ${after.captureFeeCents}, next_check_at = NULL
          WHERE id = ${before.id}::uuid AND status::text = ${before.status} RETURNING id)
        UPDATE checkout_lines SET open_for = NULL,
          ending = (${JSON.stringify(after.lines.map((line) => line.ending))}::json ->> position)::checkout_ending
        WHERE checkout_id = (SELECT id FROM closed) RETURNING id`,
    tx,
  );
  return closed.length > 0 ? after : readCheckout(services, before.id, tx);
}

/** Gives up a checkout that has taken nothing. One that has begun to capture is left alone. */
export async function discardCheckout(
  services: Services,
  checkout: CheckoutRecord,
  tx?: Tx,
): Promise<CheckoutRecord> {
  if (checkout.status !== 'open') return checkout;
  return closeCheckout(services, checkout, { lines: allEnded(checkout, 'abandoned') }, tx);
}

/** Call it before locking the buyer: a capture locks its checkout first too. */
export async function discardCheckoutsOf(services: Services, tx: Tx, buyerId: string): Promise<void> {
  for (const checkout of await openCheckoutsOf(services, buyerId, tx))
    await discardCheckout(services, checkout, tx);
}
