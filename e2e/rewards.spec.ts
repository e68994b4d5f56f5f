import { expect, type Page } from '@playwright/test';
import { expectAccessible } from './support/accessibility';
import { test } from './support/fixtures';
import { newStudent } from './support/students';
import { buy, handOff, newListing } from './support/trades';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });

test('a first trade goes from pending to earned, opens its order, and can be read offline', async ({
  open,
}) => {
  const [seller, buyer] = await Promise.all([newStudent(), newStudent('state.edu', { paypal: false })]);
  const page = await open(buyer, '/rewards');
  await expect(page.getByText('Earn your first 10 points')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'How points work').click();
  await expect(page.getByText('Redeem 500 for $5.00')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Close').click();

  const order = await buy(buyer, await newListing(seller));
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('tab', { name: 'Rewards' }).click();
  await button(page, 'Pending +10. From 1 open order').click();
  await page.getByRole('button', { name: /Oak writing desk/ }).click();
  await handOff(order, buyer, seller);
  await button(page, /You earned 10 points/).click();

  await expect(page.getByRole('progressbar', { name: '49 trades to your next $5.00' })).toBeVisible();
  const row = button(page, /^Oak writing desk\. Bought.*\+10, leaving 10 pts$/);
  await row.click();
  await expect(page).toHaveURL(new RegExp(`/app/order/${order.id}`));
  await button(page, 'Back').click();

  await page.context().setOffline(true);
  await expect(page.getByText(/^Offline/).filter({ visible: true })).toBeVisible();
  await expect(row).toBeVisible();
});
