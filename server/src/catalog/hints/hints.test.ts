import { afterAll, expect, it } from 'vitest';
import { signedInAdmin } from '../../admin/pages/testing';
import { buy, handOff } from '../../testing/trade';
import { startWorld } from '../../testing/world';
import { newCampus } from '../listings/testing';

const world = await startWorld();
afterAll(world.stop);

const ISBN = '9781285741550';
const CALCULUS = {
  title: 'Calculus: Early Transcendentals',
  author: 'James Stewart',
  edition: '8',
  courseCode: 'MATH 151',
};
const COPY = { ...CALCULUS, category: 'books', isbn: ISBN };
const UNKNOWN = { title: null, author: null, edition: null, courseCode: null, prices: null };

const hints = async (student, query) =>
  (await student.get(`/listing-hints?${new URLSearchParams(query)}`)).body;

it("fills a book in from the campus's copies, by what most sellers said, and prices it", async () => {
  const { campus, buyer, list } = await newCampus(world);
  const [second, third] = [await world.student(campus), await world.student(campus)];
  expect(await hints(buyer, { isbn: ISBN })).toEqual(UNKNOWN);
  const first = await list({ ...COPY, title: 'BUY MY CALC BOOK', priceCents: 3000 });
  expect(await hints(buyer, { isbn: ISBN })).toMatchObject({ author: 'James Stewart', prices: null });

  await list({ ...COPY, title: 'BUY MY CALC BOOK', mode: 'rent', priceCents: 1000 });
  await world.listing(second, { ...COPY, priceCents: 3400 });
  await world.listing(third, { ...COPY, priceCents: 3850 });
  const prices = { asking: { count: 3, lowCents: 3000, highCents: 3850 }, sold: null, suggestedCents: 3400 };
  for (const query of [{ isbn: ISBN }, { isbn: 'ISBN 1-285-74155-2' }])
    expect(await hints(buyer, query)).toEqual({ ...CALCULUS, prices });
  expect(await hints(buyer, { title: 'calculus' })).toMatchObject(CALCULUS);
  expect((await hints(buyer, { isbn: ISBN, except: first.id })).prices.asking.count).toBe(2);
  expect((await hints(buyer, { isbn: ISBN, mode: 'rent' })).prices).toBeNull();

  expect(await hints((await newCampus(world)).buyer, { isbn: ISBN })).toEqual(UNKNOWN);
  expect((await hints(buyer, { isbn: '9781285741551' })).error.fields).toHaveProperty('isbn');
  expect((await hints(buyer, {})).error.code).toBe('invalid_input');
});

it('prices a desk by desks on offer and sold, not by desk lamps or removed ones', async () => {
  const { seller, buyer, list } = await newCampus(world);
  await list({ title: 'Desk lamp', priceCents: 500 });
  await seller.delete(`/listings/${(await list({ priceCents: 99_900 })).id}`);
  await list({ title: 'Pine desk with two drawers', priceCents: 4000 });
  await list({ title: 'Standing desks, black', priceCents: 8000 });
  expect(await hints(buyer, { title: 'White IKEA desk' })).toEqual(UNKNOWN);

  await handOff(world, await buy(buyer, await list({ priceCents: 4450 })), buyer, seller);
  expect((await hints(buyer, { title: 'White IKEA desk', category: 'furniture' })).prices).toEqual({
    asking: { count: 2, lowCents: 4000, highCents: 8000 },
    sold: { count: 1, lowCents: 4450, highCents: 4450 },
    suggestedCents: 4500,
  });
});

it('shows no agreed price, however many have sold', async () => {
  const { seller, buyer, list } = await newCampus(world);
  for (const priceCents of [4000, 4400]) await buy(buyer, await list({ ...COPY, priceCents }));
  for (const cents of [2500, 2700, 2900]) {
    const listing = await list({ ...COPY, priceCents: 5000 });
    const offer = (await buyer.post('/offers', { listingId: listing.id, cents })).body;
    await seller.post(`/offers/${offer.id}/accept`, { cents });
    expect((await buy(buyer, listing)).itemCents).toBe(cents);
    expect((await hints(buyer, { isbn: ISBN })).prices).toEqual({
      asking: null,
      sold: { count: 2, lowCents: 4000, highCents: 4400 },
      suggestedCents: 4000,
    });
  }
});

it("knows a book on day one from the bookstore's list, once the admin has confirmed its preview", async () => {
  const { campus, buyer } = await newCampus(world);
  const admin = await signedInAdmin(world);
  const path = `/campuses/${campus.id}/courses`;
  const csv = `Course,Title,Author,Edition,ISBN\nmath151,${CALCULUS.title},James Stewart,8,${ISBN}\nCS 101,<b>C</b>,,,9.78013E+12\n`;
  const uploadId = ({ html }) => ({ uploadId: html.match(/name="uploadId" value="([^"]+)"/)[1] });
  await admin.get(path);
  expect(await admin.upload(path, 'Name,Price\nPen,1')).toMatchObject({
    status: 422,
    text: expect.stringContaining('headings Course and Title'),
  });
  expect((await admin.upload(path, Buffer.alloc(5.1 * 1024 * 1024, 'a'))).text).toContain('at most 5 MB');

  const outdated = await admin.upload(path, csv);
  const preview = await admin.upload(path, csv);
  expect(preview.text).toMatch(
    /1 row can be used, and 1 row will be left out.*Row 3: The spreadsheet shortened its ISBN/,
  );
  expect(preview.html).not.toContain('<b>C');
  expect((await admin.post(`${path}/confirm`, uploadId(outdated))).text).toContain(
    'Another file was uploaded',
  );
  expect(await hints(buyer, { isbn: ISBN })).toEqual(UNKNOWN);

  for (let clicks = 0; clicks < 2; clicks++)
    expect((await admin.post(`${path}/confirm`, uploadId(preview))).text).toContain(
      'Saved a course list of 1 book',
    );
  expect(await hints(buyer, { isbn: ISBN })).toEqual({ ...CALCULUS, prices: null });
});
