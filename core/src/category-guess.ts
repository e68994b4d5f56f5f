import type { Category } from './listing-labels';

const NOUNS: Record<Category, string> = {
  furniture: `armchair armoire barstool beanbag bed bedframe bench bookcase bookshelf bookshelves buffet bureau cabinet
    carpet cart chair chaise chest couch credenza cupboard curtain daybed desk dinette drawer dresser fan footstool frame
    fridge furniture futon hamper headboard hutch lamp loveseat mattress microwave mirror nightstand organizer ottoman pouf
    rack recliner refrigerator rocker rug seat sectional shelf shelves shelving sideboard sofa stand stool table vanity
    wardrobe whiteboard`,
  clothing: `backpack bag beanie belt bikini blazer blouse boot cap cardigan chino cleat coat crewneck dress flannel fleece
    glove gown handbag hat heel hoodie jacket jeans jersey jogger jumper jumpsuit legging loafer overalls pajama pants
    parka polo puffer pullover purse raincoat romper sandal scarf scarves scrubs shirt shoe shorts skirt slipper sneaker sock
    suit sweater sweatpants sweatshirt swimsuit tee tie top trousers tshirt turtleneck tuxedo vest windbreaker`,
  books: `accounting algebra algorithms anatomy anthology anthropology biochemistry biology book calculus chemistry
    dictionary econometrics economics geometry handbook hardcover linguistics literature macroeconomics
    mathematics mechanics microbiology microeconomics novel paperback philosophy physics physiology programming
    psychology sociology statistics textbook thermodynamics workbook`,
};

/** These decide only when the title has none of the nouns above. */
const CLUES: Record<Category, string> = {
  furniture: 'ikea wayfair kallax malm oak walnut dining bedroom',
  clothing: 'nike adidas patagonia levi lululemon uniqlo zara carhartt converse size mens womens',
  books: 'edition ed introduction intro principles fundamentals guide manual history theory volume vol',
};

/** "Glass top" and "shoe cabinet" are furniture: these yield to any other noun. */
const WEAK_NOUNS = ['top', 'bag', 'stand', 'frame', 'fan'];

function categoriesIn(words: string[], lists: Record<Category, string>): Category[] {
  const vocabularies = Object.entries(lists).map(
    ([category, list]) => [category as Category, list.split(/\s+/)] as const,
  );
  return words.flatMap((word) => {
    const forms = [word, word.replace(/s$/, ''), word.replace(/es$/, '')];
    return vocabularies.find(([, known]) => forms.some((form) => known.includes(form)))?.[0] ?? [];
  });
}

/** Goes by the last noun of the first phrase that has one: "shoe rack for boots" is a rack. Null if nothing tells. */
export function guessCategory(title: string): Category | null {
  const plain = title
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(/\b(bean|book|night)[\s-]+(?=bag|case|stand)/g, '$1');
  if (/\b\d+(st|nd|rd|th)\s+ed(ition)?\b/.test(plain)) return 'books';
  const phrases = plain.split(/[,(:]|\s(?:-|with|w\/|for)\s/).map((phrase) => phrase.match(/[a-z]+/g) ?? []);
  const guesses = [
    ...phrases.map((words) =>
      categoriesIn(
        words.filter((word) => !WEAK_NOUNS.includes(word)),
        NOUNS,
      ),
    ),
    categoriesIn(phrases.flat(), NOUNS),
    categoriesIn(phrases.flat(), CLUES),
  ];
  return guesses.find((found) => found.length > 0)?.at(-1) ?? null;
}
