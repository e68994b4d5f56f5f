import fc from 'fast-check';
import { expect, test } from 'vitest';
import { hoursWords, isFreeDuring, nextFreeDays, tidyFreeTimes, withoutSpan } from './free-times';

const at = (hour) => `${String(hour).padStart(2, '0')}:00`;
const spans = (longest) =>
  fc
    .tuple(
      fc.integer({ min: 1, max: 2 }),
      fc.integer({ min: 6, max: 16 }),
      fc.integer({ min: 1, max: longest }),
    )
    .map(([weekday, hour, hours]) => ({ weekday, from: at(hour), to: at(hour + hours) }));

test('tidying changes no free hour, and taking a span out changes only its own', () => {
  fc.assert(
    fc.property(fc.array(spans(6)), spans(6), spans(1), (times, span, hour) => {
      const free = isFreeDuring(times, hour);
      const tidy = tidyFreeTimes(times);
      expect(isFreeDuring(tidy, hour)).toBe(free);
      expect(tidy.filter((time) => isFreeDuring([time], hour))).toHaveLength(free ? 1 : 0);
      expect(isFreeDuring(withoutSpan(times, span), hour)).toBe(free && !isFreeDuring([span], hour));
    }),
    { seed: 12, numRuns: 500 },
  );
});

test.each([
  ['15:00', '18:00', '3–6 PM'],
  ['09:00', '12:30', '9 AM–12:30 PM'],
  ['00:05', '01:00', '12:05–1 AM'],
])('%s to %s reads %s', (from, to, words) => expect(hoursWords({ from, to })).toBe(words));

test('the next free days go by the campus clock, and stop at the last day', () => {
  const times = [1, 2, 7].map((weekday) => ({ weekday, from: '15:00', to: '18:00' }));
  const next = (now, lastDay = null) =>
    nextFreeDays({ area: 'Quad', times, lastDay }, 'America/Los_Angeles', new Date(now));
  // Monday 17:59 on campus, and already Tuesday in UTC.
  expect(next('2027-01-12T01:59Z')).toEqual([
    'Today, 3–6 PM',
    'Tomorrow, 3–6 PM',
    'Sunday, 3–6 PM',
    'Next Monday, 3–6 PM',
  ]);
  expect(next('2027-01-12T02:00Z', '2027-01-12')).toEqual(['Tomorrow, 3–6 PM']);
});
