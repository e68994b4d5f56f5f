import { addDays } from 'date-fns';
import { describe, expect, test } from 'vitest';
import { useBags } from '../../testing/bags';
import { place, read, refusal } from '../../testing/market';
import { approvedBag } from '../../testing/trade';

const { market, shop } = useBags();

describe('the buyer pays only for what they saw, and only while they may', () => {
  const BOOK = { category: 'books', mode: 'rent', isbn: '9781285741550', author: 'Stewart', edition: '9th' };

  test('an edit or a new due date since the screen was drawn starts nothing', async () => {
    const { buyer, seller, listing, campus } = await market.stall(BOOK);
    const dueDate = campus.semesterEndDate.toISOString().slice(0, 10);
    const start = (revision, expectedDueDate) =>
      buyer.post('/checkouts', {
        listingId: listing.id,
        expectedRevisions: { [listing.id]: revision },
        expectedDueDate,
      });
    await seller.patch(`/listings/${listing.id}`, { edition: '4th' });

    expect(refusal(await start(1, dueDate))).toEqual([412, 'checkout_changed']);
    expect((await start(2, '2031-05-14')).body.error.message).toMatch(/^The due date is now/);
    expect((await start(2, dueDate)).status).toBe(201);
  });

  test('a bag’s rental is refunded, and the rest bought, if the term’s end moves with the card page open', async () => {
    const { world } = market;
    const { buyer, seller, listing, campus, moved, listingStatus } = await market.stall(BOOK);
    const checkout = await approvedBag(buyer, [listing, await world.listing(seller, { priceCents: 1200 })]);
    const data = { semesterEndDate: addDays(campus.semesterEndDate, -1) };
    await world.services.db.campus.update({ where: { id: campus.id }, data });

    expect((await place(buyer, checkout)).body).toMatchObject({ type: 'sale', itemCents: 1200 });
    await world.drainJobs();
    const [rental] = (await read(buyer, `/checkouts/${checkout.id}`)).lines;
    expect(rental).toMatchObject({ orderId: null, ending: 'term_changed' });
    expect([(await moved()).refunds, await listingStatus()]).toEqual([[5000], 'active']);
  });

  test.each([
    [
      'the buyer is suspended',
      'payment_not_allowed',
      /suspended/,
      (db, { buyer }) => db.user.update({ where: { id: buyer.id }, data: { suspended: true } }),
    ],
    [
      'the campus closes',
      'payment_not_allowed',
      /campus/,
      (db, { campus }) => db.campus.update({ where: { id: campus.id }, data: { status: 'inactive' } }),
    ],
    [
      'the seller is suspended',
      'checkout_changed',
      /cannot take orders/,
      (db, { seller }) => db.user.update({ where: { id: seller.id }, data: { suspended: true } }),
    ],
    [
      'the seller blocks the buyer',
      'checkout_changed',
      /cannot take orders/,
      (_db, { seller, buyer }) => seller.put(`/blocks/${buyer.username}`),
    ],
  ])('nothing is taken if, with the card page open, %s', async (_, code, message, happen) => {
    const scene = await shop({ creditCents: 500 });
    const checkout = await approvedBag(scene.buyer, [scene.listing]);
    await happen(market.world.services.db, scene);
    expect((await place(scene.buyer, checkout)).body.error).toMatchObject({
      code,
      message: expect.stringMatching(message),
    });
    expect([(await scene.moved()).captures, await scene.credit()]).toEqual([[], 500]);
  });

  test('deleting the account discards an unpaid checkout', async () => {
    const { buyer, listings, moved } = await shop();
    await approvedBag(buyer, listings);
    expect((await buyer.delete('/me')).status).toBe(204);
    await market.later({ minutes: 1 });
    expect((await moved()).captures).toEqual([]);
  });
});
