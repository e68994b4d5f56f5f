import { expect, type Locator, type Page } from '@playwright/test';
import sharp from 'sharp';
import { expectAccessible } from './support/accessibility';
import { newCampus } from './support/campuses';
import { test } from './support/fixtures';
import { newStudent } from './support/students';
import { buy, newListing, uploadPhoto } from './support/trades';

const cards = (page: Page): Locator => page.getByRole('link', { name: /, \$\d/ });
const card = (page: Page, title: string): Locator => page.getByRole('link', { name: `${title}, $` });
const button = (page: Page, name: string): Locator => page.getByRole('button', { name, exact: true });

/** Recycled cells are in no order in the page, so this reads them as the eye does. */
function titlesInOrder(page: Page): Promise<string[]> {
  return cards(page).evaluateAll((links) =>
    links
      .map((link) => ({ box: link.getBoundingClientRect(), title: link.ariaLabel!.split(',')[0]! }))
      .sort((a, b) => a.box.y - b.box.y || a.box.x - b.box.x)
      .map(({ title }) => title),
  );
}

async function scrollDown(page: Page, distance: number): Promise<void> {
  await page.mouse.move(195, 500);
  await page.mouse.wheel(0, distance);
}

async function twoStudents() {
  const { domain } = await newCampus();
  return { seller: await newStudent(domain), buyer: await newStudent(domain) };
}

test('acceptance 3: an empty campus shows the empty state and a Sell button', async ({ open }) => {
  const page = await open(await newStudent((await newCampus()).domain));
  await expect(page.getByText('Nothing listed yet — be the first')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Sell').click();
  await expect(button(page, 'Publish')).toBeVisible();
});

test('filters and sort live in the URL, and come off as chips', async ({ open }) => {
  const { seller, buyer } = await twoStudents();
  const photos = [await uploadPhoto(seller)];
  await newListing(seller, { photos, title: 'Plain tee', category: 'clothing', size: 'M', priceCents: 400 });
  await newListing(seller, { photos, title: 'Wool coat', category: 'clothing', size: 'L', priceCents: 3000 });
  await newListing(seller, {
    photos,
    title: 'Rain jacket',
    category: 'clothing',
    size: 'M',
    priceCents: 1999,
  });
  await newListing(seller, { photos, title: 'Oak desk' });
  const page = await open(buyer);
  await expect.poll(() => titlesInOrder(page)).toEqual(['Oak desk', 'Rain jacket', 'Wool coat', 'Plain tee']);
  await expectAccessible(page);

  await button(page, 'Clothing').click();
  await button(page, 'Filter and sort').click();
  await button(page, 'Lowest price').click();
  await button(page, 'M').click();
  await page.getByLabel('Max price').fill('1,20');
  await button(page, 'Show results').click();
  await expect(page.getByText(/could be read two ways/)).toBeVisible();
  await expectAccessible(page);
  await page.getByLabel('Max price').fill('$35');
  await button(page, 'Show results').click();
  await expect.poll(() => titlesInOrder(page)).toEqual(['Plain tee', 'Rain jacket']);

  await page.reload();
  await expect.poll(() => titlesInOrder(page)).toEqual(['Plain tee', 'Rain jacket']);
  await button(page, 'Remove Size M').click();
  await expect.poll(() => titlesInOrder(page)).toEqual(['Plain tee', 'Rain jacket', 'Wool coat']);
  const asked = () => Object.fromEntries(new URL(page.url()).searchParams);
  await expect.poll(asked).toEqual({ category: 'clothing', maxCents: '3500', sort: 'price_asc' });

  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('tab', { name: 'Feed' }).click();
  await expect(button(page, 'Remove Up to $35')).toBeVisible();
});

test('new listings wait behind a pill, and Back keeps the place in the list', async ({ open }) => {
  const { seller, buyer } = await twoStudents();
  const photos = [await uploadPhoto(seller)];
  for (let number = 1; number <= 25; number++) await newListing(seller, { photos, title: `Lamp ${number}` });
  const page = await open(buyer);
  await expect(card(page, 'Lamp 25')).toBeVisible();
  await expect(async () => {
    await scrollDown(page, 3000);
    await expect(card(page, 'Lamp 1')).toBeInViewport({ ratio: 1, timeout: 500 });
  }).toPass();
  const place = await card(page, 'Lamp 1').boundingBox();

  await card(page, 'Lamp 1').click();
  await expect(button(page, 'Buy now')).toBeVisible();
  for (const title of ['Chair A', 'Chair B', 'Chair C']) await newListing(seller, { photos, title });
  await button(page, 'Back').click();
  await expect(button(page, '3 new listings')).toBeVisible();
  expect(await card(page, 'Lamp 1').boundingBox()).toEqual(place);

  await button(page, '3 new listings').click();
  await expect(card(page, 'Chair C')).toBeInViewport();
  await expect(button(page, '3 new listings')).toBeHidden();
  await newListing(seller, { photos, title: 'Chair D' });
  await button(page, 'Refresh').click();
  await expect(card(page, 'Chair D')).toBeInViewport();
});

test("scrolling 100 cards with slow photos never shows another card's photo", async ({ open }) => {
  const { seller, buyer } = await twoStudents();
  const blue = await uploadPhoto(seller, '#0000ff');
  const red = await uploadPhoto(seller, '#ff0000');
  for (let number = 1; number <= 100; number++) {
    await newListing(seller, { title: `Rug ${number}`, photos: [number > 90 ? red : blue] });
  }
  const page = await open(buyer, '/saved');
  // Red photos arrive and fill the first cells. Blue ones never do, so a reused cell must fall back on its blur.
  await page.route(`**/photos/${blue}*`, () => undefined);
  await page.route(`**/photos/${blue}/*`, () => undefined);
  await button(page, 'Browse the feed').click();
  await expect(card(page, 'Rug 100').locator(`img[src*="${red}"]`)).toBeVisible();

  await expect(async () => {
    await scrollDown(page, 4000);
    const borrowed = await cards(page).evaluateAll(
      (links, id) =>
        links.filter((link) => link.querySelector(`img[src*="${id}"]`)).map((link) => link.ariaLabel!),
      red,
    );
    expect.soft(borrowed.filter((label) => !/^Rug (9[1-9]|100),/.test(label))).toEqual([]);
    await expect(card(page, 'Rug 1')).toBeInViewport({ ratio: 1, timeout: 200 });
  }).toPass({ intervals: [100] });
  const corner = { left: 20, top: 20, width: 1, height: 1 };
  const [redness, , blueness] = await sharp(await card(page, 'Rug 1').screenshot())
    .extract(corner)
    .raw()
    .toBuffer();
  expect(blueness! - redness!).toBeGreaterThan(150);
});

test("a book's page has its photos, fields, link and other copies, and says when it has gone", async ({
  open,
}) => {
  const { seller, buyer } = await twoStudents();
  const photos = [await uploadPhoto(seller), await uploadPhoto(seller, '#217c73')];
  const book = {
    photos,
    category: 'books',
    isbn: '978-1-285-74155-0',
    author: 'James Stewart',
    edition: '8th',
  };
  const sold = await newListing(seller, { ...book, title: 'Calculus', courseCode: 'math151' });
  await newListing(seller, { ...book, title: 'Calculus to rent', mode: 'rent' });
  const page = await open(buyer, '/', { permissions: ['clipboard-read', 'clipboard-write'] });
  const clipboard = () => page.evaluate('navigator.clipboard.readText()');

  await card(page, 'Calculus').click();
  for (const text of ['James Stewart', '8th', 'MATH 151', seller.username, 'Other copies']) {
    await expect(page.getByText(text, { exact: true }).filter({ visible: true })).toBeVisible();
  }
  await expectAccessible(page);

  await page.mouse.move(340, 250);
  await page.mouse.wheel(390, 0);
  await expect(button(page, 'Show photo 2 of 2')).toHaveAttribute('aria-pressed', 'true');
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.mouse.click(195, 250);
  await expect(page.getByRole('dialog').getByText('2 of 2')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Close').click();

  await button(page, 'Copy ISBN').click();
  await expect.poll(clipboard).toBe('9781285741550');
  await button(page, 'Share').click();
  await expect.poll(clipboard).toBe(page.url());
  await button(page, 'Report this listing').click();
  await expect(page).toHaveURL(new RegExp(`/report\\?listingId=${sold.id}`));

  await buy(await newStudent(buyer.email.split('@')[1]), sold);
  await button(page, 'Back').click();
  await expect(page.getByText('This item is reserved')).toBeVisible();
  await expect(button(page, 'Buy now')).toBeHidden();
  await button(page, 'Back').click();
  await expect(card(page, 'Calculus')).toHaveAccessibleName(/Reserved/);
});

test('a heart keeps an item under Saved, and a price drop is told', async ({ open }) => {
  const { seller, buyer } = await twoStudents();
  const desk = await newListing(seller, { title: 'Oak desk' });
  const page = await open(buyer);
  await Promise.all([
    page.waitForResponse(`**/favourites/${desk.id}`),
    button(page, 'Save Oak desk').click(),
  ]);
  await seller.call('PATCH', `/listings/${desk.id}`, { priceCents: 4000 });
  await expect.poll(() => buyer.call('GET', '/notices')).toMatchObject({ items: [{ kind: 'price_drop' }] });

  await button(page, 'Saved').click();
  await expect(card(page, 'Oak desk')).toHaveAccessibleName(/\$40/);
  await expectAccessible(page);
  await button(page, 'Save Oak desk').click();
  await expect(page.getByText('No saved items')).toBeVisible();
});
