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
const DIGIT_RUN = /(?:\+ ?\(?)?\d+(?:(?:[^a-z\d$%"'&?!]{1,5}|,? (?:and )?then )\d+)*/g;

const CHANNEL = 'cell|phone|mobile|whats ?app|imessage|facetime|wechat|signal|telegram|zelle|venmo';
const INVITATION = `(?:${CHANNEL}|hmu|(?:my|her|his) (?:num|number|no|digits))\\b|my #`;
const INVITATION_BEFORE = new RegExp(
  `\\b(?:(?:call|text(?! ?book)|txt|tel|ring|dial|sms|reach|contact)\\b|${INVITATION})\\D{0,24}$`,
);
const INVITATION_AFTER = new RegExp(`^\\D{0,12}\\b(?:(?:call|text|txt) me\\b|${INVITATION})`);

const LABELS = [
  'rooms?|rm|suites?|apt|lockers?|zip|bus|buses|routes?|between',
  'pages?|pp?|pgs?|chapters?|ch|sections?|problems?|questions?|exercises?|lines|volumes?|vols?',
  'sizes?|measurements|dimensions|prices?|costs?|retails?',
  'order|tracking|serial|model|item|article|part|sku|upc|barcode|confirmation|receipt|transaction|ref',
  'crn|math|bio|biol|chem|phys|econ|psyc|psych|stats?|hist|engl|cs|span|acct|anth|phil|soc|engr',
].join('|');
const LABEL_BEFORE = new RegExp(
  `\\b(?:${LABELS})\\b(?:[ :#.]|\\b(?:is|are|was|were|number|no|id|code|about|like|for|says)\\b)*$`,
);
const UNIT_AFTER =
  /^ ?(?:[%"']|(?:mm|cm|inch|inches|ft|lbs?|kg|[ap]m|hrs|dollars|bucks|usd|lumens|watts|rpm|pages|words|thread)\b)/;

const USUAL_FORM = /(?:^|\D)[2-9]\d\d(?:\) ?|[-.])\d{3}[-.]\d{4}(?![-.]?\d)/;
const LOCAL_FORM = /^[2-9]\d\d[-.](?!1\d{3}|20[0-3]\d)\d{4}$/;
/** Seven digits could be any code, so they count only where no other word names them. */
const BEFORE_LOCAL_FORM = /(?:^|[^a-z ]|\b(?:is|it's|its|at|on|me|or|try|use|to|just|ok|number))[ (]*$/;
const TRUNK_FORM = /(?:^|, )0\d(?:[ -]?\d){8,13}$/;
const NORTH_AMERICAN_GROUPS = /^(?:10|11|3 3 4|3 7|6 4|4 3 4|3 3 2 2)$/;
const NORTH_AMERICAN_DIGITS = /^1?[2-9]\d{9}$/;
const FEWEST_DIGITS = 7;
const MOST_DIGITS = 15;

/** Only English-language ISBNs, which begin with a digit that no North American number does. */
function isIsbn10(digits: string): boolean {
  const sum = [...digits].reduce((total, digit, at) => total + Number(digit) * (10 - at), 0);
  return /^[01]\d{9}$/.test(digits) && sum % 11 === 0;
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

/** Times, prices, years and lists come round or in order; the parts of a phone number rarely do. */
function readsAsQuantities(groups: string[]): boolean {
  const round = groups.every((group) => /^(?:[1-9]\d{0,2}|0\d[03])[05]$/.test(group));
  const years = groups.every((group) => /^(?:19|20)\d\d$/.test(group));
  const steps = groups.slice(1).map((group, at) => Number(group) - Number(groups[at]));
  const counting = steps.filter((step) => step !== 1 && step !== 2).length <= 1;
  const inOrder = steps.length > 3 && (counting || steps.every((step) => step > 0));
  return groups.length > 1 && (round || years || inOrder);
}

/** "3 1 2 - 5 5 5 ..." and "three twelve, five fifty-five ...", but not "9-11, 12-2" or "5.1, 5.2". */
function isSpreadOut(run: string, groups: string[]): boolean {
  const singles = groups.filter((group) => group.length === 1).length;
  const digits = groups.join('');
  if (singles === groups.length && !run.includes(',') && /^[2-9](?:\d{6}|\d{9})$/.test(digits)) return true;
  const listsPairs = /(?:^|[ ,])\d+[-.]\d+[ ,]/.test(run);
  return /^[\d .,-]+$/.test(run) && !listsPairs && singles >= 3 && NORTH_AMERICAN_DIGITS.test(digits);
}

function isPhoneNumber(run: string, before: string, after: string): boolean {
  const groups = run.match(/\d+/g) ?? [];
  const digits = groups.join('');
  if (digits.length < FEWEST_DIGITS) return false;
  if (run.startsWith('+') && digits.length > FEWEST_DIGITS + 1) return true;

  const invited = INVITATION_BEFORE.test(before) || INVITATION_AFTER.test(after);
  // A label explains the number next to it, and not one that follows: "room 12, 415 555 0134".
  const labelled = LABEL_BEFORE.test(before);
  const full = holdsFullNumber(labelled ? groups.slice(1) : groups);
  if (full && (invited || USUAL_FORM.test(run))) return true;
  if (UNIT_AFTER.test(after) || readsAsQuantities(groups)) return false;
  if (labelled) return full && groups[0]?.length !== 3;
  if (full) return true;

  if (digits.length > MOST_DIGITS || isIsbn10(digits)) return false;
  if (invited) return !/\d\/\d\d?\b/.test(run);
  if (LOCAL_FORM.test(run)) return BEFORE_LOCAL_FORM.test(before);
  return isSpreadOut(run, groups) || TRUNK_FORM.test(run);
}

/** Expects text that is already folded to plain lower case. */
export function hasPhoneNumber(folded: string): boolean {
  const text = HARMLESS_NUMBERS.reduce((rest, harmless) => rest.replace(harmless, '?'), withDigits(folded));
  return [...text.matchAll(DIGIT_RUN)].some(({ 0: run, index }) => {
    const end = index + run.length;
    return isPhoneNumber(run, text.slice(Math.max(0, index - 48), index), text.slice(end, end + 32));
  });
}
