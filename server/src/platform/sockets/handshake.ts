import { STATUS_CODES, type IncomingMessage } from 'node:http';
import type { Duplex } from 'node:stream';
import type { ApiError } from '../http/errors';

export const BEARER_PROTOCOL = 'bearer';

/** A browser cannot set a header on a socket, so it offers the subprotocols `bearer, <token>`. */
export function tokenOf({ headers }: IncomingMessage): string | undefined {
  const fromHeader = /^Bearer +(\S+)$/i.exec(headers.authorization ?? '');
  const fromProtocols = /^bearer, *(\S+)$/.exec(headers['sec-websocket-protocol'] ?? '');
  return (fromHeader ?? fromProtocols)?.[1];
}

export function refuseUpgrade(socket: Duplex, { status, code, message }: ApiError): void {
  const body = JSON.stringify({ error: { code, message } });
  const head = [
    `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
    'Connection: close',
    'Content-Type: application/json',
    `Content-Length: ${Buffer.byteLength(body)}`,
  ];
  socket.end(`${head.join('\r\n')}\r\n\r\n${body}`, () => socket.destroy());
}
