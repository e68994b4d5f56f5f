import { expect } from '@playwright/test';
import { newCampus } from './support/campuses';
import { test } from './support/fixtures';
import { codeMailedTo, mailTo } from './support/sandbox';
import { newStudent } from './support/students';
import { newListing, uploadPhoto } from './support/trades';

test('the feed fits four cards, says when it is not live, and resumes by itself', async ({
  open,
  allowConsoleError,
}) => {
  allowConsoleError(/status of 502/);
  const { domain } = await newCampus();
  const [seller, buyer] = await Promise.all([newStudent(domain), newStudent(domain, { paypal: false })]);
  const [photo, stalledPhoto] = [await uploadPhoto(seller), await uploadPhoto(seller, '#217c73')];
  for (let number = 1; number <= 25; number++) {
    const fields = number === 7 ? { category: 'clothing', photos: [stalledPhoto] } : { photos: [photo] };
    await newListing(seller, {
      title: `Item ${number} with a title that needs two lines`,
      dimensions: '40 x 20 in',
      ...fields,
    });
  }
  const page = await open(buyer);
  const card = (number: number) => page.getByRole('link', { name: `Item ${number} with` });
  const button = (name: string) => page.getByRole('button', { name, exact: true });
  const banner = page.getByRole('status').filter({ hasText: 'Offline' });
  const scrollTo = (number: number) =>
    expect(async () => {
      await page.mouse.move(195, 500);
      await page.mouse.wheel(0, 3000);
      await expect(card(number)).toBeInViewport({ timeout: 500 });
    }).toPass();
  for (const number of [25, 24, 23, 22]) await expect(card(number)).toBeInViewport({ ratio: 1 });

  await page.context().setOffline(true);
  await button('Clothing').click();
  await expect(card(7)).toBeVisible();
  await expect(card(25)).toBeHidden();
  await button('All').click();
  await scrollTo(6);
  await expect(page.getByRole('heading', { name: 'Campus Market' })).not.toBeInViewport();
  await expect(page.getByText('No connection')).toBeVisible();

  await page.context().setOffline(false);
  await expect(card(4)).toBeAttached();
  await expect(page.getByText('No connection')).toBeHidden();
  await expect(card(7).locator(`img[src*="${stalledPhoto}"]`)).not.toHaveJSProperty('naturalWidth', 0);

  await card(6).click();
  await expect(button('Buy now')).toBeEnabled();
  await expect.poll(() => page.evaluate('JSON.stringify(localStorage)')).toContain('one drawer');
  await page.route(
    ({ pathname }) => !pathname.startsWith('/app'),
    (route) => route.fulfill({ status: 502, body: 'Bad Gateway' }),
  );
  await page.reload();
  await expect(button('Buy now')).toBeDisabled();
  await button('Back').click();
  await expect(card(25)).toBeVisible();
  await expect(banner).toContainText('Updated');
  await page.unrouteAll();
  await expect(banner).toBeHidden();
});

test('a shared link opened with a sign-in that has ended leads to its listing', async ({
  open,
  allowConsoleError,
}) => {
  allowConsoleError(/^WebSocket/);
  const [seller, buyer] = await Promise.all([newStudent(), newStudent('state.edu', { paypal: false })]);
  const listing = await newListing(seller);
  await buyer.call('POST', '/auth/sign-out', {});
  const earlier = (await mailTo(buyer.email)).length;
  const page = await open(buyer, `/listing/${listing.id}`);
  await page.getByRole('button', { name: 'Sign up / Sign in' }).click();
  await page.getByLabel('College email').fill(buyer.email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByLabel('6-digit code').fill(await codeMailedTo(buyer.email, earlier));
  await expect(page.getByRole('button', { name: 'Buy now' })).toBeVisible();
});
