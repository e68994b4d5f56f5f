import { currentStock } from '@campus-market/sandbox/demo/stock/samples';
import { afterAll, describe, expect, it } from 'vitest';
import { startWorld } from '../../testing/world';
import { newShop, stock } from './testing';

const world = await startWorld();
afterAll(world.stop);

const { campus, seller, buyer, list, titles, ask } = await newShop(world);
const samples = currentStock().map(({ listing }) => listing);
await stock(world, await world.student(campus), samples);

const search = (q, filters = {}) => ask('/listings', { q, ...filters });
const close = async (q, filters) => (await search(q, filters)).closeMatches.map(({ title }) => title);
const shelf = async (q, filters = {}) => (await ask('/search/shelf', { q, ...filters })).editions;
const book = (title, fields) => list(title, { category: 'books', ...fields });
const EIGHTH = '9781285741550';

describe('on the demo campus', () => {
  it.each([
    ['calculus 8th edition', (item) => item.isbn === EIGHTH],
    ['calculus 8th ed.', (item) => item.isbn === EIGHTH],
    ['Stewart calculus, eighth edition', (item) => item.isbn === EIGHTH],
    ['MATH 151 textbook', (item) => item.courseCode === 'MATH 151'],
    ['hoodie size M', (item) => item.size === 'M' && /hoodie/.test(item.title + item.description)],
    ['furniture', (item) => item.category === 'furniture'],
    ['futon like new', (item) => /futon/.test(item.title) && item.condition === 'like_new'],
    ['lamp in fair condition', (item) => /lamp/.test(item.title) && item.condition === 'fair'],
    ['jeans 32W 32L', (item) => item.size === '32x32'],
  ])('%s finds what the cards show', async (q, isWanted) => {
    expect((await titles(q)).sort()).toEqual(
      samples
        .filter(isWanted)
        .map(({ title }) => title)
        .sort(),
    );
  });

  it.each(['heater', 'belt', 'rug', 'bike', 'vest'])('%s is not taken for a slip', async (q) => {
    expect(await search(q)).toEqual({ items: [], closeMatches: [], nextCursor: null });
  });

  it('mends a slip that a deleted listing once had, unless told not to', async () => {
    const { id } = await list('Pine dreser');
    expect(await titles('dreser')).toEqual(['Pine dreser']);
    await seller.delete(`/listings/${id}`);
    expect(await titles('dreser')).toContain('Walnut three-drawer dresser');
    expect(await titles('dreser', { exact: 'true' })).toEqual([]);
  });

  it('finds unspaced scripts by any part, and Latin words inside them', async () => {
    await book('高等数学第七版');
    await list('九成新IKEA书桌');
    for (const q of ['数学', '高等数学']) expect(await titles(q)).toEqual(['高等数学第七版']);
    for (const q of ['ikea', '桌']) expect(await titles(q)).toEqual(['九成新IKEA书桌']);
    expect(await titles('学数')).toEqual([]);
  });
});

describe('close matches', () => {
  it('put the thing asked for above its adjectives, obey the filters, and repeat no full match', async () => {
    await list('Solid wood four poster bed', { priceCents: 9000 });
    await list('Lion King poster');
    await list('Dog bed');
    expect((await close('king poster bed'))[0]).toBe('Solid wood four poster bed');
    expect(await close('king poster bed', { maxCents: '2000' })).toEqual(['Lion King poster', 'Dog bed']);
    expect((await close('purple dresser')).every((title) => title.endsWith('dresser'))).toBe(true);
    expect((await close('black dresser'))[0]).toMatch(/dresser$/);
    expect((await close('purple dreser'))[0]).toMatch(/dresser$/);

    const { items, closeMatches } = await search('oak desk');
    expect(new Set([...items, ...closeMatches].map(({ id }) => id)).size).toBe(
      items.length + closeMatches.length,
    );
    expect(closeMatches[0].title).toBe('White desk with drawers');
  });

  it.each([
    'MATH 152',
    'PSY 101',
    'BIOL 101',
    'calculus MATH 999',
    '9780804429573',
    'calculus 9780804429573',
  ])('are never another book for %s', async (q) =>
    expect(await search(q)).toMatchObject({ items: [], closeMatches: [] }),
  );

  it("are a course's own books when it is named with other words", async () => {
    expect(new Set(await close('MATH 220 solutions manual'))).toEqual(
      new Set(['Linear Algebra and Its Applications']),
    );
  });
});

describe('the shelf', () => {
  it('obeys the filters', async () => {
    expect(await shelf('MATH 151', { condition: 'like_new' })).toMatchObject([
      { edition: '9th ed.', copies: 1, buy: { priceCents: 8500 }, rent: null },
    ]);
  });

  it('knows a book by its ISBN when the course is blank', async () => {
    await book('Campbell Biology', { isbn: '9780134093413', priceCents: 1200 });
    expect(await shelf('BIOL 110')).toContainEqual(
      expect.objectContaining({
        edition: '11th ed.',
        copies: 3,
        buy: expect.objectContaining({ priceCents: 1200 }),
      }),
    );
  });

  it('knows it by title, author and edition when the ISBN is blank, and does not guess', async () => {
    const rental = { mode: 'rent', edition: '8' };
    await book('Calculus', { ...rental, courseCode: 'MATH 151', priceCents: 800 });
    await book('Calculus: Early Transcendentals', { ...rental, author: 'Howard Anton', priceCents: 300 });
    await book('Calculus: Early Transcendentals', {
      mode: 'rent',
      author: 'Stewart, James',
      priceCents: 200,
    });
    expect(await shelf(EIGHTH)).toMatchObject([{ isbn: EIGHTH, copies: 4, rent: { priceCents: 800 } }]);
  });

  it('shows for a title, and not for a word of a description', async () => {
    expect((await shelf('campbell biology')).map(({ edition }) => edition).sort()).toEqual([
      '11th ed.',
      '12th ed.',
    ]);
    expect(await shelf('highlighting')).toEqual([]);
  });

  it.each([
    ['COMP SCI 200', 'compsci 200', 'COMP SCI 200'],
    ['POLSCI 104', 'pol sci 104', 'POLSCI 104'],
    ['COMS W4111', 'comsw4111', 'COMS W4111'],
    ['CAS CS 111', 'cascs111', 'CAS CS 111'],
    ['C S 314', 'cs314', 'C S 314'],
    ['STAT 151/152', 'STAT 152', 'STAT 152'],
    ['EE/ECE 252', 'ee252', 'EE 252'],
    ['6.006', '6.006', '6.006'],
  ])('holds a book of %s for %s', async (courseCode, q, label) => {
    const { id, title } = await book(`Reader ${[...q].reverse().join('y')}`, { courseCode });
    for (const typed of [q, label]) {
      expect(await titles(typed)).toEqual([title]);
      expect(await ask('/search/shelf', { q: typed })).toMatchObject({
        label,
        editions: [{ buy: { listingId: id } }],
      });
    }
  });
});

it("filters by area and by seller, and shows a seller's last day; a block or a pause hides all of theirs", async () => {
  const other = await world.student(campus);
  const lastDay = new Date(world.clock.now().getTime() + 3 * 86_400_000).toISOString().slice(0, 10);
  await other.patch('/me', { pickup: { area: 'North halls', times: [], lastDay } });
  const { id } = await list('Zoology', { category: 'books', courseCode: 'ZOOL 101' }, other);
  expect((await search('', { seller: other.username })).items).toMatchObject([{ id, leavingOn: lastDay }]);
  const sightings = async () => [
    (await titles('', { area: 'north HALLS' })).length,
    (await titles('zoology')).length,
    (await close('marine zoology')).length,
    (await shelf('ZOOL 101')).length,
    (await ask('/search/suggestions', { q: 'zool 101' })).items.length,
    (await ask('/search/areas')).items.length,
  ];
  expect(await sightings()).toEqual([1, 1, 1, 1, 2, 1]);
  await buyer.put(`/blocks/${other.username}`);
  expect(await sightings()).toEqual([0, 0, 0, 0, 0, 0]);
  await buyer.delete(`/blocks/${other.username}`);
  await world.services.db.listing.update({ where: { id }, data: { pausedFor: ['seller'] } });
  expect(await sightings()).toEqual([0, 0, 0, 0, 0, 0]);
});
