import type { WalletEntry } from '@campus-market/core/wallet';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AccessibilityInfo, Animated } from 'react-native';
import { accountStorage } from '@/platform/account-storage';
import { http } from '@/platform/http';
import { setOnline } from '@/platform/online';
import { fakeApi, refusal } from '@/testing/fake-api';
import { renderSignedIn } from '@/testing/render';
import { idOf } from '@/testing/sample-listing';
import { PointsEarned } from './points-earned';
import { RewardsScreen } from './rewards-screen';

jest.mock('expo-router', () => ({
  router: { push: jest.fn(), navigate: jest.fn() },
  useFocusEffect: jest.fn(),
}));
jest.mock('expo-crypto', () => ({ randomUUID: () => String(Math.random()) }));

const SOLD: WalletEntry = {
  id: idOf(1),
  reason: 'sell',
  delta: 10,
  pointsAfter: 520,
  creditDeltaCents: 0,
  creditAfterCents: null,
  orderId: idOf(3),
  title: 'Oak desk',
  rental: false,
  createdAt: '2026-12-15T12:00:00.000Z',
};
const REDEEMED: WalletEntry = {
  ...SOLD,
  id: idOf(2),
  reason: 'redeem',
  delta: -500,
  pointsAfter: 20,
  creditDeltaCents: 500,
  creditAfterCents: 500,
  orderId: null,
  title: null,
  createdAt: '2027-01-10T12:00:00.000Z',
};

function walletOf(items: WalletEntry[], pointsBalance = 0, creditCents = 0) {
  const months = [
    { month: '2026-12', points: items.length ? 10 : 0 },
    { month: '2027-01', points: 0 },
  ];
  return {
    'GET /points': { body: { pointsBalance, creditCents, pendingPoints: 20, items, nextCursor: null } },
    'GET /points/months': { body: { months } },
  };
}

const press = (name: string | RegExp) => fireEvent.press(screen.getByRole('button', { name }));

// The list draws more rows on a timer, which must not fire between a test's steps.
beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('on the first day it says what is missing and leads to selling', async () => {
  fakeApi(walletOf([]));
  await renderSignedIn(<RewardsScreen />);
  await screen.findByText('Earn your first 10 points');
  expect(screen.getByText('50 trades to your next $5.00')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Redeem with 500 more points' })).toBeDisabled();
  press('Sell something');
  expect(router.navigate).toHaveBeenCalledWith('/sell');
});

test('the history goes by month, gives each reason and balance, and opens the order', async () => {
  const calls = fakeApi(walletOf([REDEEMED, SOLD], 20, 500));
  await renderSignedIn(<RewardsScreen />, { pointsBalance: 20, creditCents: 500 });
  await screen.findByText('Redeemed 500 points');
  for (const text of ['January 2027', 'December 2026', '20 pts · $5.00', 'From 2 open orders']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  expect(await screen.findByLabelText('Points earned by month: December 10, January 0')).toBeOnTheScreen();
  press('Oak desk. Sold, Dec 15. +10, leaving 520 pts');
  expect(router.push).toHaveBeenCalledWith(`/order/${idOf(3)}`);

  fireEvent.press(screen.getByLabelText('Credit'));
  await waitFor(() => expect(calls.at(-1)?.params).toMatchObject({ ledger: 'credit' }));
});

test('a history that fails to load is an error with Retry, not an empty wallet', async () => {
  fakeApi({ 'GET /points': refusal(500, 'server_error', 'The server had a problem.') });
  await renderSignedIn(<RewardsScreen />, { pointsBalance: 120 });
  await screen.findByText('The server had a problem.');
  expect(screen.getByText('120')).toBeOnTheScreen();
  fakeApi(walletOf([SOLD], 120));
  press('Retry');
  expect(await screen.findByText('Oak desk')).toBeOnTheScreen();
});

test('offline it stays readable and Redeem is disabled', async () => {
  fakeApi(walletOf([SOLD], 520));
  await renderSignedIn(<RewardsScreen />, { pointsBalance: 520 });
  await screen.findByText('Points earned');
  act(() => setOnline(false));
  expect(screen.getByText('Oak desk')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Redeem $5.00' })).toBeDisabled();
});

test('the sheet previews the chosen amount, and a retry after a lost reply repeats the same key', async () => {
  let attempts = 0;
  fakeApi({
    ...walletOf([SOLD]),
    'GET /points': () =>
      (attempts < 2 ? walletOf([SOLD], 1530, 100) : walletOf([SOLD], 530, 1100))['GET /points'],
    'POST /points/redeem': () =>
      ++attempts === 1
        ? refusal(503, 'database_unavailable', 'No answer.')
        : { body: { pointsBalance: 530, creditCents: 1100 } },
  });
  const sent = jest.spyOn(http, 'request');
  await renderSignedIn(<RewardsScreen />, { pointsBalance: 1530, creditCents: 100 });
  press('Redeem $15.00');
  expect(screen.getByRole('button', { name: 'More points' })).toBeDisabled();
  press('Fewer points');
  expect(screen.getByLabelText('Points: 1,530 now, 530 after')).toBeOnTheScreen();
  expect(screen.getByLabelText('Credit: $1.00 now, $11.00 after')).toBeOnTheScreen();

  press('Redeem for $10.00');
  await screen.findByText('No answer.');
  press('Retry');
  await screen.findByText('$10.00 credit added');
  const posts = sent.mock.calls.flat().filter(({ method }) => method === 'POST');
  expect(posts).toMatchObject([
    { data: { points: 1000 }, headers: { 'Idempotency-Key': expect.any(String) } },
    posts[0]!,
  ]);
  expect(screen.getByText('$11.00')).toBeOnTheScreen();
});

test.each([
  [false, 1],
  [true, 0],
])('with reduced motion %s, the +10 animates %i times over two visits', async (reduced, times) => {
  jest.spyOn(AccessibilityInfo, 'isReduceMotionEnabled').mockResolvedValue(reduced);
  const spring = jest
    .spyOn(Animated, 'spring')
    .mockReturnValue({ start: jest.fn(), stop: jest.fn(), reset: jest.fn() });
  await renderSignedIn(<PointsEarned orderId="order-1" />, { pointsBalance: 490 });
  expect(screen.getByText(/1 trade to Trader/)).toBeOnTheScreen();
  await waitFor(async () => expect(await accountStorage.getItem('points-celebrated:order-1')).not.toBeNull());
  screen.rerender(<PointsEarned key="again" orderId="order-1" />);
  await act(async () => {});
  expect(spring).toHaveBeenCalledTimes(times);
});
