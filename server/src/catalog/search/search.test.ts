import fc from 'fast-check';
import { afterAll, describe, expect, it } from 'vitest';
import { startWorld } from '../../testing/world';
import { everyCard, feedPage } from '../testing';

const world = await startWorld();
afterAll(world.stop);

async function newCampus() {
  const campus = await world.campus();
  const seller = await world.student(campus, { paypal: true });
  const buyer = await world.student(campus, { paypal: false });
  const first = await world.listing(seller, { title: 'Placeholder' });
  await seller.delete(`/listings/${first.id}`);
  const photos = first.photos.map((photo) => photo.id);
  const list = async (title: string, fields: object = {}) => {
    const listing = {
      category: 'furniture',
      description: 'Lightly used.',
      condition: 'good',
      priceCents: 2000,
    };
    const reply = await seller.post('/listings', { ...listing, title, photos, ...fields });
    expect(reply.status).toBe(201);
    return reply.body as { id: string };
  };
  const titles = async (q: string) => (await everyCard(buyer, { q })).map((card) => card.title);
  const ask = async (path: string, query: Record<string, string>, student = buyer) =>
    (await student.get(`${path}?${new URLSearchParams(query)}`)).body;
  return { campus, seller, buyer, list, titles, ask };
}

const { seller, buyer, list, titles, ask } = await newCampus();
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
    const other = await newCampus();
    for (const q of ['hobbit', 'hobit', 'math', 'MATH 151']) {
      expect(await feedPage(other.buyer, { q })).toEqual({ items: [], closeMatches: [], nextCursor: null });
      expect(await other.ask('/search/suggestions', { q })).toEqual({ items: [] });
      expect(await other.ask('/search/shelf', { q })).toEqual({ label: null, editions: [] });
    }
  });

  it('pages through a common word in rank order, by the feed walk and by the word index alike', async () => {
    const big = await newCampus();
    const names = ['Stool', 'Pine stool', 'Stoolball bat', 'Footrest'];
    const listed = [];
    for (let count = 0; count < 200; count++) {
      const title = names[count < 120 ? 1 : count % 4] ?? '';
      const priceCents = 100 * (1 + (count % 7));
      listed.unshift({
        ...(await big.list(title, { description: 'Works as a stool.', priceCents })),
        title,
        priceCents,
      });
    }
    const ranked = listed.toSorted((a, b) => names.indexOf(a.title) - names.indexOf(b.title));
    const found = async (query: Record<string, string>) =>
      (await everyCard(big.buyer, query)).map((card) => card.id);
    const ids = (listings: { id: string }[]) => listings.map(({ id }) => id);

    expect(await found({ q: 'stool' })).toEqual(ids(ranked));
    expect(await found({ q: 'sotol' })).toEqual(ids(ranked));
    expect(await found({ q: 'stool', maxCents: '200' })).toEqual(
      ids(ranked.filter((item) => item.priceCents <= 200)),
    );
    expect(await found({ q: 'stool', sort: 'newest' })).toEqual(ids(listed));
    expect(await found({ q: 'stool', sort: 'price_desc' })).toEqual(
      ids(listed.toSorted((a, b) => b.priceCents - a.priceCents)),
    );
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
    const [lamp] = (await feedPage(buyer, { q: 'desk lamp' })).items;
    expect((await ask(`/listings/${lamp?.id}/similar`, {})).similar[0].title).toBe('Desk');
  });
});

describe('saved searches', () => {
  it('make one notice for a match, however many searches it meets and however often it is edited', async () => {
    const here = await newCampus();
    await buyer.post('/saved-searches', { q: 'couch' });
    for (const wish of [{ q: 'couch', maxCents: 5000 }, { q: 'velv' }, { category: 'clothing', size: 'M' }]) {
      expect((await here.buyer.post('/saved-searches', wish)).status).toBe(201);
    }
    await here.seller.post('/saved-searches', { q: 'sofa' });
    const velvet = await here.list('Velvet sofa');
    const dear = await here.list('Leather sofa', { priceCents: 9000 });
    const parka = await here.list('Parka', { category: 'clothing', size: 'medium' });
    await here.list('Raincoat', { category: 'clothing', size: 'L' });
    const noticed = async (student = here.buyer) => {
      await world.runDueWork();
      return (await student.get('/notices')).body.items
        .flatMap((notice: { listingId: string | null }) => notice.listingId ?? [])
        .sort();
    };
    expect(await noticed()).toEqual([velvet.id, parka.id].sort());

    await here.seller.patch(`/listings/${velvet.id}`, { priceCents: 1900 });
    await here.seller.patch(`/listings/${dear.id}`, { priceCents: 5000 });
    expect(await noticed()).toEqual([velvet.id, parka.id, dear.id].sort());
    expect([await noticed(here.seller), await noticed(buyer)]).toEqual([[], []]);
  });

  it('are kept once, are their owner’s alone, and show sellers demand without names', async () => {
    const here = await newCampus();
    const second = await world.student(here.campus, { paypal: false });
    const saved = (await here.buyer.post('/saved-searches', { q: 'chem201' })).body;
    expect((await here.buyer.post('/saved-searches', { q: 'CHEM 201' })).body.id).toBe(saved.id);
    await second.post('/saved-searches', { q: 'Chem-201' });
    await second.post('/saved-searches', { q: 'mini fridge' });
    expect((await second.post('/saved-searches', { q: '%' })).status).toBe(422);

    const demand = async (draft: Record<string, string>) =>
      (await ask('/search/demand', draft, here.seller)).items;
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
});
