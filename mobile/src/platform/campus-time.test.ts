import { formatSlot } from './campus-time';

const LOS_ANGELES = 'America/Los_Angeles';

test.each([
  ['2027-05-15T06:45:00Z', /^Today, 11:45\sPM/],
  ['2027-05-15T07:15:00Z', /^Tomorrow, 12:15\sAM/],
  ['2027-05-18T22:00:00Z', /^Tue, May 18, 3:00\sPM/],
])('at 23:30 on campus, %s is told by the campus’s day and clock', (startsAt, words) => {
  expect(formatSlot(startsAt, LOS_ANGELES, new Date('2027-05-15T06:30:00Z'))).toMatch(words);
});
