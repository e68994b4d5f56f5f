import AsyncStorage from '@react-native-async-storage/async-storage';
import { router, Slot } from 'expo-router';
import { act, fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';
import { Text } from 'react-native';
import { CodeScreen } from '@/features/sign-in/code-screen';
import { EmailScreen } from '@/features/sign-in/email-screen';
import { WelcomeScreen } from '@/features/sign-in/welcome-screen';
import { http } from '@/platform/http';
import { useMe } from '@/platform/me';
import { fakeApi, refusal } from '@/testing/fake-api';
import { ME } from '@/testing/render';
import { screenOf } from './links';
import { RootLayout } from './root-layout';
import { SIGNED_IN_ROUTES } from './routes';

const SIGN_IN_WORKS = {
  'POST /auth/start': { status: 204 },
  'POST /auth/verify': { body: { token: 'fresh-token', user: ME } },
  'GET /me': { body: ME },
  'GET /notices': { body: { items: [], nextCursor: null, unread: 0 } },
};

function Greeting() {
  return <Text>Hello {useMe().username}</Text>;
}

function Crash(): never {
  throw new Error('A broken screen');
}

function openApp() {
  return renderRouter(
    {
      ...Object.fromEntries(SIGNED_IN_ROUTES.slice(1).map((name) => [name, Greeting])),
      '(tabs)/_layout': () => <Slot />,
      '(tabs)/index': Greeting,
      _layout: RootLayout,
      welcome: WelcomeScreen,
      email: EmailScreen,
      code: CodeScreen,
      saved: Crash,
    },
    { initialUrl: '/welcome' },
  );
}

async function sendEmail(typed: string) {
  fireEvent.press(await screen.findByRole('button', { name: 'Sign up / Sign in' }));
  fireEvent.changeText(await screen.findByLabelText('College email'), typed);
  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
}

async function signInByHand() {
  const app = openApp();
  await sendEmail('  Ann@State.EDU ');
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), '123 456');
  await screen.findByText('Hello brave-otter-1234');
  return app;
}

test('an email and a code, as people type them, sign in', async () => {
  const calls = fakeApi(SIGN_IN_WORKS);
  await signInByHand();
  expect(calls.slice(0, 2).map(({ body }) => body)).toEqual([
    { email: 'ann@state.edu' },
    { email: 'ann@state.edu', code: '123456' },
  ]);
  expect(router.canGoBack()).toBe(false);
});

test('a call that gets no answer offers Retry', async () => {
  const replies = ['offline' as const, { status: 204 }];
  fakeApi({ 'POST /auth/start': () => replies.shift() ?? 'offline' });
  openApp();
  await sendEmail('ann@state.edu');
  fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));
  expect(await screen.findByText('Check your email')).toBeOnTheScreen();
});

test('a 401 on any screen leads back to Welcome', async () => {
  fakeApi({ ...SIGN_IN_WORKS, 'GET /orders': refusal(401, 'unauthorized', 'Sign in again.') });
  await signInByHand();
  act(() => router.push('/inbox'));
  await act(() => expect(http.get('/orders')).rejects.toMatchObject({ status: 401 }));
  expect(await screen.findByRole('button', { name: 'Sign up / Sign in' })).toBeOnTheScreen();
});

test('a link noted before sign-in opens after it, once', async () => {
  fakeApi(SIGN_IN_WORKS);
  await AsyncStorage.setItem('return-link', '/listing/42');
  const app = await signInByHand();
  await waitFor(() => expect(app.getPathname()).toBe('/listing/42'));
  expect(await AsyncStorage.getItem('return-link')).toBeNull();
});

test('a screen that crashes offers a way back', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  fakeApi(SIGN_IN_WORKS);
  await signInByHand();
  act(() => router.push('/saved'));
  fireEvent.press(await screen.findByRole('button', { name: 'Go back' }));
  expect(await screen.findByText('Hello brave-otter-1234')).toBeOnTheScreen();
});

test.each([
  ['https://market.example/app/listing/42', '/listing/42'],
  ['campusmarket://order/7', '/order/7'],
  ['campusmarket:///search?q=desk#top', '/search?q=desk'],
  ['https://market.example/app/code?email=ann@state.edu', null],
  ['https://market.example/app//elsewhere.example', null],
])('the link %s asks for %s', (url, expected) => {
  expect(screenOf(url)).toBe(expected);
});
