import { addDays, addHours } from 'date-fns';
import { describe, expect, test } from 'vitest';
import { calendarDate } from '../../platform/dates';
import { approvedCheckout, noticesOf, place, read, refusal, report, useMarket } from '../../testing/market';
import { buy, handOff } from '../../testing/trade';

const market = useMarket();
const BOOK = { category: 'books', mode: 'rent', title: 'Calculus', priceCents: 3000, edition: '8th' };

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
