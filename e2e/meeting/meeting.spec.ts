import type { Order } from '@campus-market/core/orders';
import { expect, type Page } from '@playwright/test';
import { button, ordersOf, payByCard, payoutsTo, sellerAndBuyer, shown } from '../buying/steps';
import { expectAccessible } from '../support/accessibility';
import { showToCamera, WITH_CAMERA } from '../support/camera';
import { newCampus } from '../support/campuses';
import { test } from '../support/fixtures';
import { mailTo } from '../support/sandbox';
import { tapCounter } from '../support/taps';
import { buy, newListing } from '../support/trades';

test.use(WITH_CAMERA);

const EVENINGS = [1, 2, 3, 4, 5, 6, 7].map((weekday) => ({ weekday, from: '17:00', to: '19:00' }));

async function holdCodeToCamera(buying: Page) {
  await expectAccessible(buying);
  await showToCamera(await buying.getByRole('img', { name: 'Hand-off QR code' }).screenshot());
}

test('from seeing where and when, through one mail and one scan, to two ratings', async ({ open, later }) => {
  const [seller, buyer] = await sellerAndBuyer((await newCampus()).domain);
  await seller.call('PATCH', '/me', { pickup: { area: 'North Campus', times: EVENINGS } });
  const sofa = await newListing(seller, { title: 'Grey sofa', priceCents: 30_000 });
  const buying = await open(buyer, `/listing/${sofa.id}`);
  await expect(shown(buying, /North Campus/).first()).toBeVisible();
  await expect(shown(buying, /5–7 PM/).first()).toBeVisible();
  await button(buying, 'Buy now').click();
  await expect(button(buying, 'Pay $300.00')).toBeVisible();
  await expect(shown(buying, /North Campus/).first()).toBeVisible();
  await payByCard(buying, 'Pay $300.00');

  const taps = tapCounter();
  await expect(shown(buying, 'Building entrance, North Campus')).toBeInViewport();
  await taps.tap(buying.getByRole('group', { name: 'Times to suggest' }).getByRole('button').nth(1));
  await expect(shown(buying, 'Waiting for the seller’s answer')).toBeVisible();
  const composer = buying.getByRole('textbox', { name: 'Message' });
  for (const text of ['Hello!', 'Is there a lift?', 'I will bring a rented truck']) {
    await composer.fill(text);
    await composer.press('Enter');
  }
  await expect.poll(() => seller.call('GET', '/chat/unread')).toMatchObject({ total: 3 });

  await later({ minutes: 2 });
  const aboutMessages = async () =>
    (await mailTo(seller.email)).filter(({ text }) => /Hello!|rented truck/.test(text));
  await expect.poll(aboutMessages).toMatchObject([{ subject: expect.stringContaining('Grey sofa') }]);
  const [mail] = await aboutMessages();
  const selling = await open(seller, /\/app(\/order\/\S+)/.exec(mail!.text)![1]);
  await expect(shown(selling, 'I will bring a rented truck')).toBeInViewport();
  await taps.tap(button(selling, 'Accept'));
  await expect(shown(buying, 'Agreed')).toBeVisible();
  expect(taps.count).toBeLessThanOrEqual(4);

  const [{ meetup, createdAt }] = (await ordersOf(buyer)) as [Order];
  await later({ minutes: (Date.parse(meetup!.startsAt) - Date.parse(createdAt)) / 60_000 - 10 });
  await buying.goto(`/app/listing/${sofa.id}`);
  await button(buying, 'See my order').click();
  await button(buying, 'I’m here').click();
  await expect(selling.getByRole('log').getByText('I’m here')).toBeInViewport();

  await button(buying, 'Show code').click();
  await button(buying, 'It’s all good, show the code').click();
  await holdCodeToCamera(buying);
  await button(selling, 'Scan code').click();
  await expect(shown(selling, 'You can let go of the item.')).toBeVisible();

  for (const phone of [buying, selling]) await button(phone, 'Thumbs up').click();
  await expect(shown(buying, 'They gave you a thumbs up')).toBeVisible();
  await expect.poll(() => payoutsTo(seller.paypalEmail)).toEqual([27_575]);
});

test('four of five books change hands in eight taps, and the fifth is cancelled alone', async ({ open }) => {
  const [seller, buyer] = await sellerAndBuyer((await newCampus()).domain);
  const titles = ['Algebra', 'Biology', 'Calculus', 'Drama', 'Ethics'];
  await buy(
    buyer,
    await Promise.all(
      titles.map((title) => newListing(seller, { category: 'books', title, priceCents: 1000 })),
    ),
  );
  const [selling, buying] = await Promise.all([open(seller), open(buyer)]);

  const taps = tapCounter();
  for (const phone of [buying, selling]) {
    await taps.tap(phone.getByRole('tab', { name: 'Orders, 1 waiting' }));
    await taps.tap(phone.getByRole('button', { name: /5 items:.*Algebra/ }));
  }
  await expect(shown(buying, 'You paid $50.00')).toBeVisible();
  await taps.tap(button(buying, 'Show code'));
  await taps.tap(buying.getByRole('checkbox', { name: 'Drama' }));
  await expect(shown(buying, /^It releases your \$40\.00/)).toBeVisible();
  await taps.tap(button(buying, 'It’s all good, show the code'));
  await holdCodeToCamera(buying);
  await taps.tap(button(selling, 'Scan code'));
  await expect(shown(selling, 'Hand over only Algebra, Biology, Calculus, Ethics.')).toBeVisible();
  expect(taps.count).toBeLessThanOrEqual(8);

  await expect(shown(buying, 'You earned 40 points')).toBeVisible();
  await button(buying, 'Cancel order').click();
  await button(buying, 'Not as described').click();
  await button(buying, 'Yes, cancel').click();
  await expect(shown(selling, /cancelled the order: not as described · Drama$/)).toBeVisible();
  expect(await payoutsTo(seller.paypalEmail)).toEqual([895, 895, 895, 895]);
});
