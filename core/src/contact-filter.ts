import { hasEmailAddress } from './contact-filter/emails';
import { hasPhoneNumber } from './contact-filter/phones';

export type ContactKind = 'phone' | 'email';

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

/** Finds a phone number or an email address, also when it is spaced out or spelled in words. */
export function findContactDetails(text: string): ContactKind | null {
  const folded = plain(text);
  if (hasEmailAddress(folded)) return 'email';
  return hasPhoneNumber(folded) ? 'phone' : null;
}
