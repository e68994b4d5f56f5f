// React Native's own XMLHttpRequest, FormData and WebSocket, with Node in place of the native code beneath them.
import { Buffer } from 'node:buffer';
import { readFileSync } from 'node:fs';
import { type ClientRequest, request } from 'node:http';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import { type ClientOptions, WebSocket as NodeSocket } from 'ws';
import { server } from './server';

type Headers = Record<string, string> | [string, string][];
interface Body {
  string?: string;
  formData?: { headers: Headers; string?: string; uri?: string }[];
}

const BOUNDARY = 'journey-boundary';

let switchedOff = false;
afterAll(() => (switchedOff = true));

const emit = (event: string, data: unknown): void =>
  void (switchedOff || DeviceEventEmitter.emit(event, data));
const pairs = (headers: Headers) => (Array.isArray(headers) ? headers : Object.entries(headers));
const requests = new Map<number, ClientRequest>();
const sockets = new Map<number, NodeSocket>();

function send(method: string, url: string, id: number, headers: Headers, body: Body): void {
  const outgoing = request(url, { method, headers: Object.fromEntries(pairs(headers)), agent: false });
  requests.set(id, outgoing);
  const fail = ({ message }: Error): void => emit('didCompleteNetworkResponse', [id, message, false]);
  outgoing.on('error', fail).on('response', (response) => {
    emit('didReceiveNetworkResponse', [id, response.statusCode, response.headers, url]);
    text(response).then((reply) => {
      emit('didReceiveNetworkData', [id, reply]);
      emit('didCompleteNetworkResponse', [id, '', false]);
    }, fail);
  });
  if (!body.formData) return void outgoing.end(body.string);

  outgoing.setHeader('content-type', `multipart/form-data; boundary=${BOUNDARY}`);
  for (const part of body.formData) {
    const lines = pairs(part.headers).map((header) => `${header.join(': ')}\r\n`);
    outgoing.write(`\r\n--${BOUNDARY}\r\n${lines.join('')}\r\n`);
    outgoing.write(part.uri ? readFileSync(fileURLToPath(part.uri)) : Buffer.from(part.string ?? ''));
  }
  outgoing.end(`\r\n--${BOUNDARY}--\r\n`);
}

function sendAsIos(
  call: { method: string; url: string; headers: Headers; data: Body },
  named: (id: number) => void,
) {
  const id = requests.size + 1;
  named(id);
  send(call.method, call.url, id, call.headers, call.data);
}

Object.assign(NativeModules.Networking, {
  sendRequest: Platform.OS === 'ios' ? sendAsIos : send,
  abortRequest: (id: number) => requests.get(id)?.destroy(),
});

Object.assign(NativeModules.WebSocketModule, {
  connect(url: string, protocols: string[] | null, options: ClientOptions, id: number) {
    const socket = new NodeSocket(url, protocols ?? [], options)
      .on('open', () => emit('websocketOpen', { id, protocol: socket.protocol }))
      .on('message', (data) => emit('websocketMessage', { id, type: 'text', data: String(data) }))
      .on('close', (code, reason) => emit('websocketClosed', { id, code, reason: String(reason) }))
      .on('error', ({ message }) => emit('websocketFailed', { id, message }));
    sockets.set(id, socket);
  },
  send: (data: string, id: number) => sockets.get(id)?.send(data),
  close: (code: number, reason: string, id: number) => sockets.get(id)?.close(code, reason),
});
Object.assign(NativeModules.BlobModule, { addWebSocketHandler() {}, removeWebSocketHandler() {} });

for (const library of ['Network/XMLHttpRequest', 'Network/FormData', 'WebSocket/WebSocket']) {
  const { default: value } = jest.requireActual<{ default: unknown }>(`react-native/Libraries/${library}`);
  Object.defineProperty(globalThis, library.split('/')[1]!, { value, configurable: true, writable: true });
}
process.env.EXPO_PUBLIC_API_URL = server.url;
