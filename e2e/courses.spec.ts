import { expect } from '@playwright/test';
import { expectAccessible } from './support/accessibility';
import { newCampus } from './support/campuses';
import { test } from './support/fixtures';
import { newStudent } from './support/students';
import { newListing } from './support/trades';

const TIMETABLE = `Spring 2027
MATH 151-002\tCalculus I\tMWF 9:00-9:50 AM\tBLOC 169
BIOL 110-501\tIntro Biology\tTR 2:20-3:35 PM\tBaker 101
CHEM 101-014\tGeneral Chemistry\tMW 1:00-2:15 PM\tRoom 204`;

test('a pasted timetable becomes a priced set of books in two taps', async ({ open }) => {
  const { domain } = await newCampus();
  const [seller, lender, buyer] = await Promise.all([
    newStudent(domain),
    newStudent(domain),
    newStudent(domain),
  ]);
  const author = 'Wolfeschlegelsteinhausen'.repeat(4);
  const calculus = { category: 'books', title: 'Calculus', courseCode: 'MATH 151', author };
  await newListing(seller, { ...calculus, priceCents: 4000 });
  await newListing(lender, { ...calculus, mode: 'rent', priceCents: 1500 });
  await newListing(seller, { category: 'books', title: 'Biology', courseCode: 'BIOL 110', priceCents: 3000 });
  const page = await open(buyer, '/', { permissions: ['clipboard-read', 'clipboard-write'] });
  await page.evaluate(`navigator.clipboard.writeText(${JSON.stringify(TIMETABLE)})`);

  await page.getByRole('button', { name: 'My courses' }).click();
  await page.getByRole('button', { name: 'Paste my timetable' }).click();
  await expect(page.getByText('$45', { exact: true })).toBeVisible();
  await expect(page.getByRole('heading', { level: 2 })).toHaveText(['MATH 151', 'BIOL 110', 'CHEM 101']);
  await expect(page.getByText('Nothing listed yet. We’ll tell you when it is.')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('radio', { name: 'Fewest meet-ups' }).click();
  await expect(page.getByText('$70', { exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'Add this set to bag' }).click();
  await expect(page.getByRole('button', { name: 'View bag (2)' })).toBeVisible();

  async function expectAuthorOnScreen(): Promise<void> {
    const box = await page.getByText(author).filter({ visible: true }).first().boundingBox();
    expect(box!.x + box!.width).toBeLessThanOrEqual(390);
  }
  await expectAuthorOnScreen();
  await page.getByRole('button', { name: 'All copies for MATH 151' }).click();
  await expect(page.getByRole('heading', { name: 'MATH 151 shelf' })).toBeVisible();
  await expectAuthorOnScreen();
  await page.getByRole('link', { name: /^Buy from \$40/ }).click();
  await expect(page.getByRole('heading', { name: 'Details' })).toBeVisible();
  await expectAuthorOnScreen();
});
