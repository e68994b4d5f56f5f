import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MAX_PRICE_CENTS, MIN_PRICE_CENTS, priceOrder } from './money';
import { amountProblem, counterRange, offerRange, suggestAmounts } from './offer-rules';
import { MAX_LINES, priceLines, totalsOf } from './purchase';

const price = fc.integer({ min: MIN_PRICE_CENTS, max: MAX_PRICE_CENTS });
const holds = (...property) => fc.assert(fc.property(...property), { seed: 1, numRuns: 300 });

test('credit fills the lines in turn, loses no cent, and changes no payout', () => {
  holds(fc.array(price, { minLength: 1, maxLength: MAX_LINES }), fc.nat(500_000), (prices, creditCents) => {
    const lines = priceLines(prices, { creditCents });
    const { itemCents, creditAppliedCents, chargedCents } = totalsOf(lines);
    expect([creditAppliedCents, chargedCents]).toEqual([
      Math.min(creditCents, itemCents),
      Math.max(0, itemCents - creditCents),
    ]);
    for (const [at, line] of lines.entries()) {
      expect(line.payoutCents).toBe(priceOrder({ itemCents: prices[at] }).payoutCents);
      if (line.creditAppliedCents > 0) expect(totalsOf(lines.slice(0, at)).chargedCents).toBe(0);
    }
  });
});

test('an offer is allowed exactly when it is at least half the price, at least $1, and under the price', () => {
  holds(price, fc.integer({ min: -2, max: 2 }), fc.constantFrom(0, 0.5, 1), (listed, off, share) => {
    const cents = Math.max(MIN_PRICE_CENTS, Math.round(listed * share)) + off;
    expect(amountProblem(cents, offerRange(listed)) === null).toBe(
      cents * 2 >= listed && cents >= 100 && cents < listed,
    );
  });
});

test('a suggested counter lies between the offer and the price', () => {
  holds(price, fc.integer({ min: 50, max: 99 }), (listed, percent) => {
    const offered = Math.ceil((listed * percent) / 100);
    for (const cents of suggestAmounts(offered, listed, counterRange(listed, offered, 'seller'))) {
      expect(cents > offered && cents < listed && cents % 25 === 0).toBe(true);
    }
  });
  expect(suggestAmounts(3000, 5000, offerRange(5000))).toEqual([4500, 4000, 3500]);
  expect(suggestAmounts(60, 100, offerRange(100))).toEqual([]);
});
