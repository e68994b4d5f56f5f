import fc from 'fast-check';
import { afterAll, describe, expect, it } from 'vitest';
import { buy } from '../../testing/trade';
import { startWorld } from '../../testing/world';
import { everyCard, feedPage } from '../testing';
import { findMatches } from './find-matches';
import { lookUp } from './look-up';
import { questionOf } from './question';
import { fullRanking, looseRanking } from './ranking';
import { newShop, stock } from './testing';

const world = await startWorld();
afterAll(world.stop);

const { seller, buyer, list, titles, ask } = await newShop(world);
const book = (title: string, fields: object = {}) => list(title, { category: 'books', ...fields });
const stewart = { courseCode: 'math151', author: 'James Stewart', edition: '8' };
const calculus = await book('Calculus', { ...stewart, isbn: '1285741552', priceCents: 6000 });
const rental = await book('Stewart Calculus 8e', {
  ...stewart,
  isbn: '9781285741550',
  mode: 'rent',
  priceCents: 2500,
});
const cheap = await book('calculus', { ...stewart, edition: '8th edition', priceCents: 4500 });
const older = await book('Calculus, older printing', { ...stewart, edition: '7', priceCents: 1500 });
await book('Linear Algebra', { courseCode: 'MATH 1510' });
await book('Mechanics', { courseCode: 'PHY 101', isbn: '080442957X' });
await book('C++ Primer');
await book('The Hobbit');
await list('Men’s denim jacket', { category: 'clothing', brand: 'H&M' });
await list('Plain T-shirt', { category: 'clothing' });
await list('Desk');
await list('Desk lamp');
await list('Desktop organiser');
await list('Swivel chair', { description: 'Fits under any desk.' });
await list('Grey sofa');
await list('POÄNG armchair');
await list('Two book shelves');

const ids = (listings) => listings.map(({ id }) => id);
const CALCULUS = ['calculus', 'Calculus', 'Calculus, older printing', 'Stewart Calculus 8e'];
const MATH_151 = [...CALCULUS].sort();

describe('search', () => {
  it('ranks the whole title, then title words, then prefixes, then the description', async () => {
    expect(await titles('desk')).toEqual(['Desk', 'Desk lamp', 'Desktop organiser', 'Swivel chair']);
  });

  it.each([
    ['LAMP desks', ['Desk lamp']],
    ['poang', ['POÄNG armchair']],
    ['arm chairs', ['POÄNG armchair']],
    ['couches', ['Grey sofa']],
    ['gray couch', ['Grey sofa']],
    ['tee', ['Plain T-shirt']],
    ['bookshelf', ['Two book shelves']],
    ['shelf', ['Two book shelves']],
    ['a hobbit', ['The Hobbit']],
    ['H&M', ['Men’s denim jacket']],
    ["men's", ['Men’s denim jacket']],
    ['men’s', ['Men’s denim jacket']],
    ['C++', ['C++ Primer']],
    ['"calc', MATH_151],
    ['stewart james', MATH_151],
    ['MATH-', [...MATH_151, 'Linear Algebra'].sort()],
    ['math151', MATH_151],
    ['MATH 151', MATH_151],
    ['Math-151', MATH_151],
    ['math 1510', ['Linear Algebra']],
    ['psy 101', []],
    ['978-1-285-74155-0', ['Calculus', 'Stewart Calculus 8e']],
    ['1 285 74155 2', ['Calculus', 'Stewart Calculus 8e']],
    ['9780804429573', ['Mechanics']],
    ['0-8044-2957-x', ['Mechanics']],
    ['%', []],
    ['sofa lamp', []],
  ])('finds for %s exactly %j', async (q, expected) => {
    expect((await titles(q)).sort()).toEqual(expected);
    expect((await feedPage(buyer, { q })).correctedQuery).toBeUndefined();
  });

  it.each([
    ['calculsu', 'calculus', CALCULUS[0]],
    ['dsek lamp', 'desk lamp', 'Desk lamp'],
    ['teh hobit', 'the hobbit', 'The Hobbit'],
    ['cuoch', 'couch', 'Grey sofa'],
  ])('mends %s to %s', async (q, correctedQuery, title) => {
    const page = await feedPage(buyer, { q });
    expect([page.correctedQuery, page.items[0]?.title]).toEqual([correctedQuery, title]);
  });

  it('answers any text without an error', async () => {
    const piece = fc.oneof(
      fc.constantFrom('desk', 'calc', 'math 151', ...`'"\\%_&|!():*<->`),
      fc.string({ unit: 'grapheme', maxLength: 3 }),
    );
    await fc.assert(
      fc.asyncProperty(fc.array(piece, { maxLength: 6 }), async (pieces) => {
        const query = new URLSearchParams({ q: pieces.join('').replaceAll('\0', '') });
        for (const path of ['/listings', '/search/suggestions', '/search/shelf']) {
          expect((await buyer.get(`${path}?${query}`)).status).toBe(200);
        }
      }),
      { seed: 3, numRuns: 50 },
    );
  });

  it('follows edits and removals at once', async () => {
    const { id } = await list('Wicker hamper');
    await seller.patch(`/listings/${id}`, { title: 'Rattan hamper' });
    expect([await titles('wicker'), await titles('rattan')]).toEqual([[], ['Rattan hamper']]);
    await seller.delete(`/listings/${id}`);
    expect(await feedPage(buyer, { q: 'rattna' })).toEqual({ items: [], closeMatches: [], nextCursor: null });
    expect(await ask('/search/suggestions', { q: 'ratt' })).toEqual({ items: [] });
  });

  it("reveals none of another campus's words", async () => {
    const other = await newShop(world);
    for (const q of ['hobbit', 'hobit', 'math', 'MATH 151']) {
      expect(await feedPage(other.buyer, { q })).toEqual({ items: [], closeMatches: [], nextCursor: null });
      expect(await other.ask('/search/suggestions', { q })).toEqual({ items: [] });
      expect(await other.ask('/search/shelf', { q })).toEqual({ label: null, editions: [] });
    }
  });

  it('pages through common words in rank order, by the feed walk and by the word index alike', async () => {
    const big = await newShop(world);
    const names = ['Stool', 'Pine stool', 'Stool cushion', 'Stoolball bat', 'Footrest'];
    const items = Array.from({ length: 320 }, (_, at) => ({
      title: names[at % 2 ? 1 : at % 5],
      description: 'Works as a pine stool.',
      priceCents: 100 * (1 + (at % 7)),
    }));
    const stocked = await stock(world, big.seller, items);
    const listed = items.map((item, at) => ({ ...item, id: stocked[at] })).reverse();
    const ranked = listed.toSorted((a, b) => names.indexOf(a.title) - names.indexOf(b.title));
    const found = async (query) => ids(await everyCard(big.buyer, query));

    expect(await found({ q: 'stool' })).toEqual(ids(ranked));
    expect(await found({ q: 'sotol', maxCents: '200' })).toEqual(
      ids(ranked.filter((item) => item.priceCents <= 200)),
    );
    expect(await found({ q: 'stool', sort: 'price_desc' })).toEqual(
      ids(listed.toSorted((a, b) => b.priceCents - a.priceCents)),
    );
    expect((await found({ q: 'pine stool' })).sort()).toEqual(stocked.toSorted());
  });

  it('finds the same best scores band by band as by scoring every listing', async () => {
    const { seller, buyer: shopper } = await newShop(world);
    const word = fc.constantFrom(
      'oak',
      'oak',
      'red',
      'tall',
      'desk',
      'desk',
      'desktop',
      'lamp',
      'chair',
      'rug',
      'brass',
    );
    const words = (minLength, maxLength) =>
      fc.array(word, { minLength, maxLength }).map((some) => some.join(' '));
    await stock(
      world,
      seller,
      fc.sample(fc.record({ title: words(1, 4), description: words(2, 5) }), { seed: 1, numRuns: 900 }),
    );
    const search = {
      services: world.services,
      shopper: { ...shopper, blockedIds: [] },
      filters: {},
      sort: 'relevance',
    };
    const scores = async (ranking) => (await findMatches(search, ranking)).map(({ score }) => score);
    await fc.assert(
      fc.asyncProperty(words(1, 5), async (text) => {
        const question = await lookUp(world.services, shopper.campusId, questionOf(text.split(' ')));
        for (const ranking of [fullRanking(question), looseRanking(question)]) {
          expect(await scores(ranking)).toEqual(await scores({ ...ranking, poolSize: 0 }));
        }
      }),
      { seed: 2, numRuns: 30 },
    );
  });
});

describe('the vocabulary', () => {
  const wordsOn = async ({ campus }) =>
    (await world.services.db.searchWord.findMany({ where: { campusId: campus.id } })).map(({ word }) => word);
  async function cleanUp() {
    for (const hours of [25, 2]) {
      world.clock.advance({ hours });
      await world.runDueWork();
    }
  }

  it('forgets the words that edits and removals leave unused', async () => {
    const shop = await newShop(world);
    const { id } = await shop.list('Walnut dresser');
    for (const description of ['Qwxz plorb zzyk.', 'Lightly used.'])
      await shop.seller.patch(`/listings/${id}`, { description });
    await shop.seller.delete(`/listings/${(await shop.list('Wicker hamper')).id}`);
    await world.drainJobs();
    await cleanUp();
    const words = await wordsOn(shop);
    expect(['walnut', 'plorb', 'wicker'].filter((word) => words.includes(word))).toEqual(['walnut']);
  });

  it('takes back the words of a listing that a cancel puts on offer again', async () => {
    const shop = await newShop(world);
    const order = await buy(shop.buyer, await shop.list('Rattan hammock'));
    await shop.list('Oak desk');
    await world.drainJobs();
    await cleanUp();
    expect(await wordsOn(shop)).not.toContain('hammock');
    await shop.buyer.post(`/orders/${order.id}/cancel`, {});
    expect(await shop.titles('hammocks')).toEqual(['Rattan hammock']);
  });
});

describe('around a search', () => {
  it('suggests courses and distinct titles', async () => {
    const { items } = await ask('/search/suggestions', { q: 'math15' });
    expect(items).toEqual([
      { text: 'MATH 151', kind: 'course' },
      { text: 'MATH 1510', kind: 'course' },
    ]);
    expect((await ask('/search/suggestions', { q: 'calc' })).items).toHaveLength(3);
  });

  it('shelves a course by edition, with the lowest prices to buy and to rent', async () => {
    const eighth = {
      edition: '8th ed.',
      isbn: '9781285741550',
      rent: { listingId: rental.id, priceCents: 2500 },
    };
    expect(await ask('/search/shelf', { q: 'Math-151' })).toMatchObject({
      label: 'MATH 151',
      editions: [
        { ...eighth, copies: 3, buy: { listingId: cheap.id, priceCents: 4500 } },
        { edition: '7th ed.', copies: 1, buy: { listingId: older.id }, rent: null },
      ],
    });
    expect((await ask('/search/shelf', { q: '1285741552' })).editions).toMatchObject([
      { ...eighth, copies: 3 },
    ]);
  });

  it('offers the other copies of a book, and items that share a word first', async () => {
    const { copies, similar } = await ask(`/listings/${calculus.id}/similar`, {});
    expect(copies).toMatchObject([rental, older, cheap].map(({ id }) => ({ id })));
    expect(similar.map(({ title }: { title: string }) => title)).toEqual([
      'The Hobbit',
      'C++ Primer',
      'Mechanics',
      'Linear Algebra',
    ]);
    const toTheirSeller = await seller.get(`/listings/${calculus.id}/similar`);
    expect(toTheirSeller.body).toEqual({ copies: [], similar: [] });
    const [lamp] = (await feedPage(buyer, { q: 'desk lamp' })).items;
    expect((await ask(`/listings/${lamp?.id}/similar`, {})).similar[0].title).toBe('Desk');
  });
});
