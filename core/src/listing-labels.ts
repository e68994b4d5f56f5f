// What the feed needs at run time. It imports no zod, to keep the app's first load small.

export const CATEGORIES = ['clothing', 'furniture', 'books'] as const;
export const TRADE_MODES = ['sale', 'rent'] as const;
export const CONDITIONS = ['new', 'like_new', 'good', 'fair'] as const;
export const LISTING_STATUSES = ['active', 'reserved', 'sold', 'rented', 'removed'] as const;
export const PAUSE_REASONS = ['seller', 'away', 'last_day', 'silent', 'quiet'] as const;
/** The others end only when the seller's dates change. */
export const RESUMABLE_PAUSES = ['seller', 'silent', 'quiet'] as const;
export const SORTS = ['newest', 'price_asc', 'price_desc', 'relevance'] as const;

export type Category = (typeof CATEGORIES)[number];
export type TradeMode = (typeof TRADE_MODES)[number];
export type Condition = (typeof CONDITIONS)[number];
export type ListingStatus = (typeof LISTING_STATUSES)[number];
export type Sort = (typeof SORTS)[number];

export const MAX_PHOTOS = 6;
export const MAX_SELECTED = 200;
export const MAX_SEARCH_LENGTH = 200;
export const TITLE_LENGTH = { min: 3, max: 80 } as const;
export const DESCRIPTION_LENGTH = { min: 10, max: 2000 } as const;

export const CATEGORY_LABELS: Record<Category, string> = {
  clothing: 'Clothing',
  furniture: 'Furniture',
  books: 'Books',
};

export const MODE_LABELS: Record<TradeMode, string> = { sale: 'Sale', rent: 'Rent' };

export const CONDITION_LABELS: Record<Condition, string> = {
  new: 'New',
  like_new: 'Like new',
  good: 'Good',
  fair: 'Fair',
};

export const SORT_LABELS: Record<Sort, string> = {
  newest: 'Newest',
  price_asc: 'Lowest price',
  price_desc: 'Highest price',
  relevance: 'Best match',
};

export const FIELD_LABELS = {
  isbn: 'ISBN',
  author: 'Author',
  edition: 'Edition',
  courseCode: 'Course code',
  brand: 'Brand',
  size: 'Size',
  dimensions: 'Dimensions',
} as const;

export type CategoryField = keyof typeof FIELD_LABELS;

export const FIELD_LENGTHS: Record<CategoryField, number> = {
  isbn: 40,
  author: 120,
  edition: 40,
  courseCode: 20,
  brand: 60,
  size: 20,
  dimensions: 60,
};

export const CATEGORY_FIELDS: Record<Category, readonly CategoryField[]> = {
  clothing: ['brand', 'size'],
  furniture: ['dimensions'],
  books: ['isbn', 'author', 'edition', 'courseCode'],
};

/** Only books can be rented. */
export function modesOf(category: Category): readonly TradeMode[] {
  return category === 'books' ? TRADE_MODES : ['sale'];
}
