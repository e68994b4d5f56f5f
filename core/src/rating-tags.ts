import type { OrderRole } from './orders-table';

/** How long after a hand-off it can be rated, and so how long a lone rating stays hidden. */
export const RATING_DAYS = 14;

export const THUMBS = ['up', 'down'] as const;
export type Thumb = (typeof THUMBS)[number];

export const RATING_TAGS = {
  on_time: { label: 'On time', thumb: 'up', aboutItem: false },
  as_described: { label: 'As described', thumb: 'up', aboutItem: true },
  friendly: { label: 'Friendly', thumb: 'up', aboutItem: false },
  quick_replies: { label: 'Quick replies', thumb: 'up', aboutItem: false },
  late: { label: 'Late', thumb: 'down', aboutItem: false },
  not_as_described: { label: 'Not as described', thumb: 'down', aboutItem: true },
  unfriendly: { label: 'Unfriendly', thumb: 'down', aboutItem: false },
  slow_replies: { label: 'Slow replies', thumb: 'down', aboutItem: false },
} as const;
export type RatingTag = keyof typeof RATING_TAGS;

export const ALL_RATING_TAGS = Object.keys(RATING_TAGS) as RatingTag[];

/** Only a buyer speaks of the item. */
export function tagsFor(rater: OrderRole, thumb: Thumb): RatingTag[] {
  return ALL_RATING_TAGS.filter(
    (tag) => RATING_TAGS[tag].thumb === thumb && (rater === 'buyer' || !RATING_TAGS[tag].aboutItem),
  );
}
