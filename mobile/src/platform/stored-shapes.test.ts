import { ENDPOINTS } from '@campus-market/core/api/table';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createUnsent } from '@/features/chat/unsent';
import { loadDrafts } from '@/features/sell/drafts';
import '@/testing/render';
import stored from '@/testing/stored-by-0.1.0.json';
import { queryClient } from './query-client';
import { currentSession, restoreSession } from './session';
import { tokenVault } from './token-vault';

// The fixture is the browser's storage after release 0.1.0 had shown each of its screens.
const savedAt = Date.parse(JSON.parse(stored['session-user']).createdAt);

beforeEach(async () => {
  jest.useFakeTimers({ now: savedAt + 86_400_000 });
  await AsyncStorage.multiSet(Object.entries(stored));
  await tokenVault.write('token');
  await restoreSession();
});

test('the student is still signed in, with every field of today', () => {
  expect(ENDPOINTS['GET /me'].replies[200].safeParse(currentSession()?.user).error).toBeUndefined();
});

test.each([
  ['GET /listings', ['listings', 'cards', '/listings']],
  ['GET /me/listings', ['listings', 'cards', '/me/listings']],
  ['GET /favourites', ['listings', 'cards', '/favourites']],
  ['GET /favourites/ids', ['favourite-ids']],
  ['GET /listings/:id', ['listings', 'detail']],
  ['GET /search/shelf', ['search', 'shelf']],
  ['GET /orders', ['orders', 'list']],
  ['GET /orders/:id', ['orders', 'detail']],
  ['GET /orders/badge', ['orders', 'badge']],
  ['GET /orders/earnings', ['orders', 'earnings']],
  ['GET /chat/unread', ['chat', 'unread']],
  ['GET /notices', ['notices', 'all']],
  ['GET /points', ['points', 'history']],
  ['GET /points/months', ['points', 'months']],
  ['GET /fees', ['fees']],
] as const)('the saved reply of %s opens in the shape of today', (endpoint, queryKey) => {
  const saved = queryClient.getQueriesData<{ pages?: object[] }>({ queryKey });
  const replies = saved.flatMap(([, data]) => data?.pages ?? [data]);
  expect(replies).not.toEqual([]);
  expect(
    replies.flatMap((reply) => ENDPOINTS[endpoint].replies[200].safeParse(reply).error?.issues ?? []),
  ).toEqual([]);
});

test('the drafts of a listing and of a message are kept', async () => {
  expect(await loadDrafts()).toMatchObject([{ title: 'Navy wool coat', price: '40', photos: [{}] }]);

  const unsent = createUnsent(/chat-unsent:([\w-]+)/.exec(Object.keys(stored).join())![1]!);
  await unsent.restored;
  expect(unsent.state.get().draft).toBe('I can bring a trolley');
});
