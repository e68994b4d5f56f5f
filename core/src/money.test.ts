import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { formatCents, MAX_PRICE_CENTS, MIN_PRICE_CENTS, parsePrice, priceOrder } from './money';

const seeded = { seed: 4575, numRuns: 500 };
const price = fc.integer({ min: MIN_PRICE_CENTS, max: MAX_PRICE_CENTS });

describe('typed prices', () => {
  test.each([
    ['19.99', 1999],
    ['1.15', 115],
    ['$1,200', 120_000],
    [' 5 ', 500],
    ['$ 12.5', 1250],
    ['12.', 1200],
    ['1 200.50', 120_050],
    ['20 USD', 2000],
    ['15$', 1500],
    ['＄２５', 2500],
    ['2,000.00', 200_000],
  ])('%j is %i cents', (text, cents) => {
    expect(parsePrice(text)).toEqual({ ok: true, cents });
  });

  test.each([
    ['', /Enter a price/],
    ['$', /Enter a price/],
    ['19,99', /two ways/],
    ['1.200', /two ways/],
    ['1.2.3', /two ways/],
    ['0,500', /two ways/],
    ['.', /in dollars/],
    ['free', /in dollars/],
    ['-5', /in dollars/],
    ['1e3', /in dollars/],
    ['10-15', /in dollars/],
    ['€5', /in dollars/],
    ['0.99', /between \$1 and \$2,000/],
    ['2000.01', /between \$1 and \$2,000/],
    ['9'.repeat(400), /between/],
  ])('%j gets a message', (text, message) => {
    expect(parsePrice(text)).toEqual({ ok: false, message: expect.stringMatching(message) });
  });

  test('every price reads back from the way that it is shown', () => {
    fc.assert(
      fc.property(price, fc.boolean(), (cents, compact) => {
        expect(parsePrice(formatCents(cents, { compact }))).toEqual({ ok: true, cents });
      }),
      seeded,
    );
  });

  test('amounts are shown as dollars', () => {
    expect([5, 4575, 123_456_700, -500].map((cents) => formatCents(cents))).toEqual([
      '$0.05',
      '$45.75',
      '$1,234,567.00',
      '-$5.00',
    ]);
  });
});

describe('pricing an order', () => {
  test.each([
    [5000, 400, 4575],
    [1999, 160, 1814],
    [115, 9, 81],
    [100, 8, 67],
  ])('%i cents has a fee of %i and pays out %i', (itemCents, platformFeeCents, payoutCents) => {
    expect(priceOrder({ itemCents })).toMatchObject({ platformFeeCents, paypalFeeCents: 25, payoutCents });
  });

  test('no cent is made or lost, and credit never touches the seller', () => {
    fc.assert(
      fc.property(price, fc.nat(300_000), (itemCents, creditCents) => {
        const order = priceOrder({ itemCents, creditCents });
        expect(Object.values(order).every((cents) => Number.isInteger(cents) && cents >= 0)).toBe(true);
        expect(order.creditAppliedCents + order.chargedCents).toBe(itemCents);
        expect(order.creditAppliedCents).toBe(Math.min(itemCents, creditCents));
        expect(order.payoutCents + order.platformFeeCents + order.paypalFeeCents).toBe(itemCents);
        expect(Math.abs(order.platformFeeCents * 100 - itemCents * 8)).toBeLessThanOrEqual(50);
        expect(order.payoutCents).toBe(priceOrder({ itemCents }).payoutCents);
      }),
      seeded,
    );
  });
});
