import { fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { useOrder } from '@/queries/orders';
import { type Call, fakeApi, refusal } from '@/testing/fake-api';
import { renderSignedIn } from '@/testing/render';
import { BOUGHT, SOLD } from '@/testing/sample-order';
import { OrdersScreen } from './orders-screen';

jest.mock('expo-router', () => ({
  useIsFocused: () => true,
  useFocusEffect: () => {},
  useLocalSearchParams: () => ({}),
}));

function lists(orders: Record<string, (typeof BOUGHT)[]>) {
  return ({ params }: Call) => ({
    body: { items: orders[(params as { role: string }).role] ?? [], nextCursor: null },
  });
}

function OpenedOrder() {
  const { order, query } = useOrder(BOUGHT.id);
  return <Text>{`${order?.handoffCode} ${query.status}`}</Text>;
}

test('opens on the side that needs me, with earnings and unread messages', async () => {
  fakeApi({
    'GET /orders': lists({
      buying: [
        { ...BOUGHT, id: BOUGHT.listingId, chatId: BOUGHT.listingId, needsMe: false, nextStep: 'none' },
      ],
      selling: [SOLD],
    }),
    'GET /orders/earnings': { body: { paidOutCents: 9150, pendingCents: 4575, paidOrders: 2 } },
    'GET /chat/unread': { body: { total: 2, selling: 2, byOrder: { [SOLD.id]: 2 } } },
  });
  await renderSignedIn(<OrdersScreen />);
  await screen.findByText('$91.50');
  expect(screen.getByRole('radio', { name: /^Selling/ })).toBeChecked();
  expect(screen.getByText('Needs you')).toBeOnTheScreen();
  expect(screen.getByText('2 payouts to your PayPal · $45.75 still to come')).toBeOnTheScreen();
  await screen.findByText('2 new messages');
});

test('a list that fails offers Retry and never looks empty', async () => {
  fakeApi({ 'GET /orders': refusal(500, 'server_error', 'Something broke.') });
  await renderSignedIn(<OrdersScreen />);
  await screen.findByText('Something broke.');
  expect(screen.queryByText('Nothing bought yet')).toBeNull();

  fakeApi({ 'GET /orders': lists({}) });
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  await screen.findByText('Nothing bought yet');
});

test('an order seen only in the list opens offline, with its code', async () => {
  fakeApi({ 'GET /orders': lists({ buying: [BOUGHT] }), 'GET /orders/:id': 'offline' });
  await renderSignedIn(<OrdersScreen />);
  await screen.findByText('Oak writing desk');
  screen.rerender(<OpenedOrder />);
  expect(await screen.findByText('482913 error')).toBeOnTheScreen();
});
