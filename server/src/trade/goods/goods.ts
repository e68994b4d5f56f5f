import { CHECKOUT_ENDINGS } from '@campus-market/core/checkout-endings';
import { type ItemDetails, itemDetailsSchema } from '@campus-market/core/orders';
import { type Shopper, visibleTo, whyUnavailable } from '../../catalog/feed/visibility';
import type { Tx } from '../../platform/database';
import type { Listing, TradeMode } from '../../platform/generated/client';
import { ApiError, notFound } from '../../platform/http/errors';
import type { Services } from '../../platform/services';
import { columnOf, fewIds, raw, type Sql, sql } from '../../platform/sql';

export type Buyer = Shopper & { id: string };

/** What a listing says of its item, apart from the price. */
export interface Item {
  type: TradeMode;
  title: string;
  photos: string[];
  details: ItemDetails;
  carrying: Pick<Listing, 'floor' | 'lift' | 'helpsCarry'>;
}

export interface Availability extends Pick<Listing, 'id' | 'status' | 'priceCents' | 'revision'> {
  buyable: boolean;
}

/** A listing as one buyer finds it. */
export interface Goods extends Availability {
  sellerId: string;
  item: Item;
  agreedCents: number | null;
  /** The buyer's unfinished checkout that has it. */
  checkoutId: string | null;
}

const DETAILS = Object.keys(itemDetailsSchema.shape).map((field) => `'${field}', l.${columnOf(field)}`);

/** The `Item` of the listing aliased `l`. */
export const ITEM = sql`jsonb_build_object('type', l.mode, 'title', l.title, 'photos', l.photos,
  'carrying', jsonb_build_object('floor', l.floor, 'lift', l.lift, 'helpsCarry', l.helps_carry),
  'details', jsonb_build_object(${raw(DETAILS.join(', '))}))`;

/** Of the offer aliased `o`. Any edit but of the price ends an offer. */
export const STILL_AS_OFFERED = sql`(o.listing_revision = l.revision OR o.item = ${ITEM})`;

/** The columns of an `Availability`, from the listing aliased `l`. */
export function availabilityTo(shopper: Shopper): Sql {
  return sql`l.id, l.status, l.price_cents AS "priceCents", l.revision,
    ${visibleTo(shopper)} AND NOT (SELECT suspended FROM users WHERE id = l.seller_id) AS buyable`;
}

/** The columns of `Goods`, from the listing aliased `l`. */
export function goodsFor(buyer: Buyer, now: Date): Sql {
  return sql`${availabilityTo(buyer)}, l.seller_id AS "sellerId", ${ITEM} AS item,
    (SELECT o.cents FROM offers o WHERE o.listing_id = l.id AND o.buyer_id = ${buyer.id}::uuid
       AND o.status = 'agreed' AND o.expires_at > ${now} AND ${STILL_AS_OFFERED}) AS "agreedCents",
    (SELECT checkout_id FROM checkout_lines WHERE open_for = ${buyer.id}::uuid AND listing_id = l.id) AS "checkoutId"`;
}

/** In the order asked for. A listing of another campus does not exist. */
export async function readGoods(services: Services, buyer: Buyer, ids: string[], tx?: Tx): Promise<Goods[]> {
  const goods = await services.rows<Goods>(
    sql`SELECT ${goodsFor(buyer, services.clock.now())} FROM listings l
        WHERE l.id = ANY (${fewIds(ids)}) AND l.campus_id = ${buyer.campusId}::uuid`,
    tx,
  );
  if (goods.length < ids.length) throw notFound('listing');
  return goods.sort((one, other) => ids.indexOf(one.id) - ids.indexOf(other.id));
}

export async function readOneGoods(services: Services, buyer: Buyer, id: string, tx?: Tx): Promise<Goods> {
  return (await readGoods(services, buyer, [id], tx))[0]!;
}

/** Why this buyer can neither buy it, bag it nor make an offer, if so. */
export function refusalOf(goods: Goods, buyer: Buyer): ApiError | null {
  const why = goods.buyable ? null : whyUnavailable(goods);
  if (why === 'removed') return notFound('listing');
  if (goods.sellerId === buyer.id) return new ApiError(422, 'own_listing', 'This is your own listing.');
  if (why === 'sold') return new ApiError(409, 'item_just_sold', CHECKOUT_ENDINGS.sold.title);
  return why && new ApiError(422, why, `${CHECKOUT_ENDINGS[why].title}.`);
}
