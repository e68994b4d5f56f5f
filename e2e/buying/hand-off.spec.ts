import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { expectAccessible } from '../support/accessibility';
import { newCampus } from '../support/campuses';
import { test } from '../support/fixtures';
import { setFaults } from '../support/sandbox';
import { buy, newListing } from '../support/trades';
import {
  accountOf,
  amount,
  button,
  confirmDropOff,
  expectOnReceipt,
  ordersOf,
  payByCard,
  payoutsTo,
  sellerAndBuyer,
  shown,
  statusOf,
  tradeUpToReward,
  watchCards,
} from './steps';

test('acceptance 7: a $50 sale stays paid until both confirm, then pays $45.75 and 10 points each', async ({
  open,
}) => {
  const [seller, buyer] = await sellerAndBuyer();
  const { id } = await buy(buyer, await newListing(seller, { dimensions: '48 x 24 in' }));
  const [selling, buying] = await Promise.all([open(seller, `/order/${id}`), open(buyer, `/order/${id}`)]);
  await expectOnReceipt(selling, 'PayPal fee: −$0.25');

  await confirmDropOff(selling);
  await expect(shown(buying, 'Confirm once you have it')).toBeVisible();
  await expect(button(buying, 'Cancel order')).toBeHidden();
  await expect(shown(selling, 'Paid')).toBeVisible();
  expect(await ordersOf(buyer)).toMatchObject([{ status: 'paid' }]);
  expect(await payoutsTo(seller.paypalEmail)).toEqual([]);
  await expectAccessible(buying);

  await button(buying, 'Confirm pick-up').click();
  await buying.getByRole('checkbox', { name: 'It measures 48 x 24 in' }).check();
  await expect(shown(buying, 'Confirming pays the seller')).toBeVisible();
  await expectAccessible(buying);
  await button(buying, 'Confirm and pay the seller').click();

  for (const phone of [selling, buying]) {
    await expect(shown(phone, 'Completed')).toBeVisible();
    await expect(shown(phone, 'You earned 10 points')).toBeVisible();
  }
  await expectOnReceipt(selling, 'You got: $45.75');
  await expectAccessible(selling);
  expect(await payoutsTo(seller.paypalEmail)).toEqual([4575]);
  expect(await Promise.all([seller, buyer].map(accountOf))).toMatchObject([
    { pointsBalance: 10 },
    { pointsBalance: 10 },
  ]);
});

test('acceptance 11: cancelling refunds the card, relists the item and gives redeemed credit back', async ({
  open,
}) => {
  const [seller, buyer] = await sellerAndBuyer((await newCampus()).domain);
  await tradeUpToReward(seller, buyer);
  const lamp = await newListing(seller, { title: 'Brass lamp', priceCents: 1200 });
  const cards = await watchCards();
  const page = await open(buyer, `/checkout/${lamp.id}`);
  await button(page, 'Redeem').click();
  await button(page, 'Redeem for $5.00').click();
  await expect(amount(page, 'To charge: $7.00')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expectAccessible(page);
  await payByCard(page, 'Pay $7.00');
  await expectOnReceipt(page, 'Credit: −$5.00');

  await setFaults({ refund: 'pending' });
  await button(page, 'Cancel order').click();
  await button(page, 'A change of mind').click();
  await button(page, 'Yes, cancel').click();
  await expect(shown(page, 'Refund pending')).toBeVisible();
  await expectAccessible(page);
  expect(await statusOf(lamp, buyer)).toBe('active');
  expect(await accountOf(buyer)).toMatchObject({ creditCents: 500, pointsBalance: 0 });

  await setFaults({});
  await expect(shown(page, 'Refunded')).toBeVisible();
  expect(await cards()).toEqual({ captured: [700], refunded: [700] });

  const tidy = await newListing(seller, { title: 'Desk tidy', priceCents: 400 });
  await page.goto(`/app/checkout/${tidy.id}`);
  await button(page, 'Pay with credit').dblclick();
  await expectOnReceipt(page, 'Charged to your card: $0.00');
  expect(await accountOf(buyer)).toMatchObject({ creditCents: 100 });
});

test('two agree a meet-up, and the buyer’s code confirms both sides while the buyer is offline', async ({
  open,
}) => {
  const [seller, buyer] = await sellerAndBuyer((await newCampus()).domain);
  const { id } = await buy(buyer, await newListing(seller));
  const [selling, buying] = await Promise.all([open(seller, `/order/${id}`), open(buyer, `/order/${id}`)]);
  const day = new Date(Date.now() + 5 * 86_400_000).toISOString().slice(0, 10);

  await button(buying, 'Pick a time').click();
  await buying.getByRole('textbox', { name: 'Place' }).fill('call me on 555-201-8890');
  await buying.getByLabel('Date and time').fill(`${day}T15:30`);
  await button(buying, 'Send suggestion').click();
  await expect(buying.getByRole('alert')).toContainText('phone');
  await button(buying, 'Library steps').click();
  await expectAccessible(buying);
  await button(buying, 'Send suggestion').click();

  await button(selling, 'Suggest another').click();
  await button(selling, 'Student union').click();
  await button(selling, 'Send suggestion').click();
  await expect(shown(buying, 'Student union').first()).toBeVisible();
  await expectAccessible(buying);
  await button(buying, 'Accept').click();
  const [download] = await Promise.all([
    buying.waitForEvent('download'),
    button(buying, 'Add to calendar').click(),
  ]);
  expect(await readFile(await download.path(), 'utf8')).toMatch(/BEGIN:VEVENT[^]*LOCATION:Student union/);

  await buying.context().setOffline(true);
  await expect(button(buying, 'Confirm pick-up')).toBeDisabled();
  await expect(shown(buying, /^\w{3}, \w{3} \d+, 3:30\sPM$/)).toBeVisible();
  await button(buying, 'Show code').click();
  await button(buying, 'It’s all good, show the code').click();
  const code = await shown(buying, /^\d{3} \d{3}$/).innerText();
  await expectAccessible(buying);

  await button(selling, 'Scan code').click();
  await button(selling, 'Enter code').click();
  const codeField = selling.getByRole('textbox', { name: '6-digit code' });
  await codeField.fill(code === '000 000' ? '111111' : '000000');
  await button(selling, 'Confirm hand-off').dblclick();
  await expect(selling.getByRole('alert')).toContainText('4 tries left');
  await expectAccessible(selling);
  expect(await ordersOf(seller)).toMatchObject([{ codeAttemptsLeft: 4 }]);
  await codeField.fill(code);
  await button(selling, 'Confirm hand-off').click();
  await expect(shown(selling, 'You can let go of the item.')).toBeVisible();

  await buying.context().setOffline(false);
  await expect(shown(buying, 'You earned 10 points')).toBeVisible();
  await expect(buying.getByRole('dialog')).toBeHidden();
});

test('"I didn’t receive it" puts the payout on hold, on both screens', async ({ open }) => {
  const [seller, buyer] = await sellerAndBuyer();
  const { id } = await buy(buyer, await newListing(seller));
  await seller.call('POST', `/orders/${id}/confirm`, {});
  const [selling, buying] = await Promise.all([open(seller, `/order/${id}`), open(buyer, `/order/${id}`)]);

  await button(buying, 'I didn’t receive it').click();
  await expect(buying.getByRole('radio', { name: 'Not received' })).toBeChecked();
  await buying.getByRole('textbox', { name: 'Description' }).fill('Nobody came to the library.');
  await button(buying, 'Send report').click();

  for (const phone of [buying, selling]) {
    await expect(shown(phone, 'In review: Not received')).toBeVisible();
    await expect(shown(phone, /^The money is on hold/)).toBeVisible();
  }
  await expect(button(buying, 'Confirm pick-up')).toBeHidden();
  await expectAccessible(selling);
});
