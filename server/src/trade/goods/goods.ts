import { CHECKOUT_ENDINGS } from '@campus-market/core/checkout-endings';
import { type ItemDetails, itemDetailsSchema } from '@campus-market/core/orders';
import { type Shopper, visibleTo, whyUnavailable } from '../../catalog/feed/visibility';
import type { Tx } from '../../platform/database';
import type { Listing, TradeMode } from '../../platform/generated/client';
import { ApiError, notFound } from '../../platform/http/errors';
import type { Services } from '../../platform/services';
import { raw, type Sql, sql } from '../../platform/sql';

export type Buyer = Shopper & { id: string };

/** What a listing says of its item, apart from the price. */
export interface Item {
  type: TradeMode;
  title: string;
  photos: string[];
  details: ItemDetails;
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

const DETAILS = Object.keys(itemDetailsSchema.shape).map(
  (field) => `'${field}', l.${field.replace(/[A-Z]/g, '_$&').toLowerCase()}`,
);

/** The `Item` of the listing aliased `l`. */
export const ITEM = sql`jsonb_build_object('type', l.mode, 'title', l.title, 'photos', l.photos,
  'details', jsonb_build_object(${raw(DETAILS.join(', '))}))`;

/** The columns of an `Availability`, from the listing aliased `l`. */
export function availabilityTo(shopper: Shopper): Sql {
  return sql`l.id, l.status, l.price_cents AS "priceCents", l.revision,
    ${visibleTo(shopper)} AND NOT (SELECT suspended FROM users WHERE id = l.seller_id) AS buyable`;
}

/** The columns of `Goods`, from the listing aliased `l`. */
export function goodsFor(buyer: Buyer): Sql {
  return sql`${availabilityTo(buyer)}, l.seller_id AS "sellerId", ${ITEM} AS item, NULL::int AS "agreedCents",
    (SELECT checkout_id FROM checkout_lines WHERE open_for = ${buyer.id}::uuid AND listing_id = l.id) AS "checkoutId"`;
}

/** In the order asked for. A listing of another campus does not exist. */
export async function readGoods(services: Services, buyer: Buyer, ids: string[], tx?: Tx): Promise<Goods[]> {
  const goods = await services.rows<Goods>(
    sql`SELECT ${goodsFor(buyer)} FROM listings l
        WHERE l.id = ANY (ARRAY(SELECT unnest(${ids}::uuid[]))) AND l.campus_id = ${buyer.campusId}::uuid`,
    tx,
  );
  if (goods.length < ids.length) throw notFound('listing');
  return goods.sort((one, other) => ids.indexOf(one.id) - ids.indexOf(other.id));
}

/** Why this buyer can neither buy it, bag it nor make an offer, if so. */
export function refusalOf(goods: Goods, buyer: Buyer): ApiError | null {
  const why = goods.buyable ? null : whyUnavailable(goods);
  if (why === 'removed') return notFound('listing');
  if (goods.sellerId === buyer.id) return new ApiError(422, 'own_listing', 'This is your own listing.');
  if (why === 'sold') return new ApiError(409, 'item_just_sold', CHECKOUT_ENDINGS.sold.title);
  return why && new ApiError(422, why, `${CHECKOUT_ENDINGS[why].title}.`);
}
