import { vi } from 'vitest';
import { walletOf } from '../../testing/market';
import { handOff } from '../../testing/trade';

export const refused = (issue) => ({ kind: 'refused', status: 422, issue, debugId: null });

export const pointsOf = (...students) =>
  Promise.all(students.map(async (student) => (await walletOf(student)).pointsBalance));

/** Steps that the tests of payouts, disputes and chargebacks share. */
export function payoutSteps(market) {
  return {
    spyOnPayPal: (call) => vi.spyOn(market.world.services.paypal, call),
    hearWebhooks: () => market.world.sandbox.setWebhookUrl(`${market.world.url}/paypal/webhook`),

    async handedOff(faults = {}, listingFields = {}) {
      const sale = await market.sale(listingFields);
      await market.world.faults(faults);
      return { ...sale, order: await handOff(market.world, sale.order, sale.buyer, sale.seller) };
    },
  };
}
