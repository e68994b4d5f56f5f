import { afterEach, expect, test, vi } from 'vitest';
import { formatDueDate, isOverdue, rentalTerm } from './rentals';

const campus = { semesterEndDate: '2027-05-14', timeZone: 'America/Los_Angeles' };

afterEach(() => vi.unstubAllEnvs());

test.each(['Pacific/Honolulu', 'Asia/Tokyo'])(
  'a phone in %s sees the campus due date and its midnight',
  (zone) => {
    vi.stubEnv('TZ', zone);
    expect(formatDueDate('2027-05-14')).toBe('May 14, 2027');
    expect(isOverdue('2027-05-14', campus.timeZone, new Date('2027-05-14T23:30:00-07:00'))).toBe(false);
    expect(isOverdue('2027-05-14', campus.timeZone, new Date('2027-05-15T00:00:00-07:00'))).toBe(true);
  },
);

test.each([
  ['2027-03-01', { daysLeft: 74, short: false, ended: false }],
  ['2027-04-30', { daysLeft: 14, short: false, ended: false }],
  ['2027-05-01', { daysLeft: 13, short: true, ended: false }],
  ['2027-05-14', { daysLeft: 0, short: true, ended: false }],
  ['2027-05-15', { daysLeft: -1, short: false, ended: true }],
])('the term as seen on %s', (day, term) => {
  expect(rentalTerm(campus, new Date(`${day}T20:00:00-07:00`))).toEqual({ dueDate: '2027-05-14', ...term });
});
