import { act, waitFor } from '@testing-library/react-native';
import { useEffect } from 'react';
import { type Call, fakeApi } from '@/testing/fake-api';
import { renderSignedIn } from '@/testing/render';
import { idOf, pageOfCards, sampleCard, sampleListing } from '@/testing/sample-listing';
import { type CardList, useCardList } from './cards';
import { refreshListing } from './listings';

jest.mock('expo-router', () => ({ router: {} }));

const cards = (from: number, to: number) =>
  Array.from({ length: to - from + 1 }, (_, index) => sampleCard(from + index));
const cursorOf = ({ params }: Call) => (params as { cursor?: string }).cursor ?? null;
const twentyFive = (call: Call) =>
  cursorOf(call) ? pageOfCards(cards(21, 25)) : pageOfCards(cards(1, 20), 'next');

let list: CardList;

function Probe() {
  const current = useCardList('/listings');
  const { data, isFetching } = current.query;
  useEffect(() => {
    list = current;
  }, [current, data, isFetching]);
  return null;
}

async function openList(length: number) {
  await renderSignedIn(<Probe />);
  await waitFor(() => expect(list.query.data && list.cards).toHaveLength(length));
}

async function loadMore(length: number) {
  act(() => list.loadMore());
  await waitFor(() => expect(list.cards).toHaveLength(length));
}

test('an empty campus is never asked for more', async () => {
  const calls = fakeApi({ 'GET /listings': pageOfCards([]) });
  await openList(0);
  await act(async () => list.loadMore());
  expect(calls).toHaveLength(1);
});

test('25 items take two calls, however often the end is reached', async () => {
  const calls = fakeApi({ 'GET /listings': twentyFive });
  await openList(20);
  act(() => list.loadMore());
  await loadMore(25);
  await act(async () => list.loadMore());
  expect(calls.map(cursorOf)).toEqual([null, 'next']);
});

test('a refresh asks for the first page only, and no more is loaded meanwhile', async () => {
  fakeApi({ 'GET /listings': twentyFive });
  await openList(20);
  let answer = () => {};
  const calls = fakeApi({
    'GET /listings': () =>
      new Promise((resolve) => (answer = () => resolve(pageOfCards(cards(0, 19), 'next')))),
  });
  await act(async () => void list.refresh());
  await waitFor(() => expect(calls).toHaveLength(1));
  await act(async () => list.loadMore());
  await act(async () => answer());
  await waitFor(() => expect(list.cards[0]?.title).toBe('Desk 0'));
  expect(calls.map(cursorOf)).toEqual([null]);
});

test('a failed refresh keeps every page, and one that works starts over', async () => {
  fakeApi({ 'GET /listings': twentyFive });
  await openList(20);
  await loadMore(25);
  fakeApi({ 'GET /listings': 'offline' });
  await act(() => list.refresh());
  expect(list.cards).toHaveLength(25);
  fakeApi({ 'GET /listings': twentyFive });
  await act(() => list.refresh());
  await waitFor(() => expect(list.cards).toHaveLength(20));
  await loadMore(25);
});

test('a card that comes again on a later page shows once', async () => {
  fakeApi({
    'GET /listings': (call) => (cursorOf(call) ? pageOfCards(cards(2, 3)) : pageOfCards(cards(1, 2), 'next')),
  });
  await openList(2);
  await loadMore(3);
  expect(list.cards.map(({ title }) => title)).toEqual(['Desk 1', 'Desk 2', 'Desk 3']);
});

test('what a listing turns out to be reaches its card, without the list being fetched', async () => {
  const calls = fakeApi({
    'GET /listings': pageOfCards(cards(1, 3)),
    'GET /listings/:id': ({ path }) => ({
      body: sampleListing(
        path.endsWith(idOf(1)) ? { status: 'reserved' } : { id: idOf(2), status: 'removed' },
      ),
    }),
  });
  await openList(3);
  await act(() => refreshListing(idOf(1)));
  await act(() => refreshListing(idOf(2)));
  await waitFor(() => expect(list.cards).toEqual([sampleCard(1, { status: 'reserved' }), sampleCard(3)]));
  expect(calls.filter(({ route }) => route === 'GET /listings')).toHaveLength(1);
});
