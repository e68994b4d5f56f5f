/** A browser cannot set a header on a socket. */
export function openSocket(url: string, token: string): WebSocket {
  return new WebSocket(url, ['bearer', token]);
}
