import { expect, type Page } from '@playwright/test';
import { newCampus } from '../support/campuses';
import { test } from '../support/fixtures';
import { newStudent } from '../support/students';
import { buy, newListing, samplePhoto } from '../support/trades';
import { button, choosePhotos, field, listingsOf, picker } from './steps';

const UPLOADS = /\/photos\?/;

async function publishAndLoseTheReply(page: Page, title: string) {
  await choosePhotos(page, [await samplePhoto()]);
  await field(page, 'Title').fill(title);
  await picker(page, 'Condition').selectOption('good');
  await button(page, 'Sturdy and clean').click();
  await field(page, 'Price').fill('15');
  await page.route(/\/listings$/, (route) => route.fetch().then(() => route.abort('internetdisconnected')), {
    times: 1,
  });
  await button(page, 'Publish').click();
  await expect(page.getByText('No connection')).toBeVisible();
}

test('a lost reply to Publish ends in one listing at the new price, or in word that it sold', async ({
  open,
}) => {
  const [seller, buyer] = await Promise.all([newStudent(), newStudent()]);
  const page = await open(seller, '/sell');
  await publishAndLoseTheReply(page, 'Oak desk');
  await field(page, 'Price').fill('150');
  await button(page, 'Publish').click();
  await button(page, 'List another').click();
  expect(await listingsOf(seller)).toMatchObject([{ priceCents: 15_000 }]);

  await expect(picker(page, 'Category')).toHaveValue('furniture');
  await publishAndLoseTheReply(page, 'Pine chair');
  await buy(buyer, (await listingsOf(seller))[0]!);
  await field(page, 'Price').fill('150');
  await button(page, 'Publish').click();
  await expect(page.getByRole('dialog')).toContainText('went through at $15, and someone has paid');
  expect(await listingsOf(seller)).toHaveLength(2);
});

test("Edit keeps another device's price, and asks before dropping a photo that is on its way", async ({
  open,
}) => {
  const seller = await newStudent();
  const { id } = await newListing(seller);
  const page = await open(seller, `/listing/${id}`);
  await button(page, 'Edit').click();
  await page.route(UPLOADS, () => {});
  await choosePhotos(page, [await samplePhoto()]);
  await expect(page.getByLabel('Uploading photo', { exact: true })).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByRole('dialog')).toContainText('Discard your changes?');
  await button(page, 'Keep editing').click();
  await button(page, 'Remove photo 2').click();

  await seller.call('PATCH', `/listings/${id}`, { priceCents: 9000 });
  await field(page, 'Title').fill('Walnut desk');
  await button(page, 'Save changes').click();
  await expect(page.getByText('Changes saved')).toBeVisible();
  expect(await listingsOf(seller)).toMatchObject([{ title: 'Walnut desk', priceCents: 9000 }]);
});

test('drafts and uploads outlast a restart, and a photo that is corrupt or gone is marked', async ({
  open,
  later,
}) => {
  const seller = await newStudent((await newCampus()).domain);
  const page = await open(seller, '/sell');
  await page.route(UPLOADS, (route) =>
    route.fulfill({ status: 429, json: { error: { code: 'rate_limited', message: 'Too many.' } } }),
  );
  await choosePhotos(
    page,
    [await samplePhoto(), Buffer.from('not a photo'), await samplePhoto()],
    'List many',
  );
  await page.getByRole('checkbox', { name: 'Photo 2 shows the same item' }).click();
  await button(page, 'Make 2 drafts').click();
  await field(page, 'Title').fill('Oak desk');
  await expect(button(page, 'Retry photo 2')).toBeVisible();
  await button(page, 'Drafts').click();
  await expect(page.getByText('A photo needs a look')).toHaveCount(2);

  await page.unroute(UPLOADS);
  await page.reload();
  await page.getByRole('link', { name: 'Draft: Oak desk' }).click();
  await expect(button(page, 'Cover photo')).toBeVisible();
  await expect(page.getByText('Photo 2: That file is not a whole')).toBeVisible();
  await expect(button(page, 'Retry photo 2')).toBeHidden();
  await button(page, 'Remove photo 2').click();

  // The server has long deleted these photos, so the device sends its copies again.
  await later({ days: 125 });
  await page.reload();
  await picker(page, 'Category').selectOption('books');
  await page.getByRole('radio', { name: 'Rent' }).click();
  await expect(page.getByText('Spring has ended')).toBeVisible();
  await picker(page, 'Condition').selectOption('good');
  await button(page, 'No highlighting').click();
  await field(page, 'Price per semester').fill('5');
  await button(page, 'Publish').click();
  await expect(page.getByText('Your listing is live')).toBeVisible();

  // A draft of the first release holds no copy.
  const gone = { id: seller.id, url: `/photos/${seller.id}.jpg`, thumbUrl: `/photos/${seller.id}.webp` };
  const draft = JSON.stringify({ title: 'Navy wool coat', photos: [gone] });
  await page.addInitScript(`localStorage.setItem('account:${seller.id}:sell-draft', '${draft}')`);
  await page.reload();
  await expect(page.getByText('Photo 1: It is no longer available')).toBeVisible();
  await button(page, 'Remove photo 1').click();
  await expect(field(page, 'Title')).toHaveValue('Navy wool coat');
});
