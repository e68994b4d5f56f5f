import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { findContactDetails } from './contact-filter';
import fresh from './contact-filter/fresh-messages.json';

const digits = (length: number) =>
  fc.string({ unit: fc.constantFrom(...'0123456789'), minLength: length, maxLength: length });
const lead = fc.constantFrom('', 'ok so ', 'see you at 3:30, ', 'room 12, ', 'the price is fine ');
const tail = fc.constantFrom('', ' thanks', '!', ' after 5', '\nbye');

describe('the contact filter', () => {
  test.each([
    ['text me 555-201-8890', 'phone'],
    ['four one five 555 oh one two three', 'phone'],
    ['41\u200b5-55\u200b5-0123', 'phone'],
    ['+44 20 7946 0958', 'phone'],
    ['Robin.Lee@Example.EDU', 'email'],
    ['robin [at] example [dot] edu', 'email'],
    ['1130-1245 in room 2104', null],
    ['my hand-off code is 482913', null],
    ['same one is 89.99 at target.com', null],
    ['', null],
  ])('reads %j as %s', (text, kind) => {
    expect(findContactDetails(text)).toBe(kind);
  });

  test('blocks every North American number in its usual forms, wherever it stands', () => {
    const form = fc.constantFrom('A-B-C', '(A) B-C', 'A.B.C', '+1 A B C', '+1ABC', 'call ABC', 'text A B C');
    fc.assert(
      fc.property(
        lead,
        form,
        fc.integer({ min: 200, max: 999 }),
        digits(3),
        digits(4),
        tail,
        (before, shape, area, exchange, line, after) => {
          const number = shape.replace('A', String(area)).replace('B', exchange).replace('C', line);
          expect(findContactDetails(before + number + after)).toBe('phone');
        },
      ),
      { seed: 9, numRuns: 500 },
    );
  });

  test('blocks every plainly written address', () => {
    const address = fc.stringMatching(
      /^[a-z][a-z0-9._+-]{0,12}[a-z0-9]@[a-z]{2,10}\.([a-z]{2,6}\.)?[a-z]{2,4}$/,
    );
    fc.assert(
      fc.property(lead, address, tail, (before, email, after) => {
        expect(findContactDetails(before + email + after)).toBe('email');
      }),
      { seed: 9, numRuns: 300 },
    );
  });

  test('allows every ISBN-13, date and time', () => {
    const harmless = fc.oneof(
      digits(10).map((rest) => `978${rest}`),
      digits(10).map((rest) => `978-${rest[0]}-${rest.slice(1, 4)}-${rest.slice(4, 9)}-${rest[9]}`),
      fc
        .date({ min: new Date('2000-01-01'), max: new Date('2099-01-01'), noInvalidDate: true })
        .map((date) => date.toISOString().slice(0, 16).replace('T', ' ')),
    );
    fc.assert(
      fc.property(lead, harmless, tail, (before, number, after) => {
        expect(findContactDetails(before + number + after)).toBeNull();
      }),
      { seed: 9, numRuns: 300 },
    );
  });

  test('on fresh messages, blocks at least 90% of contact details and at most 1% of the rest', () => {
    const contacts = Object.values(fresh.block).flat();
    const others = Object.values(fresh.allow).flat();
    expect(contacts.length + others.length).toBeGreaterThanOrEqual(300);
    expect(contacts.filter(findContactDetails).length / contacts.length).toBeGreaterThanOrEqual(0.9);
    expect(others.filter(findContactDetails).length / others.length).toBeLessThanOrEqual(0.01);
  });
});
