import { editionNumber } from '../feed/editions';
import { sizeKeyOf } from '../feed/sizes';

type Facet = 'category' | 'condition' | 'mode' | 'size' | 'edition' | 'course' | 'subject';

/** A fact about a listing, indexed beside its words. No typed word starts like one. */
export function tag(facet: Facet, value: string | number): string {
  return `#${facet}=${value}`;
}

const BOOKS = [tag('category', 'books')];
const CLOTHING = [tag('category', 'clothing')];
const RENT = [tag('mode', 'rent')];

/** Words for what a card shows outside its title. */
const KIND_WORDS = new Map(
  Object.entries({
    book: BOOKS,
    books: BOOKS,
    textbook: BOOKS,
    textbooks: BOOKS,
    clothing: CLOTHING,
    clothes: CLOTHING,
    furniture: [tag('category', 'furniture')],
    rent: RENT,
    rental: RENT,
    sale: [tag('mode', 'sale')],
    new: [tag('condition', 'new')],
    brandnew: [tag('condition', 'new')],
    likenew: [tag('condition', 'like_new')],
    good: [tag('condition', 'good')],
    fair: [tag('condition', 'fair')],
    used: ['like_new', 'good', 'fair'].map((condition) => tag('condition', condition)),
  }),
);

/** Words that only say what their neighbour is, and where that neighbour may stand. */
const LABELS = new Map<string, [Facet, number[]]>([
  ['size', ['size', [1, 2]]],
  ['sz', ['size', [1]]],
  ['us', ['size', [1]]],
  ['edition', ['edition', [-1, 1]]],
  ['ed', ['edition', [-1, 1]]],
  ['edn', ['edition', [-1]]],
  ['condition', ['condition', [-1, 1]]],
]);

const SIZE_WORD =
  /^(?:(?:x*|extra)(?:s|l|small|large)|m|med|medium|onesize|\d{1,2}(?:\.5|x\d\d|x[sl]|[rslw])?)$/;

export const isKindWord = (word: string): boolean => KIND_WORDS.has(word);

/** The facts that a word may stand for. "8" and "eighth" are an edition only beside that word; "8th" is always. */
export function tagsOf(word: string, label?: Facet): string[] {
  const edition = (label === 'edition' || /^\d+[a-z]/.test(word)) && editionNumber(word);
  if (edition) return [tag('edition', edition)];
  return SIZE_WORD.test(word) ? [tag('size', sizeKeyOf(word))] : (KIND_WORDS.get(word) ?? []);
}

export interface LabelledFact {
  facet: Facet;
  tags: string[];
  labelAt: number;
  valueAt: number;
}

/** The facts that some words state outright, as "size M", "8th edition" and "good condition" do. */
export function labelledFacts(words: string[]): LabelledFact[] {
  return words.flatMap((word, labelAt) => {
    const [facet, offsets] = LABELS.get(word) ?? [];
    if (!facet || !offsets) return [];
    const facts = offsets.map((offset) => {
      const valueAt = labelAt + offset;
      const tags = tagsOf(words[valueAt] ?? '', facet).filter((found) => found.startsWith(tag(facet, '')));
      return { facet, tags, labelAt, valueAt };
    });
    return facts.find(({ tags }) => tags.length > 0) ?? [];
  });
}
