import { defineJob } from '../../platform/jobs';

export const listingSavedJob = defineJob<{ listingId: string }>('listing-saved', 'background');
export const priceDroppedJob = defineJob<{ listingId: string; fromCents: number }>(
  'price-dropped',
  'background',
);
