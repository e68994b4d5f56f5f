import { randomUUID } from 'node:crypto';
import { listingSchema } from '@campus-market/core/listings';
import { feedPageSchema } from '@campus-market/core/search';
import sharp from 'sharp';
import { afterAll, describe, expect, it } from 'vitest';
import { buy, handOff } from '../../testing/trade';
import { startWorld } from '../../testing/world';
import { everyCard, feedPage, uploadPhoto } from '../testing';

const world = await startWorld();
afterAll(world.stop);

const plain = (width = 60, height = 40, background = 'teal') =>
  sharp({ create: { width, height, channels: 3, background } });
const JPEG = await plain().jpeg().toBuffer();
const DESK = {
  category: 'furniture',
  title: 'Oak desk',
  description: 'Solid, with one drawer.',
  condition: 'good',
  priceCents: 5000,
};

async function newCampus() {
  const campus = await world.campus();
  const seller = await world.student(campus, { paypal: true });
  const buyer = await world.student(campus, { paypal: false });
  const upload = async (student = seller, bytes: Buffer = JPEG) =>
    (await uploadPhoto(world.url, student.token, bytes)).json() as Promise<{
      id: string;
      url: string;
      thumbUrl: string;
    }>;
  const photos = [(await upload()).id];
  const publish = (changes: object = {}) => seller.post('/listings', { ...DESK, photos, ...changes });
  const list = async (changes: object = {}) => listingSchema.parse((await publish(changes)).body);
  return { campus, seller, buyer, upload, publish, list };
}

const ids = (cards: { id: string }[]) => cards.map((card) => card.id);
const home = await newCampus();
const away = await newCampus();

describe('selling', () => {
  const { seller, buyer, upload, publish, list } = home;

  it('acceptance 4: without PayPal, publishing asks for the link and lists nothing', async () => {
    const reply = await buyer.post('/listings', { ...DESK, photos: [(await upload(buyer)).id] });
    expect(reply).toMatchObject({ status: 422, body: { error: { code: 'paypal_required' } } });
    expect(reply.body.error.message).toMatch(/Link a PayPal account/);
    expect((await buyer.get('/me/listings')).body.items).toEqual([]);
  });

  it('acceptance 6: clothing cannot be offered for rent, when listed or by a later edit', async () => {
    const refusal = { status: 422, body: { error: { fields: { mode: 'Only books can be rented.' } } } };
    expect(await publish({ category: 'clothing', mode: 'rent' })).toMatchObject(refusal);
    const book = await list({ category: 'books', mode: 'rent' });
    expect(await seller.patch(`/listings/${book.id}`, { category: 'clothing' })).toMatchObject(refusal);
  });

  it('shows a buyer every field, the photos in order and only the username of the seller', async () => {
    const photos = [await upload(), await upload()].reverse();
    const fields = { isbn: '1-285-74155-2', author: 'Stewart', edition: '8', courseCode: 'math151' };
    const { id } = await list({ category: 'books', photos: ids(photos), ...fields });
    const { body } = await buyer.get(`/listings/${id}`);
    expect(listingSchema.strict().parse(body)).toMatchObject({
      isbn: '1285741552',
      courseCode: 'MATH 151',
      detail: 'MATH 151 · 8th ed.',
      photos,
      sellerUsername: seller.username,
      mine: false,
      status: 'active',
    });
    expect(JSON.stringify(body)).not.toContain('@');
  });

  it('publishes once when the same form is sent twice at once', async () => {
    const draftId = randomUUID();
    const [first, second] = await Promise.all([list({ draftId }), list({ draftId })]);
    expect(second.id).toBe(first.id);
  });

  it("refuses contact details and another student's photo, naming the field", async () => {
    const withPhone = await publish({ description: 'Call (555) 201-8890 tonight' });
    expect(withPhone.body.error.fields).toEqual({ description: expect.stringContaining('phone number') });
    const borrowed = await publish({ photos: [(await upload(buyer)).id] });
    expect(borrowed).toMatchObject({
      status: 422,
      body: { error: { fields: { photos: expect.any(String) } } },
    });
  });

  it('edits only what is sent, and makes a revision only of a real change', async () => {
    const { id, createdAt } = await list({
      category: 'books',
      mode: 'rent',
      author: 'Stewart',
      edition: '8',
    });
    const revision = async () =>
      (await world.services.db.listing.findUniqueOrThrow({ where: { id } })).revision;
    await seller.patch(`/listings/${id}`, { priceCents: DESK.priceCents, author: 'Stewart' });
    expect(await revision()).toBe(1);
    const { body } = await seller.patch(`/listings/${id}`, { priceCents: 4500, edition: '' });
    expect(body).toMatchObject({
      priceCents: 4500,
      mode: 'rent',
      author: 'Stewart',
      edition: null,
      createdAt,
    });
    expect(await revision()).toBe(2);
  });

  it('lets only its seller change a listing, and hides it from other campuses', async () => {
    const path = `/listings/${(await list()).id}`;
    const replies = await Promise.all([
      buyer.patch(path, { priceCents: 100 }),
      buyer.delete(path),
      away.seller.get(path),
      away.seller.get(`${path}/similar`),
      away.seller.patch(path, { priceCents: 100 }),
      away.seller.delete(path),
      away.seller.put(path.replace('listings', 'favourites'), {}),
    ]);
    expect(replies.map((reply) => reply.status)).toEqual([403, 403, 404, 404, 404, 404, 404]);
  });

  it('takes a removed listing out of every list, and still says what became of it', async () => {
    const { id } = await list();
    expect((await seller.delete(`/listings/${id}`)).status).toBe(204);
    expect((await buyer.get(`/listings/${id}`)).body.status).toBe('removed');
    expect(
      ids([...(await everyCard(buyer)), ...(await seller.get('/me/listings')).body.items]),
    ).not.toContain(id);
  });

  it("freezes a listing once it is bought, and counts the seller's trade when it completes", async () => {
    const listing = await list();
    const path = `/listings/${listing.id}`;
    const order = await buy(buyer, listing);
    for (const reply of [await seller.patch(path, { priceCents: 100 }), await seller.delete(path)]) {
      expect(reply).toMatchObject({ status: 422, body: { error: { code: 'listing_not_active' } } });
    }
    expect(ids([...(await everyCard(buyer)), ...(await everyCard(buyer, { q: 'oak desk' }))])).not.toContain(
      listing.id,
    );
    await handOff(world, order, buyer, seller);
    expect((await buyer.get(path)).body).toMatchObject({
      status: 'sold',
      sellerTrades: listing.sellerTrades + 1,
    });
    expect((await seller.get('/me/listings')).body.items[0]).toMatchObject({
      id: listing.id,
      status: 'sold',
      mine: true,
    });
  });

  it('dates a listing by the clock, whatever the zone of the database or the machine', async () => {
    expect(Math.abs(Date.parse((await list()).createdAt) - world.clock.now().getTime())).toBeLessThan(60_000);
  });

  it('tells those who favour a listing of a lower price, once', async () => {
    const { id } = await list();
    for (let times = 0; times < 2; times++)
      expect((await buyer.put(`/favourites/${id}`, {})).status).toBe(204);
    expect((await buyer.get('/favourites/ids')).body.ids).toEqual([id]);
    expect(ids((await buyer.get('/favourites')).body.items)).toEqual([id]);
    expect((await buyer.get(`/listings/${id}`)).body.favourite).toBe(true);
    const reprice = async (priceCents: number) => {
      await seller.patch(`/listings/${id}`, { priceCents });
      await world.runDueWork();
    };
    for (const priceCents of [4000, 6000, 4000]) await reprice(priceCents);
    await buyer.delete(`/favourites/${id}`);
    await reprice(3000);
    const drops = (await buyer.get('/notices')).body.items.filter(
      ({ kind }: { kind: string }) => kind === 'price_drop',
    );
    expect(drops).toMatchObject([{ listingId: id, body: 'Oak desk is now $40.00, down from $50.00.' }]);
  });
});

describe('the feed', () => {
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
    const { campus, buyer, list } = await newCampus();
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

  it('filters and sorts, with or without a search', async () => {
    const { buyer, list } = await newCampus();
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
});

describe('photos', () => {
  const { seller, buyer, upload, list } = home;
  const download = async (path: string) => Buffer.from(await (await fetch(world.url + path)).arrayBuffer());

  it('turns a sideways JPEG upright, shrinks it, and serves none of its metadata', async () => {
    const redLeftHalf = await plain(1500, 2000, 'red').png().toBuffer();
    const sideways = await plain(3000, 2000)
      .composite([{ input: redLeftHalf, left: 0, top: 0 }])
      .withMetadata({ orientation: 6 })
      .withExifMerge({
        IFD0: { Artist: 'Ann Private' },
        IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '40/1 6/1 0/1' },
      })
      .jpeg()
      .toBuffer();
    expect(await sharp(sideways).metadata()).toMatchObject({ orientation: 6, exif: expect.any(Buffer) });

    const photo = await upload(seller, sideways);
    for (const [path, width, height] of [
      [photo.url, 1067, 1600],
      [photo.thumbUrl, 400, 400],
    ] as const) {
      const served = sharp(await download(path));
      const { exif, xmp, iptc, icc, orientation, ...size } = await served.metadata();
      expect([exif, xmp, iptc, icc, orientation].filter(Boolean)).toEqual([]);
      expect(size).toMatchObject({ width, height });
      const [topRightRed] = await served
        .extract({ left: width - 5, top: 5, width: 1, height: 1 })
        .raw()
        .toBuffer();
      expect(topRightRed).toBeGreaterThan(200);
    }
  });

  it('refuses what is not a whole photo, or is too large, and stores nothing', async () => {
    const stored = () => world.services.db.photo.count({ where: { ownerId: buyer.id } });
    const before = await stored();
    const whole = await plain(800, 600).png({ compressionLevel: 0 }).toBuffer();
    const huge = Buffer.from(JPEG);
    // The frame header holds the height and the width.
    huge.set([0x23, 0x28, 0x23, 0x28], huge.indexOf(Buffer.from([0xff, 0xc0])) + 5);
    const refusals: [Buffer, number, string, string?][] = [
      [Buffer.alloc(0), 422, 'photo_unreadable'],
      [
        Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
        422,
        'photo_unreadable',
      ],
      [whole.subarray(0, whole.length / 2), 422, 'photo_unreadable'],
      [JPEG, 422, 'photo_required', 'picture'],
      [huge, 413, 'photo_too_large'],
      [Buffer.alloc(20 * 1024 * 1024 + 1), 413, 'photo_too_large'],
      [Buffer.alloc(21 * 1024 * 1024), 413, 'photo_too_large'],
    ];
    for (const [bytes, status, code, field] of refusals) {
      const reply = await uploadPhoto(world.url, buyer.token, bytes, field);
      expect([reply.status, await reply.json()]).toMatchObject([status, { error: { code } }]);
    }
    expect(await stored()).toBe(before);
    expect((await fetch(`${world.url}/photos/..%2Fsecret.jpg`)).status).toBe(404);
  });

  it('deletes a photo a week after its last use, and never one that a listing or an order shows', async () => {
    const [unused, dropped, kept, shared, ordered] = await Promise.all([
      upload(),
      upload(),
      upload(),
      upload(),
      upload(),
    ]);
    const edited = await list({ photos: ids([dropped, kept, shared]) });
    await seller.patch(`/listings/${edited.id}`, { photos: [kept.id] });
    await list({ photos: [shared.id] });
    const cancelled = await list({ photos: ids([ordered, shared]) });
    await buyer.post(`/orders/${(await buy(buyer, cancelled)).id}/cancel`, {});
    expect((await seller.delete(`/listings/${cancelled.id}`)).status).toBe(204);

    const statusesAfter = async (days: number) => {
      world.clock.advance({ days });
      await world.runDueWork();
      const paths = [unused.url, dropped.thumbUrl, kept.url, shared.url, ordered.url];
      return Promise.all(
        paths.map(async (path) => (await fetch(world.url + path, { method: 'HEAD' })).status),
      );
    };
    expect(await statusesAfter(6)).toEqual([200, 200, 200, 200, 200]);
    expect(await statusesAfter(2)).toEqual([404, 404, 200, 200, 200]);
  });
});
