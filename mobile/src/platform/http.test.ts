import { onlineManager } from '@tanstack/react-query';
import axios from 'axios';
import { fakeApi, refusal } from '@/testing/fake-api';
import { ME, signIn } from '@/testing/render';
import { http } from './http';
import { currentSession, endSession, startSession } from './session';

beforeEach(() => signIn());

test('sends the token, and waits 15 seconds at most', async () => {
  const calls = fakeApi({ 'GET /me': { body: ME } });
  const { config } = await http.get('/me');
  expect(calls[0]?.authorization).toBe('Bearer token-of-ann');
  expect(config.timeout).toBe(15_000);
});

test("a refusal keeps the server's code, words, fields and details", async () => {
  fakeApi({
    'POST /listings': refusal(429, 'rate_limited', 'Check it.', {
      fields: { title: 'Too short' },
      retryAfterSeconds: 3,
    }),
  });
  await expect(http.post('/listings')).rejects.toMatchObject({
    status: 429,
    code: 'rate_limited',
    message: 'Check it.',
    fields: { title: 'Too short' },
    details: { retryAfterSeconds: 3 },
  });
});

test("a proxy's error page becomes a plain message", async () => {
  fakeApi({ 'GET /me': 'proxy error' });
  await expect(http.get('/me')).rejects.toMatchObject({ status: 502, code: 'unexpected' });
});

test('a 401 signs out', async () => {
  fakeApi({ 'GET /me': refusal(401, 'unauthorized', 'Sign in again.') });
  await expect(http.get('/me')).rejects.toMatchObject({ status: 401 });
  expect(currentSession()).toBeNull();
});

test('a late 401 for an earlier sign-in leaves the new one alone', async () => {
  fakeApi({
    'GET /me': async () => {
      await endSession();
      await startSession({ token: 'newer', user: ME });
      return refusal(401, 'unauthorized', 'Sign in again.');
    },
  });
  await expect(http.get('/me')).rejects.toMatchObject({ status: 401 });
  expect(currentSession()?.token).toBe('newer');
});

test('a network error means offline, never signed out, and any answer means online', async () => {
  fakeApi({ 'GET /orders': 'offline', 'GET /notices': refusal(404, 'not_found', 'No such thing.') });
  await expect(http.get('/orders')).rejects.toMatchObject({ status: 0, code: 'offline' });
  expect(onlineManager.isOnline()).toBe(false);
  expect(currentSession()?.user).toEqual(ME);

  await expect(http.get('/notices')).rejects.toMatchObject({ status: 404 });
  expect(onlineManager.isOnline()).toBe(true);
});

test('one slow call is not offline while the server is healthy', async () => {
  const health = jest.spyOn(axios, 'get').mockResolvedValue({});
  fakeApi({ 'GET /fees': 'timeout' });
  await expect(http.get('/fees')).rejects.toMatchObject({ code: 'timeout' });
  expect(health).toHaveBeenCalledWith('http://127.0.0.1:3000/health', expect.anything());
  expect(onlineManager.isOnline()).toBe(true);
});

test('a network error after the whole wait is a time-out, which is how Android reports one', async () => {
  jest.spyOn(axios, 'get').mockResolvedValue({});
  const clock = jest.spyOn(Date, 'now');
  fakeApi({
    'GET /fees': () => {
      clock.mockReturnValue(Date.now() + 15_000);
      return 'offline';
    },
  });
  await expect(http.get('/fees')).rejects.toMatchObject({ code: 'timeout' });
  clock.mockRestore();
});
