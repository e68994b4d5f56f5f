import { v7 as uuid } from 'uuid';
import { bodyOf } from '../../testing/client';
import { derivedColumns } from '../feed/derived-columns';
import { everyCard } from '../testing';
import { reindexListings } from './reindex';
import { recountWords } from './vocabulary';

const BLANK = {
  isbn: null,
  author: null,
  edition: null,
  courseCode: null,
  brand: null,
  size: null,
  dimensions: null,
};
const PLAIN = {
  category: 'furniture',
  mode: 'sale',
  description: 'Lightly worn.',
  condition: 'good',
  priceCents: 1000,
};

/** Lists many things at once, oldest first, and indexes them as an upgrade does. Gives their ids. */
export async function stock({ services }, seller, listings) {
  const start = services.clock.now().getTime() - listings.length;
  const data = listings.map((fields, at) => {
    const listing = { ...BLANK, ...PLAIN, ...JSON.parse(JSON.stringify(fields)) };
    const createdAt = new Date(start + at);
    const stored = {
      id: uuid(),
      sellerId: seller.id,
      campusId: seller.campusId,
      photos: [uuid()],
      coverThumbhash: '',
    };
    return { ...stored, ...listing, ...derivedColumns(listing), createdAt, updatedAt: createdAt };
  });
  await services.db.listing.createMany({ data });
  await reindexListings(services);
  await recountWords(services, seller.campusId);
  return data.map(({ id }) => id);
}

/** A campus of its own, with a seller and a buyer. */
export async function newShop(world) {
  const campus = await world.campus();
  const [seller, buyer] = [await world.student(campus), await world.student(campus)];
  const list = (title, fields = {}, by = seller) =>
    world.listing(by, { title, description: 'Lightly used.', priceCents: 2000, ...fields });
  const titles = async (q, filters = {}) =>
    (await everyCard(buyer, { q, ...filters })).map((card) => card.title);
  const ask = async (path, query = {}, student = buyer) =>
    bodyOf(await student.get(`${path}?${new URLSearchParams(query)}`));
  async function alerts(kind = 'search_match', student = buyer) {
    await world.drainJobs();
    return (await ask('/notices', {}, student)).items.filter((notice) => notice.kind === kind);
  }
  return { campus, seller, buyer, list, titles, ask, alerts };
}
