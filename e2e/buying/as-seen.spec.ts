import { expect } from '@playwright/test';
import { expectAccessible } from '../support/accessibility';
import { newCampus, saveCampus } from '../support/campuses';
import { test } from '../support/fixtures';
import { setFaults } from '../support/sandbox';
import { backstage } from '../support/server';
import { newStudent } from '../support/students';
import { newListing } from '../support/trades';
import {
  accountOf,
  approveUnseen,
  button,
  goToCardPage,
  ordersOf,
  payByCard,
  sellerAndBuyer,
  shown,
  watchCards,
} from './steps';

test('an edit or a new due date before Pay is shown, and the buyer is asked again', async ({ open }) => {
  const campus = await newCampus();
  const [seller, buyer] = await sellerAndBuyer(campus.domain);
  const book = await newListing(seller, {
    category: 'books',
    title: 'Calculus',
    condition: 'like_new',
    edition: '9th',
  });
  const cards = await watchCards();
  const page = await open(buyer, `/checkout/${book.id}`);

  /** The change lands after the tap, and before the server hears of it. */
  async function payAcross(change: () => Promise<unknown>) {
    await page.route('**/checkouts', (route) => change().then(() => route.continue()), { times: 1 });
    await button(page, 'Pay $50.00').click();
  }
  await payAcross(() =>
    seller.call('PATCH', `/listings/${book.id}`, { mode: 'rent', condition: 'fair', edition: '4th' }),
  );
  await expect(
    shown(page, /was for sale, now for rent\s+Condition: was Like new, now Fair\s+Edition: was 9th, now 4th/),
  ).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Accept the changes').click();

  const semesterEndDate = new Date(Date.now() + 40 * 86_400_000).toISOString().slice(0, 10);
  await payAcross(() => saveCampus(buyer.campusId, campus.domain, { semesterEndDate }));
  await expect(shown(page, /^Due date: was .+, now /)).toBeVisible();
  expect((await cards()).captured).toEqual([]);

  await button(page, 'Accept the changes').click();
  await payByCard(page, 'Pay $50.00');
  await expect(page).toHaveURL(/\/order\//);
  expect(await ordersOf(buyer)).toMatchObject([{ type: 'rent', rentalDueDate: semesterEndDate }]);
});

test('a payment made while PayPal is down is being checked, and once cancelled is not announced', async ({
  open,
  allowConsoleError,
}) => {
  allowConsoleError(/status of 502/);
  const [seller, buyer] = await sellerAndBuyer();
  const desk = await newListing(seller);
  const phone = await open(buyer, `/checkout/${desk.id}`);
  await goToCardPage(phone, 'Pay $50.00');
  await setFaults({ paypal: 'down' });
  await approveUnseen(phone);

  const laptop = await open(buyer, '/orders');
  await laptop.waitForResponse((response) => response.status() === 502);
  await expect(shown(laptop, 'Checking your payment')).toBeVisible();
  await expect(button(laptop, 'Discard')).toBeHidden();
  await setFaults({});
  await expect(shown(laptop, 'Checking your payment')).toBeHidden();

  const [order] = await ordersOf(seller);
  await seller.call('POST', `/orders/${order!.id}/cancel`, {});
  await phone.goto('/app/');
  await expect(shown(phone, `Your order for ${desk.title} was cancelled`)).toBeVisible();
  await expect(phone).toHaveURL(/\/order\//);
});

test('a redemption whose reply is lost says that it went through', async ({ open, allowConsoleError }) => {
  allowConsoleError(/ERR_FAILED/);
  const student = await newStudent('state.edu', { paypal: false });
  await backstage('givePoints', student.id, 1000);
  const page = await open(student, '/rewards');
  await page.route('**/points/redeem', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(page, 'Redeem $10.00').click();
  await button(page, 'Fewer points').click();
  await button(page, 'Redeem for $5.00').click();

  await expect(shown(page, 'That went through')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Done').click();
  expect(await accountOf(student)).toMatchObject({ pointsBalance: 500, creditCents: 500 });
});
