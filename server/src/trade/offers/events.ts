import { formatCents } from '@campus-market/core/money';
import { OFFER_HOURS } from '@campus-market/core/offer-rules';
import type { OrderRole } from '@campus-market/core/orders-table';
import type { MarketEvent, Wording } from '../../notices/event';
import { lastMove, type OfferRecord } from './offer-record';

type OfferNews = Wording & { to: OrderRole; quiet?: boolean };

function offerEvent(offer: OfferRecord, ...news: OfferNews[]): MarketEvent {
  return {
    type: 'offer',
    listingId: offer.listingId,
    students: [offer.buyerId, offer.sellerId],
    notices: news.map(({ to, quiet, ...wording }) => ({
      ...wording,
      to: to === 'buyer' ? offer.buyerId : offer.sellerId,
      topic: 'orders',
      item: offer.title,
      link: `/offer/${offer.id}`,
      ...(quiet ? { mail: 'never' } : { mail: 'if-unread', thread: offer.id }),
    })),
  };
}

/** Tells the other side of the last move. */
export function offerMoved(offer: OfferRecord, payoutCents: number): MarketEvent {
  const { by, kind, cents } = lastMove(offer);
  const to = by === 'buyer' ? 'seller' : 'buyer';
  const amount = `${formatCents(cents, { compact: true })} for ${offer.title}`;
  const payout = to === 'seller' ? `You would get ${formatCents(payoutCents)}. ` : '';
  const answer = `${payout}Accept, counter or decline within ${OFFER_HOURS} hours.`;
  const pay = {
    buyer: `Pay within ${OFFER_HOURS} hours. It is yours only once you have paid, and others can still buy it.`,
    seller: `${payout}Your listing stays up until somebody pays.`,
  };
  const news = {
    offer: { kind: 'offer_made', title: `Offer: ${amount}`, body: answer },
    counter: { kind: 'offer_countered', title: `Counter-offer: ${amount}`, body: answer },
    accept: { kind: 'offer_accepted', title: `Accepted: ${amount}`, body: pay[to] },
    decline: {
      kind: 'offer_declined',
      title: `Declined: ${amount}`,
      body: 'The listing is still up.',
      quiet: to === 'seller',
    },
    withdraw: {
      kind: 'offer_withdrawn',
      title: `Withdrawn: ${amount}`,
      body: 'There is nothing to answer.',
      quiet: true,
    },
  };
  return offerEvent(offer, { ...news[kind], to });
}

/** It is over, and neither side ended it. */
export function offerLapsed(offer: OfferRecord): MarketEvent {
  const { title, cents, status } = offer;
  const amount = formatCents(cents, { compact: true });
  const news = { to: 'buyer', kind: 'offer_ended', title: `Your offer on ${title} has ended` } as const;
  if (status === 'paid') return offerEvent(offer);
  if (status === 'sold')
    return offerEvent(offer, { ...news, body: 'Another student has bought it. You were not charged.' });
  if (status === 'expired')
    return offerEvent(offer, {
      ...news,
      body: `The ${OFFER_HOURS} hours for ${amount} ran out.`,
      quiet: true,
    });
  return offerEvent(offer, { ...news, body: 'The listing has changed, or is no longer on offer.' });
}
