import type { Listing, ListingCard } from '@campus-market/core/listings';

export function idOf(number: number): string {
  return `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;
}

/** A $50 desk. A higher number is an older listing. */
export function sampleCard(number: number, changes: Partial<ListingCard> = {}): ListingCard {
  return {
    id: idOf(number),
    title: `Desk ${number}`,
    priceCents: 5000,
    category: 'furniture',
    mode: 'sale',
    condition: 'good',
    status: 'active',
    createdAt: new Date(Date.UTC(2026, 8, 20, 12, -number)).toISOString(),
    mine: false,
    detail: null,
    thumbhash: '1QcSHQRnh493V4dIh4eXh1h4kJUI',
    photos: [{ id: idOf(900 + number), url: `/photos/${number}.jpg`, thumbUrl: `/photos/${number}.webp` }],
    ...changes,
  };
}

export function sampleListing(changes: Partial<Listing> = {}): Listing {
  const card = sampleCard(1);
  return {
    ...card,
    sellerId: idOf(800),
    campusId: idOf(801),
    description: 'Solid and steady, with one drawer.',
    isbn: null,
    author: null,
    edition: null,
    courseCode: null,
    brand: null,
    size: null,
    dimensions: null,
    updatedAt: card.createdAt,
    sellerUsername: 'calm-heron-4821',
    floor: null,
    lift: false,
    helpsCarry: false,
    revision: 1,
    available: true,
    pausedFor: [],
    pickup: null,
    sellerTrades: 3,
    favourite: false,
    ...changes,
  };
}

export function pageOfCards(items: ListingCard[], nextCursor: string | null = null) {
  return { body: { items, nextCursor } };
}
