import { formatDueDate } from '@campus-market/core/rentals';
import { expect } from '@playwright/test';
import { expectAccessible } from '../support/accessibility';
import { newCampus } from '../support/campuses';
import { test } from '../support/fixtures';
import { handOff, newListing } from '../support/trades';
import { button, ordersOf, payByCard, sellerAndBuyer, shown, statusOf } from './steps';

const BOOK = {
  category: 'books',
  mode: 'rent',
  title: 'Organic Chemistry',
  priceCents: 3000,
  edition: '9th',
};

test('acceptance 5: renting a $30 book reserves it, opens the chat and is due at the end of the term', async ({
  open,
}) => {
  const campus = await newCampus({ timeZone: 'America/Los_Angeles' });
  const [lender, renter] = await sellerAndBuyer(campus.domain);
  const book = await newListing(lender, BOOK);
  const due = `Due ${formatDueDate(campus.semesterEndDate)}`;
  const dueBadge = due.replace(/(Due \w{3})\w*( \d+).*/, '$1$2');

  const renting = await open(renter, `/listing/${book.id}`, {
    timezoneId: 'Pacific/Honolulu',
    viewport: { width: 320, height: 640 },
  });
  await button(renting, `Rent for ${campus.termName}`).click();
  await expect(shown(renting, due)).toBeVisible();
  await expectAccessible(renting);
  await payByCard(renting, 'Pay $30.00');

  await expect(shown(renting, 'Paid')).toBeVisible();
  await expect(shown(renting, dueBadge)).toBeVisible();
  await expect(shown(renting, 'Don’t share personal information')).toBeVisible();
  await expect(renting.getByRole('textbox', { name: 'Message' })).toBeEditable();
  await expect(button(renting, 'Details')).toBeInViewport({ ratio: 1 });
  await expect(shown(renting, 'In campus time')).toBeVisible();
  await expect(renting.getByRole('group', { name: 'Times to suggest' }).getByRole('button')).toHaveText([
    /[AP]M$/,
    /[AP]M$/,
  ]);
  await expectAccessible(renting);
  expect(await statusOf(book, lender)).toBe('reserved');
  const [order] = await ordersOf(renter);
  expect(order).toMatchObject({ status: 'paid', type: 'rent', rentalDueDate: campus.semesterEndDate });

  await handOff(order!, renter, lender);
  const lending = await open(lender, `/order/${order!.id}`, { timezoneId: 'Asia/Tokyo' });
  await expect(shown(lending, dueBadge)).toBeVisible();
  await expect(shown(lending, 'Completed')).toBeVisible();
  await expectAccessible(lending);
  await button(lending, 'Confirm return').click();
  await expectAccessible(lending);
  await button(lending, 'List again').click();
  await expect(shown(renting, 'Returned')).toBeVisible();
  expect(await statusOf(book, lender)).toBe('active');
});
