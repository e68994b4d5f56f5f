import type { Feature } from '../../platform/feature';
import { onJob } from '../../platform/jobs';
import { advanceDuePayouts, advancePayout } from './advance-payout';
import { payoutJob } from './payout-job';

export const payoutsFeature: Feature = {
  jobs: [onJob(payoutJob, advancePayout)],
  sweeps: [{ name: 'advance-payouts', every: 'minute', run: advanceDuePayouts }],
};
