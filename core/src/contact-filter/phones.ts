import { withDigits } from './spelled-digits';

/** Numbers whose own form says what they are. They are blanked before the search. */
const HARMLESS_NUMBERS = [
  /\b97[89](?:[ -]?\d){10}\b/g,
  /\bisbn(?:[ -]?1[03]\b)?[a-z' :#=]{0,16}\d(?:[ -]?[\dx]){8,12}\b/g,
  /\b(?:19|20)\d\d[-/.][01]?\d[-/.][0-3]?\d\b/g,
  /\b[0-3]?\d([-/])[0-3]?\d\1(?:19|20)\d\d\b/g,
  /\b[0-2]?\d:[0-5]\d\b/g,
  /\$ ?\d+(?:[,.]\d+)*/g,
];

const DIGIT_RUN = /(\+ ?\(?)?\d+(?:[^a-z\d:$%"'&#+;?!]{1,5}\d+)*/g;
const ASKS_FOR_CONTACT =
  /\b(?:call|text(?! ?book)|txt|cell|phone|mobile|tel|ring|dial|sms|whats ?app|imessage|facetime|wechat|signal|telegram|zelle|venmo|hmu|digits|reach|contact|(?:my|her|his) (?:num|number|no)\b|my #)[^\d]{0,24}$/;
const NAMES_THE_NUMBERS =
  /\b(?:rooms?|rm|suites?|apt|lockers?|pages?|pp?|pgs?|chapters?|ch|sections?|problems?|questions?|exercises?|lines|sizes?|measurements|dimensions|prices?|costs?|retails?|order|tracking|serial|model|item|article|part|sku|upc|barcode|confirmation|receipt|transaction|ref|crn|zip|bus|buses|routes?|between|from|volumes?|vols?|math|bio|biol|chem|phys|econ|psyc|psych|stat|stats|hist|engl|cs|span|acct)\b[^\d,!?]{0,16}$/;
const UNIT_FOLLOWS =
  /^ ?(?:[%"']|(?:mm|cm|inch|inches|ft|lbs?|kg|[ap]m|hrs|hours|dollars|bucks|usd|lumens|watts|rpm|pages|words|thread)\b)/;

const NORTH_AMERICAN_GROUPS = /^(?:10|11|3 3 4|3 7|6 4|4 3 4|3 3 2 2)$/;
const NORTH_AMERICAN_DIGITS = /^1?[2-9]\d{9}$/;

function isIsbn10(digits: string): boolean {
  const sum = [...digits].reduce((total, digit, at) => total + Number(digit) * (10 - at), 0);
  return digits.length === 10 && sum % 11 === 0;
}

/** Any stretch of the groups that reads as a ten-digit number, so that other numbers may stand beside it. */
function holdsFullNumber(groups: string[]): boolean {
  return groups.some((_, start) =>
    [1, 2, 3, 4].some((length) => {
      const stretch = groups.slice(start, start + length);
      return (
        NORTH_AMERICAN_GROUPS.test(stretch.map((group) => group.length).join(' ')) &&
        NORTH_AMERICAN_DIGITS.test(stretch.join(''))
      );
    }),
  );
}

/** Times, prices and years come round or in order; the parts of a phone number rarely do. */
function readsAsQuantities(groups: string[]): boolean {
  const values = groups.map(Number);
  const round = groups.every((group) => /^(?:[1-9]\d{0,2}|0\d[03])[05]$/.test(group));
  const years = groups.every((group) => /^(?:19|20)\d\d$/.test(group));
  const ascending = values.every((value, at) => value > (values[at - 1] ?? -1));
  return groups.length > 1 && (round || years || (groups.length > 4 && ascending));
}

function isPhoneNumber(run: string, before: string, after: string): boolean {
  const groups = run.match(/\d+/g) ?? [];
  const digits = groups.join('');
  if (digits.length < 7) return false;
  if (run.startsWith('+') && digits.length > 8) return true;
  if (UNIT_FOLLOWS.test(after) && !holdsFullNumber(groups.slice(0, -1))) return false;

  const invited = ASKS_FOR_CONTACT.test(before);
  const named = NAMES_THE_NUMBERS.test(before);
  if (/(?:^|\D)[2-9]\d\d(?:\) ?|[-.])\d{3}[-.]\d{4}(?![-.]?\d)/.test(run))
    return invited || !named || groups.length > 3;
  if (named || readsAsQuantities(groups)) return false;
  if (holdsFullNumber(groups)) return true;
  if (/^[01]/.test(digits) && isIsbn10(digits)) return false;
  if (digits.length > 15) return false;
  if (invited) return !/\d\/\d\d?\b/.test(run);

  const oneByOne = groups.filter((group) => group.length === 1).length >= 3;
  if (oneByOne && /^(?:\d+[ .,-]+)+\d+$/.test(run) && !/\d-\d+,|\.\d+[ ,]/.test(run)) {
    return NORTH_AMERICAN_DIGITS.test(digits);
  }
  return /^[2-9]\d\d[-.]\d{4}$/.test(run) || (/^0[\d -]+$/.test(run) && digits.length >= 10);
}

/** Expects text that is already folded to plain lower case. */
export function hasPhoneNumber(folded: string): boolean {
  const text = HARMLESS_NUMBERS.reduce((rest, harmless) => rest.replace(harmless, ';'), withDigits(folded));
  return [...text.matchAll(DIGIT_RUN)].some(({ 0: run, index }) => {
    const end = index + run.length;
    return isPhoneNumber(run, text.slice(Math.max(0, index - 48), index), text.slice(end, end + 12));
  });
}
