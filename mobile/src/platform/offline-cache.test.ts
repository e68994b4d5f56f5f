import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import { ME, signIn } from '@/testing/render';
import { accountStorage } from './account-storage';
import { queryClient } from './query-client';
import { currentSession, endSession, restoreSession } from './session';

const letItSave = () => jest.advanceTimersByTimeAsync(2_000);
const everythingStored = async () => AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

function load(name: string, data: unknown, persist?: 'always' | 'recent') {
  return queryClient.fetchQuery({ queryKey: [name], queryFn: () => data, meta: { persist } });
}

/** Loses all that is in memory, and keeps what was on disk. */
async function quitAndReopen() {
  await letItSave();
  const stored = await everythingStored();
  const token = await SecureStore.getItemAsync('session-token');
  await endSession();
  await letItSave();
  await AsyncStorage.multiSet(stored.map(([key, value]) => [key, value ?? '']));
  await SecureStore.setItemAsync('session-token', token ?? '');
  await restoreSession();
}

beforeEach(async () => {
  jest.useFakeTimers();
  await signIn();
});

test('browse 1,000 listings, quit and reopen: the cache loads, under 1 MB, and drafts survive', async () => {
  const pages = Array.from({ length: 50 }, (_, page) => ({ items: Array(20).fill(`card of page ${page}`) }));
  await load('feed', { pages, pageParams: pages.map((_, page) => page) }, 'always');
  await accountStorage.setItem('draft', 'See you at noon');
  for (let listing = 0; listing < 1_000; listing++) {
    jest.advanceTimersByTime(1);
    await load(`listing ${listing}`, { description: '桌'.repeat(2_000) }, 'recent');
  }

  await quitAndReopen();

  const sizes = (await everythingStored()).map(([, value]) => new TextEncoder().encode(value ?? '').length);
  expect(Math.max(...sizes)).toBeLessThan(1_000_000);
  expect(queryClient.getQueryData(['feed'])).toEqual({
    pages: pages.slice(0, 5),
    pageParams: [0, 1, 2, 3, 4],
  });
  expect(queryClient.getQueryData(['listing 999'])).toBeDefined();
  expect(queryClient.getQueryData(['listing 0'])).toBeUndefined();
  expect(await accountStorage.getItem('draft')).toBe('See you at noon');
});

test('a failed refetch keeps the saved data and its age', async () => {
  await load('orders', ['desk'], 'always');
  const fetchedAt = Date.now();
  await letItSave();
  await queryClient.prefetchQuery({
    queryKey: ['orders'],
    queryFn: () => Promise.reject(new Error('offline')),
    meta: { persist: 'always' },
  });

  await quitAndReopen();

  expect(queryClient.getQueryState(['orders'])).toMatchObject({
    status: 'success',
    data: ['desk'],
    dataUpdatedAt: fetchedAt,
  });
});

test('only queries that ask are saved, and the token stays in the keychain', async () => {
  await load('checkout', 'card page');
  await letItSave();
  expect(JSON.stringify(await everythingStored())).not.toMatch(/card page|token-of-ann/);
});

test('signing out leaves nothing, and a save that was waiting never reaches the next account', async () => {
  await load('orders', ['first'], 'always');
  await load('orders', ['private'], 'always');
  await accountStorage.setItem('draft', 'private');
  await endSession();
  expect(await everythingStored()).toEqual([]);
  expect(await SecureStore.getItemAsync('session-token')).toBeNull();

  await signIn({ id: 'someone-else' });
  await letItSave();
  expect(queryClient.getQueryData(['orders'])).toBeUndefined();
  expect(JSON.stringify(await everythingStored())).not.toContain('private');
});

test('a damaged cache does not stop the app from opening', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  jest.spyOn(console, 'warn').mockImplementation();
  await accountStorage.setItem('queries', '{"half');
  await quitAndReopen();
  expect(currentSession()?.user).toEqual(ME);
});
