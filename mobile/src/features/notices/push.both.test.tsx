import type { Notice } from '@campus-market/core/notices';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { router } from 'expo-router';
import { Platform } from 'react-native';
import { queryClient } from '@/platform/query-client';
import { NOTICES_KEY } from '@/queries/notices';
import { fakeApi } from '@/testing/fake-api';
import { ME, renderSignedIn } from '@/testing/render';
import { idOf } from '@/testing/sample-listing';
import { DeviceNotifications } from './device-notifications';
import { InboxButton } from './inbox-button';
import { usePush } from './use-push';

jest.mock('expo-router', () => ({ router: { navigate: jest.fn() }, usePathname: () => '/' }));
jest.mock('expo-crypto', () => ({ randomUUID: () => 'this-device' }));

const tray = jest.mocked(Notifications);

function notice(id: 'old' | 'new'): Notice {
  const about = { orderId: idOf(3), listingId: null, link: `/order/order-${id}` };
  return {
    id: idOf(id === 'old' ? 1 : 2),
    kind: 'sold',
    title: `Sold ${id}`,
    body: 'Say hello.',
    readAt: null,
    createdAt: ME.createdAt,
    ...about,
  };
}

function permit(granted: boolean, canAskAgain = false) {
  tray.getPermissionsAsync.mockResolvedValue({ granted, canAskAgain } as never);
}

function App() {
  usePush();
  return (
    <>
      <InboxButton />
      <DeviceNotifications />
    </>
  );
}

async function openApp() {
  const items = [notice('old')];
  const calls = fakeApi({
    'GET /notices': () => ({ body: { items: [...items], nextCursor: null, unread: items.length } }),
    'PATCH /me': { body: ME },
  });
  await renderSignedIn(<App />);
  await screen.findByRole('button', { name: 'Inbox, 1 unread' });
  return {
    registrations: () => calls.filter(({ route }) => route === 'PATCH /me').map(({ body }) => body),
    async receiveNotice() {
      items.unshift(notice('new'));
      await act(() => queryClient.invalidateQueries({ queryKey: NOTICES_KEY }));
      await screen.findByRole('button', { name: 'Inbox, 2 unread' });
    },
  };
}

beforeEach(() => jest.clearAllMocks());

test('a new notice fires one notification, and a tap opens its order', async () => {
  permit(true);
  const app = await openApp();
  await app.receiveNotice();

  const content = { title: 'Sold new', body: 'Say hello.', data: { path: '/order/order-new' } };
  await waitFor(() =>
    expect(tray.scheduleNotificationAsync.mock.calls).toEqual([
      [{ content, trigger: Platform.OS === 'android' ? { channelId: 'orders' } : null }],
    ]),
  );
  tray.addNotificationResponseReceivedListener.mock.lastCall?.[0]({
    notification: { request: { content } },
  } as never);
  expect(router.navigate).toHaveBeenCalledWith('/order/order-new');
});

test('with permission denied, nothing is registered or fired, and the badge still counts', async () => {
  permit(false);
  const app = await openApp();
  await app.receiveNotice();
  expect(screen.getByText('Off for this device')).toBeOnTheScreen();
  expect(app.registrations()).toEqual([]);
  expect(tray.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('permission is asked for on request, and then the server gets the token', async () => {
  permit(false, true);
  const app = await openApp();
  const turnOn = await screen.findByRole('button', { name: 'Turn on notifications' });
  expect(tray.requestPermissionsAsync).not.toHaveBeenCalled();

  permit(true);
  fireEvent.press(turnOn);
  fireEvent.press(await screen.findByRole('button', { name: 'Send a test' }));
  await waitFor(() => expect(tray.scheduleNotificationAsync).toHaveBeenCalledTimes(1));
  await waitFor(() => expect(app.registrations()).toEqual([{ pushToken: 'local:this-device' }]));
});
