import { expect } from '@playwright/test';
import { test } from './support/fixtures';
import { expectUsable, OPERATOR, signInAsOperator } from './support/operator';
import { ledger } from './support/sandbox';
import { newStudent } from './support/students';
import { buy, newListing } from './support/trades';

test('an operator takes a new campus from nothing to a resolved dispute', async ({ page, open }) => {
  const domain = `river${Date.now()}.edu`;
  const openSection = (name: string) =>
    page.getByRole('navigation', { name: 'Sections' }).getByRole('link', { name }).click();

  await test.step('sign in by mailed code', async () => {
    await page.goto('/admin');
    await expectUsable(page);
    await signInAsOperator(page);
    await expect(page.getByRole('heading', { name: 'Overview' })).toBeVisible();
  });

  await test.step('add the campus, after one refusal', async () => {
    await expect(newStudent(domain)).rejects.toThrow('campus not live');
    await openSection('Campuses');
    await expectUsable(page);
    await page.getByRole('link', { name: 'Add a campus' }).click();
    await page.getByLabel('Name', { exact: true }).fill('River College');
    await page.getByLabel('Email domains').fill(`@${domain.toUpperCase()},\nstate.edu`);
    await page.getByLabel('Term name').fill('Spring');
    await page.getByLabel('Last day of term').fill(`${new Date().getFullYear() + 1}-05-14`);
    await page.getByLabel('Time zone').fill('America/Denver');
    await page.getByLabel('Meet-up spots').fill('Library steps\nBoathouse');
    await page.getByRole('button', { name: 'Save campus' }).click();
    await expect(page.getByText('state.edu already belongs to State University.')).toBeVisible();
    await expectUsable(page);

    await page.getByLabel('Email domains').fill(`@${domain.toUpperCase()}`);
    await page.getByRole('button', { name: 'Save campus' }).click();
    await expect(page.getByRole('status')).toHaveText('Added River College.');
  });

  const [seller, buyer] = await Promise.all([newStudent(domain), newStudent(domain)]);
  const title = 'Desk <b>like new</b>';
  const order = await buy(buyer, await newListing(seller, { title }));
  await buyer.call('POST', '/reports', {
    orderId: order.id,
    reason: 'not_as_described',
    text: 'One leg is missing.',
  });

  await test.step('in the dark and with large text, read the evidence and refund the buyer', async () => {
    await page.emulateMedia({ colorScheme: 'dark' });
    const browser = await page.context().newCDPSession(page);
    await browser.send('Page.setFontSizes', { fontSizes: { standard: 24 } });
    await expect(page.locator('body')).toHaveCSS('background-color', 'rgb(11, 15, 16)');
    await expect(page.locator('body')).toHaveCSS('font-size', '22.5px');
    await openSection('Overview');
    await expectUsable(page);
    await openSection('Reports');
    await page.getByRole('link', { name: title }).click();
    await expectUsable(page);
    await openSection('Disputes');
    await expectUsable(page);
    await page.getByRole('link', { name: title }).click();
    await expect(page.getByText('One leg is missing.')).toBeVisible();
    await expectUsable(page);

    await page.getByLabel('Refund the buyer').check();
    await page.getByLabel('Note for the log').fill('The listing did not mention the leg.');
    await page.getByRole('button', { name: 'Resolve dispute' }).dblclick();
    await expect(page.getByRole('status')).toHaveText(`Refunded the buyer of "${title}".`);
  });

  const { status, paymentRef } = await buyer.call<{ status: string; paymentRef: string }>(
    'GET',
    `/orders/${order.id}`,
  );
  expect(status).toBe('cancelled');
  await expect
    .poll(async () => (await ledger()).refunds)
    .toContainEqual({ captureId: paymentRef, cents: 5000 });

  await test.step('find the seller, and suspend them', async () => {
    await page.getByRole('searchbox').fill(seller.email);
    await page.keyboard.press('Enter');
    await page.getByRole('link', { name: seller.username }).click();
    await expectUsable(page);
    await page.getByLabel('Reason').fill('Hid a missing leg.');
    await page.getByRole('button', { name: 'Suspend' }).dblclick();
    await expect(page.getByRole('status')).toHaveText(`Suspended ${seller.username}.`);

    const phone = await open(seller, '/sell');
    await expect(phone.getByText('Hid a missing leg')).toBeVisible();
    await expect(phone.getByText('leg.”')).toHaveCount(0);
    await expect(phone.getByRole('textbox')).toHaveCount(0);
  });

  await openSection('Log');
  await expect(page.getByRole('link', { name: 'The listing did not mention the leg.' })).toContainText(
    OPERATOR,
  );
  await expectUsable(page);
  await page.setViewportSize({ width: 320, height: 640 });
  await page.getByText('Menu').click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByLabel('Admin email')).toBeVisible();
});
