import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { setOnline } from '@/platform/online';
import { openListing } from '@/queries/listings';
import { fakeApi, refusal } from '@/testing/fake-api';
import { ME, renderSignedIn, signIn } from '@/testing/render';
import { idOf, sampleCard, sampleListing } from '@/testing/sample-listing';
import { ListingScreen } from './listing-screen';

jest.mock('expo-router', () => ({
  router: { push: jest.fn() },
  useLocalSearchParams: () => ({ id: jest.requireActual('@/testing/sample-listing').idOf(1) }),
  useFocusEffect: jest.fn(),
}));

const ROUTE = 'GET /listings/:id';
const button = (name: string) => screen.queryByRole('button', { name });

async function show(changes: Parameters<typeof sampleListing>[0], me?: Partial<typeof ME>) {
  fakeApi({ [ROUTE]: { body: sampleListing(changes) }, 'GET /favourites/ids': { body: { ids: [] } } });
  await renderSignedIn(<ListingScreen />, me);
  await screen.findByText('3 trades');
}

test("it opens at once from the card's data, then says that the item is sold", async () => {
  let answer = () => {};
  fakeApi({
    [ROUTE]: () =>
      new Promise((resolve) => (answer = () => resolve({ body: sampleListing({ status: 'sold' }) }))),
  });
  await signIn();
  openListing(sampleCard(1));
  await renderSignedIn(<ListingScreen />);
  expect(screen.getByText('Desk 1')).toBeOnTheScreen();
  await act(async () => {});
  await act(async () => answer());
  await screen.findByText('This item is sold');
  expect(button('Buy now')).toBeNull();
});

test('a buyer sees what it earns and what credit leaves, and cannot buy offline', async () => {
  await show({ priceCents: 1200 }, { creditCents: 500 });
  expect(screen.getByText('$7.00 with your credit')).toBeOnTheScreen();
  expect(screen.getByText(/Earn 10 points/)).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Buy now' }));
  expect(router.push).toHaveBeenLastCalledWith(`/checkout/${idOf(1)}`);
  act(() => setOnline(false));
  expect(button('Buy now')).toBeDisabled();
});

test('a rental names its term and due date', async () => {
  await show({ category: 'books', mode: 'rent' });
  expect(button('Rent for Spring')).toBeEnabled();
  expect(screen.getByText(/Due back May 14, 2099/)).toBeOnTheScreen();
});

test('a rental cannot be started once the term has ended', async () => {
  await show(
    { category: 'books', mode: 'rent' },
    { campus: { ...ME.campus, semesterEndDate: '2020-05-14' } },
  );
  expect(button('Rent for Spring')).toBeDisabled();
  expect(screen.getByText('Spring has ended')).toBeOnTheScreen();
});

test('the owner gets Edit and Delete in place of Buy and Report', async () => {
  await show({ mine: true });
  expect(['Edit', 'Delete', 'Buy now', 'Report this listing'].filter(button)).toEqual(['Edit', 'Delete']);
});

test("another campus's link is not found", async () => {
  fakeApi({ [ROUTE]: refusal(404, 'not_found', 'No such listing.') });
  await renderSignedIn(<ListingScreen />);
  expect(await screen.findByText('Listing not found')).toBeOnTheScreen();
});
