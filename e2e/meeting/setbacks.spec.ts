import { expect } from '@playwright/test';
import { button, sellerAndBuyer, shown } from '../buying/steps';
import { expectAccessible } from '../support/accessibility';
import { newCampus } from '../support/campuses';
import { test } from '../support/fixtures';
import { mailTo } from '../support/sandbox';
import type { Student } from '../support/students';
import { buy, handOff, newListing } from '../support/trades';

const feedOf = async (student: Student) =>
  (await student.call<{ items: unknown[] }>('GET', '/listings')).items;

test('a silent seller is nudged, then paused until they return, and the buyer leaves without blame', async ({
  open,
  later,
}) => {
  const [seller, buyer] = await sellerAndBuyer((await newCampus()).domain);
  const { id } = await buy(buyer, await newListing(seller));
  await later({ hours: 24 });
  await expect
    .poll(async () => (await mailTo(seller.email)).map(({ subject }) => subject).join())
    .toContain('is waiting to hear from you');
  await later({ hours: 24 });

  const buying = await open(buyer, `/order/${id}`);
  await expect(shown(buying, 'No reply from the seller')).toBeVisible();
  await button(buying, 'Cancel order').click();
  await expect(shown(buying, 'This won’t count against you')).toBeVisible();
  await expectAccessible(buying);
  await button(buying, 'Yes, cancel').click();
  await expect(shown(buying, 'You cancelled the order: no reply')).toBeVisible();
  expect(await feedOf(buyer)).toEqual([]);

  await seller.call('GET', '/me');
  await later({ minutes: 1 });
  expect(await feedOf(buyer)).toHaveLength(1);
});

test('a clash is warned of; a no-show is reported after the agreed time, and contested', async ({
  open,
  later,
}) => {
  const [seller, buyer] = await sellerAndBuyer((await newCampus()).domain);
  const startsAt = new Date(Date.now() + 3 * 3_600_000).toISOString();
  const [other, order] = [
    await buy(buyer, await newListing(seller)),
    await buy(buyer, await newListing(seller)),
  ];
  await buyer.call('PUT', `/orders/${other.id}/meetup`, { place: 'Student union', startsAt });
  await seller.call('PUT', `/orders/${order.id}/meetup`, { place: 'Library steps', startsAt });
  const buying = await open(buyer, `/order/${order.id}`, { timezoneId: 'Asia/Tokyo' });
  await expect(shown(buying, /· campus time$/).first()).toBeVisible();
  await expect(shown(buying, 'You have another meet-up around then, at Student union.')).toBeVisible();
  await button(buying, 'Accept').click();
  await button(buying, 'Accept anyway').click();
  await expect(shown(buying, 'Agreed')).toBeVisible();
  await expect(button(buying, 'They didn’t show')).toBeHidden();

  await later({ hours: 3, minutes: 20 });
  await buying.reload();
  await button(buying, 'They didn’t show').click();
  await button(buying, 'Report no-show').click();
  await expect(shown(buying, 'You reported a no-show.')).toBeVisible();
  expect(await buyer.call('GET', `/students/${seller.username}`)).toMatchObject({ noShows: 1 });

  const selling = await open(seller, `/order/${order.id}`);
  await button(selling, 'Contest').click();
  await expect(shown(buying, 'The no-show was contested, so it doesn’t count.')).toBeVisible();
  expect(await buyer.call('GET', `/students/${seller.username}`)).toMatchObject({ noShows: 0 });
});

test('an overdue book is asked for in the return chat, returned, kept, and listed again', async ({
  open,
  later,
}) => {
  const [lender, renter] = await sellerAndBuyer((await newCampus()).domain);
  const order = await buy(
    renter,
    await newListing(lender, { category: 'books', mode: 'rent', title: 'Calculus' }),
  );
  await handOff(order, renter, lender);
  await later({ minutes: 1 });
  await later({ days: 123 });

  const [lending, renting] = await Promise.all([
    open(lender, `/order/${order.id}`),
    open(renter, `/order/${order.id}`),
  ]);
  await expect(shown(lending, 'Ask the renter for your book')).toBeVisible();
  await expect(shown(lending, 'Return chat')).toBeVisible();
  await lending.getByRole('textbox', { name: 'Message' }).fill('Could I have it back?');
  await button(lending, 'Send').click();
  await expect(shown(renting, 'Could I have it back?')).toBeInViewport();
  await renting.getByRole('group', { name: 'Times to suggest' }).getByRole('button').first().click();
  await button(lending, 'Accept').click();
  await expect(shown(lending, 'Agreed')).toBeVisible();

  await button(lending, 'Confirm return').click();
  await button(lending, 'Keep it').click();
  await expect(shown(renting, 'Returned')).toBeVisible();
  expect(await feedOf(renter)).toEqual([]);
  await lending.goto('/app/listings');
  await lending.getByRole('button', { name: /^(List again|Resume)/ }).click();
  await expect.poll(() => feedOf(renter)).toHaveLength(1);
});
