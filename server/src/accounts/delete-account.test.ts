import { afterAll, describe, expect, test } from 'vitest';
import { ADMIN, signedInAdmin } from '../admin/pages/testing';
import { join, raw, sql } from '../platform/sql';
import { approvedCheckout, place } from '../testing/market';
import { buy, handOff } from '../testing/trade';
import { startWorld } from '../testing/world';
import { joinChat } from '../trade/hand-offs/chat/testing';
import { linkPaypal, signUp, startOver } from './testing';

const world = await startWorld();
afterAll(world.stop);
const { db } = world.services;
const campus = await world.campus({ emailDomains: ['state.edu'] });
const admin = await signedInAdmin(world);

describe('deleting an account', () => {
  test('is refused with the open orders, and then anonymises, removes listings and ends tokens', async () => {
    const [seller, buyer] = [await world.student(campus), await world.student(campus)];
    const unsold = await world.listing(seller);
    const order = await buy(buyer, await world.listing(seller, { title: 'Floor lamp' }));
    const refused = await seller.delete('/me');
    expect(refused.body.error).toMatchObject({
      code: 'open_orders',
      openOrders: [{ orderId: order.id, title: 'Floor lamp' }],
    });
    expect((await buyer.get(`/listings/${unsold.id}`)).body.status).toBe('active');

    await handOff(world, order, buyer, seller);
    expect((await seller.delete('/me')).status).toBe(204);
    expect((await seller.get('/me')).status).toBe(401);
    expect((await buyer.get(`/listings/${unsold.id}`)).body.status).toBe('removed');
    const kept = JSON.stringify([
      await db.user.findUnique({ where: { id: seller.id } }),
      (await buyer.get(`/orders/${order.id}`)).body,
    ]);
    for (const secret of [seller.email, seller.paypalEmail, seller.username])
      expect(kept).not.toContain(secret);
    expect(await signUp(world, seller.email)).toMatchObject({ pointsBalance: 0, suspended: false });
  });

  async function reportedSeller() {
    const [seller, reporter] = [await world.student(campus), await world.student(campus)];
    const { id: listingId } = await world.listing(seller);
    const { body } = await reporter.post('/reports', { listingId, reason: 'scam', text: 'Asks for cash' });
    return { seller, reportPage: `/reports/${body.id}` };
  }

  test('does not lift a suspension', async () => {
    const student = await world.student(campus);
    await db.user.update({ where: { id: student.id }, data: { suspended: true } });
    const again = await startOver(world, student);
    expect(again.suspended).toBe(true);
    expect((await startOver(world, again)).suspended).toBe(true);
  });

  test('does not escape a report decided before the student comes back', async () => {
    const { seller, reportPage } = await reportedSeller();
    await seller.delete('/me');
    await admin.post(reportPage, { decision: 'suspend' });
    expect((await signUp(world, seller.email)).suspended).toBe(true);
  });

  test('does not escape a report decided after the student comes back', async () => {
    const { seller, reportPage } = await reportedSeller();
    const again = await startOver(world, await startOver(world, seller));
    expect(again.suspended).toBe(false);
    expect((await admin.get(reportPage)).text).toContain(`Suspend ${again.username}`);
    await admin.post(reportPage, { decision: 'suspend' });
    expect((await again.get('/me')).body.suspended).toBe(true);
  });

  test('passes a reinstatement on to the new account', async () => {
    const student = await world.student(campus);
    await admin.post(`/students/${student.id}/suspend`);
    const again = await startOver(world, student);
    expect(again.suspended).toBe(true);
    await admin.post(`/students/${student.id}/reinstate`);
    expect((await again.get('/me')).body.suspended).toBe(false);
  });

  test.each(['suspend', 'reinstate'])('in good standing leaves nobody to %s', async (verb) => {
    const student = await world.student(campus);
    await student.delete('/me');
    expect((await admin.post(`/students/${student.id}/${verb}`)).text).toContain('has been deleted');
  });

  test('does not let an admin decide their own case', async () => {
    const own = { ...(await signUp(world, ADMIN)), email: ADMIN };
    await db.user.update({ where: { id: own.id }, data: { suspended: true } });
    const again = await startOver(world, own);
    expect((await admin.post(`/students/${own.id}/reinstate`)).text).toContain('another admin must decide');
    expect((await again.get('/me')).body.suspended).toBe(true);
  });

  test('does not reset the count of cancels', async () => {
    const listing = await world.listing(await world.student(campus));
    let buyer = await world.student(campus);
    for (const cancels of [3, 2]) {
      for (let done = 0; done < cancels; done++)
        await buyer.post(`/orders/${(await buy(buyer, listing)).id}/cancel`);
      await world.drainJobs();
      buyer = await startOver(world, buyer);
    }
    const { body } = await buyer.post('/checkouts', { listingId: listing.id });
    expect(body.error.code).toBe('card_checkouts_paused');
  });

  test('does not shed standing under another campus address with a PayPal address it once used', async () => {
    const [seller, buyer] = [await world.student(campus), await world.student(campus)];
    await handOff(world, await buy(buyer, await world.listing(seller)), buyer, seller);
    await linkPaypal(world, seller, `decoy-${seller.paypalEmail}`);
    await db.user.update({ where: { id: seller.id }, data: { suspended: true } });
    await seller.delete('/me');

    const alias = await world.student(campus);
    const listing = await world.listing(alias);
    expect((await linkPaypal(world, alias, seller.paypalEmail.replace('@', '+again@'))).suspended).toBe(true);
    expect((await db.user.findUnique({ where: { id: alias.id } })).earlierIds).toEqual([seller.id]);
    expect((await buyer.get(`/listings/${listing.id}`)).body.status).toBe('removed');

    await db.user.update({ where: { id: alias.id }, data: { suspended: false } });
    expect((await linkPaypal(world, await startOver(world, alias), seller.paypalEmail)).suspended).toBe(
      false,
    );
  });

  async function tablesWith(text) {
    const { rows } = world.services;
    const tables = await rows(sql`SELECT tablename::text AS name FROM pg_tables WHERE schemaname = 'public'`);
    const searches = tables.map(
      ({ name }) => sql`SELECT ${name}::text AS name FROM ${raw(name)} t WHERE t::text ILIKE ${`%${text}%`}`,
    );
    return (await rows(join(searches, ' UNION '))).map(({ name }) => name).sort();
  }

  test('ties nothing to the address of a student who never traded', async () => {
    const again = await startOver(world, await world.student(campus));
    expect((await db.user.findUnique({ where: { id: again.id } })).earlierIds).toEqual([]);
  });

  test('takes the name out of every table at once, and the addresses after 180 days', async () => {
    const [seller, buyer] = [await world.student(campus), await world.student(campus)];
    const order = await buy(buyer, await world.listing(seller));
    const chat = await joinChat(world.url, buyer, order.id);
    await chat.say(`Hi ${seller.username.toUpperCase()}`);
    await chat.say('Are you there?');
    chat.socket.close();
    await handOff(world, order, buyer, seller);
    await buyer.post('/reports', { orderId: order.id, reason: 'other', text: `${seller.username} was rude` });
    const stopped = await approvedCheckout(buyer, await world.listing(seller));
    const listing = await world.listing(seller);
    for (let cancels = 0; cancels < 5; cancels++)
      await seller.post(`/orders/${(await buy(buyer, listing)).id}/cancel`);
    await place(buyer, stopped);
    await admin.post(`/students/${seller.id}/suspend`, { reason: `${seller.username} was rude` });
    expect(await tablesWith(seller.username)).toEqual(
      expect.arrayContaining(['admin_actions', 'checkouts', 'messages', 'notices', 'reports']),
    );

    expect((await seller.delete('/me')).status).toBe(204);
    expect([await tablesWith(seller.username), await tablesWith(seller.email)]).toEqual([[], []]);
    const [mark] = (await db.user.findUnique({ where: { id: seller.id } })).addressMarks;
    const kept = async (hours) => {
      world.clock.advance({ hours });
      await world.runDueWork();
      return [...(await tablesWith(seller.paypalEmail)), ...(await tablesWith(mark))];
    };
    expect(await kept(180 * 24 - 1)).toEqual(['payouts', 'users']);
    expect(await kept(1)).toEqual([]);
    expect((await signUp(world, seller.email)).suspended).toBe(false);
  });
});
