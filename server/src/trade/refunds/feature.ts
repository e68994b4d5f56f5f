import type { Feature } from '../../platform/feature';
import { onJob } from '../../platform/jobs';
import { advanceDueRefunds, advanceRefund } from './advance-refund';
import { refundJob } from './start-refund';

export const refundsFeature: Feature = {
  jobs: [onJob(refundJob, (services, { refundId }) => advanceRefund(services, refundId))],
  sweeps: [{ name: 'advance-refunds', every: 'minute', run: advanceDueRefunds }],
};
