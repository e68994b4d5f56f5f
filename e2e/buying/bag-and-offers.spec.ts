import { expect, type Page } from '@playwright/test';
import { expectAccessible } from '../support/accessibility';
import { newCampus } from '../support/campuses';
import { test } from '../support/fixtures';
import { mailTo } from '../support/sandbox';
import { newStudent } from '../support/students';
import { tapCounter } from '../support/taps';
import { buy, newListing } from '../support/trades';
import { button, goToCardPage, ordersOf, payByCard, shown, watchCards } from './steps';

const AFTERNOONS = [1, 3, 5].map((weekday) => ({ weekday, from: '15:00', to: '18:00' }));
const SHELVES = [
  { area: 'North Campus', books: { Calculus: 'MATH 151', Biology: 'BIOL 110', Chemistry: 'CHEM 101' } },
  { area: 'West Village', books: { Economics: 'ECON 201', Statistics: 'STAT 200' } },
];

const link = (page: Page, name: string) => page.getByRole('link', { name }).filter({ visible: true }).first();

/** Five $20 books on two students' shelves. */
async function bookCampus() {
  const { domain } = await newCampus();
  const shelves = SHELVES.map(async ({ area, books }) => {
    const seller = await newStudent(domain);
    await seller.call('PATCH', '/me', { pickup: { area, times: AFTERNOONS } });
    const listed = Object.entries(books).map(([title, courseCode]) =>
      newListing(seller, { category: 'books', title, courseCode, edition: '9th', priceCents: 2000 }),
    );
    return { seller, books: await Promise.all(listed) };
  });
  const [buyer, first, second] = await Promise.all([
    newStudent(domain, { paypal: false }),
    shelves[0]!,
    shelves[1]!,
  ]);
  return { buyer, first, second };
}

test('five books from two sellers are bought, and both meet-ups proposed, in 20 taps and one payment', async ({
  open,
}) => {
  const { buyer, first, second } = await bookCampus();
  const cards = await watchCards();
  const page = await open(buyer);
  const taps = tapCounter();

  for (const { seller, books } of [first, second]) {
    await taps.tap(link(page, books[0]!.title));
    await taps.tap(link(page, seller.username));
    for (const { title } of books) await taps.tap(button(page, `Add ${title} to bag`));
    if (seller === second.seller) break;
    await expectAccessible(page);
    await taps.tap(button(page, 'Back'));
    await expect(page).toHaveURL(/\/listing\//);
    await taps.tap(button(page, 'Back'));
  }
  await taps.tap(button(page, 'View bag (5)'));
  for (const { area } of SHELVES) await expect(shown(page, area)).toBeVisible();
  await expectAccessible(page);
  await taps.tap(button(page, 'Pay $100.00'));
  await taps.tap(button(page, 'Pay'));

  for (const row of [/3 items:.*Calculus/, /2 items:.*Economics/]) {
    if (/\/order\//.test(page.url())) await taps.tap(button(page, 'Back'));
    await taps.tap(page.getByRole('button', { name: row }));
    await taps.tap(page.getByRole('group', { name: 'Times to suggest' }).getByRole('button').first());
    await expect(shown(page, 'Waiting for the seller’s answer')).toBeVisible();
  }
  expect(taps.count).toBeLessThanOrEqual(20);
  expect(await cards()).toEqual({ captured: [10_000], refunded: [] });
  expect(await ordersOf(buyer)).toMatchObject(
    Array(5).fill({ status: 'paid', meetup: { proposedByMe: true } }),
  );
});

test('a bag filled from My courses marks what has sold, and a book lost at the card page is refunded', async ({
  open,
}) => {
  const { buyer, first, second } = await bookCampus();
  await buyer.call('PUT', '/me/courses', { text: 'MATH 151, BIOL 110, CHEM 101, ECON 201' });
  const page = await open(buyer, '/courses');
  await button(page, 'Add this set to bag').click();
  await expect(button(page, 'View bag (4)')).toBeVisible();
  await buy(first.seller, second.books[0]!);
  await button(page, 'View bag (4)').click();
  await expect(shown(page, 'Item just sold')).toBeVisible();
  await expectAccessible(page);

  await goToCardPage(page, 'Pay $60.00');
  await buy(second.seller, first.books[1]!);
  const cards = await watchCards();
  await button(page, 'Pay').click();
  await expect(shown(page, 'You got 2 of 3')).toBeVisible();
  await expect(shown(page, 'Item just sold')).toBeVisible();
  await expect(shown(page, /^\$20\.00 was refunded to your card/)).toBeVisible();
  await expectAccessible(page);
  expect(await cards()).toEqual({ captured: [6000], refunded: [2000] });
  await button(page, 'Arrange pick-up').click();
  await expect(page.getByRole('button', { name: /2 items:.*Calculus/ })).toBeVisible();
});

test('an offer is countered from its mail, accepted and paid, with fees on the agreed price', async ({
  open,
  later,
}) => {
  const { domain } = await newCampus();
  const [seller, buyer] = await Promise.all([newStudent(domain), newStudent(domain, { paypal: false })]);
  const desk = await newListing(seller);
  const buying = await open(buyer, `/listing/${desk.id}`);
  await button(buying, 'Make an offer').click();
  await buying.getByRole('textbox', { name: 'Amount' }).fill('20');
  await button(buying, 'Send').click();
  await expect(buying.getByRole('alert')).toHaveText('Name an amount from $25.00 to $49.99.');
  await button(buying, '$35').click();
  await expectAccessible(buying);
  await button(buying, 'Offer $35').click();
  await expect(shown(buying, '24 h left')).toBeVisible();

  await later({ minutes: 2 });
  const [mail] = await mailTo(seller.email);
  const selling = await open(seller, /\/app(\/offer\/\S+)/.exec(mail!.text)![1]);
  await expect(shown(selling, /^You’d get \$31\.95 after fees/)).toBeVisible();
  await expectAccessible(selling);
  await button(selling, 'Counter').click();
  await selling.getByRole('textbox', { name: 'Amount' }).fill(' 40 USD');
  await expect(shown(selling, 'You’d get $36.55 after fees.')).toBeVisible();
  await button(selling, 'Counter with $40').click();

  await expect(button(buying, 'Accept $40')).toBeVisible();
  await expectAccessible(buying);
  await button(buying, 'Accept $40').click();
  await payByCard(buying, 'Pay $40.00');
  await expect(buying).toHaveURL(/\/order\//);
  await expect(shown(selling, 'Paid for')).toBeVisible();
  expect(await ordersOf(seller)).toMatchObject([
    { itemCents: 4000, platformFeeCents: 320, payoutCents: 3655 },
  ]);

  const lamp = await newListing(seller, { title: 'Brass lamp' });
  await buyer.call('POST', '/offers', { listingId: lamp.id, cents: 2500 });
  await button(selling, 'Go to Orders').click();
  await expect(selling.getByRole('tab', { name: 'Orders, 2 waiting' })).toBeVisible();
  await expectAccessible(selling);
  await button(selling, 'Decline').click();
  await expect(shown(selling, 'Brass lamp')).toBeHidden();

  await selling.goto(`/app/listing/${lamp.id}`);
  await selling.getByRole('button', { name: 'You answer each one' }).click();
  await selling.getByRole('textbox', { name: 'Accept at once from' }).fill('45');
  await expectAccessible(selling);
  await button(selling, 'Save').click();
  await expect(shown(selling, 'Accepted at once from $45')).toBeVisible();
  expect(await buyer.call('POST', '/offers', { listingId: lamp.id, cents: 4500 })).toMatchObject({
    status: 'agreed',
  });

  await seller.call('PATCH', `/listings/${lamp.id}`, { priceCents: 4000 });
  await selling.goto('/app/orders');
  await expect(shown(selling, /^The price has dropped, so \$40 applies\. You’d get \$36\.55/)).toBeVisible();
  await expect(selling.getByRole('heading', { level: 2 })).toHaveText(['Needs you', 'In progress']);
});
