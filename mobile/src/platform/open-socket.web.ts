import ReconnectingSocket, { type Options } from 'partysocket/ws';

/** A browser cannot set a header on a socket. */
export function openSocket(url: string, token: string, options: Options): ReconnectingSocket {
  return new ReconnectingSocket(url, ['bearer', token], options);
}
