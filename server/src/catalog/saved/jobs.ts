import { defineJob } from '../../platform/jobs';

/** Send it whenever a listing is published, edited or put back on offer. */
export const listingSavedJob = defineJob<{ listingId: string }>('listing-saved', 'bulk');
