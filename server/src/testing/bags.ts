import { place, read, useMarket, walletOf } from './market';
import { approvedBag, giveCredit } from './trade';

export async function ordersOf(buyer, checkout) {
  const { orderIds } = await read(buyer, `/checkouts/${checkout.id}`);
  return Promise.all(orderIds.map((id) => read(buyer, `/orders/${id}`)));
}

/** A market in which to pay for several items at once. */
export function useBags() {
  const market = useMarket();

  /** A $12 and a $20 item of one seller, and a $30 one of another. */
  async function shop({ creditCents = 0 } = {}) {
    const { world } = market;
    const stall = await market.stall({ title: 'Lamp', priceCents: 1200 });
    const [other, rival] = [await world.student(stall.campus), await world.student(stall.campus)];
    const listings = [
      stall.listing,
      await world.listing(other, { title: 'Chair', priceCents: 3000 }),
      await world.listing(stall.seller, { title: 'Shelf', priceCents: 2000 }),
    ];
    if (creditCents) await giveCredit(world, stall.buyer, creditCents);
    return {
      ...stall,
      other,
      rival,
      listings,
      credit: async () => (await walletOf(stall.buyer)).creditCents,
    };
  }

  async function boughtBag(options) {
    const scene = await shop(options);
    const checkout = await approvedBag(scene.buyer, scene.listings);
    const placed = await place(scene.buyer, checkout);
    return { ...scene, placed, orders: await ordersOf(scene.buyer, checkout) };
  }

  async function hearFromPayPal() {
    await market.world.drainJobs();
    await market.world.sandbox.flushWebhooks();
    await market.world.drainJobs();
  }

  const listenToPayPal = () => market.world.sandbox.setWebhookUrl(`${market.world.url}/paypal/webhook`);

  return { market, shop, boughtBag, hearFromPayPal, listenToPayPal };
}
