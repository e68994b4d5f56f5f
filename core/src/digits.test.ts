import { expect, it } from 'vitest';
import { plainDigits, typedCode } from './digits';
import { toIsbn13 } from './isbn';
import { parsePrice } from './money';
import { confirmOrderSchema } from './orders';

const written = (numberingSystem, digits) =>
  digits.replace(/\d/g, (digit) => Number(digit).toLocaleString('en', { numberingSystem }));
const KEYPADS = Intl.supportedValuesOf('numberingSystem').filter((name) =>
  /\p{Nd}/u.test(written(name, '5')),
);

it('reads the digits of every keypad, in every field that takes digits', () => {
  expect(KEYPADS).toEqual(expect.arrayContaining(['arab', 'arabext', 'beng', 'deva', 'fullwide', 'mymr']));
  for (const keypad of KEYPADS) {
    expect(plainDigits(written(keypad, '0123456789')), keypad).toBe('0123456789');
    const code = `\u200f${written(keypad, '402 917')}\u200e`;
    expect(typedCode(code)).toBe('402917');
    expect(confirmOrderSchema.parse({ code }).code).toBe('402917');
    expect(parsePrice(written(keypad, '$19.50'))).toEqual({ ok: true, cents: 1950 });
    expect(toIsbn13(`\u200e${written(keypad, '978-1-285-74155-0')}`)).toBe('9781285741550');
  }
});

it.each([
  ['١٬٢٠٠٫٥٠', 120_050],
  ['19。5', 1950],
])('reads the separators in %s', (typed, cents) => expect(parsePrice(typed)).toEqual({ ok: true, cents }));

it.each([
  ['40', '40'],
  ['402–917', '402917'],
  ['4029178', '402917'],
  ['Within 10 minutes, enter 402917.', '402917'],
])('a code field given "%s" holds %s', (typed, code) => expect(typedCode(typed)).toBe(code));
