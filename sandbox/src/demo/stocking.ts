import type { Listing } from '@campus-market/core/listings';
import { subMinutes } from 'date-fns';
import { minutesInDay } from 'date-fns/constants';
import pLimit from 'p-limit';
import { renderPicture } from './pictures/render';
import { pick } from './pictures/svg';
import type { Stage } from './stage';
import type { Sample } from './stock/samples';
import type { SampleStudent } from './student';

interface Photographed {
  item: Sample;
  seller: SampleStudent;
  photos: string[];
}

export interface Stocked {
  listing: Listing;
  seller: SampleStudent;
}

const STOCK_DAYS = 12;

export function photographStock({ demo, classmates }: Stage, items: Sample[]): Promise<Photographed[]> {
  async function photograph(item: Sample, index: number): Promise<Photographed> {
    const seller = index % 40 === 26 ? demo : pick(classmates, index * 5);
    const views = pick(index < 20 ? [3, 3, 2, 2, 1] : [2, 1, 1, 1, 1], index);
    const photos: string[] = [];
    for (let view = 0; view < views; view++)
      photos.push(
        await seller.upload(await renderPicture(item.subject, { variant: index, view, pixels: 800 })),
      );
    return { item, seller, photos };
  }
  const inTurn = pLimit(3);
  return Promise.all(items.map((item, index) => inTurn(photograph, item, index)));
}

export async function listStock({ now, travelTo }: Stage, newestFirst: Photographed[]): Promise<Stocked[]> {
  const stocked: Stocked[] = [];
  for (const [index, { item, seller, photos }] of [...newestFirst.entries()].reverse()) {
    travelTo(subMinutes(now, 4 + index * 9 + (index / newestFirst.length) ** 2 * STOCK_DAYS * minutesInDay));
    stocked.push({ seller, listing: await seller.publish(item, photos) });
  }
  return stocked;
}
