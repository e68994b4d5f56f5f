import type { Feature } from '../../platform/feature';
import { pollCases, remindOfDeadlines } from './cases';

export const chargebacksFeature: Feature = {
  sweeps: [
    { name: 'poll-paypal-cases', every: 'hour', run: pollCases },
    { name: 'remind-of-paypal-cases', every: 'hour', run: remindOfDeadlines },
  ],
};
