import { type Bag, BAG_IS_FULL, type BagItem, type Terms } from '@campus-market/core/bag';
import { MAX_LINES, priceToPay } from '@campus-market/core/purchase';
import { addMilliseconds } from 'date-fns';
import { PICKUP_JSON } from '../../access/pickup';
import { whyUnavailable } from '../../catalog/feed/visibility';
import { photoOf } from '../../catalog/photos/photo-urls';
import { emit } from '../../notices/emit';
import { lockRow, type Tx } from '../../platform/database';
import { ApiError } from '../../platform/http/errors';
import type { Services } from '../../platform/services';
import { sql } from '../../platform/sql';
import { type Buyer, type Goods, goodsFor, readGoods, refusalOf } from '../goods/goods';

type BagRow = Goods & Pick<BagItem, 'seen' | 'sellerUsername' | 'pickup' | 'detail'>;

function termsOf({
  item: { type, title, photos, details, carrying },
  revision,
  priceCents,
  agreedCents,
}: Goods): Terms {
  const { coverThumbhash: _placeholder, ...described } = details;
  return {
    ...described,
    ...carrying,
    revision,
    type,
    title,
    photos: photos.map((id) => photoOf(id)),
    cents: priceToPay(priceCents, agreedCents),
  };
}

/** What can no longer be bought is shown only as it was. */
function itemView(row: BagRow): BagItem {
  const { seen, pickup, detail } = row;
  const item = { listingId: row.id, sellerUsername: row.sellerUsername, seen };
  return row.buyable
    ? { ...item, gone: null, pickup, detail, listedCents: row.priceCents, now: termsOf(row) }
    : { ...item, gone: whyUnavailable(row), pickup: null, detail: null, listedCents: seen.cents, now: seen };
}

export async function readBag({ rows, clock }: Services, buyer: Buyer, tx?: Tx): Promise<Bag> {
  const items = await rows<BagRow>(
    sql`SELECT ${goodsFor(buyer, clock.now())}, b.seen, l.card_detail AS detail,
          u.username AS "sellerUsername", ${PICKUP_JSON} AS pickup
        FROM bag_items b JOIN listings l ON l.id = b.listing_id JOIN users u ON u.id = l.seller_id
        WHERE b.user_id = ${buyer.id}::uuid ORDER BY b.created_at, l.id`,
    tx,
  );
  return { items: items.map(itemView) };
}

export async function takeOutOfBag(
  services: Services,
  tx: Tx,
  userId: string,
  listingIds?: string[],
): Promise<void> {
  const { count } = await tx.bagItem.deleteMany({
    where: { userId, listingId: listingIds && { in: listingIds } },
  });
  if (count > 0) await emit(services, tx, { type: 'bag', students: [userId] });
}

/** Adds all or none. What is already there keeps the terms on which it went in. */
export function addToBag(services: Services, buyer: Buyer, listingIds: string[]): Promise<Bag> {
  const userId = buyer.id;
  return services.db.$transaction(async (tx) => {
    await lockRow(tx, 'users', userId);
    const inBag = await tx.bagItem.findMany({ where: { userId }, select: { listingId: true } });
    const fresh = [...new Set(listingIds)].filter((id) => !inBag.some(({ listingId }) => listingId === id));
    if (inBag.length + fresh.length > MAX_LINES) throw new ApiError(422, 'bag_full', BAG_IS_FULL);

    const data = (await readGoods(services, buyer, fresh, tx)).map((goods, turn) => {
      const refusal = refusalOf(goods, buyer);
      if (refusal) throw refusal;
      return {
        userId,
        listingId: goods.id,
        seen: termsOf(goods),
        createdAt: addMilliseconds(services.clock.now(), turn),
      };
    });
    await tx.bagItem.createMany({ data });
    await emit(services, tx, { type: 'bag', students: [userId] });
    return readBag(services, buyer, tx);
  });
}
