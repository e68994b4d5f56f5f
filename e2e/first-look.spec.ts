import { expect } from '@playwright/test';
import { newCampus } from './support/campuses';
import { test } from './support/fixtures';
import { newStudent } from './support/students';
import { newListing, uploadPhoto } from './support/trades';

test('the newest cards show before the app has arrived, and an early tap opens its listing and photos', async ({
  open,
}) => {
  const { domain } = await newCampus();
  const [seller, buyer] = [await newStudent(domain), await newStudent(domain, { paypal: false })];
  const title = '<b>Blue</b> futon';
  await newListing(seller, {
    title,
    photos: [await uploadPhoto(seller), await uploadPhoto(seller, '#225588')],
  });
  const page = await open(buyer, '/profile');
  let arrive = () => {};
  const arrived = new Promise<void>((resolve) => (arrive = resolve));
  await page.route('**/entry-*.js', (route) => arrived.then(() => route.continue()));
  await page.goto('/app', { waitUntil: 'commit' });

  const card = page.locator('#first-look .card');
  await expect(card.locator('.name')).toHaveAttribute('data-text', title);
  await expect(card.locator('.price')).toHaveAttribute('data-text', '$50');
  await card.tap();
  arrive();
  await expect(page.getByRole('button', { name: 'Buy now' })).toBeVisible();
  await expect(card).toHaveCount(0);

  await page.getByRole('button', { name: 'View photos full screen' }).click();
  const viewer = page.getByRole('dialog');
  await viewer.getByRole('group', { name: 'Photos' }).press('ArrowRight');
  await expect(viewer.getByText('2 of 2')).toBeVisible();
  const photo = viewer.getByAltText(`${title}, photo 2`).last();
  await photo.dblclick();
  await expect.poll(async () => (await photo.boundingBox())?.width).toBe(390 * 2.5);
});
