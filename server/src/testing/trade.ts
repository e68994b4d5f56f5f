import { CENTS_PER_REWARD, POINTS_PER_REWARD } from '@campus-market/core/points';
import { request } from 'undici';
import { givePoints } from '../rewards/testing';
import { bodyOf } from './client';

/** Answers the hosted card page, without following it back to the server. Gives the address it would go to. */
export async function approve(checkout, outcome = 'approve') {
  const response = await request(checkout.approveUrl, {
    method: 'POST',
    headers: { 'content-type': 'application/x-www-form-urlencoded' },
    body: `outcome=${outcome}`,
  });
  await response.body.dump();
  return response.headers.location ?? null;
}

export async function buy(buyer, listing, { useCredit = false } = {}) {
  const checkout = bodyOf(await buyer.post('/checkouts', { listingId: listing.id, useCredit }));
  if (checkout.approveUrl) await approve(checkout);
  return bodyOf(await buyer.post('/orders', { checkoutId: checkout.id }));
}

/** A checkout of several listings, with credit, that only waits to be finished. */
export async function approvedBag(buyer, listings) {
  const listingIds = listings.map(({ id }) => id);
  const checkout = bodyOf(await buyer.post('/checkouts', { listingIds, useCredit: true }));
  if (checkout.approveUrl) await approve(checkout);
  return checkout;
}

/** Both confirm and the payout runs. Gives the order as the seller then sees it. */
export async function handOff(world, order, buyer, seller) {
  bodyOf(await seller.post(`/orders/${order.id}/confirm`, {}));
  bodyOf(await buyer.post(`/orders/${order.id}/confirm`, {}));
  await world.drainJobs();
  return bodyOf(await seller.get(`/orders/${order.id}`));
}

/** Credit comes only from points, so `cents` is a multiple of one reward. */
export async function giveCredit(world, student, cents) {
  const points = (cents / CENTS_PER_REWARD) * POINTS_PER_REWARD;
  await givePoints(world.services, student.id, points);
  bodyOf(await student.post('/points/redeem', { points }));
}
