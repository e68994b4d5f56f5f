import type { Received } from '@campus-market/core/api/types';
import { priceChanged } from '@campus-market/core/checkout-endings';
import { formatCents, type OrderAmounts } from '@campus-market/core/money';
import { priceLines, priceToPay, totalsOf } from '@campus-market/core/purchase';
import { formatDueDate } from '@campus-market/core/rentals';
import { v7 as uuid } from 'uuid';
import { ApiError } from '../../platform/http/errors';
import type { Services } from '../../platform/services';
import { type Buyer, type Goods, type Item, refusalOf } from '../goods/goods';
import { HOLDING_LISTING } from '../orders/listing-claim';
import type { Line } from './checkout-record';
import { termOn } from './obstacles';

export type CheckoutRequest = Received<'POST /checkouts', 'body'>;
export type QuotedLine = Line & Item & OrderAmounts;

/** In a bag, the refusal names the item. For a buyer who already has it, it names their order. */
export async function assertBuyable({ db }: Services, buyer: Buyer, all: Goods[]): Promise<void> {
  for (const goods of all) {
    const refusal = refusalOf(goods, buyer);
    if (!refusal) continue;
    if (all.length > 1) refusal.extra.fields = { listingIds: `${goods.item.title}: ${refusal.message}` };
    if (refusal.code === 'item_just_sold') {
      const where = { listingId: goods.id, buyerId: buyer.id, ...HOLDING_LISTING };
      refusal.extra.orderId = (await db.order.findFirst({ where, select: { id: true } }))?.id;
    }
    throw refusal;
  }
}

async function dueDateOn(services: Services, campusId: string): Promise<string> {
  const { ended, name, dueDate } = await termOn(services, campusId);
  if (ended)
    throw new ApiError(422, 'term_ended', `${name} has ended. Rentals open again with the next term.`);
  return dueDate;
}

function differenceFromScreen(shown: CheckoutRequest, lines: Line[]): string | undefined {
  const { itemCents, chargedCents } = totalsOf(lines);
  const { expectedItemCents = itemCents, expectedChargedCents = chargedCents, expectedDueDate } = shown;
  const edited = lines.find(
    ({ listingId, listingRevision }) =>
      (shown.expectedRevisions?.[listingId] ?? listingRevision) !== listingRevision,
  );
  const dueDate = lines.find(({ rentalDueDate }) => rentalDueDate)?.rentalDueDate;

  if (expectedItemCents !== itemCents) return priceChanged(expectedItemCents, itemCents);
  if (edited) return `The seller edited ${edited.title}`;
  if (expectedDueDate && dueDate && dueDate !== expectedDueDate)
    return `The due date is now ${formatDueDate(dueDate)}`;
  if (expectedChargedCents === chargedCents) return undefined;
  return `Your credit changed, so the amount to charge is now ${formatCents(chargedCents)}`;
}

/** Prices the goods, and refuses unless that is what the buyer's screen showed. */
export async function quote(
  services: Services,
  buyer: Buyer,
  all: Goods[],
  request: CheckoutRequest,
): Promise<QuotedLine[]> {
  const wallet = request.useCredit
    ? await services.db.user.findUniqueOrThrow({ where: { id: buyer.id }, select: { creditCents: true } })
    : undefined;
  const dueDate = all.some(({ item }) => item.type === 'rent')
    ? await dueDateOn(services, buyer.campusId)
    : null;
  const amounts = priceLines(
    all.map(({ priceCents, agreedCents }) => priceToPay(priceCents, agreedCents)),
    { creditCents: wallet?.creditCents, paypalFeeCents: services.settings.paypalPayoutFeeCents },
  );
  const lines = all.map(
    ({ id, sellerId, revision, status, priceCents, agreedCents, item }, position): QuotedLine => ({
      ...item,
      ...amounts[position]!,
      // Made in turn, these sort a checkout's orders as its lines were.
      id: uuid(),
      listingId: id,
      sellerId,
      listingRevision: revision,
      agreedCents,
      rentalDueDate: item.type === 'rent' ? dueDate : null,
      ending: null,
      listing: { status, priceCents },
    }),
  );

  const difference = differenceFromScreen(request, lines);
  const { itemCents, chargedCents } = totalsOf(lines);
  if (difference) throw new ApiError(412, 'checkout_changed', difference, { itemCents, chargedCents });
  return lines;
}
