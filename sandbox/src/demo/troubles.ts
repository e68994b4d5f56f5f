import { SAMPLE_DOMAIN } from './campuses';
import { pick } from './pictures/svg';
import type { Stage } from './stage';
import type { Sample } from './stock/samples';
import { SampleStudent, send } from './student';
import { handOver, sell, snapshot } from './trading';

type Trouble = (stage: Stage, seller: SampleStudent, buyer: SampleStudent, item: Sample) => Promise<void>;

async function tellSandbox({ sandboxUrl }: Stage, method: string, path: string, body: object): Promise<void> {
  const headers = { 'content-type': 'application/json' };
  await send(sandboxUrl + path, { method, headers, body: JSON.stringify(body) });
}

const dispute: Trouble = async (_stage, seller, buyer, item) => {
  const { id: orderId, listingId } = await sell(seller, buyer, [item]);
  await buyer.say(orderId, 'Is there any damage that the photo does not show?');
  await seller.say(orderId, 'None that I know of. See you at the library.');
  await seller.call('POST', `/orders/${orderId}/confirm`);
  await buyer.call('POST', '/reports', {
    orderId,
    reason: 'not_as_described',
    text: 'Once I had it home I found damage on the back that the listing does not mention.',
    photos: [await snapshot(buyer, item, 1)],
  });
  await seller.call('POST', `/orders/${orderId}/dispute/statements`, {
    text: 'It was fine when I handed it over, but I would take it back.',
  });
  await buyer.call('POST', '/reports', {
    listingId,
    reason: 'misleading',
    text: 'The photo shows only its good side.',
  });
};

const chargeback: Trouble = async (stage, seller, buyer, item) => {
  const { paymentRef } = await sell(seller, buyer, [item]);
  await tellSandbox(stage, 'POST', '/chargebacks', { captureId: paymentRef });
};

/** The seller's second account is flagged for their PayPal address, and suspended, so that its payout waits. */
const secondAccount: Trouble = async (stage, seller, buyer, item) => {
  const double = new SampleStudent(stage, `second-account@${SAMPLE_DOMAIN}`);
  await double.signUp(seller.paypalEmail);
  const { id } = await sell(double, buyer, [item]);
  await stage.suspend(double.email, 'You already have an account');
  await handOver(double, buyer, id);
};

const failedPayout: Trouble = async (stage, seller, buyer, item) => {
  await handOver(seller, buyer, (await sell(seller, buyer, [item])).id);
  await tellSandbox(stage, 'PUT', '/faults', { payout: 'fail' });
  await stage.settle();
  await tellSandbox(stage, 'PUT', '/faults', {});
};

/** Leaves the admin one of each, among classmates. */
export async function leaveTroubles(stage: Stage, items: Sample[]): Promise<void> {
  const others = stage.classmates.toReversed();
  for (const [index, trouble] of [dispute, chargeback, secondAccount, failedPayout].entries())
    await trouble(stage, pick(others, 2 * index), pick(others, 2 * index + 1), pick(items, index));
}
