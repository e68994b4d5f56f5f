import type { Feature } from '../../platform/feature';
import { reviewStaleOrders } from './open-dispute';

export const disputesFeature: Feature = {
  sweeps: [{ name: 'review-stale-orders', every: 'hour', run: reviewStaleOrders }],
};
