import type { ChatMessage, ServerFrame } from '@campus-market/core/chat';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { setOnline } from '@/platform/online';
import { fakeApi } from '@/testing/fake-api';
import { ME, renderSignedIn } from '@/testing/render';
import { OrderChat } from './order-chat';

jest.mock('expo-router', () => ({
  useFocusEffect: (effect: () => void) => jest.requireActual('react').useEffect(effect, [effect]),
}));
jest.mock('expo-crypto', () => ({ randomUUID: () => String(Math.random()) }));

class FakeSocket {
  static OPEN = 1;
  readyState = FakeSocket.OPEN;
  sent: Record<string, unknown>[] = [];
  listeners: Record<string, ((event: object) => void) | undefined> = {};

  constructor(
    readonly url: string,
    readonly protocols: null,
    readonly options: object,
  ) {
    sockets.push(this);
  }

  addEventListener(type: string, listener: (event: object) => void) {
    this.listeners[type] = listener;
  }

  removeEventListener(type: string) {
    this.listeners[type] = undefined;
  }

  send(data: string) {
    this.sent.push(JSON.parse(data));
  }

  close() {
    this.readyState = 3;
  }
}

let sockets: FakeSocket[] = [];
const socket = () => sockets.at(-1) as FakeSocket;
const wait = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms));

async function receive(frame: ServerFrame) {
  await act(async () => socket().listeners.message?.({ type: 'message', data: JSON.stringify(frame) }));
  await wait(1);
}

async function history(messages: ChatMessage[] = [], readOnly = false) {
  await wait(1);
  await act(async () => socket().listeners.open?.({ type: 'open' }));
  await receive({ type: 'history', messages, nextCursor: null, readOnly });
}

async function drop(code = 1006) {
  socket().close();
  await act(async () => socket().listeners.close?.({ type: 'close', code }));
}

function message(position: number, text: string, fields = {}): ChatMessage {
  const sentAt = '2027-01-10T12:00:00.000Z';
  return {
    id: `m${position}`,
    position,
    text,
    senderUsername: 'calm-wren-2000',
    sentAt,
    clientId: null,
    ...fields,
  };
}

const composer = () => screen.getByLabelText('Message');

function send(text: string) {
  fireEvent.changeText(composer(), text);
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
}

async function reopen() {
  await wait(1);
  screen.rerender(<OrderChat key="reopened" chatId="order-1" purpose="handoff" moments={[]} />);
  await wait(1);
}

beforeEach(async () => {
  sockets = [];
  Object.assign(globalThis, { WebSocket: FakeSocket });
  fakeApi({ 'GET /chat/unread': { body: { total: 0, selling: 0, byOrder: {} } } });
  jest.useFakeTimers();
  await renderSignedIn(<OrderChat chatId="order-1" purpose="handoff" moments={[]} />);
  await wait(1);
});
afterEach(() => jest.useRealTimers());

test('it warns, keeps the token out of the address, and orders messages', async () => {
  expect(screen.getByText('Don’t share personal information')).toBeOnTheScreen();
  expect(socket()).toMatchObject({
    url: expect.stringMatching(/^ws.*\/chat\/order-1$/),
    options: { headers: { Authorization: 'Bearer token-of-ann' } },
  });
  await history([message(1, 'line one')]);
  for (const arrived of [message(3, 'line three'), message(2, 'line two'), message(3, 'line three')]) {
    await receive({ type: 'message', ...arrived });
  }
  expect(screen.getAllByText(/^line/).map((line) => line.props.children)).toEqual([
    'line one',
    'line two',
    'line three',
  ]);
});

test('a phone number is never sent, and stays in the composer under the warning', async () => {
  await history();
  send('text me 555-201-8890');
  expect(screen.getByText(/^Not sent, for your safety/)).toBeOnTheScreen();
  expect(composer()).toHaveDisplayValue('text me 555-201-8890');
  expect(socket().sent).toEqual([]);
});

test('a message that the server refuses returns to the composer', async () => {
  await history();
  send('Hello');
  await receive({
    type: 'error',
    code: 'rate_limited',
    message: '',
    clientId: String(socket().sent[0]?.clientId),
  });
  expect(composer()).toHaveDisplayValue('Hello');
  expect(screen.getByText(/120 messages a minute/)).toBeOnTheScreen();
  expect(screen.queryByText('Sending…')).toBeNull();
});

test('after a drop it repeats only what the server did not get', async () => {
  await history();
  send('Arrived');
  send('Lost');
  const [arrived, lost] = socket().sent;
  await drop();
  expect(screen.getByText('Reconnecting…')).toBeOnTheScreen();
  await wait(1000);
  await history([message(1, 'Arrived', { senderUsername: ME.username, clientId: arrived?.clientId })]);
  expect(socket().sent).toEqual([lost]);
  expect(screen.getAllByText('Arrived')).toHaveLength(1);
});

test('it backs off between attempts, notices a silent socket, and stops once signed out', async () => {
  for (const longest of [1000, 2000, 4000]) {
    const attempts = sockets.length;
    await drop();
    await wait(longest / 2 - 1);
    expect(sockets).toHaveLength(attempts);
    await wait(longest / 2 + 1);
    expect(sockets).toHaveLength(attempts + 1);
  }
  await history();
  await wait(55_000);
  expect(sockets).toHaveLength(5);
  await drop(4401);
  await wait(60_000);
  expect(sockets).toHaveLength(5);
});

test('the draft and unacknowledged messages outlive the screen, and nothing can be sent offline', async () => {
  await history();
  send('Unacknowledged');
  const { sent } = socket();
  fireEvent.changeText(composer(), 'Half a thought');
  fakeApi({ 'GET /chat/unread': 'offline' });
  act(() => setOnline(false));
  await reopen();
  expect(composer()).toHaveDisplayValue('Half a thought');
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();

  fakeApi({});
  act(() => setOnline(true));
  await history();
  expect(sockets).toHaveLength(2);
  expect(socket().sent).toEqual(sent);
});

test('a read-only chat shows its messages and no composer', async () => {
  await history([message(1, 'Thanks!')], true);
  expect(screen.getByText('Thanks!')).toBeOnTheScreen();
  expect(screen.getByText(/read-only/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).toBeNull();
});
