export interface Offer {
  sellerId: string;
  priceCents: number;
}

// Covering books with sellers is a hard problem in general. Past this many tries, the best so far stands.
const MOST_TRIES = 20_000;

export const totalOf = (offers: Offer[]): number =>
  offers.reduce((sum, { priceCents }) => sum + priceCents, 0);

export const meetupsOf = (offers: Offer[]): number => new Set(offers.map(({ sellerId }) => sellerId)).size;

/** Each seller's cheapest offer for each book, by the book's place. Those with the most books come first. */
export function stallsOf<Copy extends Offer>(
  books: Copy[][],
): [sellerId: string, stall: Map<number, Copy>][] {
  const stalls = new Map<string, Map<number, Copy>>();
  books.forEach((cheapestFirst, book) => {
    for (const offer of cheapestFirst) {
      const stall = stalls.get(offer.sellerId) ?? new Map<number, Copy>();
      if (!stall.has(book)) stalls.set(offer.sellerId, stall.set(book, offer));
    }
  });
  return [...stalls].sort(
    ([, a], [, b]) => b.size - a.size || totalOf([...a.values()]) - totalOf([...b.values()]),
  );
}

/** One copy of each book, from as few sellers as can be, and then as cheaply. Each book's offers come cheapest first. */
export function withFewestMeetups<Copy extends Offer>(books: Copy[][]): Copy[] {
  const stalls = stallsOf(books).map(([, stall]) => stall);
  const scarcestFirst = books
    .map((_, book) => ({ book, sellers: stalls.filter((stall) => stall.has(book)) }))
    .sort((a, b) => a.sellers.length - b.sellers.length);
  let best = books.flatMap((offers) => offers.slice(0, 1));
  let fewest = meetupsOf(best);
  let tries = 0;

  function extend(chosen: (Copy | undefined)[], lacking: typeof scarcestFirst, visits: number): void {
    if (!lacking[0]) {
      const set = chosen.filter((offer) => offer !== undefined);
      if (meetupsOf(set) < fewest || totalOf(set) < totalOf(best)) [best, fewest] = [set, meetupsOf(set)];
      return;
    }
    for (const stall of lacking[0].sellers) {
      if (++tries > MOST_TRIES) return;
      const left = lacking.filter(({ book }) => !stall.has(book));
      if (visits + 1 + Math.ceil(left.length / (stalls[0]?.size ?? 1)) > fewest) continue;
      const cheaper = chosen.map((held, book) => {
        const offer = stall.get(book);
        return offer && offer.priceCents < (held?.priceCents ?? Infinity) ? offer : held;
      });
      extend(cheaper, left, visits + 1);
    }
  }
  extend(
    books.map(() => undefined),
    scarcestFirst,
    0,
  );
  return best;
}
