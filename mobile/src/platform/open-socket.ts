type PhoneSocket = new (
  url: string,
  protocols: null,
  options: { headers: Record<string, string> },
) => WebSocket;

export function openSocket(url: string, token: string): WebSocket {
  return new (WebSocket as unknown as PhoneSocket)(url, null, {
    headers: { Authorization: `Bearer ${token}` },
  });
}
