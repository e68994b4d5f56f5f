import { expect } from '@playwright/test';
import { expectAccessible } from './support/accessibility';
import { newCampus } from './support/campuses';
import { test } from './support/fixtures';
import { signInAsOperator } from './support/operator';
import { ledger, mailTo } from './support/sandbox';
import { newStudent } from './support/students';
import { buy, handOff, newListing, samplePhoto } from './support/trades';

test('both sides of a dispute are heard, and the sofa goes back before its refund', async ({
  page,
  open,
  later,
}) => {
  const { domain } = await newCampus();
  const [seller, buyer] = await Promise.all([newStudent(domain), newStudent(domain)]);
  const order = await buy(buyer, await newListing(seller, { title: 'Green sofa', priceCents: 30_100 }));
  await handOff(order, buyer, seller);
  const refunds = async () => (await ledger()).refunds.filter(({ cents }) => cents === 30_100);
  const [buying, selling] = await Promise.all([
    open(buyer, `/report?orderId=${order.id}`),
    open(seller, `/order/${order.id}`, { colorScheme: 'dark' }),
  ]);

  await test.step('the buyer complains with a photo, and leaves', async () => {
    await buying.getByRole('radio', { name: 'Not as described' }).click();
    await buying.getByLabel('Description').fill('The frame is cracked.');
    const chooser = buying.waitForEvent('filechooser');
    await buying.getByRole('button', { name: 'Library' }).click();
    await (
      await chooser
    ).setFiles({ name: 'crack.jpg', mimeType: 'image/jpeg', buffer: await samplePhoto() });
    await expect(buying.getByRole('button', { name: 'Remove photo 1' })).toBeVisible();
    await buying.getByRole('button', { name: 'Send report' }).click();
  });

  await test.step('the seller sees it at once, and answers', async () => {
    await selling.getByRole('button', { name: 'Give your side' }).click();
    await expect(selling.getByText('The frame is cracked.')).toBeVisible();
    const photo = selling.getByRole('button', { name: 'Enlarge photo 1' }).locator('img');
    await expect(photo).not.toHaveJSProperty('naturalWidth', 0);
    await selling.getByRole('button', { name: 'Add a statement' }).click();
    await selling.getByRole('textbox', { name: 'Statement' }).fill('It was whole when it left.');
    await selling.getByRole('button', { name: 'Send statement' }).click();
    await expect(selling.getByRole('dialog')).toHaveCount(0);
    await expectAccessible(selling);
  });

  await test.step('a mail leads the buyer to the answer', async () => {
    await later({ minutes: 2 });
    const link = async () => (await mailTo(buyer.email))[0]?.text.match(/http\S+\/dispute\/\S+/)?.[0] ?? '';
    await expect.poll(link).not.toBe('');
    await buying.goto(await link());
    await expect(buying.getByText('It was whole when it left.')).toBeVisible();
    await expect(buying.getByText('Expect a decision by')).toBeVisible();
  });

  await test.step('days later, the admin writes to both and asks for the sofa back', async () => {
    await later({ days: 3 });
    await page.goto(`/admin/orders/${order.id}`);
    await signInAsOperator(page);
    await page.getByLabel('Write to both sides').fill('The crack shows in the listing photo too.');
    await page.getByRole('button', { name: 'Send to both' }).click();
    for (const phone of [buying, selling])
      await expect(phone.getByText('The crack shows').first()).toBeVisible();
    await page.getByLabel('Refund once returned').check();
    await page.getByRole('button', { name: 'Resolve dispute' }).click();
    await expect(buying.getByText(`Give it back to ${seller.username} by`).first()).toBeVisible();
  });

  await later({ days: 2 });
  expect(await refunds()).toEqual([]);
  await expect(selling.getByRole('button', { name: 'I have it back' })).toBeVisible();
  await selling.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(selling.getByText('Confirm once you have it back')).toBeVisible();
  await selling.getByRole('button', { name: 'I have it back' }).click();
  await selling.getByRole('button', { name: 'Yes, refund them' }).click();
  await expect(buying.getByText('Review closed', { exact: true })).toBeVisible();
  await expect.poll(refunds).toHaveLength(1);
});
