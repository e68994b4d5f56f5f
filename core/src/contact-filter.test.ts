import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { contactRefusal, findContactDetails } from './contact-filter';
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
    ['if you have questions 415-555-0134', 'phone'],
    ['any problems 415-555-0134', 'phone'],
    ['any questions 415 555 0134', 'phone'],
    ['to order 4155550134', 'phone'],
    ['4155550134 pm me', 'phone'],
    ['"415 555 2134"', 'phone'],
    ['its 415 555 0100', 'phone'],
    ['its 305 775 1200', 'phone'],
    ['wa.me/14155550134', 'phone'],
    ['dana at example.com', 'email'],
    ['you can find james at gmail.com', 'email'],
    ['I will contact you Jan 12, 13, 14, 15', null],
    ['text me which works: 12, 14, 19, 21', null],
    ['Purchased at patagonia.com, worn twice', null],
    ['Access code works at mheducation.com', null],
    ['Same jacket at rei.com for more', null],
    ['Calculus text. Notes on 112-118, 240-255', null],
    ['Notes on 112-118, 240-255', null],
    ['Loose-leaf 3-ring, 2021, 1152 pgs', null],
    ['Cell Biology 2019 1464', null],
    ['813 457 1524 mm', null],
    [
      'https://www.walmart.com/ip/Mainstays-Parsons-Writing-Desk-with-Drawer-Black/5512349876?from=search',
      null,
    ],
    ['Model number 2203456789', null],
    ['Fridge, model: DCR-4412345678', null],
    ['Whirlpool WH4561002345 mini fridge', null],
    ['S/N 48293017561', null],
  ])('reads %j as %s', (text, kind) => {
    expect(findContactDetails(text)?.kind ?? null).toBe(kind);
  });

  test.each([
    ['See you in room 12. If I am late, (415) 555-0134. Thanks!', 'phone number: “(415) 555-0134”'],
    [
      'ok so Four one five 555 oh one two three after 5',
      'phone number: “Four one five 555 oh one two three”',
    ],
    ['Sturdy desk.\nRobin [at] Example [dot] EDU for more', 'email address: “Robin [at] Example [dot] EDU”'],
    ['我的电话是4155550134谢谢', 'phone number: “4155550134”'],
  ])('quotes what it refuses in %j', (text, quoted) => {
    expect(contactRefusal(text)).toBe(`Take out the ${quoted}.`);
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
          expect(findContactDetails(before + number + after)).toEqual({
            kind: 'phone',
            words: expect.stringContaining(line),
          });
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
        expect(findContactDetails(before + email + after)).toEqual({ kind: 'email', words: email });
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
