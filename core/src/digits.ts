const DIGIT = /\p{Nd}/u;
const OTHER_DIGITS = /(?![0-9])\p{Nd}/gu;
const INVISIBLE = /\p{Cf}/gu;

// Unicode lays each script's digits out in a run from zero to nine.
function valueOf(digit: string): string {
  const point = digit.codePointAt(0) ?? 0;
  let before = 0;
  while (DIGIT.test(String.fromCodePoint(point - before - 1))) before++;
  return String(before % 10);
}

/** Text from any keypad or from a paste, with its digits as 0–9 and without invisible marks. */
export function plainDigits(text: string): string {
  return text
    .normalize('NFKC')
    .replace(INVISIBLE, '')
    .replace(OTHER_DIGITS, valueOf)
    .replace(/[٫。]/g, '.')
    .replace(/٬/g, ',');
}

/** What a field for a code of `length` digits holds. A pasted sentence gives its code, not its first digits. */
export function typedCode(text: string, length = 6): string {
  const plain = plainDigits(text);
  const runs = plain.replace(/(\d)[\s\p{Pd}](?=\d)/gu, '$1').match(/\d+/g) ?? [];
  return runs.find((run) => run.length === length) ?? runs.join('').slice(0, length);
}
