const ENDING = '(?:com|edu|org|net|gov)';
const SHORT_ENDING = '(?:io|co|me|us|uk|ca|in|cn|de|fr|au|kr|jp|mx|br|app|dev|info|biz|xyz)';
const PROVIDER = '(?:g ?mail|yahoo|hotmail|icloud|aol|proton ?mail)';
const SHOP =
  '(?:www|amazon|ikea|target|walmart|wayfair|ebay|etsy|chegg|costco|pearson|cengage|paypal|bookstore)';
/** After "at", these words begin a place or a time, never a domain. */
const NOT_A_DOMAIN = '(?!(?:the|a|an|my|your|this|that|noon|home|work|\\d+(?:am|pm)?)(?: |\\. ))';
const LABEL = '[a-z0-9][a-z0-9-]{0,40}';
/** A full stop that is followed by a space, and has none before it, ends a sentence. */
const DOT = '(?:\\.| \\. ?| (?:dot|period) )';
const DOMAIN = `${NOT_A_DOMAIN}(?:${LABEL}${DOT}){1,4}`;
/** A name that is no plain word: "sam.lee", "dana99". */
const HANDLE = '\\b[a-z]{1,30}(?:[._][a-z]{1,30}\\d{0,4}|\\d{1,4})';

const ADDRESSES = [
  `[a-z0-9_]@+(?!\\d{1,2}(?:[ap]m)?\\.)(?:${LABEL}\\.){1,4}[a-z]{2,}`,
  `[a-z0-9_]@ ?${NOT_A_DOMAIN}${LABEL}[ ,.]? ?${ENDING}\\b`,
  `[a-z0-9_] ?@ ?(?:${DOMAIN}(?:${ENDING}|${SHORT_ENDING})|${PROVIDER})\\b`,
  `${HANDLE} at ${DOMAIN}(?:${ENDING}|${SHORT_ENDING})\\b`,
  `[a-z0-9] at ${NOT_A_DOMAIN}(?:${LABEL} dot ){1,4}(?:${ENDING}|${SHORT_ENDING})\\b`,
  `\\be-?mail (?:is|me at|me,) ${HANDLE}\\b`,
  `${HANDLE} (?:on |at )?${PROVIDER}\\b`,
  `${HANDLE} at ${NOT_A_DOMAIN}${LABEL} ${ENDING}\\b`,
  `\\b(?:e-?mail|mail) (?:me|is)\\b.{0,40}[a-z](?:${DOT}${ENDING}| edu)\\b`,
  `\\b${PROVIDER}(?: is|:) ${HANDLE}`,
  `[a-z0-9](?: |at)${PROVIDER}${DOT}com\\b`,
].map((pattern) => new RegExp(pattern));

/** "dana at example.com" is an address, but "look at example.com" is a website: the word before decides. */
const WORD_AT_DOMAIN = new RegExp(
  `([a-z0-9_.'+-]{1,64}) at (?!${SHOP}\\b)(${DOMAIN}(?:com|edu|org)|${PROVIDER})\\b(?!/)`,
  'g',
);
const BEFORE_A_WEBSITE =
  /^(?:[\d.]+|it|it's|its|is|are|them|one|this|that|up|out|new|online|look|looking|looked|available|listed|sold|sells|retail|retails|bought|purchased|ordered|works|valid|activate|found|cheaper|more|sale|posted|specs|details|info|map|hours|reviews|photos|pics|manual|instructions|dimensions|chart|price|code|register|redeem|free|here|i'm|im|be|meet|you)$/;
const MAIL_DOMAIN = new RegExp(`^(?:${PROVIDER}|outlook|live|me|qq|163|mail)\\b|edu$`);
const INTRODUCES_ADDRESS =
  /\b(?:e-?mail|mail|reach|write|contact|message|send|paypal|zelle|address|hmu)\b[^.!?]{0,24}$|\b(?:i'm|im|it's|its|try|use|me|or) $/;
const OPENS_CLAUSE = /(?:^|[^a-z0-9 ]) ?$/;
const READS_AS_VERB = /(?:ed|s|ing|able|est)$/;

/** Students' mailboxes are at a college or a mail provider. Any other domain is a shop unless it is introduced as an address. */
function isAddress({ 1: word = '', 2: domain = '', index, input }: RegExpExecArray): boolean {
  if (BEFORE_A_WEBSITE.test(word)) return false;
  const before = input.slice(Math.max(0, index - 40), index);
  if (MAIL_DOMAIN.test(domain)) return true;
  return INTRODUCES_ADDRESS.test(before) || (OPENS_CLAUSE.test(before) && !READS_AS_VERB.test(word));
}

/** Turns "(at)", "[dot]" and "-at-" into the signs that they stand for. */
function undisguise(text: string): string {
  return text
    .replace(/ ?[([{<*] ?(?:at|@) ?[)\]}>*] ?|[-_]at[-_]| at[ -](?:sign|symbol) /g, '@')
    .replace(/ ?[([{<*] ?(?:dot|\.) ?[)\]}>*] ?|[-_]dot[-_]| ?dot(?=(?:com|edu)\b)/g, '.')
    .replace(/(?:\b[a-z0-9] ){2,}[a-z0-9]\b/g, (spaced) => spaced.replace(/ /g, ''));
}

/** Expects text that is already folded to plain lower case. */
export function emailAddressIn(folded: string): string | undefined {
  const text = undisguise(folded);
  const written = ADDRESSES.find((address) => address.test(text))?.exec(text);
  return (written ?? [...text.matchAll(WORD_AT_DOMAIN)].find(isAddress))?.[0];
}
