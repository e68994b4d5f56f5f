import { randomUUID } from 'node:crypto';

export const BAD_TEXT = [
  '',
  ' \t\n',
  'nul\0byte',
  'lone \ud800 surrogate',
  '\u0301\u200d\u202e',
  '🪑'.repeat(9),
  'ﷺ'.repeat(20),
  `'"\\%_&|!:*(<b>$1`,
  '__proto__',
  '9'.repeat(19),
  'x'.repeat(3000),
  '0000-01-01T00:00:00Z',
  '9999-12-31T23:59:59-23:59',
  randomUUID(),
];

const BAD_NUMBERS = [
  -1,
  0.5,
  2 ** 31,
  -(2 ** 31) - 1,
  Number.MAX_SAFE_INTEGER,
  Number.MIN_SAFE_INTEGER,
  1e308,
];

const BAD_SHAPES = [
  undefined,
  null,
  true,
  [],
  [null],
  [randomUUID()],
  { toString: 1, valueOf: 1 },
  [[[[[[[[[[1]]]]]]]]]],
];

export const BAD_VALUES = [...BAD_TEXT, ...BAD_NUMBERS, ...BAD_SHAPES];

/** As they stand in an address: the same values, and escapes that decode to nothing. */
export const BAD_URL_PARTS = [
  ...[...BAD_TEXT, ...BAD_NUMBERS, 'NaN', 'Infinity'].map((value) =>
    encodeURIComponent(String(value).toWellFormed()),
  ),
  '%',
  '%ED%A0%80',
  '..%2F..%2Fsecret',
];

export const BAD_JSON = [
  '',
  '{',
  'null',
  '[]',
  '"text"',
  '1e999',
  '{"__proto__":{"a":1}}',
  '['.repeat(30_000),
  `${'{"a":'.repeat(9000)}1${'}'.repeat(9000)}`,
];
