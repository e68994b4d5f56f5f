/// <reference types="node" />
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

// The SDK starts a timer as it loads, and never stops it.
jest.useFakeTimers({ advanceTimers: true, doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
const Sentry = jest.requireActual<typeof import('@sentry/react-native')>('@sentry/react-native');
const { startSentry } = jest.requireActual<typeof import('./sentry')>('./sentry');

const TOKEN = 'eyJhbGciOiJIUzI1NiJ9.eyJzdWIiOiJhbm4ifQ.c2lnbmF0dXJl';

test('the real SDK reports a crash to a local mock, without emails, tokens or chat text', async () => {
  const mock = createServer().listen(0, '127.0.0.1');
  await once(mock, 'listening');
  const report = startSentry(`http://key@127.0.0.1:${(mock.address() as AddressInfo).port}/7`);

  Sentry.setUser({ email: 'ann@state.edu' });
  Sentry.setExtra('draft', 'meet me at the library');
  Sentry.addBreadcrumb({ message: 'meet me at the library' });
  report(new TypeError(`No cover at /code?email=ann%40state.edu for ann@state.edu with ${TOKEN}`));

  const [request, response] = await once(mock, 'request');
  const envelope = await text(request);
  response.end();
  await Sentry.close();
  mock.close().closeAllConnections();

  expect(request.url).toContain('/api/7/envelope/');
  expect(envelope).toContain('No cover at /code?email=[email] for [email] with [token]');
  expect(envelope).not.toMatch(/state\.edu|eyJ|library/);
});
