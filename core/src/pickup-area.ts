import { contactRefusal } from './contact-filter';

const ROOM = /\b(room|rm|apt|apartment|suite|ste|unit|flat)\W*[a-z]?\W?\d|#\s*\w?\d|\d{3}/i;
const STREET =
  /\d+[a-z]?,?\s+(\S+\s+){1,3}(st|street|ave|avenue|rd|road|blvd|boulevard|dr|drive|ln|lane|way|ct|court|pl|place)\b/i;

/** Why a typed area cannot be shown to the whole campus, or null when it can. */
export function areaProblem(area: string): string | null {
  const plain = area.normalize('NFKC');
  const isAddress = ROOM.test(plain) || STREET.test(plain);
  return (
    contactRefusal(area) ??
    (isAddress ? 'Name an area, not a room or street address: the whole campus sees it.' : null)
  );
}
