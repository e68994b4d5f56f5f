import { STATUS_CODES, type IncomingMessage } from 'node:http';
import type { Duplex } from 'node:stream';
import { id } from '@campus-market/core/common';
import { authenticate } from '../../../access/sign-ins';
import { ApiError, notFound } from '../../../platform/http/errors';
import type { Services } from '../../../platform/services';
import type { Admission } from './connection';
import { chatOrder } from './messages';

export const BEARER_PROTOCOL = 'bearer';

/** A browser cannot set a header on a socket, so it offers the subprotocols `bearer, <token>`. */
function tokenOf({ headers }: IncomingMessage): string | undefined {
  const fromHeader = /^Bearer +(\S+)$/i.exec(headers.authorization ?? '');
  const fromProtocols = /^bearer, *(\S+)$/.exec(headers['sec-websocket-protocol'] ?? '');
  return (fromHeader ?? fromProtocols)?.[1];
}

/** Decides who is connecting to which chat, or throws the refusal. */
export async function admit(services: Services, request: IncomingMessage): Promise<Admission> {
  const path = /^\/chat\/([^/?]+)\/?(?:\?|$)/.exec(request.url ?? '');
  if (!path) throw notFound('socket');
  const token = tokenOf(request);
  const student = token && (await authenticate(services, token));
  if (!student) throw new ApiError(401, 'unauthorized', 'Sign in to open this chat.');
  const orderId = id.safeParse(path[1]).data?.toLowerCase();
  if (!orderId) throw notFound('order');
  await chatOrder(services.db, orderId, student.id);
  return { token, student, orderId };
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
