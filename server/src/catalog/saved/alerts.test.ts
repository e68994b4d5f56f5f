import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, it } from 'vitest';
import { sql } from '../../platform/sql';
import { startWorld } from '../../testing/world';
import { newShop } from '../search/testing';
import { reindexSavedSearches } from './saved-searches';

const world = await startWorld();
afterAll(world.stop);

const about = (notices) => notices.map(({ listingId }) => listingId).sort();

describe('saved searches', () => {
  it('make one notice for a match, however many searches it meets and however often it is edited', async () => {
    const here = await newShop(world);
    const { buyer } = await newShop(world);
    await buyer.post('/saved-searches', { q: 'couch' });
    for (const wish of [
      { q: 'couch', maxCents: 5000 },
      { q: 'velvet' },
      { category: 'clothing', size: 'M' },
    ]) {
      expect((await here.buyer.post('/saved-searches', wish)).status).toBe(201);
    }
    await here.seller.post('/saved-searches', { q: 'sofa' });
    const velvet = await here.list('Velvet sofa');
    const dear = await here.list('Leather sofa', { priceCents: 9000 });
    const parka = await here.list('Parka', { category: 'clothing', size: 'medium' });
    await here.list('Raincoat', { category: 'clothing', size: 'L' });
    const noticed = async (student) => about(await here.alerts('search_match', student));
    expect(await noticed()).toEqual([velvet.id, parka.id].sort());

    await here.seller.patch(`/listings/${velvet.id}`, { priceCents: 1900 });
    await here.seller.patch(`/listings/${dear.id}`, { priceCents: 5000 });
    expect(await noticed()).toEqual([velvet.id, parka.id, dear.id].sort());
    expect([await noticed(here.seller), await noticed(buyer)]).toEqual([[], []]);
  });

  it('are kept once, are their owner’s alone, and show sellers demand without names', async () => {
    const here = await newShop(world);
    const second = await world.student(here.campus, { paypal: false });
    const saved = (await here.buyer.post('/saved-searches', { q: 'chem201' })).body;
    expect((await here.buyer.post('/saved-searches', { q: 'CHEM 201' })).body.id).toBe(saved.id);
    await second.post('/saved-searches', { q: 'Chem-201' });
    await second.post('/saved-searches', { q: 'mini fridge' });
    expect((await second.post('/saved-searches', { q: '%' })).status).toBe(422);

    const demand = async (draft: Record<string, string>) =>
      (await here.ask('/search/demand', draft, here.seller)).items;
    expect(await demand({})).toEqual([{ label: 'CHEM 201', students: 2 }]);
    expect(await demand({ title: 'Organic Chemistry', courseCode: 'chem 201' })).toEqual([
      { label: 'CHEM 201', students: 2 },
    ]);
    expect(await demand({ title: 'Mini refrigerator' })).toEqual([{ label: 'mini fridge', students: 1 }]);
    expect(await demand({ courseCode: 'CHEM 2010' })).toEqual([]);

    expect((await second.delete(`/saved-searches/${saved.id}`)).status).toBe(404);
    expect((await here.buyer.get('/saved-searches')).body.items).toEqual([saved]);
    expect((await here.buyer.delete(`/saved-searches/${saved.id}`)).status).toBe(204);
    expect(await demand({})).toEqual([{ label: 'CHEM 201', students: 1 }]);
  });

  it('fire on whole words, on whole course codes, and on what a card shows', async () => {
    const { buyer, list, alerts } = await newShop(world);
    const book = (title, fields) => list(title, { category: 'books', ...fields });
    const wear = (title, fields) => list(title, { category: 'clothing', ...fields });
    for (const q of [
      'tie',
      'CS 101',
      'calculus 8th ed.',
      'PHYS 211 textbook',
      'hoodie size M',
      'compsci 200',
    ]) {
      await buyer.post('/saved-searches', { q });
    }
    await list('Three tier shoe rack');
    await book('Operating Systems', { courseCode: 'CS 350', description: 'A note on page 101.' });
    await book('Compilers', { courseCode: 'COMP SCI 536', description: 'About 200 pages marked.' });
    await book('Calculus', { edition: '9th', description: 'Notes up to the 8th chapter.' });
    await wear('Small hoodie', { size: 'S', description: 'Wears like a size M.' });
    expect(await alerts()).toEqual([]);

    const wanted = [
      await wear('Silk ties'),
      await book('Think Python', { description: 'The book for CS101.' }),
      await book('Calculus', { edition: 'Eighth' }),
      await book('Mechanics', { courseCode: 'PHYS 211' }),
      await wear('Navy hoodie', { size: 'medium' }),
      await book('Java', { courseCode: 'COMP SCI 200' }),
    ];
    await buyer.post('/saved-searches', { q: 'furniture' });
    wanted.push(await list('Oak desk'));
    expect(about(await alerts())).toEqual(wanted.map(({ id }) => id).sort());
  });

  it('keep to an area, and say nothing of a blocked seller', async () => {
    const { campus, seller, buyer, list, alerts } = await newShop(world);
    const [far, blocked] = [await world.student(campus), await world.student(campus)];
    for (const near of [seller, blocked])
      await near.patch('/me', { pickup: { area: 'North halls', times: [] } });
    await blocked.put(`/blocks/${buyer.username}`);
    await buyer.post('/saved-searches', { q: 'lamp', area: 'north halls' });
    const [lamp] = await Promise.all([seller, far, blocked].map((by) => list('Lamp', {}, by)));
    expect(about(await alerts())).toEqual([lamp.id]);
  });

  it("tell 5,000 students of one listing in the bulk lane, and queue nothing in a trade's", async () => {
    const { campus, buyer, list } = await newShop(world);
    const { db, rows } = world.services;
    await buyer.post('/saved-searches', { q: 'futon' });
    const { id: _id, ...search } = await db.savedSearch.findFirst({ where: { userId: buyer.id } });
    const crowd = Array.from({ length: 4999 }, () => randomUUID());
    const { createdAt } = search;
    await db.user.createMany({
      data: crowd.map((id) => ({ id, authId: id, email: id, username: id, campusId: campus.id, createdAt })),
    });
    await db.savedSearch.createMany({ data: crowd.map((userId) => ({ ...search, userId })) });
    await world.drainJobs();
    await rows(sql`CREATE TABLE lanes_used (lane text)`);
    await rows(sql`CREATE FUNCTION note_lane() RETURNS trigger LANGUAGE plpgsql
      AS $$ BEGIN INSERT INTO lanes_used VALUES (NEW.name); RETURN NULL; END $$`);
    await rows(
      sql`CREATE TRIGGER note_lane AFTER INSERT ON pgboss.job FOR EACH ROW EXECUTE FUNCTION note_lane()`,
    );

    const futon = await list('Blue futon');
    await world.drainJobs();
    expect(await db.notice.count({ where: { listingId: futon.id } })).toBe(5000);
    expect(await rows(sql`SELECT lane FROM lanes_used`)).toEqual([{ lane: 'bulk' }]);
  });

  it('are read again after a migration empties their anchors', async () => {
    const { buyer, list, alerts } = await newShop(world);
    await buyer.post('/saved-searches', { q: 'tie', size: '32/30' });
    await world.services.db.savedSearch.updateMany({
      where: { userId: buyer.id },
      data: { anchors: [], tsquery: 'stale', sizeKey: '32/30' },
    });
    await reindexSavedSearches(world.services);
    const tie = await list('Tie-dye jeans', { category: 'clothing', size: '32x30' });
    expect(about(await alerts())).toEqual([tie.id]);
  });
});

it('tells of a price only while it is true and under the price seen', async () => {
  const { seller, buyer, list, alerts } = await newShop(world);
  const { id } = await list('Atlas', { category: 'books', priceCents: 6000 });
  await buyer.put(`/favourites/${id}`);
  const told = [];
  for (const change of [4550, 9000, 8000, 4550, 4000]
    .map((priceCents) => ({ priceCents }))
    .concat({ priceCents: 900, mode: 'rent' })) {
    await seller.patch(`/listings/${id}`, change);
    told.push((await alerts('price_drop')).map(({ body }) => body));
  }
  const now = (price) => [`Atlas is now ${price}, down from $60.00.`];
  expect(told).toEqual([now('$45.50'), [], [], now('$45.50'), now('$40.00'), []]);
});
