import { afterAll, describe, expect, test } from 'vitest';
import { bodyOf } from '../../testing/client';
import { buy, handOff } from '../../testing/trade';
import { startWorld } from '../../testing/world';
import { auditBooks } from '../audit/audit';
import { ADMIN, operatorDesk } from './testing';

const world = await startWorld();
const { admin, campus, later, noticeOf, read, report, trade } = await operatorDesk(world);
afterAll(world.stop);

describe('a dispute', () => {
  test("has both sides' statements and photos, which nobody else sees", async () => {
    const { buyer, seller, order, path } = await trade();
    const photo = await world.photo(buyer);
    await report(seller, { orderId: order.id, reason: 'buyer_wont_confirm', text: 'They took it.' });
    expect((await read(buyer, path)).disputeReasons).toContain('not_as_described');
    await report(buyer, {
      orderId: order.id,
      reason: 'not_as_described',
      text: 'It is torn.',
      photos: [photo.id],
    });
    const say = (student, body) => student.post(`${path}/dispute/statements`, body);
    await Promise.all([1, 2].map(() => say(seller, { text: 'Call me on 415-555-0134' })));
    expect((await say(seller, { text: 'Mine', photos: [photo.id] })).body.error.code).toBe('photo_not_found');
    await (
      await admin.form(path, /message/)
    )({ text: 'Where is the tear?' });

    const seen = await read(buyer, `${path}/dispute`);
    expect(seen).toMatchObject({
      reason: 'not_as_described',
      stage: 'deciding',
      advice: expect.stringContaining('Expect a decision by'),
    });
    expect(seen.statements.map(({ author, text }) => [author, text])).toEqual([
      ['seller', 'They took it.'],
      ['buyer', 'It is torn.'],
      ['seller', null],
      ['admin', 'Where is the tear?'],
    ]);
    expect(JSON.stringify(await read(buyer, '/notices'))).not.toContain('415-555');
    expect((await admin.get(path)).text).toMatch(/They took it.*It is torn.*415-555-0134/);
    for (const student of [buyer, seller])
      expect((await noticeOf(student, 'admin_wrote')).link).toBe(`/dispute/${order.id}`);

    const { url } = (await read(seller, `${path}/dispute`)).statements[1].photos[0];
    const classmate = await world.student(campus);
    const replies = [
      fetch(world.url + url),
      fetch(world.url + photo.url),
      classmate.get(`${path}/dispute`),
      say(classmate, { text: 'Hi' }),
    ];
    expect((await Promise.all(replies)).map(({ status }) => status)).toEqual([200, 404, 404, 404]);
  });

  test('decided as "Refund once returned" refunds only when the seller has the item back', async () => {
    const { buyer, seller, order, path, status, rule } = await trade();
    const refunds = async () =>
      (await world.ledger()).refunds.filter(({ captureId }) => captureId === order.paymentRef);
    const takeBack = async (student) => (await student.post(`${path}/dispute/returned`)).status;
    await handOff(world, order, buyer, seller);
    await report(buyer, { orderId: order.id, reason: 'not_as_described' });
    expect(await takeBack(seller)).toBe(422);
    await rule('ask_return');
    expect((await noticeOf(buyer, 'return_asked')).body).toContain(`Give it back to ${seller.username} by`);
    expect([(await read(buyer, path)).nextStep, await takeBack(buyer)]).toEqual(['give_back', 422]);

    await later({ days: 8 });
    expect((await world.mail(ADMIN)).find(({ subject }) => subject === 'Disputes are due').text).toContain(
      `${order.id}: the seller has not confirmed`,
    );
    expect([await status(), await refunds()]).toEqual(['disputed', []]);
    expect(await Promise.all([takeBack(seller), takeBack(seller)])).toEqual([200, 200]);
    await world.drainJobs();
    expect([await status(), await refunds()]).toEqual([
      'cancelled',
      [{ captureId: order.paymentRef, cents: 5000 }],
    ]);
    expect((await buyer.post(`${path}/dispute/statements`, { text: 'Thanks' })).status).toBe(422);
  });

  test("over a late book takes the renter's complaint too, which the return then does not close", async () => {
    const place = await world.campus({ semesterEndDate: new Date(+world.clock.now() + 2 * 86_400_000) });
    const [seller, buyer] = await Promise.all([world.student(place), world.student(place)]);
    const order = await buy(buyer, await world.listing(seller, { category: 'books', mode: 'rent' }));
    await handOff(world, order, buyer, seller);
    world.clock.advance({ days: 5 });
    await report(seller, { orderId: order.id, reason: 'not_returned' });
    await report(buyer, { orderId: order.id, reason: 'not_as_described' });
    expect(bodyOf(await seller.post(`/orders/${order.id}/return`, { relist: false })).status).toBe(
      'disputed',
    );
  });
});

test('the books balance after all of it', async () => {
  await world.drainJobs();
  expect(await auditBooks(world.services)).toEqual([]);
});
