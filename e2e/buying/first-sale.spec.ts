import { expect, type Page } from '@playwright/test';
import { newCampus } from '../support/campuses';
import { test } from '../support/fixtures';
import { codeMailedTo } from '../support/sandbox';
import { freshAddress } from '../support/students';
import { samplePhoto } from '../support/trades';
import { button, confirmDropOff, payByCard, payoutsTo, shown } from './steps';

const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
const tab = (page: Page, name: string) => page.getByRole('tab', { name });

async function verifyAddress(page: Page, label: string, address: string) {
  await field(page, label).fill(address);
  await button(page, 'Send code').click();
  await field(page, '6-digit code').fill(await codeMailedTo(address));
}

async function signUp(page: Page, domain: string) {
  await page.goto('/app/');
  await button(page, 'Sign up / Sign in').click();
  await verifyAddress(page, 'College email', freshAddress(domain));
  await expect(tab(page, 'Feed')).toBeVisible();
}

test.use({ plainHttp: true });

test('the first sale: two new students trade a $50 desk with nothing but the app, over plain HTTP', async ({
  page: seller,
  browser,
  watchdog,
  demo,
}) => {
  const { domain } = await newCampus();
  const paypal = freshAddress('pay.example.com');
  await signUp(seller, domain);
  expect(await seller.evaluate('isSecureContext')).toBe(demo);
  await tab(seller, 'Sell').click();
  await seller.getByRole('button', { name: 'Get paid with PayPal' }).click();
  await verifyAddress(seller, 'PayPal email', paypal);

  const [chooser] = await Promise.all([
    seller.waitForEvent('filechooser'),
    button(seller, 'Choose photos').click(),
  ]);
  await chooser.setFiles({ name: 'desk.jpg', mimeType: 'image/jpeg', buffer: await samplePhoto() });
  await seller.getByRole('combobox', { name: 'Category' }).selectOption('furniture');
  await seller.getByRole('combobox', { name: 'Condition' }).selectOption('good');
  await field(seller, 'Title').fill('Pine study desk');
  await field(seller, 'Description').fill('Two drawers, no wobble.');
  await field(seller, 'Price').fill('50');
  await button(seller, 'Publish').click();
  await expect(button(seller, 'Edit')).toBeVisible();

  const secondPhone = await browser.newContext();
  await watchdog.watch(secondPhone);
  const buyer = await secondPhone.newPage();
  await signUp(buyer, domain);
  await buyer.getByRole('link', { name: 'Pine study desk, $50' }).click();
  await button(buyer, 'Buy now').click();
  await payByCard(buyer, 'Pay $50.00');
  await expect(shown(buyer, 'You paid $50.00')).toBeVisible();

  await button(seller, 'Back').click();
  await tab(seller, 'Orders').click();
  await seller.getByRole('button', { name: /Pine study desk/ }).click();
  await field(buyer, 'Message').fill('See you soon');
  await button(buyer, 'Send').click();
  await expect(shown(seller, 'See you soon')).toBeVisible();
  await confirmDropOff(seller);
  await button(buyer, 'Confirm pick-up').click();
  await button(buyer, 'Confirm and pay the seller').click();

  await expect(shown(seller, '$45.75 paid to your PayPal')).toBeVisible();
  expect(await payoutsTo(paypal)).toEqual([4575]);
  for (const phone of [seller, buyer]) {
    await phone.getByRole('button', { name: 'You earned 10 points' }).click();
    await expect(phone.getByRole('heading', { name: 'Rewards' })).toBeVisible();
    await expect(shown(phone, '10')).not.toHaveCount(0);
  }
  await secondPhone.close();
});
