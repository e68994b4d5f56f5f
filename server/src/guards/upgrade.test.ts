import { afterAll, afterEach, beforeAll, describe, expect, it } from 'vitest';
import { auditBooks } from '../admin/audit/audit';
import { signedInAdmin } from '../admin/pages/testing';
import { prepareDemoData } from '../cli/demo-data';
import { createClosers } from '../platform/closers';
import { sql } from '../platform/sql';
import { apiClient, bodyOf } from '../testing/client';
import { ADMIN, noticesOf, place, read } from '../testing/market';
import { approve } from '../testing/trade';
import { resolveDispute } from '../trade/decisions/resolve-dispute';
import { joinChat } from '../trade/hand-offs/chat/testing';
import { intoDataFolder, intoPostgres, upgradedWorld } from './testing/first-release';
import { checkouts, listings, orders, students } from './testing/first-release/records.json';

const HOMES = [
  ["the demo's data folder", intoDataFolder],
  ...(process.env.TEST_DATABASE_URL ? [['PostgreSQL', intoPostgres]] : []),
];
const REFUNDED = ['refunded', 'refundPending', 'refundQueued', 'overdueReview', 'disputed'];
const CHARGED_BACK = ['chargeback', 'chargebackQueued'];

const ascending = (numbers) => numbers.toSorted((a, b) => a - b);

describe.each(HOMES)('what the first release stored in %s', (_home, load) => {
  let world;
  const as = (name) => apiClient(world.url, students[name].token);
  const pathOf = (name) => `/orders/${orders[name].id}`;

  beforeAll(async () => {
    world = await upgradedWorld(load);
    await world.restart(() => prepareDemoData(world.services.settings, world.sandbox.url, createClosers()));
  });
  afterEach(async () => expect(await auditBooks(world.services)).toEqual([]));
  afterAll(() => world?.stop());

  it('keeps every sign-in, balance, order and checkout as it was', async () => {
    for (const [name, { id, pointsBalance, creditCents }] of Object.entries(students)) {
      const isDeleted = name === 'departed' || name === 'banned';
      expect(await as(name).get('/me'), name).toMatchObject(
        isDeleted ? { status: 401 } : { body: { id, pointsBalance, creditCents } },
      );
    }
    for (const [name, { buyer, seller, ...order }] of Object.entries(orders))
      expect(await read(as(buyer), pathOf(name)), name).toMatchObject({
        ...order,
        sellerId: students[seller].id,
      });
    for (const { buyer, ...checkout } of [checkouts.lost, checkouts.declined, checkouts.open])
      expect(await read(as(buyer), `/checkouts/${checkout.id}`)).toMatchObject(checkout);
    expect((await read(as('buyer'), '/points')).items.length).toBeGreaterThan(4);
  });

  it('keeps the listings, findable and with their photos', async () => {
    const idsOf = async (query) => (await read(as('buyer'), `/listings?${query}`)).items.map(({ id }) => id);
    for (const q of ['calculus', 'calclus', 'math151', '9781285741550'])
      expect(await idsOf(`q=${q}`), q).toEqual([listings.book]);
    expect(await idsOf('category=clothing&size=32/30')).toEqual([listings.jeans]);
    expect((await read(as('buyer'), '/favourites')).items).toMatchObject([{ id: listings.jeans }]);

    const { photos } = await read(as('buyer'), `/listings/${listings.book}`);
    for (const path of [photos[0].url, photos[0].thumbUrl])
      expect((await fetch(world.url + path)).headers.get('content-type')).toMatch(/^image\//);
    expect((await as('seller').patch(`/listings/${listings.book}`, { priceCents: 4100 })).status).toBe(200);
  });

  it('keeps the chats and meet-ups, which carry on', async () => {
    const chat = await joinChat(world.url, students.buyer, orders.paid.id);
    expect(chat.history.messages.map(({ text }) => text).sort()).toEqual([
      'Is tomorrow good?',
      'Yes, see you at the library. 图书馆见',
    ]);
    expect(await chat.say('On my way.')).toMatchObject({ type: 'message', position: 3 });
    chat.socket.close();

    expect((await read(as('seller'), pathOf('paid'))).meetup).toMatchObject({
      place: 'Main Library lobby',
      state: 'agreed',
    });
    const { meetup } = await read(as('lender'), pathOf('onLoan'));
    const accepted = await as('lender').post(`${pathOf('onLoan')}/meetup/accept`, {
      revision: meetup.revision,
    });
    expect(accepted.body.meetup).toMatchObject({ purpose: 'return', state: 'agreed' });
  });

  it("shows each order and list on the admin's pages", async () => {
    const admin = await signedInAdmin(world);
    const lists = ['/', '/reports', '/disputes', '/payouts', '/refunds', '/payments', '/log'];
    for (const path of [...lists, ...Object.keys(orders).map(pathOf)])
      expect((await admin.get(path)).status, path).toBe(200);
  });

  it('runs the jobs that were queued', async () => {
    const queued = () => world.services.rows(sql`SELECT id, data FROM pgboss.job`);
    const waiting = new Set((await queued()).map(({ id }) => id));
    await world.drainJobs();

    expect((await queued()).filter(({ id }) => waiting.has(id))).toEqual([]);
    const about = async (kind) => (await noticesOf(as('buyer'), kind)).map(({ listingId }) => listingId);
    expect(await about('search_match')).toContain(listings.dresser);
    expect(await about('price_drop')).toEqual([listings.jeans]);
    expect(await world.mail('seller@state.edu')).not.toEqual([]);
    expect((await read(as('seller'), pathOf('chargebackQueued'))).dispute.reason).toBe('chargeback');
  });

  it('finishes every trade, to the cent', async () => {
    const { approveUrl } = await read(as('rival'), `/checkouts/${checkouts.open.id}`);
    // The stand-in listened on another port then.
    await approve({ approveUrl: approveUrl.replace(new URL(approveUrl).origin, world.sandbox.url) });
    const placed = [];
    for (const checkout of [checkouts.open, checkouts.approved, checkouts.capturing])
      placed.push({ ...bodyOf(await place(as(checkout.buyer), checkout)), buyer: checkout.buyer });
    expect(placed.map(({ chargedCents }) => chargedCents)).toEqual([1000, 1400, 1700]);

    for (const { id, buyer } of [...placed, orders.paidByCredit]) {
      bodyOf(await as('seller').post(`/orders/${id}/confirm`, {}));
      bodyOf(await as(buyer).post(`/orders/${id}/confirm`, {}));
    }
    const { handoffCode } = await read(as('buyer'), pathOf('paid'));
    bodyOf(await as('seller').post(`${pathOf('paid')}/confirm`, { code: handoffCode }));
    bodyOf(await as('buyer').post(`${pathOf('droppedOff')}/confirm`, {}));
    bodyOf(await as('buyer').post(`${pathOf('overdueReview')}/cancel`, {}));
    bodyOf(await as('lender').post(`${pathOf('onLoan')}/return`, { relist: true }));
    const dispute = await world.services.db.dispute.findFirst({ where: { orderId: orders.disputed.id } });
    await resolveDispute(world.services, { disputeId: dispute.id, resolution: 'refund', adminEmail: ADMIN });
    bodyOf(await apiClient(world.sandbox.url).post('/claims', { receiver: 'unclaimed@paypal.example' }));
    world.clock.advance({ days: 1 });
    await world.runDueWork();

    const sold = Object.keys(orders).filter((name) => ![...REFUNDED, ...CHARGED_BACK].includes(name));
    const completed = [...sold.map((name) => orders[name]), ...placed];
    for (const { id, buyer } of completed)
      expect(await read(as(buyer), `/orders/${id}`)).toMatchObject({ id, status: 'completed' });
    for (const name of REFUNDED)
      expect((await read(as(orders[name].buyer), pathOf(name))).refund.status, name).toBe('refunded');
    // These wait for the bank.
    for (const name of CHARGED_BACK) expect((await read(as('seller'), pathOf(name))).status).toBe('disputed');

    const ledger = await world.ledger();
    const moved = (rows) => ascending(rows.map(({ cents }) => cents));
    const refunded = [...REFUNDED.map((name) => orders[name]), checkouts.lost];
    expect(moved(ledger.payouts)).toEqual(ascending(completed.map(({ payoutCents }) => payoutCents)));
    expect(moved(ledger.refunds)).toEqual(ascending(refunded.map(({ chargedCents }) => chargedCents)));
  });

  it("remembers a deleted account's suspension, and nothing of one in good standing", async () => {
    async function signUp(email) {
      bodyOf(await world.anonymous.post('/auth/start', { email }));
      const code = await world.codeMailedTo(email);
      return bodyOf(await world.anonymous.post('/auth/verify', { email, code })).user;
    }
    expect(await signUp('banned@state.edu')).toMatchObject({ suspended: true });
    expect(await signUp('departed@state.edu')).toMatchObject({ suspended: false, pointsBalance: 0 });
  });
});
