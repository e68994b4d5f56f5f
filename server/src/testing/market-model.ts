import { addHours } from 'date-fns';
import { expect } from 'vitest';
import { givePoints } from '../rewards/testing';
import { place, read, report, walletOf } from './market';
import { approve } from './trade';

const STARTING_POINTS = 1490;
const PRICES = [100, 400, 1200, 1999, 5000];
const FAULTS = [
  { capture: 'declined' },
  { capture: 'pending' },
  { capture: 'lost_reply', refund: 'lost_reply', payout: 'lost_reply' },
  { refund: 'fail', payout: 'fail' },
  { refund: 'pending', payout: 'pending' },
  { payout: 'unclaimed' },
  { paypal: 'down' },
];
const JUMPS = [{ minutes: 2 }, { minutes: 40 }, { hours: 2 }, { hours: 2 }, { days: 3 }];

const pick = (items, die) => items[die % items.length];
const recent = (items, die) => pick(items.slice(-4), die);
const sum = (rows, field) => rows.reduce((total, row) => total + row[field], 0);

/**
 * A small campus and what its students believe, kept without the order table.
 * Each move takes two dice, checks the server's answer against that belief, and names what happened.
 */
export async function modelCampus(market) {
  const { world } = market;
  const { db } = world.services;
  const campus = await world.campus();
  const students = await Promise.all([1, 2, 3, 4].map(() => world.student(campus)));
  for (const student of students) await givePoints(world.services, student.id, STARTING_POINTS);
  const earlierCaptures = new Set((await world.ledger()).captures.map(({ id }) => id));
  const redeemed = new Map(students.map(({ id }) => [id, 0]));
  const [listings, checkouts, orders] = [[], [], []];

  function priceFor(buyer, listing) {
    const deal = listing.deals.get(buyer);
    return deal?.until > world.clock.now() ? Math.min(deal.cents, listing.priceCents) : listing.priceCents;
  }

  /** Webhooks and sweeps make orders behind the buyers' backs. */
  async function discoverOrders() {
    const where = { campusId: campus.id, id: { notIn: orders.map(({ id }) => id) } };
    for (const order of await db.order.findMany({ where, orderBy: { createdAt: 'asc' } })) {
      const [buyer, seller] = [order.buyerId, order.sellerId].map((id) =>
        students.find((student) => student.id === id),
      );
      listings.find(({ id }) => id === order.listingId).deals.clear();
      orders.push({
        ...order,
        buyer,
        seller,
        confirmed: new Set(),
        handedOff: false,
        cancelled: false,
        frozen: false,
      });
    }
  }

  async function confirm(order, side) {
    const { status } = await side.post(`/orders/${order.id}/confirm`, {});
    if (status === 200) order.confirmed.add(side);
    order.handedOff ||= order.confirmed.size === 2;
    return status;
  }

  async function cancel(order, side) {
    const { status } = await side.post(`/orders/${order.id}/cancel`);
    order.cancelled ||= status === 200;
    return status;
  }

  async function redeem(student) {
    const { status } = await student.post('/points/redeem', { points: 500 });
    expect([200, 422]).toContain(status);
    if (status === 200) redeemed.set(student.id, redeemed.get(student.id) + 500);
    return status;
  }

  async function finish({ buyer, checkout }) {
    const { status, body } = await place(buyer, checkout);
    expect([200, 201, 202, 402, 409, 412, 422, 502], JSON.stringify(body)).toContain(status);
    return status;
  }

  async function payFor(buyer, wanted, die) {
    const listingIds = wanted.map(({ id }) => id);
    const { status, body: checkout } = await buyer.post('/checkouts', {
      ...(wanted.length > 1 ? { listingIds } : { listingId: listingIds[0] }),
      useCredit: die % 5 > 0,
    });
    expect([201, 404, 409, 422, 429, 502]).toContain(status);
    if (status !== 201) return status;
    if (checkout.status === 'open') {
      expect(checkout.lines.map(({ itemCents }) => itemCents)).toEqual(
        wanted.map((listing) => priceFor(buyer, listing)),
      );
    }
    if (checkout.approveUrl) await approve(checkout, die % 7 ? 'approve' : 'decline');
    checkouts.push({ buyer, checkout });
    return status;
  }

  const customerOf = ({ seller }, die) =>
    pick(
      students.filter((student) => student !== seller),
      die,
    );
  const untouched = (order) => !order.frozen && !order.handedOff && order.confirmed.size === 0;
  const onOrder = (move) => (a, b) => {
    const order = recent(orders, a);
    return order && move(order, b % 2 ? order.buyer : order.seller, b);
  };

  const moves = {
    async list(a, b) {
      const seller = pick(students, a);
      listings.push({
        ...(await world.listing(seller, { priceCents: pick(PRICES, b) })),
        seller,
        deals: new Map(),
      });
    },
    async edit(a, b) {
      const listing = recent(listings, a);
      const { id, seller } = listing;
      const reply =
        b % 4
          ? seller.patch(`/listings/${id}`, { priceCents: pick(PRICES, b) })
          : seller.delete(`/listings/${id}`);
      const { status, body } = await reply;
      expect([200, 204, 404, 422]).toContain(status);
      if (status === 200) listing.priceCents = body.priceCents;
    },
    pay: (a, b) => payFor(customerOf(recent(listings, a), b), [recent(listings, a)], b),
    /** Three items of two sellers. Every other time, somebody else gets to the last of them first. */
    async bag(a, b) {
      for (const [turn, seller] of [a + 1, a + 2, a + 2].entries()) await moves.list(seller, b + turn);
      if ((await payFor(pick(students, a), listings.slice(-3), b)) !== 201) return undefined;
      const bag = checkouts.at(-1);
      if (b % 2 && (await payFor(pick(students, a + 3), listings.slice(-1), 1)) === 201)
        await finish(checkouts.at(-1));
      await finish(bag);
      return (await read(bag.buyer, `/checkouts/${bag.checkout.id}`)).orderIds.length;
    },
    async haggle(a, b) {
      await moves.list(a, 1 + (b % 4));
      const listing = listings.at(-1);
      const buyer = customerOf(listing, b);
      const offered = Math.ceil(listing.priceCents * 0.6);
      const { body: offer } = await buyer.post('/offers', { listingId: listing.id, cents: offered });
      const [accepter, cents] = a % 2 ? [buyer, offered + 33] : [listing.seller, offered];
      if (accepter === buyer) await listing.seller.post(`/offers/${offer.id}/counter`, { cents });
      const { body: deal } = await accepter.post(`/offers/${offer.id}/accept`, { cents });
      if (deal.status !== 'agreed') return undefined;
      listing.deals.set(buyer, { cents, until: addHours(world.clock.now(), 24) });
      return b % 3 ? payFor(buyer, [listing], b) : 'agreed';
    },
    async buy(a, b) {
      await moves.list(a, b);
      return (await moves.pay(Math.min(listings.length, 4) - 1, a + b)) === 201
        ? finish(checkouts.at(-1))
        : undefined;
    },
    async rush(a) {
      await Promise.all([
        ...checkouts.slice(-3).map(finish),
        redeem(pick(students, a)),
        redeem(pick(students, a)),
      ]);
    },
    redeem: (a) => redeem(pick(students, a)),
    confirm: onOrder(async (order, side) => {
      const allowed = !order.cancelled && (order.handedOff || order.confirmed.has(side) || !order.frozen);
      expect(await confirm(order, side)).toBe(allowed ? 200 : 422);
      return allowed;
    }),
    meet: async (a) => (await moves.confirm(a, 0)) && moves.confirm(a, 1),
    cancel: onOrder(async (order, side) => {
      const allowed = order.cancelled || untouched(order);
      expect(await cancel(order, side)).toBe(allowed ? 200 : 422);
      return allowed;
    }),
    quarrel: onOrder(async (order) => {
      const contested = !order.cancelled && untouched(order);
      const statuses = await Promise.all([cancel(order, order.buyer), confirm(order, order.seller)]);
      if (contested) expect(statuses.sort()).toEqual([200, 422]);
    }),
    dispute: onOrder(async (order) => {
      const { status } = await report(order.buyer, order, 'not_as_described');
      if (order.cancelled || !order.handedOff) expect(status).toBe(order.cancelled ? 422 : 201);
      order.frozen ||= status === 201;
      return status;
    }),
    async decide(a, b) {
      const order = pick(
        orders.filter(({ frozen }) => frozen),
        a,
      );
      if (!order) return undefined;
      const resolution = pick(['refund', 'release', 'resume'], b);
      const error = await market.decide(order, resolution).catch((refusal) => refusal);
      if (error) {
        expect([error.code, resolution, order.handedOff]).toEqual(['payout_in_flight', 'refund', true]);
        return 'waits';
      }
      order.frozen = false;
      order.cancelled = resolution === 'refund';
      order.handedOff ||= resolution === 'release';
      return resolution;
    },
    fault: (a) => world.faults(pick(FAULTS, a)).then(() => 'set'),
    calm: () => world.faults({}).then(() => 'set'),
    wait: (a) => market.later(pick(JUMPS, a)),
  };

  async function settleDown() {
    await world.faults({});
    while (orders.some(({ frozen }) => frozen)) await moves.decide(0, 2);
    for (let round = 0; round < 4; round++) {
      for (const { paypalEmail } of students) await market.control('/claims', { receiver: paypalEmail });
      await market.later({ hours: 2 });
    }
    await discoverOrders();
  }

  /** Lets everything finish, then holds PayPal's ledger and every wallet against the students' beliefs. */
  async function expectEveryCentAccountedFor() {
    await settleDown();
    const ledger = await world.ledger();
    const stored = new Map(
      (await db.order.findMany({ where: { campusId: campus.id } })).map((row) => [row.id, row]),
    );
    const standing = orders.filter(({ cancelled }) => !cancelled);
    const completed = standing.filter(({ handedOff }) => handedOff);
    const paidThenRefunded = orders.filter(({ id, cancelled }) => cancelled && stored.get(id).completedAt);

    for (const { id, cents } of ledger.captures.filter((capture) => !earlierCaptures.has(capture.id))) {
      const kept =
        cents -
        sum(
          ledger.refunds.filter(({ captureId }) => captureId === id),
          'cents',
        );
      expect(kept).toBe(
        sum(
          standing.filter(({ paymentRef }) => paymentRef === id),
          'chargedCents',
        ),
      );
    }
    for (const { paymentRef: id, chargedCents: cents } of standing) {
      if (cents > 0) expect(ledger.captures.map((capture) => capture.id)).toContain(id);
    }
    for (const { id } of completed) expect(stored.get(id).status).toBe('completed');
    for (const student of students) {
      const sold = [...completed, ...paidThenRefunded].filter(({ seller }) => seller === student);
      const received = ledger.payouts.filter(({ receiver }) => receiver === student.paypalEmail);
      expect(received.map(({ cents }) => cents).sort()).toEqual(
        sold.map(({ payoutCents }) => payoutCents).sort(),
      );

      const trades = completed.filter(({ buyer, seller }) => buyer === student || seller === student);
      expect(await walletOf(student)).toMatchObject({
        pointsBalance: STARTING_POINTS + 10 * trades.length - redeemed.get(student.id),
        creditCents:
          redeemed.get(student.id) -
          sum(
            standing.filter(({ buyer }) => buyer === student),
            'creditAppliedCents',
          ),
      });
    }
  }

  async function play(move, a, b) {
    await discoverOrders();
    return `${move} ${await moves[move](a, b)}`;
  }

  await Promise.all([redeem(students[0]), redeem(students[1]), moves.list(0, 2)]);
  return { play, expectEveryCentAccountedFor };
}
