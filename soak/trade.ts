import { randomUUID } from 'node:crypto';
import { buy, haggle, list, type Manner, type Sale } from './buying';
import type { Client } from './client';
import type { Deployment } from './deployment';
import {
  bothConfirm,
  cancel,
  cancelled,
  completed,
  type Ended,
  handOff,
  handOffByCode,
  raceCancelAndConfirm,
} from './endings';
import type { Story, TradePlan } from './plan';
import type { Buyer, Student } from './students';

export interface Cast {
  buyer: Buyer;
  rival: Buyer;
  sellers: Student[];
}

export interface Traded {
  orders: Ended[];
  messageIds: string[];
  /** A case at PayPal, which is decided once the trading is over. */
  openCase?: { id: string; winner: 'buyer' | 'seller' };
}

const MANNERS: Partial<Record<Story, Manner>> = {
  declined_first: { declinedFirst: true },
  app_closed: { closesApp: true, cardOnly: true },
  refunded_outside: { cardOnly: true },
  chargeback_lost: { cardOnly: true },
  chargeback_won: { cardOnly: true },
};

const DISCOUNT_CENTS = 50;

async function sell(
  client: Client,
  { buyer, rival, sellers }: Cast,
  { story, prices }: TradePlan,
): Promise<Sale[]> {
  const items = await Promise.all(
    prices.map((cents, at) => list(client, sellers[at % sellers.length]!, cents)),
  );
  const agreedCents = prices[0]! - DISCOUNT_CENTS;
  if (story === 'offer') await haggle(client, buyer, items[0]!, agreedCents);

  const purchases = [buy(client, buyer, items, MANNERS[story])];
  if (story === 'two_buyers' || story === 'bag') purchases.push(buy(client, rival, items.slice(0, 1)));
  const sales = (await Promise.all(purchases)).flat();
  for (const { listingId } of items) {
    const times = sales.filter(({ order }) => order.listingId === listingId).length;
    if (times !== 1) throw new Error(`Listing ${listingId} was sold ${times} times`);
  }
  const { id, itemCents } = sales[0]!.order;
  if (story === 'offer' && itemCents !== agreedCents)
    throw new Error(`Order ${id} is not at the agreed price`);
  return sales;
}

async function finish(
  client: Client,
  { control }: Deployment,
  story: Story,
  sales: Sale[],
): Promise<Omit<Traded, 'messageIds'>> {
  const captureId = sales[0]!.order.paymentRef;
  const each = async (end: (client: Client, sale: Sale) => Promise<Ended>): Promise<{ orders: Ended[] }> => ({
    orders: await Promise.all(sales.map((sale) => end(client, sale))),
  });
  // The students carry on as if nothing had happened, as they would when the webhook is lost.
  const tryToHandOff = (): Promise<boolean[]> => Promise.all(sales.map((sale) => bothConfirm(client, sale)));

  switch (story) {
    case 'cancelled':
      return each(cancel);
    case 'cancel_races_confirm':
      return each(raceCancelAndConfirm);
    case 'handoff_code':
      return each(handOffByCode);
    case 'bag':
      return each((_, sale) => (sale === sales[1] ? cancel : handOff)(client, sale));
    case 'refunded_outside':
      await control('POST', '/outside-refunds', { captureId });
      await tryToHandOff();
      return { orders: sales.map(cancelled) };
    case 'chargeback_lost':
    case 'chargeback_won': {
      const { dispute_id: id } = await control<{ dispute_id: string }>('POST', '/chargebacks', { captureId });
      await tryToHandOff();
      const won = story === 'chargeback_won';
      return {
        orders: sales.map(won ? completed : cancelled),
        openCase: { id, winner: won ? 'seller' : 'buyer' },
      };
    }
    default:
      return each(handOff);
  }
}

/** One trade from listing to its end, with a chat message each way. */
export async function trade(
  client: Client,
  deployment: Deployment,
  cast: Cast,
  plan: TradePlan,
): Promise<Traded> {
  const sales = await sell(client, cast, plan);
  const { order, buyer, seller } = sales[0]!;
  const messageIds = [
    await client.say(buyer.token, order.id, 'Library steps at noon?', randomUUID()),
    await client.say(seller.token, order.id, 'See you there.', randomUUID()),
  ];
  return { messageIds, ...(await finish(client, deployment, plan.story, sales)) };
}
