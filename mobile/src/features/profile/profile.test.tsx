import { act, fireEvent, screen } from '@testing-library/react-native';
import { Alert } from 'react-native';
import { setOnline } from '@/platform/online';
import { currentSession } from '@/platform/session';
import { fakeApi, refusal } from '@/testing/fake-api';
import { renderSignedIn, signIn } from '@/testing/render';
import { DeleteAccountSheet } from './delete-account-sheet';
import { NotificationsScreen } from './notifications-screen';
import { confirmSignOut } from './sign-out';

test.each([
  [500, 'You will lose 1,020 points and $5.00 of credit'],
  [0, 'You will lose 1,020 points'],
])(
  'deleting with %i cents names what will be lost, and cannot be done offline',
  async (creditCents, loss) => {
    await renderSignedIn(<DeleteAccountSheet visible onClose={jest.fn()} />, {
      pointsBalance: 1020,
      creditCents,
    });
    expect(screen.getByText(loss)).toBeOnTheScreen();
    act(() => setOnline(false));
    expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
  },
);

test('a setting that fails to save goes back, and says why', async () => {
  fakeApi({ 'PATCH /me': refusal(429, 'rate_limited', 'Too many changes.') });
  await renderSignedIn(<NotificationsScreen />);
  fireEvent(screen.getByLabelText('Messages'), 'valueChange', false);
  expect(await screen.findByText('Too many changes.')).toBeOnTheScreen();
  // The native switch calls its state `value` on iOS and `on` on Android.
  const { value, on } = screen.getByLabelText('Messages').props;
  expect(value ?? on).toBe(true);
});

test.each([
  ['Cancel', true],
  ['Sign out', false],
])('offline, answering %s to the sign-out question leaves signed in: %s', async (answer, signedIn) => {
  fakeApi({ 'POST /auth/sign-out': 'offline' });
  jest.spyOn(Alert, 'alert').mockImplementation((_title, _message, buttons) => {
    buttons?.find(({ text }) => text === answer)?.onPress?.();
  });
  await signIn();
  await confirmSignOut();
  expect(currentSession() !== null).toBe(signedIn);
});
