import fc from 'fast-check';
import { expect, it } from 'vitest';
import { MAX_PRICE_CENTS, MIN_PRICE_CENTS } from './money';
import { cutPrice, priceGuide } from './pricing';

const SEEDED = { seed: 15 };
const price = fc.integer({ min: MIN_PRICE_CENTS, max: MAX_PRICE_CENTS });

it('cuts by the whole percentage to within a cent, and never under $1', () => {
  fc.assert(
    fc.property(price, fc.integer({ min: 1, max: 90 }), (cents, percent) => {
      const exact = Math.max(MIN_PRICE_CENTS * 100, cents * (100 - percent));
      const cut = cutPrice(cents, percent);
      return Number.isInteger(cut) && cut * 100 <= exact && exact < (cut + 1) * 100;
    }),
    SEEDED,
  );
});

it('suggests whole dollars that may be asked, among the prices seen, or nothing from too few', () => {
  fc.assert(
    fc.property(fc.array(price), fc.array(price), (asking, sold) => {
      const all = [...asking, ...sold];
      const cents = priceGuide(asking, sold, 3)?.suggestedCents;
      if (cents === undefined) return all.length < 3;
      const [low, high] = [
        Math.max(MIN_PRICE_CENTS, Math.min(...all) - 50),
        Math.min(MAX_PRICE_CENTS, Math.max(...all) + 50),
      ];
      return all.length >= 3 && cents % 100 === 0 && cents >= low && cents <= high;
    }),
    SEEDED,
  );
});

it('is not swayed by one odd price, and trusts sales over asking prices', () => {
  expect(priceGuide([3000, 3200, 3400, 3600, 45_000], [], 3)).toMatchObject({
    asking: { lowCents: 3200, highCents: 3600 },
    suggestedCents: 3400,
  });
  expect(priceGuide([9000, 9000, 9000, 9000], [2000, 2500, 3000], 3)?.suggestedCents).toBe(2500);
});
