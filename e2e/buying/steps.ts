import type { Me } from '@campus-market/core/accounts';
import type { Listing } from '@campus-market/core/listings';
import type { Order } from '@campus-market/core/orders';
import { POINTS_PER_REWARD, POINTS_PER_TRADE } from '@campus-market/core/points';
import { expect, type Locator, type Page } from '@playwright/test';
import { ledger } from '../support/sandbox';
import { newStudent, type Student } from '../support/students';
import { buy, handOff, newListing, uploadPhoto } from '../support/trades';

export const button = (page: Page, name: string): Locator => page.getByRole('button', { name, exact: true });

/** Screens beneath the top one stay in the document, hidden. */
export const shown = (page: Page, text: string | RegExp): Locator =>
  page.getByText(text, { exact: true }).filter({ visible: true });

export const amount = (page: Page, line: string): Locator =>
  page.getByRole('group', { name: line, exact: true });

export async function expectOnReceipt(page: Page, line: string): Promise<void> {
  await button(page, 'Details').click();
  await expect(amount(page, line)).toBeVisible();
  await button(page, 'Close').click();
}

export function sellerAndBuyer(domain = 'state.edu'): Promise<[Student, Student]> {
  return Promise.all([newStudent(domain), newStudent(domain, { paypal: false })]);
}

export async function goToCardPage(page: Page, payLabel: string): Promise<void> {
  await button(page, payLabel).click();
  await expect(button(page, 'Decline')).toBeVisible();
}

/** Pays without coming back to the app. */
export function approveUnseen(cardPage: Page) {
  return fetch(cardPage.url(), {
    method: 'POST',
    body: new URLSearchParams({ outcome: 'approve' }),
    redirect: 'manual',
  });
}

export async function payByCard(page: Page, payLabel: string): Promise<void> {
  await goToCardPage(page, payLabel);
  await button(page, 'Pay').click();
}

export async function confirmDropOff(page: Page): Promise<void> {
  await button(page, 'Confirm drop-off').click();
  await button(page, 'Yes, confirm').click();
}

export async function ordersOf(student: Student): Promise<Order[]> {
  return (await student.call<{ items: Order[] }>('GET', '/orders')).items;
}

export async function statusOf(listing: { id: string }, student: Student): Promise<string> {
  return (await student.call<Listing>('GET', `/listings/${listing.id}`)).status;
}

export const accountOf = (student: Student): Promise<Me> => student.call('GET', '/me');

/** Gives a reader of the cents that PayPal has taken and given back from now on. */
export async function watchCards(): Promise<() => Promise<{ captured: number[]; refunded: number[] }>> {
  const earlier = new Set((await ledger()).captures.map(({ id }) => id));
  return async () => {
    const { captures, refunds } = await ledger();
    return {
      captured: captures.filter(({ id }) => !earlier.has(id)).map(({ cents }) => cents),
      refunded: refunds.filter(({ captureId }) => !earlier.has(captureId)).map(({ cents }) => cents),
    };
  };
}

export async function payoutsTo(address: string | null): Promise<number[]> {
  return (await ledger()).payouts.filter(({ receiver }) => receiver === address).map(({ cents }) => cents);
}

/** Points come only from trading, so the two trade until each has enough for one reward. */
export async function tradeUpToReward(seller: Student, buyer: Student): Promise<void> {
  const fields = { priceCents: 100, photos: [await uploadPhoto(seller)] };
  const trade = async (): Promise<void> =>
    handOff(await buy(buyer, await newListing(seller, fields)), buyer, seller);
  await Promise.all(Array.from({ length: POINTS_PER_REWARD / POINTS_PER_TRADE }, trade));
  await expect
    .poll(async () => (await accountOf(buyer)).pointsBalance, { timeout: 60_000 })
    .toBe(POINTS_PER_REWARD);
}
