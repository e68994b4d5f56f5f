const ENDING = '(?:com|edu|org|net|gov)';
const SHORT_ENDING = '(?:io|co|me|us|uk|ca|in|cn|de|fr|au|kr|jp|mx|br|app|dev|info|biz|xyz)';
const PROVIDER = '(?:g ?mail|yahoo|hotmail|outlook|icloud|aol|proton ?mail)';
/** After "at", these words begin a place or a time, never a domain. */
const NOT_A_DOMAIN = '(?!(?:the|a|an|my|your|this|that|noon|home|work|\\d+(?:am|pm)?)\\b)';
const LABEL = '[a-z0-9][a-z0-9-]{0,40}';
const DOT = '(?: ?\\. ?| (?:dot|period) )';
const DOMAIN = `${NOT_A_DOMAIN}(?:${LABEL}${DOT}){1,4}`;

const ADDRESSES = [
  `[a-z0-9_]@${NOT_A_DOMAIN}(?:${LABEL}\\.){1,4}[a-z]{2,}`,
  `[a-z0-9_]@ ?${LABEL}[ ,] ?${ENDING}\\b`,
  `[a-z0-9_] ?@ ?(?:${LABEL}\\.){1,4}${SHORT_ENDING}\\b`,
  `[a-z0-9_] ?@ ?${DOMAIN}${ENDING}\\b`,
  `[a-z0-9_] ?@ ?${PROVIDER}\\b`,
  `[a-z0-9_] at ${NOT_A_DOMAIN}(?:${LABEL} dot ){1,4}(?:${ENDING}|${SHORT_ENDING})\\b`,
  `\\b${PROVIDER}(?: is|:) [a-z]+[._\\d][a-z\\d]`,
].map((pattern) => new RegExp(pattern));

/** "dana at example.com" is an address, but "new at ikea.com" is a shop: the word before decides. */
const WORD_AT_DOMAIN = new RegExp(`([a-z0-9_.'+-]{1,64}) at (?:${DOMAIN}${ENDING}|${PROVIDER})\\b(?!/)`, 'g');
const BEFORE_A_WEBSITE =
  /^(?:[\d.]+|it|it's|its|is|are|them|one|this|that|up|out|new|online|look|looking|looked|available|listed|sold|sells|retail|retails|bought|found|cheaper|more|sale|posted|specs|details|info|map|hours|reviews|photos|pics|manual|instructions|dimensions|chart|price|code|register|redeem|free|here)$/;

/** Turns "(at)", "[dot]" and "-at-" into the signs that they stand for. */
function undisguise(text: string): string {
  return text
    .replace(/ ?[([{<*] ?(?:at|@) ?[)\]}>*] ?|[-_]at[-_]| at (?:sign|symbol) /g, '@')
    .replace(/ ?[([{<*] ?(?:dot|\.) ?[)\]}>*] ?|[-_]dot[-_]| ?dot(?=(?:com|edu)\b)/g, '.')
    .replace(/(?:\b[a-z0-9] ){2,}[a-z0-9]\b/g, (spaced) => spaced.replace(/ /g, ''));
}

/** Expects text that is already folded to plain lower case. */
export function hasEmailAddress(folded: string): boolean {
  const text = undisguise(folded);
  return (
    ADDRESSES.some((address) => address.test(text)) ||
    [...text.matchAll(WORD_AT_DOMAIN)].some(([, word = '']) => !BEFORE_A_WEBSITE.test(word))
  );
}
