import fc from 'fast-check';
import { activeFilters, readCriteria, toFeedQuery, writeCriteria } from './criteria';
import { readPriceRange, typedAmount } from './price-range';

const FULL = {
  q: 'coat',
  category: 'clothing',
  condition: 'new,good',
  size: 'M',
  minCents: '500',
  maxCents: '1999',
  credit: '1',
  sort: 'price_asc',
};

test('criteria come back from the URL as they went in', () => {
  expect(writeCriteria(readCriteria(FULL))).toEqual(FULL);
});

test('whatever a link holds, reading it is stable', () => {
  const value = fc.oneof(
    fc.string(),
    fc.string({ minLength: 190, maxLength: 260 }),
    fc.constantFrom(...Object.values(FULL), 'books', 'rent', 'relevance', 'newest'),
  );
  const link = fc.dictionary(fc.constantFrom(...Object.keys(FULL), 'mode'), fc.oneof(value, fc.array(value)));
  fc.assert(
    fc.property(link, (params) => {
      const criteria = readCriteria(params);
      expect(readCriteria(writeCriteria(criteria))).toEqual(criteria);
    }),
    { seed: 3, numRuns: 500 },
  );
});

test('nonsense in a link is left out', () => {
  const criteria = readCriteria({
    category: 'cars',
    condition: 'mint,good',
    minCents: '-4',
    maxCents: '1e9',
    sort: 'x',
  });
  expect(toFeedQuery(criteria, 0)).toEqual({ condition: 'good' });
});

test('a filter that its category cannot meet is dropped', () => {
  expect(toFeedQuery(readCriteria({ category: 'clothing', mode: 'rent', size: 'M' }), 0)).toEqual({
    category: 'clothing',
    size: 'M',
  });
  expect(toFeedQuery(readCriteria({ category: 'books', mode: 'rent', size: 'M' }), 0)).toEqual({
    category: 'books',
    mode: 'rent',
  });
});

test('"Covered by my credit" asks for the lower of the credit and the highest price', () => {
  expect(toFeedQuery(readCriteria({ credit: '1' }), 500).maxCents).toBe(500);
  expect(toFeedQuery(readCriteria({ credit: '1', maxCents: '300' }), 500).maxCents).toBe(300);
  expect(toFeedQuery(readCriteria({ credit: '1', maxCents: '900' }), 500).maxCents).toBe(500);
});

test('each chip takes off its own filter and no other', () => {
  const criteria = readCriteria(FULL);
  const labels = activeFilters(criteria).map(({ label }) => label);
  expect(labels).toEqual(['Covered by my credit', 'Lowest price', '$5–$19.99', 'New', 'Good', 'Size M']);
  for (const { label, removal } of activeFilters(criteria)) {
    const left = activeFilters({ ...criteria, ...removal }).map((filter) => filter.label);
    expect(left).toEqual(labels.filter((other) => other !== label));
  }
});

test('a price range is read as people type it', () => {
  expect(readPriceRange(' $5 ', '1,200')).toEqual({ min: { cents: 500 }, max: { cents: 120_000 } });
  expect(readPriceRange('', '')).toEqual({ min: {}, max: {} });
  expect(readPriceRange('20', '10').max.error).toMatch(/below the lowest/);
  expect(readPriceRange('1,20', '').min.error).toMatch(/two ways/);
});

test('an amount put back in its field reads as the same cents', () => {
  fc.assert(
    fc.property(fc.nat(200_000), (cents) => readPriceRange(typedAmount(cents), '').min.cents === cents),
    { seed: 3 },
  );
});
