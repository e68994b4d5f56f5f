import type { Faults } from '@campus-market/sandbox/faults';
import fc from 'fast-check';

export interface Size {
  trades: number;
  students: number;
  kills: number;
  databaseRestarts: number;
  silences: number;
  outages: number;
  ordersAcrossRestore: number;
  limitMinutes: number;
}

export const FULL: Size = {
  trades: 2000,
  students: 40,
  kills: 50,
  databaseRestarts: 6,
  silences: 5,
  outages: 45,
  ordersAcrossRestore: 50,
  limitMinutes: 30,
};
export const SHORT: Size = {
  trades: 64,
  students: 8,
  kills: 2,
  databaseRestarts: 1,
  silences: 1,
  outages: 9,
  ordersAcrossRestore: 5,
  limitMinutes: 6,
};

/** How often each is told in 32 trades. */
const STORIES = {
  both_confirm: 7,
  handoff_code: 5,
  bag: 4,
  offer: 3,
  two_buyers: 4,
  cancelled: 3,
  cancel_races_confirm: 1,
  declined_first: 1,
  app_closed: 1,
  refunded_outside: 1,
  chargeback_lost: 1,
  chargeback_won: 1,
};
export type Story = keyof typeof STORIES;

export interface TradePlan {
  story: Story;
  /** One for each item. */
  prices: number[];
  /** Places in the list of students. */
  cast: [buyer: number, rival: number, seller: number, otherSeller: number];
}

export const OUTAGES: Faults[] = [
  { capture: 'lost_reply', refund: 'lost_reply', payout: 'lost_reply' },
  { paypal: 'down' },
  { webhooks: 'drop' },
  { smtp: 'down', captureDelayMs: 800 },
  { capture: 'pending', refund: 'pending', payout: 'pending' },
  { smtp: 'lost_reply', payout: 'lost_reply', refund: 'fail' },
  { paypal: 'rate_limited', webhooks: 'drop', smtp: 'down' },
  { payout: 'no_funds', refund: 'fail', webhooks: 'drop' },
  { capture: 'lost_reply', captureDelayMs: 400, refund: 'lost_reply' },
];

const ITEMS: Partial<Record<Story, number>> = { bag: 3, chargeback_lost: 2, chargeback_won: 2 };

/** The seed fixes the trades. Where each fault lands in them is left to timing. */
export function planTrades({ trades, students }: Size, seed: number): TradePlan[] {
  const deck = Object.entries(STORIES).flatMap(([story, times]) => Array<Story>(times).fill(story as Story));
  const cast = fc.uniqueArray(fc.nat(students - 1), { minLength: 4, maxLength: 4 }) as fc.Arbitrary<
    TradePlan['cast']
  >;
  const planOf = (story: Story): fc.Arbitrary<TradePlan> => {
    // Cheap items are the ones that credit covers in full. Haggling needs some room above the least price.
    const min = story === 'offer' ? 500 : 100;
    const price = fc.oneof(fc.integer({ min, max: 1000 }), fc.integer({ min, max: 200_000 }));
    const items = ITEMS[story] ?? 1;
    return fc.record({
      story: fc.constant(story),
      prices: fc.array(price, { minLength: items, maxLength: items }),
      cast,
    });
  };
  // Whole decks, so that even a short run tells every story.
  const round = fc
    .shuffledSubarray(deck, { minLength: deck.length })
    .chain((stories) => fc.tuple(...stories.map(planOf)));
  return fc
    .sample(round, { numRuns: Math.ceil(trades / deck.length), seed, unbiased: true })
    .flat()
    .slice(0, trades);
}

/** Spreads `count` events evenly over the trades: the number of the event due at this trade, if one is. */
export function eventAt(trade: number, trades: number, count: number): number | null {
  const eventsBefore = (at: number): number => Math.round((at * count) / trades);
  return eventsBefore(trade + 1) > eventsBefore(trade) ? eventsBefore(trade) : null;
}
