import { expect, type Page } from '@playwright/test';
import { expectAccessible } from './support/accessibility';
import { test } from './support/fixtures';
import { ledger } from './support/sandbox';
import { newStudent, signedInStudent } from './support/students';
import { buy, handOff, newListing } from './support/trades';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });

test('acceptance 8: redeeming 520 points leaves 20 and $5 of credit, and a $12 item then charges $7', async ({
  open,
}) => {
  const student = await signedInStudent('demo@state.edu');
  const lamp = await newListing(await newStudent(), { title: 'Brass desk lamp', priceCents: 1200 });
  const page = await open(student, '/rewards');
  await expect(page.getByText('520', { exact: true })).toBeVisible();
  await expect(page.getByRole('img', { name: /^Points earned by month/ })).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Redeem $5.00').click();
  await expect(page.getByRole('group', { name: 'Points: 520 now, 20 after' })).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Redeem for $5.00').click();
  await expect(button(page, 'Redeem with 480 more points')).toBeDisabled();
  await expect(button(page, /^Credit \$5\.00/)).toBeVisible();
  await expect(page.getByText('Redeemed 500 points')).toBeVisible();
  expect(await student.call('GET', '/me')).toMatchObject({ pointsBalance: 20, creditCents: 500 });

  // The oldest of the 52 trades is three pages down.
  await expect(async () => {
    await button(page, /leaving \d+ pts$/)
      .last()
      .scrollIntoViewIfNeeded();
    await expect(button(page, /leaving 10 pts$/)).toBeVisible({ timeout: 500 });
  }).toPass();

  await page.goto(`/app/checkout/${lamp.id}`);
  await expect(page.getByRole('group', { name: 'To charge: $7.00' })).toBeVisible();
  await button(page, 'Pay $7.00').click();
  await button(page, 'Pay').click();
  await page.waitForURL(/\/app\/order\//);
  expect((await ledger()).captures.map((capture) => capture.cents)).toContain(700);

  await page.goto('/app/rewards');
  await button(page, 'Credit').click();
  await expect(
    button(page, /^Brass desk lamp\. Credit spent.*−\$5\.00, leaving \$0\.00 credit$/),
  ).toBeVisible();
  await expect(button(page, /leaving \d+ pts$/)).toHaveCount(0);
});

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
