import type { Faults } from '@campus-market/sandbox/faults';
import fc from 'fast-check';

export interface Size {
  trades: number;
  students: number;
  kills: number;
  databaseRestarts: number;
  outages: number;
  limitMinutes: number;
}

export const FULL: Size = {
  trades: 2000,
  students: 40,
  kills: 50,
  databaseRestarts: 6,
  outages: 42,
  limitMinutes: 30,
};
export const SHORT: Size = {
  trades: 120,
  students: 8,
  kills: 4,
  databaseRestarts: 1,
  outages: 7,
  limitMinutes: 6,
};

const STORIES = {
  both_confirm: 40,
  handoff_code: 20,
  cancelled: 10,
  cancel_races_confirm: 5,
  two_buyers: 15,
  declined_first: 5,
  app_closed: 5,
};
export type Story = keyof typeof STORIES;

export interface TradePlan {
  story: Story;
  priceCents: number;
  /** Places in the list of students. */
  cast: [seller: number, buyer: number, rival: number];
}

export const OUTAGES: Faults[] = [
  { capture: 'lost_reply', refund: 'lost_reply', payout: 'lost_reply' },
  { paypal: 'down' },
  { smtp: 'down', captureDelayMs: 800 },
  { capture: 'pending', refund: 'pending', payout: 'pending' },
  { smtp: 'lost_reply', payout: 'lost_reply', refund: 'fail' },
  { paypal: 'down', smtp: 'down' },
  { capture: 'lost_reply', captureDelayMs: 400, refund: 'lost_reply' },
];

/** The seed fixes the trades. Where each fault lands in them is left to timing. */
export function planTrades({ trades, students }: Size, seed: number): TradePlan[] {
  const stories = Object.entries(STORIES).map(([story, weight]) => ({
    weight,
    arbitrary: fc.constant(story as Story),
  }));
  const trade = fc.record({
    story: fc.oneof(...stories),
    // Cheap items are the ones that credit covers in full.
    priceCents: fc.oneof(fc.integer({ min: 100, max: 1000 }), fc.integer({ min: 100, max: 200_000 })),
    cast: fc
      .uniqueArray(fc.nat(students - 1), { minLength: 3, maxLength: 3 })
      .map((cast) => cast as TradePlan['cast']),
  });
  return fc.sample(trade, { numRuns: trades, seed, unbiased: true });
}

/** Spreads `count` events evenly over the trades: the number of the event due at this trade, if one is. */
export function eventAt(trade: number, trades: number, count: number): number | null {
  const eventsBefore = (at: number): number => Math.round((at * count) / trades);
  return eventsBefore(trade + 1) > eventsBefore(trade) ? eventsBefore(trade) : null;
}
