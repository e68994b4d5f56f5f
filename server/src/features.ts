import { accountsFeature } from './accounts/feature';
import { auditFeature } from './admin/audit/feature';
import { adminFeature } from './admin/pages/feature';
import { reportsFeature } from './admin/reports/feature';
import { coursesFeature } from './catalog/courses/feature';
import { listingsFeature } from './catalog/listings/feature';
import { photosFeature } from './catalog/photos/feature';
import { savedFeature } from './catalog/saved/feature';
import { searchFeature } from './catalog/search/feature';
import { noticesFeature } from './notices/feature';
import type { Feature } from './platform/feature';
import { rewardsFeature } from './rewards/feature';
import { siteFeature } from './site/feature';
import { bagFeature } from './trade/bag/feature';
import { chargebacksFeature } from './trade/chargebacks/feature';
import { checkoutFeature } from './trade/checkout/feature';
import { disputesFeature } from './trade/disputes/feature';
import { chatFeature } from './trade/hand-offs/chat/feature';
import { handOffsFeature } from './trade/hand-offs/feature';
import { meetupsFeature } from './trade/hand-offs/meetups/feature';
import { offersFeature } from './trade/offers/feature';
import { ordersFeature } from './trade/orders/feature';
import { payoutsFeature } from './trade/payouts/feature';
import { refundsFeature } from './trade/refunds/feature';
import { webhooksFeature } from './trade/webhooks/feature';

export const features: Feature[] = [
  // Express tries routes in order, and these are the busiest.
  searchFeature,
  listingsFeature,
  ordersFeature,
  webhooksFeature,
  checkoutFeature,
  handOffsFeature,
  accountsFeature,
  adminFeature,
  auditFeature,
  chargebacksFeature,
  bagFeature,
  chatFeature,
  coursesFeature,
  disputesFeature,
  meetupsFeature,
  noticesFeature,
  offersFeature,
  payoutsFeature,
  photosFeature,
  refundsFeature,
  reportsFeature,
  rewardsFeature,
  savedFeature,
  siteFeature,
];
