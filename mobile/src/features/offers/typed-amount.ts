import { parseAmount, type ParsedPrice } from '@campus-market/core/money';
import { amountProblem, type OfferRange } from '@campus-market/core/offer-rules';

export function readAmount(text: string, range: OfferRange): ParsedPrice {
  const parsed = parseAmount(text);
  const message = parsed.ok && amountProblem(parsed.cents, range);
  return message ? { ok: false, message } : parsed;
}
