import { expect } from '@playwright/test';
import { expectAccessible } from './support/accessibility';
import { newCampus } from './support/campuses';
import { test } from './support/fixtures';
import { newStudent } from './support/students';
import { newListing, uploadPhoto } from './support/trades';

test('search suggests as you type, mends a typo, shelves a course and remembers', async ({ open }) => {
  const { domain } = await newCampus();
  const seller = await newStudent(domain);
  const photos = [await uploadPhoto(seller)];
  const book = { photos, category: 'books', title: 'Calculus', courseCode: 'MATH 151', edition: '8th' };
  await newListing(seller, { ...book, priceCents: 6000 });
  await newListing(seller, { ...book, priceCents: 4500 });
  const rental = await newListing(seller, { ...book, mode: 'rent', priceCents: 2000 });
  await newListing(seller, { photos, title: 'Walnut bookshelf' });
  const buyer = await newStudent(domain);
  const page = await open(buyer);
  const box = page.getByRole('searchbox');

  await page.getByRole('button', { name: /^Search items/ }).click();
  await expect(box).toBeFocused();
  await box.pressSequentially('waln');
  await expect(page.getByRole('heading', { name: '1 result' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Search for walnut/i })).toBeVisible();
  await expect(box).toBeFocused();
  await expectAccessible(page);

  await box.fill('bookshlef');
  await box.press('Enter');
  await expect(page.getByText('Showing results for “bookshelf”')).toBeVisible();
  await page.getByRole('button', { name: 'Set an alert' }).click();
  await expect
    .poll(() => buyer.call('GET', '/saved-searches'))
    .toMatchObject({ items: [{ q: 'bookshlef' }] });
  await page.getByText('Search for “bookshlef” instead').click();
  await expect(page.getByText('Nothing for “bookshlef” yet')).toBeVisible();

  await box.fill('tall pine bookshelf');
  await expect(page.getByRole('heading', { name: 'Close matches' })).toBeVisible();
  await expect(page.getByRole('link', { name: /^Walnut bookshelf/ })).toBeVisible();

  await box.fill('math-151');
  await expect(page.getByRole('heading', { name: 'MATH 151 shelf' })).toBeVisible();
  await expect(page.getByRole('link', { name: /^Buy from \$45/ })).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('link', { name: /^Rent from \$20/ }).click();
  await expect(page).toHaveURL(new RegExp(`/listing/${rental.id}`));
  await expect(page.getByRole('button', { name: 'Rent for Spring' })).toBeEnabled();

  await page.goto('/app/search');
  await expect(page.getByRole('button', { name: 'bookshlef' })).toBeVisible();
  await page.getByRole('button', { name: 'math-151' }).click();
  await expect(page.getByRole('heading', { name: '3 results' })).toBeVisible();

  // Punctuation goes through the URL and comes back the same.
  for (const text of ['H&M 100%', 'C++ #1 "men’s?', '%20/=']) {
    await box.fill(text);
    await box.press('Enter');
    await expect.poll(() => new URL(page.url()).searchParams.get('q')).toBe(text);
    await page.reload();
    await expect(box).toHaveValue(text);
  }
});

test('an empty search is watched, sellers see the demand, and a match is told', async ({ open }) => {
  const { domain } = await newCampus();
  const [buyer, seller] = [await newStudent(domain), await newStudent(domain)];
  const page = await open(buyer, '/search?q=chem101');
  await expect(page.getByText('Nothing for “chem101” yet')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: "Tell me when it's listed" }).click();
  await expect(page.getByRole('button', { name: /^Alert is on/ })).toBeVisible();

  const selling = await open(seller, '/sell');
  await selling.getByRole('textbox', { name: 'Title' }).fill('General Chemistry for CHEM 101');
  await expect(selling.getByText('1 student wants CHEM 101')).toBeVisible();
  await newListing(seller, { category: 'books', title: 'General Chemistry', courseCode: 'CHEM 101' });
  await expect.poll(() => buyer.call('GET', '/notices')).toMatchObject({ items: [{ kind: 'search_match' }] });

  await page.goto('/app/saved');
  await page.getByRole('radio', { name: 'Searches' }).click();
  await page.getByRole('link', { name: /^chem ?101/i }).click();
  await expect(page.getByRole('link', { name: /^General Chemistry/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Alert is on/ })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expectAccessible(page);
  await page.getByRole('button', { name: /^Delete the search/ }).dblclick();
  await expect(page.getByText('No saved searches')).toBeVisible();
  expect(await page.getByText('not found').count()).toBe(0);
});
