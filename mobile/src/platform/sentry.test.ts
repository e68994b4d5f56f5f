import * as Sentry from '@sentry/react-native';
import { startSentry } from './sentry';

const TOKEN = 'eyJhbGciOiJIUzI1NiJ9.eyJzdWIiOiJhbm4ifQ.c2lnbmF0dXJl';

test('the real SDK reports a crash without emails, tokens or chat text', async () => {
  // The SDK leaves timers running.
  jest.useFakeTimers({ advanceTimers: true });
  const sent: { url: string; body: string }[] = [];
  jest.spyOn(globalThis, 'fetch').mockImplementation(async (url, request) => {
    sent.push({ url: String(url), body: String(request?.body) });
    return new Response('{}');
  });

  const report = startSentry('http://key@127.0.0.1:9/7');
  Sentry.setUser({ email: 'ann@state.edu' });
  Sentry.setExtra('draft', 'meet me at the library');
  Sentry.addBreadcrumb({ message: 'meet me at the library' });
  report(new TypeError(`No cover at /code?email=ann%40state.edu for ann@state.edu with ${TOKEN}`));
  await Sentry.flush();
  await Sentry.close();

  expect(sent).toHaveLength(1);
  expect(sent[0]?.url).toContain('http://127.0.0.1:9/api/7/envelope/');
  expect(sent[0]?.body).toContain('No cover at /code?email=[email] for [email] with [token]');
  expect(sent[0]?.body).not.toMatch(/state\.edu|eyJ|library/);
});
