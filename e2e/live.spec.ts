import { expect, type Page } from '@playwright/test';
import { button, shown } from './buying/steps';
import { newCampus } from './support/campuses';
import { test } from './support/fixtures';
import { newStudent } from './support/students';
import { buy, newListing } from './support/trades';

const BOOK = { category: 'books', title: 'Calculus', courseCode: 'MATH 151' };

const card = (page: Page, name: RegExp) => page.getByRole('link', { name });

test('open screens follow a sale, a cancel and an edit, catch up after a gap, and then ask nothing', async ({
  open,
}) => {
  const { domain } = await newCampus();
  const [seller, buyer, onlooker] = await Promise.all([
    newStudent(domain),
    newStudent(domain),
    newStudent(domain),
  ]);
  const cheap = await newListing(seller, { ...BOOK, priceCents: 2000 });
  const dear = await newListing(seller, { ...BOOK, priceCents: 4000 });
  const [selling, looking] = await Promise.all([
    open(seller, '/listings'),
    open(onlooker, '/search?q=MATH+151'),
  ]);
  await expect(card(selling, /^Calculus, \$20, Sale/)).toBeVisible();
  await expect(card(looking, /^Buy from \$20/)).toBeVisible();

  const order = await buy(buyer, cheap);
  await expect(card(selling, /^Calculus, \$20/)).toBeHidden();
  await selling.getByRole('radio', { name: 'Sold' }).click();
  await expect(card(selling, /^Calculus, \$20, Reserved/)).toBeVisible();
  await expect(card(looking, /^Buy from \$40/)).toBeVisible();

  await button(looking, 'Back').click();
  await button(looking, 'Books').click();
  await expect(card(looking, /^Calculus/)).toHaveCount(1);
  await newListing(seller, { ...BOOK, title: 'Linear Algebra' });
  await buyer.call('POST', `/orders/${order.id}/cancel`);
  await seller.call('PATCH', `/listings/${dear.id}`, { category: 'furniture' });
  await expect(card(looking, /^Calculus, \$20/)).toBeVisible();
  await expect(card(looking, /^Calculus, \$40/)).toBeHidden();

  // What is newly listed waits behind the pill, so that the feed does not move under a thumb.
  await expect(card(looking, /^Linear Algebra/)).toBeHidden();
  await button(looking, '1 new listing').click();
  await expect(card(looking, /^Linear Algebra/)).toBeVisible();

  await selling.context().setOffline(true);
  await expect(shown(selling, /^Offline/)).toBeVisible();
  await buy(buyer, dear);
  await selling.context().setOffline(false);
  await expect(card(selling, /^Calculus, \$40, Reserved/)).toBeVisible();

  const idle = await open(buyer, `/order/${order.id}`);
  await idle.clock.install();
  await idle.reload({ waitUntil: 'networkidle' });
  await expect(shown(idle, 'Refunded')).toBeVisible();
  await idle.clock.runFor(5_000);
  await idle.waitForLoadState('networkidle');
  const asked: string[] = [];
  idle.on('request', (request) => asked.push(request.url()));
  for (let turn = 0; turn < 6; turn++) await idle.clock.runFor(10_000);
  expect(asked).toEqual([]);
});

test('a sign-in that ends while the socket is down still leads to Welcome', async ({ open }) => {
  const student = await newStudent('state.edu', { paypal: false });
  const page = await open(student, '/inbox');
  await page.routeWebSocket(/\/events$/, (socket) => socket.close());
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Inbox' })).toBeVisible();
  await student.call('POST', '/auth/sign-out', {});
  await expect(button(page, 'Sign up / Sign in')).toBeVisible();
});
