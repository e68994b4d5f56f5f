import { act, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { endSession, useSession } from '@/platform/session';
import { refreshOrders } from '@/queries/orders';
import { fakeApi } from '@/testing/fake-api';
import { ME, renderSignedIn } from '@/testing/render';
import { useScheduledReminders } from './use-scheduled-reminders';

jest.mock('expo-router', () => ({}));

function Watcher() {
  useScheduledReminders();
  return null;
}

function App() {
  return useSession() ? <Watcher /> : null;
}

test('the phone holds a reminder for each plan, follows a change, and forgets them at sign-out', async () => {
  const tray = jest.mocked(Notifications);
  let scheduled: unknown[] = [];
  tray.getPermissionsAsync.mockResolvedValue({ granted: true } as never);
  tray.cancelAllScheduledNotificationsAsync.mockImplementation(async () => void (scheduled = []));
  tray.scheduleNotificationAsync.mockImplementation(async (request) => String(scheduled.push(request)));
  const reminder = {
    orderId: ME.id,
    title: 'Meet-up in 30 minutes',
    body: 'Library steps',
    at: '2099-03-02T23:00:00.000Z',
  };
  fakeApi({ 'GET /orders/reminders': () => ({ body: { items: [{ ...reminder }] } }) });
  const expectScheduled = () =>
    waitFor(() =>
      expect(scheduled).toMatchObject([
        {
          content: { data: { path: `/order/${ME.id}` } },
          trigger: { type: 'date', date: new Date(reminder.at) },
        },
      ]),
    );

  await renderSignedIn(<App />);
  await expectScheduled();
  reminder.at = '2099-03-04T18:00:00.000Z';
  await act(refreshOrders);
  await expectScheduled();

  await act(endSession);
  await waitFor(() => expect(scheduled).toEqual([]));
});
