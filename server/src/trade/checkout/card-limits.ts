import { formatCents } from '@campus-market/core/money';
import { campusDate, formatDueDate } from '@campus-market/core/rentals';
import { liftedLimits, LIMIT_DAYS } from '../../access/limit-lifts';
import type { Tx } from '../../platform/database';
import { daysAfter } from '../../platform/dates';
import type { LimitKind } from '../../platform/generated/client';
import { ApiError } from '../../platform/http/errors';
import type { Services } from '../../platform/services';
import { fewIds, type Sql, sql } from '../../platform/sql';

export interface Purchase {
  buyerId: string;
  sellerIds: string[];
  chargedCents: number;
  /** The checkout that is about to be charged, which must not count against itself. */
  checkoutId?: string;
}

interface Cancel {
  checkoutId: string;
  at: string;
  /** Of the buyer's own purchase, by the buyer. */
  own: boolean;
  /** The other side, if they are one of this purchase's sellers. */
  seller: string | null;
}

interface Buyer {
  /** With the deleted accounts that had this student's addresses. */
  ids: string[];
  suspended: boolean;
  campusActive: boolean;
  timeZone: string;
  hasChargeback: boolean;
  payments: number;
  paidCents: number;
  /** Latest first. */
  cancels: Cancel[] | null;
}

interface Pause {
  kind: LimitKind;
  why: string;
  /** The payment or cancel that has to leave the window. */
  since: Date;
}

function cardPayments(buyerIds: Sql, { checkoutId }: Purchase, since: Date): Sql {
  return sql`checkouts WHERE buyer_id = ANY (${buyerIds}) AND capturing_at > ${since} AND charged_cents > 0
    AND (status = 'capturing' OR captured_cents IS NOT NULL) AND id IS DISTINCT FROM ${checkoutId ?? null}::uuid`;
}

function buyerStatement(purchase: Purchase, since: Date): Sql {
  const ids = sql`u.id || u.earlier_ids`;
  return sql`
    SELECT (${ids})::text[] AS ids, u.suspended, c.status = 'active' AS "campusActive", c.time_zone AS "timeZone", paid.*,
      EXISTS (SELECT FROM chargebacks WHERE buyer_id = ANY (${ids}) AND closed_at IS NULL) AS "hasChargeback",
      (SELECT json_agg(json_build_object(
          'checkoutId', o.checkout_id, 'at', o.cancelled_at,
          'own', o.cancelled_by_id = o.buyer_id AND NOT o.cancel_excused AND o.buyer_id = ANY (${ids}),
          'seller', (SELECT min(s.username) FROM users s WHERE s.id = ANY (${fewIds(purchase.sellerIds)})
                       AND s.id || s.earlier_ids && ARRAY[o.buyer_id, o.seller_id])
        ) ORDER BY o.cancelled_at DESC)
        FROM orders o WHERE (o.buyer_id = ANY (${ids}) OR o.seller_id = ANY (${ids}))
          AND o.status = 'cancelled' AND o.cancelled_at > ${since} AND o.cancelled_by_id IS NOT NULL) AS cancels
    FROM users u JOIN campuses c ON c.id = u.campus_id,
      LATERAL (SELECT count(*)::int AS payments, coalesce(sum(charged_cents), 0)::float8 AS "paidCents"
               FROM ${cardPayments(ids, purchase, since)}) paid
    WHERE u.id = ${purchase.buyerId}::uuid`;
}

/** PayPal keeps its fee on a refund, so each cancel costs the platform money. Giving up a whole bag is one. */
function cancelPauses(cancels: Cancel[], most: number): Pause[] {
  const pause = (counted: Cancel[], why: string): Pause[] =>
    counted
      .filter(({ checkoutId }, at) => counted.findIndex((other) => other.checkoutId === checkoutId) === at)
      .slice(most - 1, most)
      .map(({ at }) => ({ kind: 'cancels', why, since: new Date(at) }));
  const sellers = new Set(cancels.flatMap(({ seller }) => seller ?? []));
  return [
    ...pause(
      cancels.filter(({ own }) => own),
      `You cancelled ${most} orders`,
    ),
    ...[...sellers].flatMap((name) =>
      pause(
        cancels.filter(({ seller }) => seller === name),
        `${most} orders between you and ${name} were cancelled`,
      ),
    ),
  ];
}

async function paymentPauses(
  { rows, settings: { limits }, clock }: Services,
  buyer: Buyer,
  purchase: Purchase,
  tx?: Tx,
): Promise<Pause[]> {
  const tooMany = buyer.payments >= limits.cardPayments;
  if (!tooMany && buyer.paidCents + purchase.chargedCents <= limits.cardCents) return [];

  const counted = cardPayments(sql`${buyer.ids}::uuid[]`, purchase, daysAfter(clock.now(), -LIMIT_DAYS));
  const payments = await rows<{ at: Date; cents: number }>(
    sql`SELECT capturing_at AS at, charged_cents AS cents FROM ${counted} ORDER BY capturing_at DESC`,
    tx,
  );
  let total = purchase.chargedCents;
  const inTheWay = payments.find(
    ({ cents }, newer) => (total += cents) > limits.cardCents || newer + 1 >= limits.cardPayments,
  );
  const why = tooMany
    ? `You made ${limits.cardPayments} card payments`
    : `This would take your card payments past ${formatCents(limits.cardCents)}`;
  return inTheWay ? [{ kind: 'card_payments', why, since: inTheWay.at }] : [];
}

async function limitRefusal(
  services: Services,
  buyer: Buyer,
  purchase: Purchase,
  tx?: Tx,
): Promise<ApiError | null> {
  const { limits } = services.settings;
  const neverFits = purchase.chargedCents > limits.cardCents;
  const pauses = [
    ...cancelPauses(buyer.cancels ?? [], limits.cancels),
    ...(await paymentPauses(services, buyer, purchase, tx)),
  ];
  if (pauses.length === 0 && !neverFits) return null;

  const lifts = await liftedLimits(tx ?? services.db, purchase.buyerId);
  if (neverFits && !lifts.includes('card_payments')) {
    const message = `Card payments are limited to ${formatCents(limits.cardCents)} in ${LIMIT_DAYS} days. Buy fewer things at once.`;
    return new ApiError(429, 'over_card_limit', message);
  }
  const [longest] = pauses
    .filter(({ kind }) => !lifts.includes(kind))
    .sort((one, other) => other.since.getTime() - one.since.getTime());
  if (!longest) return null;
  const until = daysAfter(longest.since, LIMIT_DAYS);
  const day = formatDueDate(campusDate(buyer.timeZone, until));
  const message = `${longest.why} in ${LIMIT_DAYS} days, so paying for this by card is paused until ${day}.`;
  return new ApiError(429, 'card_checkouts_paused', message, { until: until.toISOString() });
}

/**
 * Why this buyer may not pay now, if so: one statement, unless a limit is reached.
 * Ask when a checkout opens, and again with the buyer's row locked, just before the money is taken.
 */
export async function paymentRefusal(
  services: Services,
  purchase: Purchase,
  tx?: Tx,
): Promise<ApiError | null> {
  const since = daysAfter(services.clock.now(), -LIMIT_DAYS);
  const [buyer] = (await services.rows<Buyer>(buyerStatement(purchase, since), tx)) as [Buyer];
  if (!buyer.campusActive) return new ApiError(422, 'campus_not_live', "Your campus isn't live any more.");
  if (buyer.suspended) return new ApiError(422, 'account_suspended', 'Your account is suspended.');
  if (purchase.chargedCents === 0) return null;
  if (buyer.hasChargeback) {
    const message =
      'An earlier payment of yours is disputed with PayPal. You can pay by card again once it is decided.';
    return new ApiError(422, 'chargeback_open', message);
  }
  return limitRefusal(services, buyer, purchase, tx);
}
