import { orderSchema } from '@campus-market/core/orders';
import { addDays, addHours } from 'date-fns';
import { describe, expect, test } from 'vitest';
import { calendarDate } from '../../platform/dates';
import {
  approvedCheckout,
  noticesOf,
  place,
  read,
  refusal,
  report,
  useMarket,
  walletOf,
} from '../../testing/market';
import { buy, giveCredit, handOff } from '../../testing/trade';

const market = useMarket();
const BOOK = { category: 'books', mode: 'rent', title: 'Calculus', priceCents: 3000, edition: '8th' };
const texts = (order) => order.timeline.map(({ text }) => text);

describe('hand-off', () => {
  test('acceptance 7: one confirmation keeps a $50 sale paid; both pay $45.75 and 10 points each', async () => {
    const { buyer, seller, path, moved, listingStatus } = await market.sale();
    expect((await read(seller, '/orders/earnings')).pendingCents).toBe(4575);
    expect((await seller.post(`${path}/confirm`, {})).body).toMatchObject({
      status: 'paid',
      actions: ['enter_code', 'arrange_meetup'],
    });
    await market.world.runDueWork();
    expect(await read(buyer, path)).toMatchObject({ status: 'paid', nextStep: 'confirm', needsMe: true });
    expect((await moved()).payouts).toEqual([]);

    expect((await buyer.post(`${path}/confirm`, {})).body.status).toBe('handed_off');
    await market.world.drainJobs();
    await Promise.all([buyer, seller].map((side) => side.post(`${path}/confirm`, {})));
    await market.world.runDueWork();

    const done = orderSchema.parse(await read(seller, path));
    expect(done).toMatchObject({
      status: 'completed',
      platformFeeCents: 400,
      paypalFeeCents: 25,
      payoutCents: 4575,
    });
    expect(done).toMatchObject({
      payoutRef: expect.any(String),
      payout: { status: 'paid', receiver: seller.paypalEmail },
    });
    expect(texts(done)).toEqual([
      `${buyer.username} paid $50.00`,
      'You confirmed drop-off',
      `${buyer.username} confirmed pick-up`,
      'Handed off',
      '$45.75 paid to your PayPal',
    ]);
    expect([(await moved()).payouts, await listingStatus()]).toEqual([[4575], 'sold']);
    expect([(await walletOf(buyer)).pointsBalance, (await walletOf(seller)).pointsBalance]).toEqual([10, 10]);
    expect(await read(seller, '/orders/earnings')).toEqual({
      paidOutCents: 4575,
      pendingCents: 0,
      paidOrders: 1,
    });
    expect((await market.world.mail(seller.email)).map(({ subject }) => subject)).toEqual([
      'You were paid $45.75: Oak desk',
      'Sold: Oak desk',
    ]);
    expect(JSON.stringify(await read(buyer, path))).not.toContain('@');
  });

  test("the buyer's code confirms both sides, and is never shown to the seller", async () => {
    const { buyer, seller, order, path } = await market.sale();
    const code = order.handoffCode;
    const seen = [
      await seller.post(`${path}/confirm`, {}),
      await seller.get('/orders'),
      await seller.get('/notices'),
    ];
    expect(JSON.stringify(seen)).not.toContain(`"${code}"`);
    expect(refusal(await buyer.post(`${path}/confirm`, { code }))).toEqual([422, 'not_allowed']);
    expect((await seller.post(`${path}/confirm`, { code: '12' })).status).toBe(422);

    const { body } = await seller.post(`${path}/confirm`, { code: ` ${code.slice(0, 3)} ${code.slice(3)}` });
    expect(body).toMatchObject({
      status: 'handed_off',
      buyerPickedAt: expect.any(String),
      codeAttemptsLeft: 5,
    });
    expect((await seller.post(`${path}/confirm`, { code })).status).toBe(200);
    expect((await read(buyer, path)).handoffCode).toBeNull();
  });

  test('five wrong codes, even sent at once, lock the code and leave the buttons', async () => {
    const { buyer, seller, order, path } = await market.sale();
    const code = order.handoffCode === '000000' ? '000001' : '000000';
    const replies = await Promise.all(
      Array.from({ length: 7 }, () => seller.post(`${path}/confirm`, { code })),
    );
    expect(replies.map(({ body }) => body.error.code).sort()).toEqual([
      ...Array(2).fill('code_locked'),
      ...Array(5).fill('wrong_code'),
    ]);
    expect(refusal(await seller.post(`${path}/confirm`, { code: order.handoffCode }))).toEqual([
      422,
      'code_locked',
    ]);
    expect(await read(buyer, path)).toMatchObject({ sellerDroppedAt: null, handoffCode: null });
    expect((await handOff(market.world, order, buyer, seller)).status).toBe('completed');
  });

  test('nobody else can see or touch an order', async () => {
    const { campus, path } = await market.sale();
    const stranger = await market.world.student(campus);
    const replies = await Promise.all([
      stranger.get(path),
      stranger.get(`${path}/meetup.ics`),
      stranger.post(`${path}/confirm`, {}),
      stranger.post(`${path}/cancel`),
      stranger.post(`${path}/return`, { relist: true }),
      stranger.put(`${path}/meetup`, { place: 'Quad', startsAt: addHours(market.world.clock.now(), 2) }),
      stranger.post(`${path}/meetup/accept`, { revision: 1 }),
    ]);
    expect(replies.map(({ status }) => status)).toEqual(Array(7).fill(404));
  });

  test('day 14 reminds once, day 21 calls the admin, and confirming then closes the review', async () => {
    const { buyer, seller, order, path, moved } = await market.sale();
    await seller.post(`${path}/confirm`, {});
    await market.later({ days: 13 });
    expect(await noticesOf(buyer, 'reminder')).toHaveLength(0);
    await market.later({ days: 1, hours: 2 });
    await market.later({ days: 6 });
    expect([(await noticesOf(buyer, 'reminder')).length, (await read(buyer, path)).status]).toEqual([
      1,
      'paid',
    ]);
    await market.later({ days: 1 });
    expect(await read(buyer, path)).toMatchObject({
      status: 'disputed',
      dispute: { reason: 'no_handoff' },
      nextStep: 'confirm',
    });
    expect([(await moved()).payouts, (await market.alertsAbout(order.id)).length]).toEqual([[], 1]);
    expect(await handOff(market.world, order, buyer, seller)).toMatchObject({
      status: 'completed',
      dispute: { closedAt: expect.any(String), resolution: null },
    });
  });
});

describe('cancelling', () => {
  test('acceptance 11: a cancel refunds the card, restores the credit and relists the item', async () => {
    const { buyer, seller, listing, moved } = await market.stall({ priceCents: 1200 });
    await giveCredit(market.world, buyer, 500);
    const path = `/orders/${(await buy(buyer, listing, { useCredit: true })).id}`;
    const replies = await Promise.all([buyer.post(`${path}/cancel`), buyer.post(`${path}/cancel`)]);
    expect(replies.map(({ body }) => body.status)).toEqual(['cancelled', 'cancelled']);
    await market.world.drainJobs();

    expect(await moved()).toEqual({ captures: [700], refunds: [700], payouts: [] });
    expect(await read(buyer, `/listings/${listing.id}`)).toMatchObject({
      status: 'active',
      createdAt: listing.createdAt,
    });
    expect(await walletOf(buyer)).toMatchObject({ creditCents: 500, pointsBalance: 0 });
    expect(texts(await read(buyer, path))).toEqual([
      'You paid $12.00',
      'You cancelled the order',
      '$7.00 refunded to your card',
    ]);
    expect(await noticesOf(seller, 'cancelled')).toHaveLength(1);
    expect(refusal(await seller.post(`${path}/confirm`, {}))).toEqual([422, 'not_allowed']);
  });

  test.each(['buyer', 'seller'])('nobody can cancel once the %s has confirmed', async (role) => {
    const sale = await market.sale();
    await sale[role].post(`${sale.path}/confirm`, {});
    for (const side of [sale.buyer, sale.seller]) {
      expect(refusal(await side.post(`${sale.path}/cancel`))).toEqual([422, 'not_allowed']);
    }
  });

  test('an order keeps its own copy of the listing', async () => {
    const { buyer, seller, listing, path } = await market.sale({ dimensions: '48 x 24 in' });
    await seller.post(`${path}/cancel`);
    await seller.patch(`/listings/${listing.id}`, { title: 'Pine desk', dimensions: '1 x 1 in' });
    expect((await read(buyer, path)).listing).toMatchObject({
      title: 'Oak desk',
      dimensions: '48 x 24 in',
      photos: [{ id: listing.photos[0].id }],
    });
  });
});

test('lists put the orders that need me first, and page without a repeat or a gap', async () => {
  const { buyer, seller, listing } = await market.stall();
  const listings = [
    listing,
    ...(await Promise.all(Array.from({ length: 22 }, () => market.world.listing(seller)))),
  ];
  const ids = [];
  for (const each of listings) ids.unshift((await buy(buyer, each)).id);
  const pages = async () => {
    const first = await read(seller, '/orders?role=selling');
    const second = await read(seller, `/orders?role=selling&cursor=${first.nextCursor}`);
    expect([first.items.length, second.nextCursor]).toEqual([20, null]);
    return [...first.items, ...second.items].map(({ id }) => id);
  };
  const confirm = (some) => Promise.all(some.map((id) => seller.post(`/orders/${id}/confirm`, {})));

  await confirm(ids.slice(0, 2));
  expect(await pages()).toEqual([...ids.slice(2), ...ids.slice(0, 2)]);
  await confirm(ids.slice(2, 6));
  expect(await pages()).toEqual([...ids.slice(6), ...ids.slice(0, 6)]);
  expect(await read(seller, '/orders/badge')).toEqual({ count: 17, buying: 0, selling: 17 });
  expect((await read(seller, '/orders?role=buying')).items).toEqual([]);
  expect((await seller.get('/orders?cursor=nonsense')).status).toBe(422);
  // Left open, each would be reminded of and reviewed whenever a later test moves the clock.
  await market.world.services.db.order.updateMany({
    data: { remindAt: null, reviewAt: new Date('2100-01-01') },
  });
});

describe('meet-ups', () => {
  const inHours = (hours) => addHours(market.world.clock.now(), hours).toISOString();

  test('propose, counter, accept, remind, miss', async () => {
    const { buyer, seller, path } = await market.sale();
    const proposed = (await buyer.put(`${path}/meetup`, { place: 'Library steps', startsAt: inHours(3) }))
      .body;
    expect([proposed.nextStep, (await read(seller, path)).nextStep]).toEqual([
      'await_meetup_answer',
      'answer_meetup',
    ]);
    await seller.put(`${path}/meetup`, { place: 'Hall B, room 214', startsAt: inHours(5) });
    expect(refusal(await buyer.post(`${path}/meetup/accept`, { revision: 1 }))).toEqual([
      412,
      'meetup_changed',
    ]);
    expect(refusal(await seller.post(`${path}/meetup/accept`, { revision: 2 }))).toEqual([
      422,
      'not_allowed',
    ]);
    expect((await buyer.post(`${path}/meetup/accept`, { revision: 2 })).body).toMatchObject({
      nextStep: 'meet',
      meetup: { state: 'agreed', place: 'Hall B, room 214', purpose: 'handoff' },
    });

    await market.later({ hours: 3 });
    expect(await noticesOf(seller, 'meetup_reminder')).toHaveLength(0);
    await market.later({ minutes: 61 });
    await market.later({ hours: 2 });
    expect(await noticesOf(seller, 'meetup_reminder')).toHaveLength(1);
    expect(await read(buyer, path)).toMatchObject({ nextStep: 'reschedule', meetup: { state: 'missed' } });
    expect((await buyer.post(`${path}/cancel`)).body.meetup).toBeNull();
    expect((await buyer.put(`${path}/meetup`, { place: 'Quad', startsAt: inHours(1) })).status).toBe(422);
  });

  test('a past time and contact details are refused at their fields', async () => {
    const { buyer, path } = await market.sale();
    const faultyFields = async (fields) =>
      Object.keys(
        (await buyer.put(`${path}/meetup`, { place: 'Quad', startsAt: inHours(1), ...fields })).body.error
          .fields,
      );
    expect(await faultyFields({ place: 'call 555-201-8890' })).toEqual(['place']);
    for (const startsAt of [inHours(-1), inHours(24 * 200), 'noon'])
      expect(await faultyFields({ startsAt })).toEqual(['startsAt']);
  });

  test('the calendar file has the time in UTC, and typed text stays text', async () => {
    const { buyer, seller, path } = await market.sale();
    const startsAt = inHours(30).replace(/\d\d\.\d+Z/, '00Z');
    expect((await seller.get(`${path}/meetup.ics`)).status).toBe(404);
    await buyer.put(`${path}/meetup`, { place: 'Quad; north, east\rURL:a\nEND:VEVENT', startsAt });
    const { body, headers } = await seller.get(`${path}/meetup.ics`);
    const lines = body.split(/\r\n|\r|\n/);
    expect(headers.get('content-type')).toContain('text/calendar');
    expect(lines).toContain(`DTSTART:${startsAt.replace(/[-:]/g, '')}`);
    expect(lines).toContain('LOCATION:Quad\\; north\\, east URL:a END:VEVENT');
    expect(lines.filter((line) => line === 'END:VEVENT')).toHaveLength(1);
  });
});

describe('rentals', () => {
  const termEnding = (days) => ({ semesterEndDate: addDays(market.world.clock.now(), days) });

  test('acceptance 5: a $30 rental is paid, reserved, has a chat and is due at the end of term', async () => {
    const { campus, buyer, order, path, listingStatus } = await market.sale(BOOK);
    const rentalDueDate = calendarDate(campus.semesterEndDate);
    expect(order).toMatchObject({
      type: 'rent',
      status: 'paid',
      itemCents: 3000,
      rentalDueDate,
      chatId: order.id,
    });
    expect(await listingStatus()).toBe('reserved');
    await market.world.services.db.campus.update({ where: { id: campus.id }, data: termEnding(200) });
    expect((await read(buyer, path)).rentalDueDate).toBe(rentalDueDate);
  });

  test('renting stops when the term ends or its date moves', async () => {
    const { campus, buyer, listing, moved } = await market.stall(BOOK);
    const checkout = await approvedCheckout(buyer, listing);
    await market.world.services.db.campus.update({ where: { id: campus.id }, data: termEnding(-2) });
    expect((await place(buyer, checkout)).body.error.checkout.ending).toBe('term_changed');
    expect(refusal(await buyer.post('/checkouts', { listingId: listing.id }))).toEqual([422, 'term_ended']);
    expect((await moved()).captures).toEqual([]);
  });

  test.each([
    [true, 1],
    [false, 0],
  ])('a return with relist %s leaves %s in the feed', async (relist, inFeed) => {
    const { buyer, seller, order, path, listing, listingStatus, moved } = await market.sale(BOOK);
    expect(refusal(await seller.post(`${path}/return`, { relist }))).toEqual([422, 'not_allowed']);
    expect(await handOff(market.world, order, buyer, seller)).toMatchObject({
      status: 'completed',
      nextStep: 'on_loan',
    });
    expect([await listingStatus(), (await moved()).payouts]).toEqual(['rented', [2735]]);
    expect(refusal(await buyer.delete('/me'))).toEqual([422, 'open_orders']);
    expect(refusal(await buyer.post(`${path}/return`, { relist }))).toEqual([422, 'not_allowed']);

    expect((await seller.post(`${path}/return`, { relist })).body).toMatchObject({
      returnedAt: expect.any(String),
      actions: [],
    });
    await seller.post(`${path}/return`, { relist: !relist });
    expect((await read(buyer, '/listings')).items).toHaveLength(inFeed);
    if (relist) expect((await buy(buyer, listing)).status).toBe('paid');
    else expect((await buyer.delete('/me')).status).toBe(204);
  });

  test('a book is overdue from midnight on campus, and only then can the lender dispute', async () => {
    const { world } = market;
    const { buyer, seller, order, path, listingStatus } = await market.sale(BOOK, {
      ...termEnding(40),
      timeZone: 'Pacific/Honolulu',
    });
    await handOff(world, order, buyer, seller);
    const onCampus = (time, days = 0) => addHours(`${order.rentalDueDate}T${time}-10:00`, days * 24);
    for (const moment of [
      onCampus('10:00', -7),
      onCampus('10:00', -4),
      onCampus('10:00', -1),
      onCampus('23:30'),
    ]) {
      world.clock.travelTo(moment);
      await world.runDueWork();
    }
    expect(await noticesOf(buyer, 'rental_due')).toHaveLength(2);
    expect(await read(buyer, path)).toMatchObject({ overdue: false, nextStep: 'return_book' });
    expect(refusal(await report(seller, order, 'not_returned'))).toEqual([422, 'not_allowed']);
    const meetup = { place: 'Library steps', startsAt: onCampus('12:00', 1) };
    expect((await buyer.put(`${path}/meetup`, meetup)).body.meetup.purpose).toBe('return');

    await market.later({ hours: 10 });
    expect(await read(seller, path)).toMatchObject({ overdue: true, disputeReasons: ['not_returned'] });
    expect(await noticesOf(seller, 'rental_overdue')).toHaveLength(1);
    await report(seller, order, 'not_returned');
    await market.decide(order, 'close_lost');
    expect(await read(seller, path)).toMatchObject({
      status: 'completed',
      overdue: false,
      actions: [],
      refund: null,
    });
    expect(await listingStatus()).toBe('removed');
  });

  test('a late return closes its own dispute', async () => {
    const { buyer, seller, order, path } = await market.sale(BOOK, termEnding(1));
    await handOff(market.world, order, buyer, seller);
    await market.later({ days: 3 });
    await report(seller, order, 'not_returned');
    expect((await seller.post(`${path}/return`, { relist: false })).body).toMatchObject({
      status: 'completed',
      dispute: { closedAt: expect.any(String) },
    });
  });
});
