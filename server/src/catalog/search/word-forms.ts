import { isAlphabetic } from './words';

const SYNONYMS = [
  ['sofa', 'couch', 'settee'],
  ['bookshelf', 'bookcase'],
  ['nightstand', 'bedside'],
  ['dresser', 'bureau'],
  ['wardrobe', 'armoire', 'closet'],
  ['rug', 'carpet'],
  ['fridge', 'refrigerator'],
  ['tv', 'television'],
  ['ottoman', 'footstool', 'pouf'],
  ['tshirt', 'tee'],
  ['hoodie', 'hoody', 'sweatshirt'],
  ['sweater', 'jumper', 'pullover'],
  ['jacket', 'coat'],
  ['pants', 'trousers', 'slacks'],
  ['sweatpants', 'joggers'],
  ['sneaker', 'trainer'],
  ['hat', 'cap'],
  ['purse', 'handbag'],
  ['backpack', 'rucksack'],
  ['gray', 'grey'],
  ['math', 'mathematics'],
];

/** A singular ending beside its plural. Forms that are not English match nothing, so they do no harm. */
const ENDINGS = [
  ['', 's'],
  ['s', 'ses'],
  ['x', 'xes'],
  ['ch', 'ches'],
  ['sh', 'shes'],
  ['o', 'oes'],
  ['y', 'ies'],
  ['f', 'ves'],
  ['fe', 'ves'],
  ['man', 'men'],
  ['man', 'mens'],
  ['child', 'children'],
] as const;

const MIN_INFLECTED_LENGTH = 2;

/** The word with its singulars and plurals. */
function inflections(word: string): string[] {
  const forms = new Set([word]);
  if (!isAlphabetic(word) || word.length < MIN_INFLECTED_LENGTH) return [word];
  for (const [singular, plural] of ENDINGS) {
    if (word.endsWith(singular)) forms.add(word.slice(0, word.length - singular.length) + plural);
    if (word.endsWith(plural)) forms.add(word.slice(0, -plural.length) + singular);
  }
  return [...forms].filter((form) => form.length >= MIN_INFLECTED_LENGTH);
}

const SYNONYMS_OF = new Map(
  SYNONYMS.map((group) => group.flatMap(inflections)).flatMap((forms) =>
    forms.map((form): [string, string[]] => [form, forms]),
  ),
);

export const SYNONYM_WORDS: readonly string[] = SYNONYMS.flat();

/** The word with its singulars, plurals and synonyms. */
export function formsOf(word: string): string[] {
  return [...inflections(word), ...(SYNONYMS_OF.get(word) ?? [])];
}
