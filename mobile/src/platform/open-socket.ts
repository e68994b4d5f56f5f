import './socket-globals';
import ReconnectingSocket, { type Options } from 'partysocket/ws';

type PhoneSocket = new (
  url: string,
  protocols: null,
  options: { headers: Record<string, string> },
) => WebSocket;

export function openSocket(url: string, token: string, options: Options): ReconnectingSocket {
  class SignedInSocket extends (WebSocket as unknown as PhoneSocket) {
    constructor() {
      super(url, null, { headers: { Authorization: `Bearer ${token}` } });
    }

    override close(): void {
      // Android ignores a close until the socket has opened.
      this.onopen = () => super.close();
      super.close();
    }
  }
  return new ReconnectingSocket(url, null, { ...options, WebSocket: SignedInSocket });
}
