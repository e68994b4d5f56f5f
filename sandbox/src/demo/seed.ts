import { addMinutes, subDays, subMinutes } from 'date-fns';
import pLimit from 'p-limit';
import { SAMPLE_DOMAIN } from './campuses';
import { startHaggling } from './haggling';
import { arrangeMeetings, withOneLoan } from './meetings';
import { startClearance, type Stocked } from './moving-out';
import { renderPicture } from './pictures/render';
import { pick } from './pictures/svg';
import { givePickupDetails, rateEachOther } from './reputations';
import { currentStock, type Sample, tradedStock } from './stock/samples';
import { type Addresses, SampleStudent, send } from './student';
import { leaveTroubles } from './troubles';

export interface SeedOptions extends Addresses {
  /** Sets the server's clock. */
  travelTo(date: Date): void | Promise<void>;
  /** Runs the server's jobs that are due. */
  settle(): Promise<void>;
  onProgress(text: string): void;
}

interface Cast {
  demo: SampleStudent;
  classmates: SampleStudent[];
}

interface Pictured extends Sample {
  pictures: Promise<Buffer>[];
}

interface Uploaded {
  item: Sample;
  seller: SampleStudent;
  photos: string[];
}

export const DEMO_EMAIL = `demo@${SAMPLE_DOMAIN}`;

const CLASSMATES = 19;
const HISTORY_DAYS = 170;
const STOCK_DAYS = 12;
const DAY_MINUTES = 24 * 60;
const WANTED = [
  'MATH 151',
  'MATH 151',
  'MATH 151',
  'CHEM 101',
  'CHEM 101',
  'STAT 200',
  'STAT 200',
  'BIOL 110',
];

/** Starts drawing at once, on sharp's threads, while the server is busy with other things. */
function withPictures(): { traded: Pictured[]; current: Pictured[] } {
  const inTurn = pLimit(2);
  const pictured = (sample: Sample, variant: number, views: number, pixels: number): Pictured => ({
    ...sample,
    pictures: Array.from({ length: views }, (_, view) =>
      inTurn(() => renderPicture(sample.subject, { variant, view, pixels })),
    ),
  });
  return {
    traded: tradedStock().map((sample, index) => pictured(sample, index, 1, 480)),
    current: currentStock().map((sample, index) =>
      pictured(sample, index, index < 20 ? pick([3, 3, 2, 2, 1], index) : pick([2, 1, 1, 1, 1], index), 800),
    ),
  };
}

function uploadAll(seller: SampleStudent, { pictures }: Pictured): Promise<string[]> {
  return Promise.all(pictures.map(async (picture) => seller.upload(await picture)));
}

async function enrol(options: SeedOptions, now: Date): Promise<Cast> {
  const demo = new SampleStudent(options, DEMO_EMAIL);
  const classmates = Array.from(
    { length: CLASSMATES },
    (_, index) => new SampleStudent(options, `classmate${index + 1}@${SAMPLE_DOMAIN}`),
  );
  const everyone = [demo, ...classmates];
  await options.travelTo(subDays(now, HISTORY_DAYS + 2));
  await Promise.all(everyone.map((student) => student.signUp()));
  return { demo, classmates };
}

async function replayTrades(
  options: SeedOptions,
  { demo, classmates }: Cast,
  items: Pictured[],
  now: Date,
): Promise<void> {
  for (const [index, item] of items.entries()) {
    const partner = pick(classmates, index * 7);
    const [seller, buyer] = index % 5 < 2 ? [demo, partner] : [partner, demo];
    // Trading comes in waves, as it does around the start and end of a term.
    const progress = index / items.length;
    const daysAgo = HISTORY_DAYS * (1 - progress + 0.045 * Math.sin(progress * 4 * Math.PI));
    const listedAt = subMinutes(now, daysAgo * DAY_MINUTES);

    await options.travelTo(listedAt);
    const listing = await seller.publish(item, await uploadAll(seller, item));
    await options.travelTo(addMinutes(listedAt, 190));
    const order = await buyer.buy(listing.id);
    await options.travelTo(addMinutes(listedAt, 1290 + (index % 7) * 17));
    await seller.call('POST', `/orders/${order.id}/confirm`);
    await buyer.call('POST', `/orders/${order.id}/confirm`);
    // The last is left for the demo student to rate.
    if (index < items.length - 1) await rateEachOther(order.id, buyer, seller, index);
    await options.settle();
  }
}

function uploadStock({ demo, classmates }: Cast, items: Pictured[]): Promise<Uploaded[]> {
  const inTurn = pLimit(2);
  return Promise.all(
    items.map((item, index) => {
      const seller = index % 40 === 26 ? demo : pick(classmates, index * 5);
      return inTurn(async () => ({ item, seller, photos: await uploadAll(seller, item) }));
    }),
  );
}

async function listStock(options: SeedOptions, newestFirst: Uploaded[], now: Date): Promise<Stocked[]> {
  const stocked: Stocked[] = [];
  for (const [index, { item, seller, photos }] of [...newestFirst.entries()].reverse()) {
    const minutesAgo = 4 + index * 9 + (index / newestFirst.length) ** 2 * STOCK_DAYS * DAY_MINUTES;
    await options.travelTo(subMinutes(now, minutesAgo));
    stocked.push({ seller, listing: await seller.publish(item, photos) });
  }
  return stocked;
}

/** Fills the sample campus through the public API, so that its books balance like any other's. */
export async function seedDemo(options: SeedOptions): Promise<void> {
  const now = new Date();
  const { traded, current } = withPictures();

  options.onProgress('Signing up students');
  const cast = await enrol(options, now);
  options.onProgress(`Replaying ${traded.length} past trades`);
  const [stock] = await Promise.all([
    uploadStock(cast, current),
    replayTrades(options, cast, withOneLoan(traded), now),
  ]);
  options.onProgress(`Listing ${current.length} items`);
  const stocked = await listStock(options, stock, now);

  await options.travelTo(now);
  await leaveTroubles(pick(cast.classmates, 17), pick(cast.classmates, 18), pick(traded, 0));
  await startClearance(stocked, cast.demo, cast.classmates);
  await givePickupDetails(cast.classmates, now);
  await arrangeMeetings({ ...cast, items: traded, now, travelTo: options.travelTo });
  await options.settle();
  for (const [index, q] of WANTED.entries())
    await pick(cast.classmates, index).call('POST', '/saved-searches', { q });
  await cast.demo.call('PUT', '/me/courses', { text: [...new Set(WANTED)].join(', ') });
  await startHaggling(cast.demo, cast.classmates);
  await cast.demo.call('POST', '/notices/read');
  await cast.demo.call('PATCH', '/me', { notifyByEmail: true });
  await send(`${options.sandboxUrl}/inbox`, { method: 'DELETE' });
}
