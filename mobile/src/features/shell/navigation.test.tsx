import { fireEvent, render, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { EmailScreen } from '@/features/sign-in/email-screen';
import { fakeApi } from '@/testing/fake-api';
import { renderSignedIn } from '@/testing/render';
import { CrashBoundary } from './crash-boundary';
import { redirectSystemPath, screenOf } from './links';

jest.mock('expo-router', () => ({ router: { back: jest.fn(), canGoBack: () => true } }));

function Crash(): never {
  throw new Error('A broken screen');
}

test('a call that gets no answer offers Retry', async () => {
  fakeApi({ 'POST /auth/start': 'offline' });
  await renderSignedIn(<EmailScreen />);
  fireEvent.changeText(screen.getByLabelText('College email'), 'ann@state.edu');
  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
  expect(await screen.findByRole('button', { name: 'Retry' })).toBeEnabled();
});

test('a screen that crashes offers a way back', () => {
  jest.spyOn(console, 'error').mockImplementation();
  render(<Crash />, { wrapper: CrashBoundary });
  fireEvent.press(screen.getByRole('button', { name: 'Go back' }));
  expect(router.back).toHaveBeenCalled();
});

test.each([
  ['https://market.example/app', '/'],
  ['https://market.example/app/code?link=abc', '/code?link=abc'],
  ['/app/inbox', '/inbox'],
  ['/appeal', '/appeal'],
  ['campusmarket://order/7', 'campusmarket://order/7'],
])('a phone opens %s as %s', (path, expected) => expect(redirectSystemPath({ path })).toBe(expected));

test.each([
  ['https://market.example/app/listing/42', '/listing/42'],
  ['campusmarket://order/7', '/order/7'],
  ['campusmarket:///search?q=desk#top', '/search?q=desk'],
  ['https://market.example/app/code?email=ann@state.edu', null],
  ['https://market.example/app//elsewhere.example', null],
])('the link %s asks for %s', (url, expected) => {
  expect(screenOf(url)).toBe(expected);
});
