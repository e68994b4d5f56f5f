import { expect } from '@playwright/test';
import { expectAccessible } from './support/accessibility';
import { newCampus } from './support/campuses';
import { test } from './support/fixtures';
import { newStudent } from './support/students';
import { buy, handOff, newListing } from './support/trades';

async function twoStudents() {
  const { domain } = await newCampus({ areas: 'North Halls\nWest Village' });
  return Promise.all([newStudent(domain), newStudent(domain)]);
}

test('a seller is asked once where and when, and a buyer sees it before paying', async ({ open }) => {
  const [seller, buyer] = await twoStudents();
  const listing = await newListing(seller);
  const page = await open(seller, `/listing/${listing.id}`);
  await page.getByRole('button', { name: 'Add pick-up details' }).click();
  await page.getByRole('button', { name: 'Evening, Monday to Friday' }).click();
  await page.getByRole('checkbox', { name: 'Friday evening' }).click();
  await page.getByRole('switch', { name: "I'm leaving campus" }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('alert')).toHaveText('Choose an area.');
  await expectAccessible(page);
  await page.getByRole('button', { name: 'West Village' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page).toHaveURL(`/app/listing/${listing.id}`);
  await expect(page.getByText('West Village')).toBeVisible();
  await expect(page.getByText('Where and when can you meet?')).toBeHidden();
  expect(await seller.call('GET', '/me')).toMatchObject({
    pickup: {
      times: [1, 2, 3, 4].map((weekday) => ({ weekday, from: '17:00', to: '20:00' })),
      lastDay: seller.campus.semesterEndDate,
    },
  });

  const theirs = await open(buyer, `/listing/${listing.id}`);
  for (const words of ['West Village', '5–8 PM', 'Last day'])
    await expect(theirs.getByText(words)).toBeVisible();

  await theirs.goto(`/app/listing/${(await newListing(buyer)).id}`);
  await theirs.getByRole('button', { name: 'Skip' }).click();
  await expect(theirs.getByText('Where and when can you meet?')).toBeHidden();
  expect(await buyer.call('GET', '/me')).toMatchObject({ pickup: null, pickupAsked: true });
});

test("in the dark, a rating reaches the seller's page, where they can be blocked", async ({ open }) => {
  const [seller, buyer] = await twoStudents();
  const order = await buy(buyer, await newListing(seller));
  await handOff(order, buyer, seller);
  await seller.call('POST', `/orders/${order.id}/rating`, { thumb: 'up' });
  await expect.poll(() => buyer.call('GET', `/orders/${order.id}`)).toMatchObject({ status: 'completed' });
  await newListing(seller, { title: 'Reading lamp' });

  const page = await open(buyer, `/order/${order.id}`, { colorScheme: 'dark' });
  await page.getByRole('button', { name: 'Thumbs down' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Cancel' }).click();
  await page.getByRole('button', { name: 'Thumbs up' }).click();
  await page.getByRole('button', { name: 'On time' }).click();
  await expect(page.getByText('They gave you a thumbs up')).toBeVisible();
  await page.getByRole('button', { name: '2 trades to Regular' }).click();
  await expect(page.getByRole('button', { name: 'Level 1 · Trader' })).toContainText('2 trades to Regular');
  await expectAccessible(page);
  await page.getByRole('tab', { name: 'Feed' }).click();
  const lamp = page.getByRole('link', { name: 'Reading lamp' });
  await lamp.click();
  await page.getByRole('link', { name: `${seller.username} Trader · 1 trade · 1 thumbs up` }).click();
  await expect(page.getByLabel('Thumbs up: 1')).toBeVisible();
  for (const words of ['On time · 1', 'Active this week']) await expect(page.getByText(words)).toBeVisible();
  await expect(lamp).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: `Block ${seller.username}` }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Block' }).click();
  await expect(page.getByText('You blocked this student')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByText('Nothing listed yet')).toBeVisible();

  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Safety' }).click();
  await page.getByRole('button', { name: `Unblock ${seller.username}` }).click();
  await expect(page.getByText('Nobody.')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Feed' }).click();
  await expect(lamp).toBeVisible();
});
