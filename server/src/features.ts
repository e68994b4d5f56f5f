import { accountsFeature } from './accounts/feature';
import { adminFeature } from './admin/feature';
import { chatFeature } from './chat/feature';
import { checkoutFeature } from './checkout/feature';
import { disputesFeature } from './disputes/feature';
import { listingsFeature } from './listings/feature';
import { meetupsFeature } from './meetups/feature';
import { noticesFeature } from './notices/feature';
import { ordersFeature } from './orders/feature';
import { payoutsFeature } from './payouts/feature';
import { photosFeature } from './photos/feature';
import type { Feature } from './platform/feature';
import { refundsFeature } from './refunds/feature';
import { reportsFeature } from './reports/feature';
import { rewardsFeature } from './rewards/feature';
import { searchFeature } from './search/feature';
import { webhooksFeature } from './webhooks/feature';

export const features: Feature[] = [
  // Express tries routes in order, and these are the busiest.
  listingsFeature,
  accountsFeature,
  adminFeature,
  chatFeature,
  checkoutFeature,
  disputesFeature,
  meetupsFeature,
  noticesFeature,
  ordersFeature,
  payoutsFeature,
  photosFeature,
  refundsFeature,
  reportsFeature,
  rewardsFeature,
  searchFeature,
  webhooksFeature,
];
