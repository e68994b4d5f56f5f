import { add } from 'date-fns';
import { describe, expect, test } from 'vitest';
import { bodyOf } from '../../testing/client';
import { noticesOf, place, read, refusal, report, useMarket } from '../../testing/market';
import { approvedBag, buy, handOff } from '../../testing/trade';
import { joinChat } from './chat/testing';

const market = useMarket();
const RENTAL = { category: 'books', mode: 'rent', title: 'Calculus' };

const meetupIn = (duration, where = 'Library steps') => ({
  place: where,
  startsAt: add(market.world.clock.now(), duration).toISOString(),
});
const join = (student, orderId) => joinChat(market.world.url, student, orderId);
const feedOf = async (student) => (await read(student, '/listings')).items.map(({ title }) => title);
const storedOrder = ({ id }) => market.world.services.db.order.findUnique({ where: { id } });

async function agree({ buyer, seller, path }, duration) {
  const { meetup } = bodyOf(await buyer.put(`${path}/meetup`, meetupIn(duration)));
  return bodyOf(await seller.post(`${path}/meetup/accept`, { revision: meetup.revision }));
}

async function bagOfThree() {
  const stall = await market.stall({ title: 'Desk' });
  const { seller, buyer, listing } = stall;
  const more = [
    await market.world.listing(seller, { title: 'Chair' }),
    await market.world.listing(seller, { title: 'Lamp' }),
  ];
  const first = bodyOf(await place(buyer, await approvedBag(buyer, [listing, ...more])));
  const path = `/orders/${first.id}`;
  return { ...stall, path, orders: (await read(buyer, `${path}/hand-off`)).orders };
}

describe('several items from one seller', () => {
  test('share one chat, one meet-up and one count, and the chat locks with the last of them', async () => {
    const { seller, buyer, orders } = await bagOfThree();
    const [desk, chair, lamp] = orders;
    expect(await read(seller, '/orders/badge')).toEqual({ count: 1, buying: 0, selling: 1 });
    const selling = await join(seller, lamp.id);
    await (await join(buyer, chair.id)).say('All three on Friday?');
    expect(await selling.next()).toMatchObject({ text: 'All three on Friday?' });
    expect(await read(seller, '/chat/unread')).toEqual({ total: 1, selling: 1, byOrder: { [desk.id]: 1 } });
    expect((await join(seller, desk.id)).history.firstUnread).toBe(1);

    await agree({ buyer, seller, path: `/orders/${chair.id}` }, { hours: 3 });
    expect((await read(buyer, `/orders/${lamp.id}`)).meetup.state).toBe('agreed');
    expect((await read(buyer, '/orders/reminders')).items).toMatchObject([{ orderId: desk.id }]);
    await market.later({ hours: 2, minutes: 1 });
    expect(await noticesOf(buyer, 'meetup_reminder')).toMatchObject([
      { title: 'Meet-up soon: Desk and 2 more' },
    ]);

    await handOff(market.world, desk, buyer, seller);
    await market.later({ days: 10 });
    bodyOf(
      await buyer.post(`/orders/${desk.id}/hand-off/cancel`, {
        orderIds: [chair.id, lamp.id],
        reason: 'no_time',
      }),
    );
    expect(await noticesOf(seller, 'cancelled')).toMatchObject([{ title: 'Cancelled: Chair and 1 more' }]);
    expect(await noticesOf(seller, 'nudge')).toEqual([]);
    expect((await read(buyer, '/orders/reminders')).items).toEqual([]);
    await market.later({ days: 29 });
    expect(await selling.say('Still open')).toMatchObject({ type: 'message' });
    await market.later({ days: 1 });
    expect(await selling.say('Too late')).toMatchObject({ code: 'read_only' });
  });

  test('are confirmed all or none, once however often it is sent, and what is left stays its own order', async () => {
    const { seller, buyer, orders, path, moved } = await bagOfThree();
    const [desk, chair] = orders.map(({ id, handoffCode }) => ({ orderId: id, code: handoffCode }));
    const confirm = (...items) => seller.post(`${path}/hand-off/confirm`, { items });
    const statuses = async () => (await read(buyer, `${path}/hand-off`)).orders.map(({ status }) => status);
    const elsewhere = await buy(buyer, await market.world.listing(seller));

    const wrong = { ...chair, code: chair.code === '000000' ? '000001' : '000000' };
    expect(refusal(await confirm(desk, wrong))).toEqual([422, 'wrong_code']);
    expect((await confirm(desk, { orderId: elsewhere.id })).status).toBe(404);
    expect(await statuses()).toEqual(['paid', 'paid', 'paid']);

    const replies = await Promise.all([confirm(desk, chair), confirm(chair, desk, desk)]);
    expect(replies.map(({ status }) => status)).toEqual([200, 200]);
    await market.world.drainJobs();
    const cancelAll = await buyer.post(`${path}/hand-off/cancel`, { orderIds: orders.map(({ id }) => id) });
    expect(refusal(cancelAll)).toEqual([422, 'not_allowed']);
    expect(await statuses()).toEqual(['completed', 'completed', 'paid']);
    expect((await moved()).payouts).toEqual([4575, 4575]);
    expect(await noticesOf(buyer, 'confirmed')).toHaveLength(1);
  });
});

describe('a meet-up', () => {
  test("is offered in the seller's free times, clear of the reader's others, and leads the list once agreed", async () => {
    const sale = await market.sale({}, { timeZone: 'UTC' });
    const { seller, buyer, order, path } = sale;
    const dayIn = (days) => add(market.world.clock.now(), { days }).toISOString().slice(0, 10);
    const times = [2, 3, 5].map((days) => ({
      weekday: new Date(dayIn(days)).getUTCDay() || 7,
      from: '15:00',
      to: '16:00',
    }));
    bodyOf(await seller.patch('/me', { pickup: { area: 'North Campus', times, lastDay: dayIn(4) } }));
    const { slots } = await read(buyer, `${path}/hand-off`);
    expect(slots).toEqual([2, 3].map((days) => `${dayIn(days)}T15:00:00.000Z`));

    expect((await buyer.put(`${path}/meetup`, meetupIn({ minutes: -2 }))).status).toBe(422);
    await buyer.put(`${path}/meetup`, { place: 'Gym', startsAt: slots[0] });
    await seller.post(`${path}/meetup/accept`, { revision: 1 });
    const newer = await buy(buyer, await market.world.listing(seller));
    expect(await read(buyer, `/orders/${newer.id}/hand-off`)).toMatchObject({
      slots: [slots[1]],
      otherMeetups: [{ place: 'Gym', startsAt: slots[0] }],
    });
    expect((await read(buyer, '/orders')).items.map(({ id }) => id)).toEqual([order.id, newer.id]);
    expect((await read(buyer, `/orders?listingId=${newer.listingId}`)).items).toMatchObject([
      { id: newer.id },
    ]);
  });

  test('within the hour has its messages mailed at once, and its calendar file folds at 75 bytes', async () => {
    const title = '高等数学第七版上册同济大学数学系编🙂'.repeat(3);
    const sale = await market.sale({ title });
    await agree(sale, { minutes: 20 });
    await (await join(sale.buyer, sale.order.id)).say('I am here with a rented truck');
    await market.world.runDueWork();
    expect(
      (await market.world.mail(sale.seller.email)).filter(({ text }) => text.includes('rented truck')),
    ).toHaveLength(1);

    const file = String(await read(sale.buyer, `${sale.path}/meetup.ics`));
    expect(Math.max(...file.split('\r\n').map((line) => Buffer.byteLength(line)))).toBeLessThanOrEqual(75);
    expect(file.replace(/\r\n[ \t]/g, '')).toContain(`SUMMARY:Hand-off: ${title}`);
  });
});

describe('silence', () => {
  test("nudges at 24 hours; at 48 it excuses a cancel and pauses a seller's listings until they return", async () => {
    const { seller, buyer, order, path } = await market.sale();
    await market.world.listing(seller, { title: 'Chair' });
    const subjects = async () =>
      (await market.world.mail(seller.email)).map(({ subject }) => subject).join('\n');
    await market.later({ hours: 23 });
    await (await join(buyer, order.id)).say('Hello?');
    expect(await subjects()).not.toMatch(/waiting to hear/);
    await market.later({ hours: 1 });
    await market.later({ hours: 23 });
    expect((await subjects()).match(/waiting to hear/g)).toHaveLength(1);
    expect([(await read(buyer, path)).excuse, await feedOf(buyer)]).toEqual([null, ['Chair']]);

    await market.later({ hours: 1 });
    expect(await read(buyer, path)).toMatchObject({ excuse: 'no_reply', nextStep: 'give_up' });
    await buyer.post(`${path}/cancel`);
    await market.later({ hours: 1 });
    expect(await storedOrder(order)).toMatchObject({ cancelExcused: true, cancelReason: 'no_reply' });
    expect(await feedOf(buyer)).toEqual([]);

    await read(seller, '/me');
    await market.later({ minutes: 1 });
    expect(await feedOf(buyer)).toEqual(['Chair', 'Oak desk']);
  });

  test('passes to the buyer once the seller answers, and is nobody’s while a meet-up stands agreed', async () => {
    const sale = await market.sale();
    const { seller, buyer, order, path } = sale;
    await market.later({ minutes: 40 });
    const selling = await join(seller, order.id);
    await selling.say('When suits you?');
    await market.later({ hours: 48 });
    expect([(await read(seller, path)).excuse, (await read(buyer, path)).excuse]).toEqual(['no_reply', null]);
    expect((await read(buyer, `/students/${seller.username}`)).replyMinutes).toBeCloseTo(40, -1);

    await agree(sale, { days: 5 });
    await selling.say('See you then');
    await market.later({ days: 4 });
    expect(await read(seller, path)).toMatchObject({ excuse: null, nextStep: 'meet' });
    await buyer.post(`${path}/cancel`, { reason: 'no_reply' });
    expect((await storedOrder(order)).cancelExcused).toBe(false);
  });
});

describe('a no-show', () => {
  test('needs an agreed meet-up that is past, survives a new proposal, and stops counting once contested', async () => {
    const sale = await market.sale();
    const { seller, buyer, order, path } = sale;
    const noShows = async () => (await read(buyer, `/students/${seller.username}`)).noShows;
    await buyer.put(`${path}/meetup`, meetupIn({ minutes: 10 }));
    await market.later({ hours: 1 });
    expect(refusal(await buyer.post(`${path}/no-show`))).toEqual([422, 'not_allowed']);
    await agree(sale, { hours: 2 });
    await market.later({ hours: 2, minutes: 10 });
    expect(refusal(await buyer.post(`${path}/no-show`))).toEqual([422, 'not_allowed']);

    await seller.put(`${path}/meetup`, meetupIn({ days: 1 }));
    await market.later({ minutes: 6 });
    const twice = await Promise.all([buyer.post(`${path}/no-show`), buyer.post(`${path}/no-show`)]);
    expect(twice.map(({ body }) => body.excuse)).toEqual(['no_show', 'no_show']);
    expect(refusal(await seller.post(`${path}/no-show`))).toEqual([422, 'not_allowed']);
    expect(refusal(await buyer.post(`${path}/no-show/contest`))).toEqual([422, 'not_allowed']);
    await buyer.post(`${path}/cancel`);
    expect([await noShows(), (await storedOrder(order)).cancelExcused]).toEqual([1, true]);

    expect(bodyOf(await seller.post(`${path}/no-show/contest`)).noShow.contested).toBe(true);
    expect(await noShows()).toBe(0);
  });

  test('or silence, from five sellers, never pauses the card of the buyer who cancels', async () => {
    const { campus, buyer, listing } = await market.stall();
    const orders = [];
    while (orders.length < 5)
      orders.push(await buy(buyer, await market.world.listing(await market.world.student(campus))));
    await market.later({ hours: 48 });
    for (const { id } of orders) bodyOf(await buyer.post(`/orders/${id}/cancel`));
    expect((await buy(buyer, listing)).status).toBe('paid');
  });
});

describe('a rental', () => {
  test('has a return chat after its first chat locks, and a kept book can be listed again', async () => {
    const { seller, buyer, order, path, listing } = await market.sale(RENTAL);
    await handOff(market.world, order, buyer, seller);
    expect((await read(buyer, path)).returnChatFrom).toBeNull();
    await market.later({ days: 31 });
    expect((await join(buyer, order.id)).history.readOnly).toBe(true);
    expect((await read(buyer, path)).returnChatFrom).not.toBeNull();
    const returning = await join(seller, `${order.id}/return`);
    expect(await returning.say('How is the book?')).toMatchObject({ type: 'message' });

    bodyOf(await seller.post(`${path}/return`, { relist: false }));
    expect(await feedOf(buyer)).toEqual([]);
    expect((await read(seller, '/me/listings')).items).toMatchObject([{ id: listing.id }]);
    await market.later({ days: 29 });
    expect(await returning.say('Thanks')).toMatchObject({ type: 'message' });
    await market.later({ days: 1 });
    expect(await returning.say('Too late')).toMatchObject({ code: 'read_only' });
  });

  test('that misses its term is not overdue: a cancel is offered, and a late hand-off gets a new due date', async () => {
    const { seller, buyer, order, path } = await market.sale(RENTAL, {
      semesterEndDate: add(market.world.clock.now(), { days: 2 }),
    });
    await market.later({ days: 5 });
    expect(await read(buyer, path)).toMatchObject({
      overdue: false,
      nextStep: 'term_ended',
      excuse: 'term_ended',
    });
    const lent = await handOff(market.world, order, buyer, seller);
    expect(lent).toMatchObject({ overdue: false, nextStep: 'on_loan' });
  });
});

test('a suspended student chats only until the order ends, and a dispute keeps a chat open', async () => {
  const [ended, disputed] = [await market.sale(), await market.sale()];
  await market.world.services.db.user.update({ where: { id: ended.seller.id }, data: { suspended: true } });
  const suspended = await join(ended.seller, ended.order.id);
  expect(await suspended.say('Tomorrow?')).toMatchObject({ type: 'message' });
  await ended.buyer.post(`${ended.path}/cancel`);
  expect(await suspended.say('Come back')).toMatchObject({ code: 'read_only' });

  await handOff(market.world, disputed.order, disputed.buyer, disputed.seller);
  await report(disputed.buyer, disputed.order, 'not_as_described');
  await market.later({ days: 31 });
  expect((await join(disputed.buyer, disputed.order.id)).history.readOnly).toBe(false);
});
