import type { Listing } from '@campus-market/core/listings';
import { expect } from '@playwright/test';
import sharp from 'sharp';
import { expectAccessible } from '../support/accessibility';
import { serverUrl } from '../support/addresses';
import { newCampus } from '../support/campuses';
import { test } from '../support/fixtures';
import { codeMailedTo } from '../support/sandbox';
import { freshAddress, newStudent } from '../support/students';
import { newListing, samplePhoto } from '../support/trades';
import { button, choosePhotos, field, listingsOf, picker } from './steps';

test('acceptance 4: publishing without PayPal prompts to link it, and nothing typed is lost', async ({
  open,
}) => {
  const seller = await newStudent('state.edu', { paypal: false });
  const page = await open(seller, '/sell');
  // As a phone held upright stores it: on its side, with a tag that says so.
  const phonePhoto = await sharp(await samplePhoto())
    .resize(2400, 1800)
    .withMetadata({ orientation: 6 })
    .toBuffer();
  await choosePhotos(page, [phonePhoto]);
  await picker(page, 'Category').selectOption('furniture');
  await picker(page, 'Condition').selectOption('like_new');
  await field(page, 'Title').fill('Oak writing desk');
  await field(page, 'Dimensions').fill('48 x 24 in');
  await field(page, 'Description').fill('Solid and steady, with one drawer.');
  await field(page, 'Price').fill('$50');
  await expect(page.getByLabel('You get: $45.75')).toBeVisible();
  await expect(button(page, 'Publish')).toBeEnabled();
  await expectAccessible(page);

  await button(page, 'Publish').click();
  await expect(page.getByRole('dialog')).toContainText('Link PayPal to publish');
  expect(await listingsOf(seller)).toEqual([]);

  await button(page, 'Link PayPal').click();
  const address = freshAddress('pay.example.com');
  await field(page, 'PayPal email').fill(address);
  await button(page, 'Send code').click();
  await page.getByRole('textbox', { name: /code/i }).fill(await codeMailedTo(address));
  await expect(field(page, 'Title')).toHaveValue('Oak writing desk');
  await page.waitForURL(/\/sell$/);
  await page.reload();
  await button(page, 'Publish').click();
  await expect(button(page, 'Edit')).toBeVisible();

  const [published] = await listingsOf(seller);
  const listing = await seller.call<Listing>('GET', `/listings/${published?.id}`);
  expect(listing).toMatchObject({ priceCents: 5000, condition: 'like_new', dimensions: '48 x 24 in' });
  const served = await (await fetch(serverUrl() + listing.photos[0]?.url)).arrayBuffer();
  expect(await sharp(served).metadata()).toMatchObject({ width: 1200, height: 1600 });
  await button(page, 'Back').click();
  await expect(field(page, 'Title')).toHaveValue('');
});

test('acceptance 6: Rent is not offered for clothing', async ({ open }) => {
  const page = await open(await newStudent(), '/sell');
  await picker(page, 'Category').selectOption('books');
  await page.getByRole('radio', { name: 'Rent' }).click();
  await expect(field(page, 'Price per semester')).toBeVisible();

  await picker(page, 'Category').selectOption('clothing');
  await expect(field(page, 'Size')).toBeVisible();
  await expect(field(page, 'Price')).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Rent' })).toBeHidden();

  await button(page, 'Publish').click();
  await expect(page.getByText('Add at least one photo.')).toBeInViewport();
  await expectAccessible(page);
});

test('a listing is edited and deleted from My listings, and changes are not dropped unasked', async ({
  open,
}) => {
  const seller = await newStudent();
  const desk = await newListing(seller);
  const page = await open(seller, '/listings');
  await expect(button(page, `Edit ${desk.title}`)).toBeVisible();
  await expectAccessible(page);
  await button(page, `Edit ${desk.title}`).click();
  await expect(field(page, 'Price')).toHaveValue('50');

  await choosePhotos(page, Array<Buffer>(6).fill(await samplePhoto('#217c73')));
  await expect(page.getByText('A listing has at most 6 photos, so the rest were left out.')).toBeVisible();
  await button(page, 'Make photo 6 the cover').click();
  await field(page, 'Price').fill('42.5');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save changes').click();
  await expect(page.getByRole('link', { name: `${desk.title}, $42.50` })).toBeVisible();
  expect((await seller.call<Listing>('GET', `/listings/${desk.id}`)).photos).toHaveLength(6);

  await button(page, `Delete ${desk.title}`).click();
  await button(page, 'Delete listing').click();
  await expect(page.getByText('No listings yet')).toBeVisible();
  expect(await listingsOf(seller)).toEqual([]);
});

test('a sale is paused, hidden while away, shared by one link, and kept after a quiet month', async ({
  open,
  later,
}) => {
  const { domain } = await newCampus();
  const [seller, buyer] = await Promise.all([newStudent(domain), newStudent(domain)]);
  const desk = await newListing(seller);
  const [page, shop] = await Promise.all([
    open(seller, '/listings', { permissions: ['clipboard-read', 'clipboard-write'] }),
    open(buyer, `/listing/${desk.id}`),
  ]);
  for (const [action, shown] of [
    ['Pause', 'Not available right now'],
    ['List again', 'Buy now'],
  ] as const) {
    await page.getByRole('checkbox', { name: `Select ${desk.title}` }).click();
    await button(page, action).click();
    await expect(shop.getByText(shown)).toBeVisible();
  }

  await button(page, 'Away until…').click();
  await button(page, 'Hide my listings').click();
  await expect(page.getByRole('link', { name: /Paused/ })).toBeVisible();
  await button(page, "I'm back").click();
  await button(page, 'Share my sale').click();
  await expect(page.getByText('Link copied')).toBeVisible();
  await shop.goto(await page.evaluate<string>('navigator.clipboard.readText()'));
  await expect(shop.getByRole('link', { name: desk.title })).toBeVisible();

  await later({ days: 30 });
  await button(page, 'Yes, keep listed').click();
  await expect(page.getByText('1 listing kept')).toBeVisible();
  expect(await listingsOf(seller)).toMatchObject([{ pausedFor: [], asked: false }]);

  const lastDay = new Date(Date.now() + 31 * 86_400_000).toISOString().slice(0, 10);
  await seller.call('PATCH', '/me', { pickup: { area: 'North Halls', lastDay } });
  await later({ days: 3 });
  await page.reload();
  await expect(button(page, "I'm still here")).toBeVisible();
  await expect(page.getByRole('link', { name: /Paused/ })).toBeVisible();
  await expect(button(page, 'Share my sale')).toBeHidden();
});
