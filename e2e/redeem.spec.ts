import { expect, type Page } from '@playwright/test';
import { expectAccessible } from './support/accessibility';
import { test } from './support/fixtures';
import { ledger } from './support/sandbox';
import { backstage } from './support/server';
import { newStudent, signedInStudent } from './support/students';
import { newListing } from './support/trades';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });

async function studentWith520Points() {
  const student = await newStudent();
  for (let trade = 0; trade < 52; trade++) await backstage('givePoints', student.id, 10);
  return student;
}

test('acceptance 8: redeeming 520 points leaves 20 and $5 of credit, and a $12 item then charges $7', async ({
  open,
  demo,
}) => {
  const student = await (demo ? signedInStudent('demo@state.edu') : studentWith520Points());
  const lamp = await newListing(await newStudent(), { title: 'Brass desk lamp', priceCents: 1200 });
  const page = await open(student, '/rewards');
  await expect(page.getByText('520', { exact: true }).first()).toBeVisible();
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

  // The oldest of the 52 trades is three pages down. Only the demo's have orders to open.
  const trades = demo ? button(page, /leaving \d+ pts$/) : page.getByText('Bought', { exact: true });
  await expect(async () => {
    await trades.last().scrollIntoViewIfNeeded();
    await expect(page.getByText('10 pts', { exact: true })).toBeVisible({ timeout: 500 });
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
  await expect(trades).toHaveCount(0);
});
