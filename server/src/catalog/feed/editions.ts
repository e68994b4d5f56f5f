const SPELT = `first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth thirteenth
  fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth twentieth`.split(/\s+/);
const EDITION =
  /^(?:ed(?:ition|\.)?\s*)?(?:(\d{1,2})\s*(?:st|nd|rd|th)?|([a-z]+?))[\s/]*(?:e|edn?\.?|edition)?$/;
const ORDINAL_ENDINGS: Record<string, string> = { one: 'st', two: 'nd', few: 'rd' };
const ordinals = new Intl.PluralRules('en', { type: 'ordinal' });

/** 8, for "8", "8e", "8th ed." and "Eighth Edition"; null for any other kind of text. */
export function editionNumber(text: string): number | null {
  const [, digits, word = ''] = EDITION.exec(text.trim().toLowerCase()) ?? [];
  return Number(digits ?? SPELT.indexOf(word) + 1) || null;
}

export function editionLabel(edition: string): string {
  const number = editionNumber(edition);
  return number ? `${number}${ORDINAL_ENDINGS[ordinals.select(number)] ?? 'th'} ed.` : edition;
}
