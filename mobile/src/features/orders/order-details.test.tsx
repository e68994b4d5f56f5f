import type { Order } from '@campus-market/core/orders';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { router } from 'expo-router';
import { shareAsync } from 'expo-sharing';
import { Alert } from 'react-native';
import { setOnline } from '@/platform/online';
import { fakeApi, refusal } from '@/testing/fake-api';
import { renderSignedIn } from '@/testing/render';
import { BOUGHT, SOLD } from '@/testing/sample-order';
import { OrderDetails } from './order-details';

jest.mock('expo-router', () => ({ router: { push: jest.fn() } }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(),
  selectionAsync: jest.fn(),
}));
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: {},
  File: class {
    uri = '';
    create() {}
    write(text: string) {
      this.uri = `file holding ${text}`;
    }
  },
}));

const AT = '2027-01-11T18:00:00.000Z';
const HANDED_OFF = {
  sellerDroppedAt: AT,
  buyerPickedAt: AT,
  handedOffAt: AT,
  actions: [],
  handoffCode: null,
};
const MEETUP = {
  purpose: 'handoff',
  place: 'Library steps',
  startsAt: '2099-03-02T23:30:00.000Z',
  proposedByMe: false,
  proposedAt: AT,
  revision: 3,
  noShowFrom: null,
} as const;

const show = (order: Order, changes: Partial<Order> = {}) =>
  renderSignedIn(<OrderDetails order={{ ...order, ...changes }} />);
const button = (name: string) => screen.getByRole('button', { name });
const press = (name: string) => fireEvent.press(button(name));
const hapticFelt = (kind: string) => waitFor(() => expect(notificationAsync).toHaveBeenCalledWith(kind));

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(Alert, 'alert').mockImplementation((_title, _message, buttons) => buttons?.at(-1)?.onPress?.());
});

test('the buyer confirms only after a checklist from the listing and a warning', async () => {
  const calls = fakeApi({ 'POST /orders/order-1/confirm': { body: BOUGHT } });
  await show(BOUGHT, {
    listing: { ...BOUGHT.listing, dimensions: null, edition: '8th', condition: 'like_new' },
  });
  press('Confirm pick-up');
  expect(screen.getByRole('checkbox', { name: 'The edition is right: 8th' })).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Its condition is as listed: like new' })).toBeOnTheScreen();
  expect(screen.getByText('Confirming pays the seller')).toBeOnTheScreen();
  expect(calls).toEqual([]);

  press('Confirm and pay the seller');
  await hapticFelt('success');
  await waitFor(() => expect(screen.queryByRole('checkbox')).toBeNull());
  expect(calls).toMatchObject([{ route: 'POST /orders/order-1/confirm', body: {} }]);
});

test('offline, nothing can be changed, and the code still shows after the warning', async () => {
  await show(BOUGHT);
  act(() => setOnline(false));
  for (const name of ['Confirm pick-up', 'Cancel order', 'Suggest a meet-up'])
    expect(button(name)).toBeDisabled();
  press('Show code');
  expect(screen.getByText('The code pays the seller')).toBeOnTheScreen();
  expect(screen.queryByText('482 913')).toBeNull();
  press('It’s all good, show the code');
  expect(screen.getByText('482 913')).toBeOnTheScreen();
});

test('a code that is too short spends no attempt, and a spaced one is sent clean', async () => {
  const calls = fakeApi({ 'POST /orders/order-1/confirm': refusal(422, 'wrong_code', '4 tries left.') });
  await show(SOLD);
  press('Enter code');
  fireEvent.changeText(screen.getByLabelText('6-digit code'), '482');
  press('Confirm hand-off');
  await screen.findByText('The hand-off code has 6 digits.');
  fireEvent.changeText(screen.getByLabelText('6-digit code'), '482 913');
  press('Confirm hand-off');
  await screen.findByText('4 tries left.');
  expect(calls.map(({ body }) => body)).toEqual([{ code: '482913' }]);
});

test('a cancel that the other side’s confirmation beat says why', async () => {
  fakeApi({ 'POST /orders/order-1/cancel': refusal(422, 'not_allowed', 'The seller has confirmed.') });
  await show(BOUGHT, { creditAppliedCents: 500, chargedCents: 4500 });
  press('Cancel order');
  await screen.findByText('The seller has confirmed.');
  expect(jest.mocked(Alert.alert).mock.calls[0]?.[1]).toContain(
    '$45.00 goes back to your card and $5.00 goes back to your credit',
  );
});

test('a failed payout is the seller’s news, and the buyer just sees "Picked up"', async () => {
  await show(BOUGHT, { ...HANDED_OFF, status: 'payout_failed', nextStep: 'none' });
  expect(screen.getByText('Picked up')).toBeOnTheScreen();
  expect(screen.queryByText(/fail/i)).toBeNull();

  const payout = { status: 'retrying', receiver: 'ann@pay.example.com', nextAttemptAt: AT } as const;
  screen.rerender(
    <OrderDetails
      order={{ ...SOLD, ...HANDED_OFF, status: 'payout_failed', nextStep: 'check_paypal', payout }}
    />,
  );
  expect(screen.getByText(/couldn’t pay ann@pay.example.com.*every hour/)).toBeOnTheScreen();
  press('Change PayPal address');
  expect(router.push).toHaveBeenCalledWith('/paypal');
});

test('after a chargeback the seller is told not to hand over', async () => {
  const dispute = {
    reason: 'chargeback',
    openedAt: AT,
    openedByMe: false,
    closedAt: null,
    resolution: null,
  } as const;
  await show(SOLD, { status: 'disputed', dispute, actions: [], nextStep: 'await_review' });
  expect(screen.getByText(/^Don’t hand the item over/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Confirm drop-off' })).toBeNull();
});

test('accepting a meet-up names the proposal that was on screen', async () => {
  const calls = fakeApi({ 'POST /orders/order-1/meetup/accept': { body: BOUGHT } });
  await show(BOUGHT, { meetup: { ...MEETUP, state: 'proposed' }, nextStep: 'answer_meetup' });
  expect(screen.getByText(/^Mon, Mar 2, 3:30\sPM/)).toBeOnTheScreen();
  press('Accept');
  await hapticFelt('success');
  expect(calls).toMatchObject([{ body: { revision: 3 } }]);
  await waitFor(() => expect(button('Accept')).toBeEnabled());
});

test('an agreed meet-up goes to the share sheet as a calendar file', async () => {
  fakeApi({ 'GET /orders/order-1/meetup.ics': { body: 'BEGIN:VCALENDAR' } });
  await show(BOUGHT, { meetup: { ...MEETUP, state: 'agreed' }, nextStep: 'meet' });
  press('Add to calendar');
  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith(
      'file holding BEGIN:VCALENDAR',
      expect.objectContaining({ mimeType: 'text/calendar' }),
    ),
  );
  await waitFor(() => expect(button('Add to calendar')).toBeEnabled());
});

test('a missed meet-up offers Cancel, or Reschedule to a time still ahead', async () => {
  const calls = fakeApi({ 'PUT /orders/order-1/meetup': { body: BOUGHT } });
  await show(BOUGHT, {
    meetup: { ...MEETUP, startsAt: '2020-03-02T23:30:00.000Z', state: 'missed' },
    nextStep: 'reschedule',
  });
  expect(button('Cancel order')).toBeEnabled();
  press('Reschedule');
  press('Send suggestion');
  await waitFor(() => expect(screen.queryByText('Send suggestion')).toBeNull());
  const { place, startsAt } = calls[0]?.body as { place: string; startsAt: string };
  expect(place).toBe('Library steps');
  expect(Date.parse(startsAt)).toBeGreaterThan(Date.now());
});

test('the lender of an overdue book can report it, or confirm its return and keep it', async () => {
  const calls = fakeApi({ 'POST /orders/order-1/return': { body: SOLD } });
  await show(SOLD, {
    ...HANDED_OFF,
    type: 'rent',
    status: 'handed_off',
    rentalDueDate: '2020-05-14',
    overdue: true,
    nextStep: 'chase_return',
    actions: ['confirm_return'],
    disputeReasons: ['not_returned'],
  });
  expect(screen.getByText('Due May 14, 2020')).toBeOnTheScreen();
  expect(screen.getByText(/^\d+ days overdue$/)).toBeOnTheScreen();
  press('Report as not returned');
  expect(router.push).toHaveBeenCalledWith({
    pathname: '/report',
    params: { orderId: 'order-1', reason: 'not_returned' },
  });

  press('Confirm return');
  press('Keep it');
  await screen.findByText('Return confirmed');
  expect(calls).toMatchObject([{ body: { relist: false } }]);
});
