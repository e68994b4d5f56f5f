export interface CodedItem {
  orderId: string;
  code: string;
}

// Capitals, digits and these signs make the coarsest QR code, which scans best.
const PREFIX = 'CAMPUS-MARKET:';

/** Enough of an id to tell the orders of one hand-off apart, and from any other. */
const tagOf = (orderId: string): string => orderId.slice(-10).toUpperCase();

export function handOffQrText(items: CodedItem[]): string {
  return PREFIX + items.map(({ orderId, code }) => `${tagOf(orderId)}.${code}`).join('/');
}

/** The codes that a scanned text holds for these orders. None, if it is about something else. */
export function readHandOffQr(text: string, orderIds: string[]): CodedItem[] {
  if (!text.startsWith(PREFIX)) return [];
  const codes = new Map([...text.matchAll(/(\w+)\.(\d{6})\b/g)].map(([, tag, code]) => [tag, code]));
  return orderIds.flatMap((orderId) => {
    const code = codes.get(tagOf(orderId));
    return code ? { orderId, code } : [];
  });
}
