import type { Checkout } from '@campus-market/core/checkout';
import { expect } from '@playwright/test';
import { expectAccessible } from '../support/accessibility';
import { test } from '../support/fixtures';
import { setFaults } from '../support/sandbox';
import { newStudent } from '../support/students';
import { newListing } from '../support/trades';
import {
  approveUnseen,
  button,
  goToCardPage,
  ordersOf,
  payByCard,
  sellerAndBuyer,
  shown,
  statusOf,
  watchCards,
} from './steps';

const ORDER_PAGE = /\/app\/order\//;

test('acceptance 10: of two who pay at once, one gets the order and the other a refund with "Item just sold"', async ({
  open,
}) => {
  const [[seller, first], second] = await Promise.all([sellerAndBuyer(), newStudent()]);
  const futon = await newListing(seller, { title: 'Grey futon', priceCents: 4000 });
  await newListing(seller, { title: 'Blue futon', priceCents: 4500 });
  const cards = await watchCards();
  const phones = await Promise.all([first, second].map((buyer) => open(buyer, `/checkout/${futon.id}`)));
  await Promise.all(phones.map((phone) => goToCardPage(phone, 'Pay $40.00')));

  // PayPal holds both captures until both are under way, so both cards really are charged.
  await setFaults({ capture: 'pending' });
  for (const phone of phones) {
    await button(phone, 'Pay').click();
    await expect(shown(phone, 'PayPal is still processing')).toBeVisible();
  }
  await expectAccessible(phones[0]!);
  await setFaults({});

  await expect.poll(cards).toEqual({ captured: [4000, 4000], refunded: [4000] });
  const counts = (await Promise.all([first, second].map(ordersOf))).map((orders) => orders.length);
  expect(counts.toSorted()).toEqual([0, 1]);
  const [winner, loser] = [phones[counts.indexOf(1)]!, phones[counts.indexOf(0)]!];
  await expect(shown(winner, 'You paid $40.00')).toBeVisible();
  await expect(shown(loser, 'Item just sold')).toBeVisible();
  await expect(shown(loser, /\$40\.00 was refunded to your card/)).toBeVisible();
  await expect(loser.getByRole('heading', { name: 'Similar items' })).toBeVisible();
  await expectAccessible(loser);
});

test('a cancelled, declined or unanswered payment can be tried again, and the card is charged once', async ({
  open,
}) => {
  const [seller, buyer] = await sellerAndBuyer();
  const desk = await newListing(seller);
  const cards = await watchCards();
  const page = await open(buyer, `/checkout/${desk.id}`);
  await expect(shown(page, 'Earn 10 points after pick-up')).toBeVisible();
  await expectAccessible(page);

  await goToCardPage(page, 'Pay $50.00');
  await page.goBack();
  await expect(shown(page, 'Payment not finished')).toBeVisible();

  await goToCardPage(page, 'Pay $50.00');
  await button(page, 'Cancel').click();
  await expect(shown(page, 'Payment not finished')).toBeVisible();

  await setFaults({ capture: 'declined' });
  await payByCard(page, 'Pay $50.00');
  await expect(page.getByRole('alert')).toContainText('Your payment was declined');
  await expectAccessible(page);
  expect(await statusOf(desk, buyer)).toBe('active');

  await setFaults({ capture: 'lost_reply' });
  await payByCard(page, 'Try again');
  await expect(page).toHaveURL(ORDER_PAGE);
  expect(await cards()).toEqual({ captured: [5000], refunded: [] });

  await page.goBack();
  await expect(page.getByRole('tab', { name: 'Orders, 1 waiting' })).toHaveAttribute('aria-selected', 'true');
  await expect(page.getByRole('button', { name: desk.title })).toHaveCount(1);
  await expectAccessible(page);
});

test('a listing repriced or deleted while the card page is open charges nothing', async ({ open }) => {
  const [seller, buyer] = await sellerAndBuyer();
  const desk = await newListing(seller, { priceCents: 3000 });
  const cards = await watchCards();
  const page = await open(buyer, `/checkout/${desk.id}`);

  await goToCardPage(page, 'Pay $30.00');
  await seller.call('PATCH', `/listings/${desk.id}`, { priceCents: 4500 });
  await button(page, 'Pay').click();
  await expect(shown(page, 'The price changed from $30.00 to $45.00')).toBeVisible();
  await expectAccessible(page);

  await goToCardPage(page, 'Pay $45.00');
  await seller.call('DELETE', `/listings/${desk.id}`);
  await button(page, 'Pay').click();
  await expect(shown(page, 'The seller removed this listing')).toBeVisible();
  await expect(shown(page, 'You haven’t been charged.')).toBeVisible();
  await expectAccessible(page);
  expect(await cards()).toEqual({ captured: [], refunded: [] });
  expect(await ordersOf(buyer)).toEqual([]);
});

test('a payment approved just before the app closed becomes an order on reopening', async ({ open }) => {
  const [seller, buyer] = await sellerAndBuyer();
  const [desk, lamp] = await Promise.all([newListing(seller), newListing(seller, { title: 'Brass lamp' })]);
  const page = await open(buyer, `/checkout/${desk.id}`);
  await goToCardPage(page, 'Pay $50.00');
  await approveUnseen(page);
  await buyer.call<Checkout>('POST', '/checkouts', { listingId: lamp.id });

  await page.goto('/app/');
  await expect(page).toHaveURL(ORDER_PAGE);
  await expect(shown(page, 'You paid $50.00')).toBeVisible();

  await button(page, 'Back').click();
  await expect(shown(page, 'Not paid yet')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Discard').click();
  await expect(shown(page, 'Brass lamp')).toBeHidden();
});
