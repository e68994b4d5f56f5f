import type { Feature } from '../../platform/feature';
import { onJob } from '../../platform/jobs';
import { advancePayout } from './advance-payout';
import { advanceDuePayouts } from './due-payouts';
import { payoutJob } from './payout-job';

export const payoutsFeature: Feature = {
  jobs: [onJob(payoutJob, advancePayout)],
  sweeps: [{ name: 'advance-payouts', every: 'minute', run: advanceDuePayouts }],
};
