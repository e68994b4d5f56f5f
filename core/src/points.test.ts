import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { creditFor, progressOf, redeemProblem, rewardsIn } from './points';

const balances = fc.integer({ min: -2000, max: 100_000 });

describe('progress', () => {
  test.each([
    [0, { rewardsReady: 0, pointsToNext: 500, tradesToNext: 50, fraction: 0 }],
    [250, { rewardsReady: 0, pointsToNext: 250, tradesToNext: 25, fraction: 0.5 }],
    [1250, { rewardsReady: 2, pointsToNext: 250, tradesToNext: 25, fraction: 0.5 }],
    [500, { rewardsReady: 1, pointsToNext: 500, tradesToNext: 50, fraction: 0 }],
    [-10, { rewardsReady: 0, pointsToNext: 510, tradesToNext: 51, fraction: 0 }],
  ])('at %i points', (balance, progress) => {
    expect(progressOf(balance)).toEqual(progress);
  });

  test('the trades still to go earn exactly one more reward, and one fewer does not', () => {
    fc.assert(
      fc.property(balances, (balance) => {
        const { tradesToNext, rewardsReady } = progressOf(balance);
        expect(rewardsIn(balance + tradesToNext * 10)).toBe(rewardsReady + 1);
        expect(rewardsIn(balance + (tradesToNext - 1) * 10)).toBe(rewardsReady);
      }),
      { seed: 5 },
    );
  });
});

describe('redeeming', () => {
  test('is allowed for whole 500s within the balance, at $5.00 each, and for nothing else', () => {
    const amounts = fc.oneof(
      balances,
      fc.integer({ min: -2, max: 200 }).map((count) => count * 500),
    );
    fc.assert(
      fc.property(balances, amounts, (balance, points) => {
        const count = points / 500;
        const allowed = Number.isInteger(count) && count >= 1 && points <= balance;
        expect(redeemProblem(balance, points) === null).toBe(allowed);
        if (allowed) expect(creditFor(points)).toBe(count * 500);
      }),
      { seed: 5, numRuns: 500 },
    );
  });

  test('says how many points are missing', () => {
    expect(redeemProblem(520, 1000)).toBe('You have 520 points. You need 480 more to redeem 1,000.');
  });
});
