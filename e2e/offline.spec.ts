import { expect, type Page } from '@playwright/test';
import { expectAccessible } from './support/accessibility';
import { newCampus } from './support/campuses';
import { test } from './support/fixtures';
import { newStudent } from './support/students';
import { buy, newListing } from './support/trades';

const FIRST_LOAD_BYTES = 380_000;

const banner = (page: Page) => page.getByRole('status').filter({ hasText: 'Offline' });
const saved = (page: Page, text: string) =>
  expect.poll(() => page.evaluate('JSON.stringify(localStorage)')).toContain(text);
const photosLoaded = (page: Page) =>
  expect
    .poll(() =>
      page.evaluate(
        'document.images.length > 0 && [...document.images].every((image) => image.naturalWidth > 0)',
      ),
    )
    .toBe(true);

test('acceptance 12: opened offline, the app shows the cached feed under the Offline banner, and Buy is disabled', async ({
  open,
}) => {
  const { domain } = await newCampus();
  const [seller, buyer] = await Promise.all([newStudent(domain), newStudent(domain, { paypal: false })]);
  await buy(buyer, await newListing(seller, { title: 'Reading lamp' }));
  await newListing(seller, { title: 'Blue futon' });
  await newListing(seller, { description: 'Has a secret drawer.' });

  const page = await open(buyer, '/', { serviceWorkers: 'allow' });
  await expect.poll(() => page.evaluate('navigator.serviceWorker.controller !== null')).toBe(true);
  await page.reload();
  const desk = page.getByRole('link', { name: 'Oak writing desk' });
  await expect(desk).toBeVisible();
  await photosLoaded(page);
  await desk.click();
  await saved(page, 'secret drawer');
  await photosLoaded(page);
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Orders' }).click();
  await saved(page, 'Reading lamp');
  await expect(page.getByText('Reading lamp')).toBeVisible();
  await photosLoaded(page);

  await page.context().setOffline(true);
  // The second start finds a cache whose every refetch has failed.
  for (const address of ['/app/', '/app']) {
    await page.goto(address);
    await expect(banner(page)).toContainText(/Updated (just now|\d+ minutes? ago)/);
    await expect(desk).toBeVisible();
  }
  await expect(page.getByRole('link', { name: 'Blue futon' })).toBeVisible();
  await photosLoaded(page);
  await expectAccessible(page);

  await page.getByRole('tab', { name: 'Orders' }).click();
  await expect(page.getByText('Reading lamp')).toBeVisible();
  await page.getByRole('tab', { name: 'Sell' }).click();
  await expect(page.getByRole('button', { name: 'Publish', exact: true })).toBeDisabled();
  await page.getByRole('tab', { name: 'Feed' }).click();
  await desk.click();
  await expect(page.getByText('Has a secret drawer.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Buy now' })).toBeDisabled();

  await page.context().setOffline(false);
  await expect(banner(page)).toBeHidden();
  await expect(page.getByRole('button', { name: 'Buy now' })).toBeEnabled();
});

test('with nothing cached, a network error is neither an empty feed nor a sign-out', async ({ open }) => {
  await newListing(await newStudent());
  const page = await open(await newStudent('state.edu', { paypal: false }), '/profile');
  await page.route('**/listings*', (route) => route.abort('internetdisconnected'));
  await page.getByRole('tab', { name: 'Feed' }).click();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await expect(page.getByText('Nothing listed yet')).toBeHidden();

  await page.unrouteAll();
  await expect(page.getByRole('link', { name: '$' }).first()).toBeVisible();
  await expect(banner(page)).toBeHidden();
});

test('the feed shows after at most 380 KB of compressed JavaScript', async ({ open }) => {
  await newListing(await newStudent());
  const page = await open(await newStudent('state.edu', { paypal: false }));
  await expect(page.getByRole('link', { name: '$' }).first()).toBeVisible();
  const sizes = await page.evaluate<number[]>(
    `performance.getEntriesByType('resource').filter(({ name }) => name.endsWith('.js') && !name.includes('later-screens')).map((file) => file.encodedBodySize)`,
  );
  const bytes = sizes.reduce((sum, size) => sum + size, 0);
  console.log(`JavaScript before the feed: ${Math.round(bytes / 1000)} KB in ${sizes.length} files`);
  expect(Math.min(...sizes)).toBeGreaterThan(0);
  expect(bytes).toBeLessThanOrEqual(FIRST_LOAD_BYTES);
});
