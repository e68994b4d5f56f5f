import type { Feature } from '../../platform/feature';
import { onJob } from '../../platform/jobs';
import { closeGapJob, noteGap } from '../../trade/records/gap';
import { closeGap, reconcileDaily } from './reconcile';

export const auditFeature: Feature = {
  jobs: [onJob(closeGapJob, closeGap)],
  sweeps: [
    { name: 'close-record-gap', every: 'minute', run: closeGap },
    { name: 'reconcile-with-paypal', every: 'hour', run: reconcileDaily },
  ],
  // At once, so that no order made from here on counts as older than the gap.
  watch(services) {
    const noted = noteGap(services).catch((err: unknown) =>
      services.log.warn({ err }, 'the start was not noted'),
    );
    return () => noted;
  },
};
