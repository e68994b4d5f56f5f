import fc from 'fast-check';
import { expect, test } from 'vitest';
import { levelOf, nextLevel } from './levels';
import { POINTS_PER_TRADE } from './points';

test('levels start at 10, 30 and 100 points, and end at 500', () => {
  expect([0, 9, 10, 29, 30, 99, 100, 9000].map(levelOf)).toEqual([0, 0, 1, 1, 2, 2, 3, 5]);
  expect(nextLevel(500)).toBeNull();
});

test('the trades said to be left are just enough for the next level', () => {
  fc.assert(
    fc.property(fc.nat(499), (points) => {
      const after = (trades) => levelOf(points + trades * POINTS_PER_TRADE) - levelOf(points);
      const { trades } = nextLevel(points);
      expect([after(trades - 1), after(trades)]).toEqual([0, 1]);
    }),
    { seed: 12 },
  );
});
