import { emailAddressIn } from './contact-filter/emails';
import { phoneNumberIn } from './contact-filter/phones';

const NAMES = { phone: 'phone number', email: 'email address' };
// Chinese and Japanese put no spaces between words.
const WORD = /\s*(?:[\u3000-\u9fff]|[^\s\u3000-\u9fff]+)/g;

interface ContactDetails {
  kind: keyof typeof NAMES;
  words: string;
}

/** Folds full-width forms, accents, keycap emoji, invisible characters and dashes to plain text. */
function plain(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]|[\ufe00-\ufe0f]|\u20e3|[\u00ad\u200b-\u200f\u2060\ufeff]/g, '')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[\u2018\u2019]/g, "'")
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/\s+/g, ' ')
    .toLowerCase();
}

function detect(text: string): ContactDetails | null {
  const folded = plain(text).trim();
  const email = emailAddressIn(folded);
  if (email) return { kind: 'email', words: email };
  const phone = phoneNumberIn(folded);
  return phone ? { kind: 'phone', words: phone } : null;
}

/** Halves the way from a count that `holds` to one that does not, and gives the last that holds. */
function edge(good: number, bad: number, holds: (count: number) => boolean): number {
  if (Math.abs(good - bad) <= 1) return good;
  const middle = Math.floor((good + bad) / 2);
  return holds(middle) ? edge(middle, bad, holds) : edge(good, middle, holds);
}

/** Finds a phone number or an email address, also when it is spaced out or spelled, and gives its words as typed. */
export function findContactDetails(text: string): ContactDetails | null {
  const found = detect(text);
  if (!found) return null;
  // Folding moves every position, so the typed words are the fewest that give the same finding.
  const words = text.match(WORD) ?? [];
  const shows = (start: number, end: number): boolean =>
    detect(words.slice(start, end).join(''))?.words === found.words;
  const end = edge(words.length, 0, (count) => shows(0, count));
  const start = edge(0, end, (count) => shows(count, end));
  return {
    kind: found.kind,
    words: words
      .slice(start, end)
      .join('')
      .replace(/^\s+|[.,;!?]+$/g, ''),
  };
}

/** What to tell the writer of a text with contact details, or null if it has none. */
export function contactRefusal(text: string): string | null {
  const found = findContactDetails(text);
  return found && `Take out the ${NAMES[found.kind]}: “${found.words}”.`;
}
