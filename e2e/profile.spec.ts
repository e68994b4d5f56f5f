import { expect, type Route } from '@playwright/test';
import { expectAccessible } from './support/accessibility';
import { newCampus } from './support/campuses';
import { test } from './support/fixtures';
import { codeMailedTo } from './support/sandbox';
import { freshAddress, newStudent } from './support/students';
import { buy, newListing } from './support/trades';

async function twoStudents() {
  const { domain } = await newCampus();
  const [seller, buyer] = await Promise.all([newStudent(domain), newStudent(domain, { paypal: false })]);
  return { seller, buyer };
}

test('PayPal is linked by a mailed code, even across a restart, and changed only with one from campus too', async ({
  open,
}) => {
  const student = await newStudent('state.edu', { paypal: false });
  const page = await open(student, '/profile');
  const row = page.getByRole('button', { name: 'PayPal' });
  await expect(row).toContainText('Not linked');
  await expectAccessible(page);

  for (const replacing of [false, true]) {
    const address = freshAddress('pay.example.com');
    await row.click();
    await page.getByLabel('PayPal email').fill('no-at-sign');
    await page.getByRole('button', { name: 'Send code' }).click();
    await expect(page.getByRole('alert')).toContainText('full email address');
    await page.getByLabel('PayPal email').fill(address);
    await page.getByRole('button', { name: 'Send code' }).click();
    await expect(page.getByLabel('6-digit code')).toBeVisible();
    await page.goto('/app/profile');
    await row.click();
    await page.getByLabel('6-digit code').fill(await codeMailedTo(address));
    if (replacing) {
      await expect(page.getByText(`Enter the code sent to ${student.email}`)).toBeVisible();
      await page.getByLabel('6-digit code').fill(await codeMailedTo(student.email, 1));
    }
    await expect(row).toContainText(address);
    expect(await student.call('GET', '/me')).toMatchObject({ paypalEmail: address });
  }
});

test('a sale reaches the inbox and opens its order, and a silenced topic makes no badge', async ({
  open,
}) => {
  const { seller, buyer } = await twoStudents();
  const order = await buy(buyer, await newListing(seller));
  const page = await open(seller, '/profile');

  await page.getByRole('button', { name: 'Inbox, 1 unread' }).click();
  const notice = page.getByRole('button', { name: /^Unread: .*Oak writing desk/ });
  await expect(notice).toBeVisible();
  await expectAccessible(page);
  await notice.click();
  await expect(page).toHaveURL(`/app/order/${order.id}`);
  await expect.poll(() => seller.call('GET', '/notices')).toMatchObject({ unread: 0 });

  await page.goto('/app/notifications');
  await page.getByRole('switch', { name: 'Orders' }).click();
  await expect.poll(() => seller.call('GET', '/me')).toMatchObject({ notifyOrders: false });
  await expectAccessible(page);
  await buy(buyer, await newListing(seller, { title: 'Reading lamp' }));
  expect(await seller.call('GET', '/notices')).toMatchObject({ unread: 0 });

  // This browser was never allowed to notify.
  await page.goto('/app/profile');
  await expect(page.getByRole('tab', { name: 'Orders, 2 waiting' })).toBeVisible();
});

test('deleting an account is refused while an order is open, and then removes its listings', async ({
  open,
}) => {
  const { seller, buyer } = await twoStudents();
  const order = await buy(buyer, await newListing(seller));
  const page = await open(seller, '/profile');

  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await expect(page.getByRole('dialog').getByRole('button', { name: 'Oak writing desk' })).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Keep my account' }).click();

  await buyer.call('POST', `/orders/${order.id}/cancel`);
  await page.getByRole('button', { name: 'Delete account' }).click();
  await expect
    .poll(() => buyer.call('GET', `/orders/${order.id}`))
    .toMatchObject({ refund: { status: 'refunded' } });
  await page.getByRole('button', { name: 'Delete my account' }).click();

  await expect(page.getByRole('button', { name: 'Sign up / Sign in' })).toBeVisible();
  await expect(seller.call('GET', '/me')).rejects.toThrow('401');
  expect(await buyer.call('GET', '/listings')).toMatchObject({ items: [] });
});

test('reporting a listing only flags it, and "not received" disputes an order', async ({ open }) => {
  const { seller, buyer } = await twoStudents();
  const listing = await newListing(seller);
  const page = await open(buyer, `/report?listingId=${listing.id}`);

  await page.getByRole('button', { name: 'Send report' }).click();
  await expect(page.getByRole('alert')).toHaveText(['Choose a reason.', 'Description is required.']);
  await expectAccessible(page);
  await page.getByRole('radio', { name: 'Misleading' }).click();
  await page.getByLabel('Description').fill('The photo shows another desk.');
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await page.getByRole('button', { name: 'Send report' }).click();
  await expect(page.getByText('An admin will take a look')).toBeVisible();

  const order = await buy(buyer, listing);
  await page.goto(`/app/report?orderId=${order.id}`);
  await page.getByRole('radio', { name: /not received/i }).click();
  await expect(page.getByText('This opens a dispute')).toBeVisible();
  await page.getByLabel('Description').fill('Nobody came.');
  await page.getByRole('button', { name: 'Send report' }).click();
  await expect(page.getByText('Dispute opened')).toBeVisible();
  expect(await buyer.call('GET', `/orders/${order.id}`)).toMatchObject({ status: 'disputed' });
});

test('signing out ends the token and leaves nothing on the device', async ({ open }) => {
  const student = await newStudent('state.edu', { paypal: false });
  await newListing(await newStudent());
  const page = await open(student);
  await expect.poll(() => page.evaluate('JSON.stringify(localStorage)')).toContain('priceCents');
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByRole('button', { name: 'Sign up / Sign in' })).toBeVisible();
  await expect.poll(() => page.evaluate('Object.keys(localStorage)')).toEqual([]);
  await expect(student.call('GET', '/me')).rejects.toThrow('401');
});

test('two switches flipped on a slow link both hold, and one that fails says so', async ({ open }) => {
  const student = await newStudent('state.edu', { paypal: false });
  const page = await open(student, '/notifications');
  const held: Route[] = [];
  await page.route('**/me', (route) =>
    route.request().method() === 'PATCH' ? held.push(route) : route.continue(),
  );
  const [orders, alerts] = ['Orders', 'Alerts'].map((name) => page.getByRole('switch', { name }));
  await orders.click();
  await alerts.click();
  for (const flipped of [orders, alerts]) await expect(flipped).not.toBeChecked();

  await held[0].fulfill({
    status: 429,
    json: { error: { code: 'rate_limited', message: 'Too many changes.' } },
  });
  await expect.poll(() => held.length).toBe(2);
  await held[1].continue();
  await expect
    .poll(() => student.call('GET', '/me'))
    .toMatchObject({ notifyOrders: true, notifyAlerts: false });
  await expect(page.getByRole('alert')).toHaveText(/Too many changes/);
  await expect(orders).toBeChecked();
  await expect(alerts).not.toBeChecked();
});
