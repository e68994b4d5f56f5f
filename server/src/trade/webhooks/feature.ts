import { daysAfter } from '../../platform/dates';
import type { Feature } from '../../platform/feature';
import { ApiError } from '../../platform/http/errors';
import { route } from '../../platform/http/route';
import { defineJob, onJob } from '../../platform/jobs';
import { localLimit } from '../../platform/limits';
import { claimedEvent, type WebhookEvent } from '../../platform/paypal/webhooks';
import type { Services } from '../../platform/services';
import { type Sql, sql } from '../../platform/sql';
import { paypalUnavailable } from '../checkout/checkout-view';
import { handleEvent } from './handle-event';

/** PayPal stops redelivering after 3 days, and an operator can resend an event for 30. */
const REMEMBER_DAYS = 31;

// Each check is a call to PayPal, and a flood of those would have it refuse our captures too.
const forgeries = localLimit({
  name: 'forged-events',
  points: 300,
  seconds: 60,
  message: 'This address has sent 300 events in a minute that PayPal did not sign.',
});

const eventJob = defineJob<WebhookEvent>('paypal-event', 'money');

/** Selects the record that already says what an event would. */
function sameNews({ type, subject }: WebhookEvent): Sql | null {
  if (subject.kind === 'order') {
    // As text, so that a plan made while the table was small cannot walk every completed checkout.
    return sql`SELECT FROM checkouts WHERE paypal_order_id = ${subject.orderId} AND status::text = 'completed'`;
  }
  return subject.kind === 'payout' && /\.(SUCCEEDED|SUCCESS|PROCESSING)$/.test(type)
    ? sql`SELECT FROM payouts WHERE batch_id = ${subject.batchId} AND status = 'succeeded'`
    : null;
}

/** Most events trail a purchase or payout that is already finished. Verifying each would be one more call to PayPal. */
async function isOldNews({ rows }: Services, claimed: WebhookEvent | null): Promise<boolean> {
  const known = claimed && sameNews(claimed);
  return known !== null && !known.values.join().includes('\0') && (await rows(known)).length > 0;
}

function queueOnce(services: Services, event: WebhookEvent): Promise<void> {
  return services.db.$transaction(async (tx) => {
    const { count } = await tx.webhookEvent.createMany({
      data: { id: event.id, createdAt: services.clock.now() },
      skipDuplicates: true,
    });
    if (count > 0) await services.queue.send(tx, eventJob, event);
  });
}

export const webhooksFeature: Feature = {
  routes: [
    route('POST /paypal/webhook', async ({ services, request }) => {
      const bytes = Buffer.isBuffer(request.body) ? request.body : Buffer.alloc(0);
      if (await isOldNews(services, claimedEvent(request.headers, bytes))) return;
      const sender = request.ip ?? '';
      await forgeries.enforce(sender);
      const verified = await services.paypal.verifyWebhook(request.headers, bytes);
      if (verified.kind === 'unknown' || verified.value) await forgeries.refund(sender);
      if (verified.kind === 'unknown') throw paypalUnavailable();
      if (!verified.value) throw new ApiError(400, 'invalid_signature', 'PayPal did not sign this event.');
      if (verified.value.subject.kind !== 'other') await queueOnce(services, verified.value);
    }),
  ],
  jobs: [onJob(eventJob, handleEvent)],
  sweeps: [
    {
      name: 'forget-paypal-events',
      every: 'hour',
      run: ({ db, clock }) =>
        db.webhookEvent.deleteMany({ where: { createdAt: { lt: daysAfter(clock.now(), -REMEMBER_DAYS) } } }),
    },
  ],
};
