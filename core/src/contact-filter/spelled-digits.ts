const UNITS = 'zero one two three four five six seven eight nine'.split(' ');
const TEENS = 'ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'.split(' ');
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
const SMALL = [...UNITS, ...TEENS];

const UNIT_WORD = new RegExp(UNITS.join('|'), 'g');
const JOINED_UNITS = new RegExp(`\\b(?:${UNITS.join('|')}|\\d){2,20}\\b`, 'g');
const SMALL_WORD = new RegExp(`\\b(?:${SMALL.join('|')})\\b`, 'g');
const TENS_WORD = new RegExp(`\\b(${TENS.join('|')})(?:[ -](${UNITS.slice(1).join('|')}))?\\b`, 'g');

const small = (word: string): string => String(SMALL.indexOf(word));

/** Rewrites digits that were typed as words or look-alike letters: "two oh six", "2o6", "triple five". */
export function withDigits(text: string): string {
  return text
    .replace(TENS_WORD, (_, tens: string, unit?: string) => {
      return `${TENS.indexOf(tens) + 2}${small(unit ?? 'zero')}`;
    })
    .replace(SMALL_WORD, small)
    .replace(JOINED_UNITS, (joined) => joined.replace(UNIT_WORD, small))
    .replace(/\b(?=[oli]{0,2}\d)[\doli]{3,15}\b/g, (token) => token.replace(/o/g, '0').replace(/[li]/g, '1'))
    .replace(/\b(double|triple) (\d|oh?\b)/g, (_, times: string, digit: string) =>
      digit.replace(/oh?/, '0').repeat(times === 'double' ? 2 : 3),
    )
    .replace(/\d(?:[ ,.-]{1,3}oh?\b)+/g, (run) => run.replace(/oh?/g, '0'))
    .replace(/(\d) hundred\b/g, '$100')
    .replace(/(\d) ?[([]?(?:dash|hyphen|dot)[)\]]? ?(?=\d)/g, '$1-')
    .replace(/\bplus (?=\d)/g, '+');
}
