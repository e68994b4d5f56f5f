import { feedPageSchema } from '@campus-market/core/search';
import { afterAll, expect, it } from 'vitest';
import { startWorld } from '../../testing/world';
import { ids, newCampus } from '../listings/testing';
import { everyCard, feedPage } from '../testing';

const world = await startWorld();
afterAll(world.stop);

const home = await newCampus(world);
const away = await newCampus(world);

it('acceptance 3: an empty campus has no cards and no cursor', async () => {
  expect(await feedPage(away.buyer)).toEqual({ items: [], nextCursor: null });
});

it("refuses another campus's feed, a broken cursor and a search past 200 characters", async () => {
  const status = async (query: string) => (await away.buyer.get(`/listings?${query}`)).status;
  const queries = [
    `campus=${away.campus.id}`,
    `campus=${home.campus.id}`,
    'cursor=x',
    `q=${'a'.repeat(201)}`,
  ];
  expect(await Promise.all(queries.map(status))).toEqual([200, 403, 422, 422]);
  expect(await status('campus&category&q&cursor')).toBe(200);
});

it('pages 45 listings of one timestamp as 20, 20 and 5 while others come and go, under every sort', async () => {
  const { campus, buyer, list } = await newCampus(world);
  const { listing } = world.services.db;
  for (let count = 0; count < 45; count++) await list({ priceCents: 1000 + 100 * (count % 3) });
  await listing.updateMany({ where: { campusId: campus.id }, data: { createdAt: new Date('2026-01-01') } });
  const original = ids(await everyCard(buyer)).sort();
  expect(original).toHaveLength(45);

  const sorts = { newest: 1100, price_asc: 100, price_desc: 9900 };
  for (const [sort, priceAhead] of Object.entries(sorts)) {
    const first = feedPageSchema.parse(await feedPage(buyer, { sort }));
    const added = await Promise.all([1, 2, 3].map(() => list({ priceCents: priceAhead })));
    const sold = { id: first.items[19]?.id };
    await listing.update({ where: sold, data: { status: 'reserved' } });
    const second = await feedPage(buyer, { sort, cursor: `${first.nextCursor}` });
    const third = await feedPage(buyer, { sort, cursor: `${second.nextCursor}` });

    const pages = [first, second, third].map((page) => page.items);
    expect([...pages.map((page) => page.length), third.nextCursor]).toEqual([20, 20, 5, null]);
    expect(ids(pages.flat()).sort()).toEqual(original);
    expect((await buyer.get('/listings/new-count?since=2026-01-01T00:00:00.000Z')).body).toEqual({
      count: 3,
    });
    await listing.update({ where: sold, data: { status: 'active' } });
    await listing.updateMany({ where: { id: { in: ids(added) } }, data: { status: 'removed' } });
  }
});

it("keeps a seller's text as text in a card, and marks only their own", async () => {
  const { seller, buyer, list } = await newCampus(world);
  const text = `a\\","mine":true} @ '桌😀`;
  await list({ title: text, dimensions: text });
  expect((await feedPage(buyer)).items).toMatchObject([{ title: text, detail: text, mine: false }]);
  expect((await feedPage(seller)).items).toMatchObject([{ mine: true }]);
});

it('filters and sorts, with or without a search', async () => {
  const { buyer, list } = await newCampus(world);
  const description = 'Bought on campus last fall.';
  await list({ description, title: 'Lamp', priceCents: 800, condition: 'fair' });
  await list({ description, title: 'Parka', priceCents: 4000, category: 'clothing', size: 'Medium' });
  await list({ description, title: 'Atlas', priceCents: 1500, category: 'books', mode: 'rent' });
  await list({ description, title: 'Novel', priceCents: 500, category: 'books', condition: 'like_new' });
  const cases: [Record<string, string>, string[]][] = [
    [{}, ['Novel', 'Atlas', 'Parka', 'Lamp']],
    [{ sort: 'price_asc' }, ['Novel', 'Lamp', 'Atlas', 'Parka']],
    [{ category: 'books', sort: 'price_desc' }, ['Atlas', 'Novel']],
    [{ mode: 'rent' }, ['Atlas']],
    [{ mode: 'rent', category: 'clothing' }, []],
    [{ condition: 'fair,like_new' }, ['Novel', 'Lamp']],
    [{ size: 'm' }, ['Parka']],
    [{ minCents: '800', maxCents: '1500' }, ['Atlas', 'Lamp']],
  ];
  for (const [filters, titles] of cases) {
    for (const q of ['', 'campus']) {
      expect((await everyCard(buyer, { ...filters, q })).map((card) => card.title)).toEqual(titles);
    }
  }
});
