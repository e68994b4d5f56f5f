import { addMinutes, subMinutes } from 'date-fns';
import { minutesInDay } from 'date-fns/constants';
import { pick } from './pictures/svg';
import { rateEachOther } from './reputations';
import type { Stage } from './stage';
import { isBook, type Sample } from './stock/samples';
import { handOver, sell } from './trading';

export const HISTORY_DAYS = 170;

const BAG_SIZES = [4, 2, 3, 3, 1];
/** The demo student lends in one and borrows in the other, long enough ago that the return chats have opened. */
const BAGS_WITH_LOANS = [10, 12];

function inBags(items: Sample[]): Sample[][] {
  const bags: Sample[][] = [];
  const rest = [...items];
  while (rest.length > 0) bags.push(rest.splice(0, pick(BAG_SIZES, bags.length)));
  return bags;
}

function lentIfBook(item: Sample): Sample {
  return isBook(item) ? { ...item, listing: { ...item.listing, mode: 'rent' } } : item;
}

/** The trades in which the demo student earned their points. */
export async function replayTrades(stage: Stage, items: Sample[]): Promise<void> {
  const { demo, classmates, now, travelTo } = stage;
  const bags = inBags(items);
  for (const [turn, bag] of bags.entries()) {
    const partner = pick(classmates, turn * 7);
    const [seller, buyer] = turn % 5 < 2 ? [demo, partner] : [partner, demo];
    // Trading comes in waves, as it does around the start and end of a term.
    const progress = turn / bags.length;
    const daysAgo = HISTORY_DAYS * (1 - progress + 0.045 * Math.sin(progress * 4 * Math.PI));
    const soldAt = subMinutes(now, daysAgo * minutesInDay);

    travelTo(soldAt);
    const { id } = await sell(seller, buyer, BAGS_WITH_LOANS.includes(turn) ? bag.map(lentIfBook) : bag);
    travelTo(addMinutes(soldAt, 1100 + (turn % 7) * 17));
    await handOver(seller, buyer, id);
    // The last is left for the demo student to rate.
    if (turn < bags.length - 1) await rateEachOther(id, buyer, seller, turn);
    await stage.settle();
  }
}
