import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { fakeApi, refusal } from '@/testing/fake-api';
import { renderSignedIn } from '@/testing/render';
import { idOf, pageOfCards, sampleCard } from '@/testing/sample-listing';
import { FeedScreen } from './feed-screen';

jest.mock('expo-router', () => ({
  router: { push: jest.fn(), navigate: jest.fn(), setParams: jest.fn() },
  useIsFocused: () => true,
}));
jest.mock('@react-navigation/native', () => ({ useRoute: () => ({}) }));

const QUIET = {
  'GET /favourites/ids': { body: { ids: [] } },
  'GET /listings/new-count': { body: { count: 0 } },
};
const ONE_DESK = { ...QUIET, 'GET /listings': pageOfCards([sampleCard(1)]) };
const EMPTY = 'Nothing listed yet — be the first';

test('acceptance 3: an empty campus shows the empty state and a Sell button', async () => {
  fakeApi({ ...QUIET, 'GET /listings': pageOfCards([]) });
  await renderSignedIn(<FeedScreen />);
  await screen.findByText(EMPTY);
  fireEvent.press(screen.getByRole('button', { name: 'Sell' }));
  expect(router.navigate).toHaveBeenCalledWith('/sell');
});

test('a network error never looks like an empty feed', async () => {
  fakeApi({ 'GET /listings': 'offline' });
  await renderSignedIn(<FeedScreen />);
  const retry = await screen.findByRole('button', { name: 'Retry' });
  expect(screen.queryByText(EMPTY)).toBeNull();
  fakeApi(ONE_DESK);
  fireEvent.press(retry);
  await screen.findByText('Desk 1');
});

test('a card tells all that it shows, and marks my own', async () => {
  const book = sampleCard(1, {
    title: 'Calculus',
    mode: 'rent',
    priceCents: 1999,
    detail: 'MATH 151',
    mine: true,
  });
  fakeApi({ ...QUIET, 'GET /listings': pageOfCards([book]) });
  await renderSignedIn(<FeedScreen />);
  fireEvent.press(
    await screen.findByRole('link', { name: 'Calculus, $19.99 a semester, Rent, Good, MATH 151, Yours' }),
  );
  expect(router.push).toHaveBeenCalledWith(`/listing/${idOf(1)}`);
  expect(screen.queryByRole('button', { name: 'Save Calculus' })).toBeNull();
});

test('a heart that the server refuses changes back, and says why', async () => {
  fakeApi({
    ...ONE_DESK,
    'PUT /favourites/:id': refusal(422, 'too_many_favourites', 'You have 500 favourites.'),
  });
  await renderSignedIn(<FeedScreen />);
  fireEvent.press(await screen.findByRole('button', { name: 'Save Desk 1' }));
  await screen.findByText('You have 500 favourites.');
  await waitFor(() => expect(screen.getByRole('button', { name: 'Save Desk 1' })).not.toBeSelected());
});

test.each([
  [0, 0],
  [500, 1],
])('with %i cents of credit, its filter is offered %i times', async (creditCents, times) => {
  fakeApi(ONE_DESK);
  await renderSignedIn(<FeedScreen />, { creditCents });
  await screen.findByText('Desk 1');
  expect(screen.queryAllByRole('button', { name: 'Covered by my credit' })).toHaveLength(times);
});
