import { withDigits } from './spelled-digits';

/** Numbers whose own form says what they are. They are blanked before the search. */
const HARMLESS_NUMBERS = [
  /\b97[89](?:[ -]?\d){10}\b/g,
  /\bisbn(?:[ -]?1[03]\b)?[a-z' :#=]{0,16}\d(?:[ -]?[\dx]){8,12}\b/g,
  /\b(?:19|20)\d\d[-/.][01]?\d[-/.][0-3]?\d\b/g,
  /\b[0-3]?\d([-/])[0-3]?\d\1(?:19|20)\d\d\b/g,
  /\b[0-2]?\d:[0-5]\d\b/g,
  /\$ ?\d+(?:[,.]\d+)*/g,
  // A shop's link, but not a messenger's such as wa.me.
  /\b(?!whatsapp\.)[a-z\d-]{2,40}\.(?:com|org|net|edu|ca|us|co|uk)\/\S*/g,
];
const DIGIT_RUN = /(?:\+ ?\(?)?\d+(?:(?:[^a-z\d$%"'&?!]{1,5}|,? (?:and )?then )\d+)*/g;

const CHANNEL = 'cell|phone|mobile|whats ?app|imessage|facetime|wechat|signal|telegram|zelle|venmo';
const INVITATION = `(?:${CHANNEL}|hmu|(?:my|her|his) (?:num|number|no|digits))\\b|my #`;
const INVITING_WORD = `\\b(?:(?:call|text(?! ?book)|txt|tel|ring|dial|sms|reach|contact)\\b|${INVITATION})`;
const INVITATION_BEFORE = new RegExp(`${INVITING_WORD}\\D{0,24}$`);
/** A text, a ring or a cell is also a thing for sale, so a short number must follow the invitation directly. */
const INVITATION_JUST_BEFORE = new RegExp(
  `${INVITING_WORD}(?:[^a-z\\d]|\\b(?:me|us|him|her|it|its|s|is|at|on|to|up|or|my|id|no|num|number|back|here|anytime|instead|please|pls)\\b)*$`,
);
const INVITATION_AFTER = new RegExp(`^\\D{0,12}\\b(?:(?:call|text|txt) me\\b|${INVITATION})`);

/** These name one number of any length. */
const CODE_LABELS =
  'tracking|serial|model|item|article|part|product|style|sku|upc|ean|asin|mpn|[sp]/?n|barcode|confirmation|receipt|transaction|ref|order(?= ?(?:#|number|no|id))';
const LABELS = [
  CODE_LABELS,
  'rooms?|rm|suites?|apt|lockers?|zip|bus|buses|routes?|between|order',
  'pages?|pp?|pgs?|chapters?|ch|sections?|problems?|questions?|exercises?|lines|volumes?|vols?',
  'sizes?|measurements|dimensions|prices?|costs?|retails?',
  'jan|january|feb|february|mar|march|apr|april|may|june?|july?|aug|august|sept?|september|oct|october|nov|november|dec|december',
  'crn|math|bio|biol|chem|phys|econ|psyc|psych|stats?|hist|engl|cs|span|acct|anth|phil|soc|engr',
].join('|');
const AFTER_LABEL = '(?:[ :#.]|\\b(?:is|are|was|were|number|no|id|code|about|like|for|says)\\b)*';
const LABEL_BEFORE = new RegExp(`\\b(?:${LABELS})\\b${AFTER_LABEL}$`);
const CODE_LABEL_BEFORE = new RegExp(`\\b(?:${CODE_LABELS})\\b${AFTER_LABEL}(?:[a-z][a-z\\d]{0,11}-?)?$`);
/** Letters that are no word, joined to the digits: "WF4561002345". */
const CODE_PREFIX =
  /\b(?!(?:txt|tel|ph|is|its|at|me|on|ok|hi|yo|no|num|wa|wx|vx|hmu|sms)$)(?:[a-z]{1,3}|[a-z]+\d+[a-z]+)$/;
const MEASURE_BEFORE =
  /\b(?:sizes?|measurements|dimensions|prices?|costs?|rooms|pages|lockers|routes|buses)\b\D{0,12}$/;
const UNIT_AFTER =
  /^ ?(?:[%"']|(?:mm|cm|inch|inches|ft|lbs?|kg|hrs|dollars|bucks|usd|lumens|watts|rpm|pages|pgs?|pp|words|thread)\b)/;
const HALF_OF_DAY_AFTER = /^ ?[ap]m\b(?! me\b)/;
const CLOCK_TIME = /^(?:0?[1-9]|1[0-2])(?:[0-5]\d)?$/;

const USUAL_FORM = /(?:^|\D)[2-9]\d\d(?:\) ?|[-.])\d{3}[-.]\d{4}(?![-.]?\d)/;
const LOCAL_FORM = /^[2-9]\d\d[-.](?!1\d{3}|20[0-3]\d)\d{4}$/;
/** Seven digits could be any code, so they count only where no other word names them. */
const BEFORE_LOCAL_FORM = /(?:^|[^a-z ]|\b(?:is|it's|its|at|on|me|or|try|use|to|just|ok|number))[ (]*$/;
const INTERNATIONAL_FORM = /(?:^\+|[ ,]\+(?=\d))(?:\D*\d){9}/;
const TRUNK_FORM = /(?:^|, )0\d(?:[ -]?\d){8,13}$/;
const NORTH_AMERICAN_GROUPS = /^(?:10|11|3 3 4|3 7|6 4|4 3 4|3 3 2 2)$/;
const NORTH_AMERICAN_DIGITS = /^1?[2-9]\d{9}$/;
const DATE_OR_YEAR = /\d\/\d\d?\b|\b(?:19|20)\d\d,/;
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
function readsAsQuantities(groups: string[], full: boolean): boolean {
  const allAre = (form: RegExp): boolean => groups.every((group) => form.test(group));
  // Many area codes and exchanges end in 5, so a full number must be rounder than that.
  const round = full
    ? allAre(/^[1-9]\d?[05]0$/) || allAre(/^(?:[1-9]|1\d|2[0-3])(?:00|15|30|45)$/)
    : allAre(/^(?:[1-9]\d{0,2}|0\d[03])[05]$/);
  const years = allAre(/^(?:19|20)\d\d$/);
  const steps = groups.slice(1).map((group, at) => Number(group) - Number(groups[at]));
  const counting = steps.filter((step) => step !== 1 && step !== 2).length <= 1;
  const inOrder = steps.length > 3 && (counting || steps.every((step) => step > 0));
  return groups.length > 1 && allAre(/^\d{1,6}$/) && (round || years || inOrder);
}

/** "3 1 2 - 5 5 5 ..." and "three twelve, five fifty-five ...", but not "9-11, 12-2" or "5.1, 5.2". */
function isSpreadOut(run: string, groups: string[]): boolean {
  const singles = groups.filter((group) => group.length === 1).length;
  const digits = groups.join('');
  if (singles === groups.length && !run.includes(',') && /^[2-9](?:\d{6}|\d{9})$/.test(digits)) return true;
  const listsPairs = /(?:^|[ ,])\d+[-.]\d+[ ,]/.test(run);
  return /^[\d .,-]+$/.test(run) && !listsPairs && singles >= 3 && NORTH_AMERICAN_DIGITS.test(digits);
}

/** "112-118, 240-255" and "12, 13, 14, 15". */
function isRisingList(run: string, groups: string[]): boolean {
  const listed = run.includes(',') && !/\d \d/.test(run);
  return listed && groups.slice(1).every((group, at) => Number(group) > Number(groups[at]));
}

/** A unit, or a word such as "sizes", explains only numbers that could be measures. */
function isMeasured(groups: string[], full: boolean, before: string, after: string): boolean {
  if (HALF_OF_DAY_AFTER.test(after)) return !full || groups.every((group) => CLOCK_TIME.test(group));
  if (!full) return UNIT_AFTER.test(after);
  const named = MEASURE_BEFORE.test(before) || (UNIT_AFTER.test(after) && !/["']$/.test(before));
  return named && groups.every((group) => /^[1-9]\d{0,3}$/.test(group));
}

function isPhoneNumber(run: string, before: string, after: string): boolean {
  const groups = run.match(/\d+/g) ?? [];
  const digits = groups.join('');
  if (digits.length < FEWEST_DIGITS) return false;
  if (INTERNATIONAL_FORM.test(run)) return true;

  // A code's label explains the number next to it, and not one that follows: "model 12, 415 555 0134".
  const coded = CODE_LABEL_BEFORE.test(before) || (CODE_PREFIX.test(before) && !USUAL_FORM.test(run));
  const full = holdsFullNumber(coded ? groups.slice(1) : groups);
  const invitedAfter = INVITATION_AFTER.test(after);
  if (full && (invitedAfter || INVITATION_BEFORE.test(before) || USUAL_FORM.test(run))) return true;
  if (isMeasured(groups, full, before, after) || readsAsQuantities(groups, full)) return false;
  if (coded) return full && groups[0]?.length !== 3;
  const labelled = LABEL_BEFORE.test(before);
  // "Questions" can also come before a phone number, so such a label needs numbers that look like a list.
  const neighbours = Math.abs(Number(groups[1]) - Number(groups[0])) <= 10;
  if (full) return !(labelled && (neighbours || isRisingList(run, groups)));

  if (labelled || digits.length > MOST_DIGITS || isIsbn10(digits) || isRisingList(run, groups)) return false;
  if (invitedAfter || INVITATION_JUST_BEFORE.test(before)) return !DATE_OR_YEAR.test(run);
  if (LOCAL_FORM.test(run)) return BEFORE_LOCAL_FORM.test(before) || INVITATION_BEFORE.test(before);
  return isSpreadOut(run, groups) || TRUNK_FORM.test(run);
}

/** Expects text that is already folded to plain lower case. */
export function phoneNumberIn(folded: string): string | undefined {
  const text = HARMLESS_NUMBERS.reduce((rest, harmless) => rest.replace(harmless, '?'), withDigits(folded));
  return [...text.matchAll(DIGIT_RUN)].find(({ 0: run, index }) => {
    const end = index + run.length;
    return isPhoneNumber(run, text.slice(Math.max(0, index - 48), index), text.slice(end, end + 32));
  })?.[0];
}
