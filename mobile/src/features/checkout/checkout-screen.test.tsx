import type { Checkout } from '@campus-market/core/checkout';
import { campusDate } from '@campus-market/core/rentals';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { openAuthSessionAsync } from 'expo-web-browser';
import { showOrder } from '@/parts/show-order';
import { setOnline } from '@/platform/online';
import { createStore, useStore } from '@/platform/store';
import { fakeApi, refusal, type Replies } from '@/testing/fake-api';
import { ME, renderSignedIn, signIn } from '@/testing/render';
import { idOf, sampleListing } from '@/testing/sample-listing';
import { BOUGHT } from '@/testing/sample-order';
import { CheckoutScreen } from './checkout-screen';
import { rememberCheckout, rememberedCheckout } from './pending-checkout';
import { PendingCheckoutWatcher } from './pending-checkout-watcher';

const mockListingId = idOf(1);
const mockParams = createStore({});
const mockUseStore = useStore;
jest.mock('expo-router', () => ({
  router: { push: jest.fn(), setParams: (params: object) => mockParams.set(params) },
  useIsFocused: () => true,
  usePathname: () => '/',
  useLocalSearchParams: () => ({ listingId: mockListingId, ...mockUseStore(mockParams) }),
}));
jest.mock('@/parts/show-order');
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-crypto', () => ({ randomUUID: () => 'key' }));

const LISTING = sampleListing({ priceCents: 1200 });
const CHECKOUT: Checkout = {
  id: idOf(600),
  orderId: null,
  orderIds: [],
  type: 'sale',
  title: LISTING.title,
  photo: LISTING.photos[0]!,
  chargedCents: 1200,
  rentalDueDate: null,
  expiresAt: '2099-01-01T00:00:00.000Z',
  message: null,
  currentItemCents: 1200,
  listingId: LISTING.id,
  status: 'open',
  itemCents: 1200,
  creditAppliedCents: 0,
  approveUrl: 'https://paypal.example/approve',
  ending: null,
  refund: null,
  lines: [],
  fromBag: false,
};

async function openCheckout(replies: Replies = {}, me = {}) {
  const calls = fakeApi({
    'GET /listings/:id': { body: LISTING },
    'GET /orders': { body: { items: [], nextCursor: null } },
    'POST /checkouts': { status: 201, body: CHECKOUT },
    'POST /orders': { status: 201, body: BOUGHT },
    ...replies,
  });
  await renderSignedIn(<CheckoutScreen />, me);
  return () => calls.filter(({ route }) => route === 'POST /checkouts').map(({ body }) => body);
}

function rentalEndingIn(days: number) {
  const semesterEndDate = campusDate(ME.campus.timeZone, new Date(Date.now() + days * 86_400_000));
  return openCheckout(
    { 'GET /listings/:id': { body: { ...LISTING, mode: 'rent' } } },
    { campus: { ...ME.campus, semesterEndDate } },
  );
}

async function press(name: string, times = 1) {
  const button = await screen.findByRole('button', { name });
  await act(async () => {
    for (let tap = 0; tap < times; tap += 1) fireEvent.press(button);
  });
}

const orderOpened = () => waitFor(() => expect(showOrder).toHaveBeenCalledWith(BOUGHT.id));

beforeEach(() => {
  jest.clearAllMocks();
  mockParams.set({});
  jest.mocked(openAuthSessionAsync).mockResolvedValue({ type: 'dismiss' } as never);
});

test('a double tap pays once, and the order opens though the browser reports a dismissal', async () => {
  const started = await openCheckout();
  await press('Pay $12.00', 2);
  await orderOpened();

  expect(openAuthSessionAsync).toHaveBeenCalledTimes(1);
  expect(started()).toEqual([
    {
      listingId: LISTING.id,
      useCredit: true,
      expectedItemCents: 1200,
      expectedChargedCents: 1200,
      expectedRevisions: { [LISTING.id]: 1 },
      returnTo: 'app',
    },
  ]);
  expect(await rememberedCheckout()).toBeNull();
});

test('the payment is checked even when the phone thinks it is offline on coming back', async () => {
  jest.mocked(openAuthSessionAsync).mockImplementation(async () => {
    setOnline(false);
    return { type: 'dismiss' } as never;
  });
  await openCheckout();
  await press('Pay $12.00');
  await orderOpened();
  expect(screen.queryByText(/Offline/)).toBeNull();
});

test('with no answer after paying, Pay is not offered again until the server has spoken', async () => {
  let reachable = false;
  await openCheckout({ 'POST /orders': () => (reachable ? { status: 200, body: BOUGHT } : 'offline') });
  await press('Pay $12.00');
  await screen.findByText('We can’t check your payment yet');
  expect(screen.queryByRole('button', { name: /^Pay/ })).toBeNull();
  expect(await rememberedCheckout()).toMatchObject({ id: CHECKOUT.id, listingId: LISTING.id });

  reachable = true;
  act(() => setOnline(true));
  await orderOpened();
});

test('credit is on by default and can be switched off', async () => {
  const started = await openCheckout({}, { creditCents: 500 });
  await screen.findByRole('button', { name: 'Pay $7.00' });
  fireEvent(screen.getByLabelText('Use my credit'), 'valueChange', false);
  await press('Pay $12.00');
  await orderOpened();
  expect(started()).toMatchObject([{ useCredit: false, expectedChargedCents: 1200 }]);
});

test('credit that covers the price pays in one tap, with no card page', async () => {
  await openCheckout(
    { 'POST /checkouts': { status: 201, body: { ...CHECKOUT, approveUrl: null } } },
    { creditCents: 1500 },
  );
  await press('Pay with credit');
  await orderOpened();
  expect(openAuthSessionAsync).not.toHaveBeenCalled();
});

test('a price edited before Pay shows both prices and waits for a new tap', async () => {
  let priceCents = 1200;
  await openCheckout({
    'GET /listings/:id': () => ({ body: { ...LISTING, priceCents } }),
    'POST /checkouts': () => {
      priceCents = 900;
      return refusal(412, 'checkout_changed', 'The price changed from $12.00 to $9.00', {
        itemCents: 900,
        chargedCents: 900,
      });
    },
  });
  await press('Pay $12.00');
  await screen.findByText('The price changed from $12.00 to $9.00');
  expect(screen.getByRole('button', { name: 'Pay $9.00' })).toBeEnabled();
  expect(openAuthSessionAsync).not.toHaveBeenCalled();
});

test.each([
  ['card_declined', 402, 'payment_declined', 'Your payment was declined'],
  ['credit_spent', 412, 'checkout_changed', 'Your credit was spent on another purchase'],
  ['details_changed', 412, 'checkout_changed', 'The seller edited this listing while you were paying'],
  ['timed_out', 422, 'checkout_expired', 'This checkout expired after 30 minutes'],
] as const)(
  'a checkout that ends as %s says so, and can be paid again',
  async (ending, status, code, title) => {
    await openCheckout({
      'POST /orders': refusal(status, code, title, { checkout: { ...CHECKOUT, ending } }),
    });
    await press('Pay $12.00');
    await screen.findByText(title);
    expect(screen.getByText(/You haven’t been charged/)).toBeOnTheScreen();
    await press('Pay $12.00');
    await waitFor(() => expect(openAuthSessionAsync).toHaveBeenCalledTimes(2));
    await screen.findByText(title);
  },
);

test('a lost race is told with its refund, even if the listing cannot be reloaded', async () => {
  mockParams.set({ checkoutId: CHECKOUT.id });
  const checkout: Checkout = {
    ...CHECKOUT,
    status: 'lost',
    ending: 'sold',
    currentItemCents: null,
    refund: { status: 'pending', cents: 1200 },
  };
  await openCheckout({
    'GET /listings/:id': 'timeout',
    'POST /orders': refusal(409, 'item_just_sold', 'Item just sold', { checkout }),
  });
  await screen.findByText('Item just sold');
  expect(screen.getByText(/\$12\.00 is on its way back to your card/)).toBeOnTheScreen();
});

test('coming back to the checkout of an item already bought leads to its order', async () => {
  await openCheckout({
    'GET /listings/:id': { body: { ...LISTING, status: 'reserved' } },
    'GET /orders': { body: { items: [BOUGHT], nextCursor: null } },
  });
  await press('See my order');
  await orderOpened();
});

test('a rental with under 14 days left needs a nod', async () => {
  const started = await rentalEndingIn(5);
  await press('Pay $12.00');
  await screen.findByText('Tick the box to rent it for the days that are left.');
  expect(started()).toEqual([]);
  fireEvent.press(screen.getByRole('checkbox'));
  await press('Pay $12.00');
  await orderOpened();
});

test('a rental cannot be paid for once the term has ended', async () => {
  await rentalEndingIn(-2);
  await screen.findByText('Spring has ended');
  expect(screen.getByRole('button', { name: 'Pay $12.00' })).toBeDisabled();
});

test('reopening the app goes back to a payment whose outcome was never seen', async () => {
  await signIn();
  await rememberCheckout(CHECKOUT);
  await renderSignedIn(<PendingCheckoutWatcher />);
  await waitFor(() =>
    expect(router.push).toHaveBeenCalledWith(`/checkout/${LISTING.id}?checkoutId=${CHECKOUT.id}`),
  );
});
