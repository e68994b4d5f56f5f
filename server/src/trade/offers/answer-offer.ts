import { formatCents } from '@campus-market/core/money';
import { amountProblem, counterRange } from '@campus-market/core/offer-rules';
import type { Offer, OfferMove } from '@campus-market/core/offers';
import { assertMayTrade } from '../../access/standing';
import { ApiError, invalidField } from '../../platform/http/errors';
import type { Student } from '../../platform/http/route';
import type { Services } from '../../platform/services';
import { readOneGoods } from '../goods/goods';
import { moveOffer } from './move-offer';
import { lastMove, lockOffer } from './offer-record';
import { offerView } from './offer-view';

type Move = Omit<OfferMove, 'at'>;

function assertAllowed(offer: Offer, { kind, cents }: Move): void {
  if (offer.status !== 'open') {
    const message = offer.status === 'agreed' ? 'A price has already been agreed.' : 'This offer is over.';
    throw new ApiError(422, 'offer_closed', message, { offer });
  }
  if (kind !== 'counter' && cents !== offer.cents) {
    throw new ApiError(412, 'offer_changed', `The amount is now ${formatCents(offer.cents)}.`, { offer });
  }
  if (kind !== 'withdraw' && !offer.needsMe)
    throw new ApiError(422, 'not_allowed', "It is the other side's turn.");
  if (kind !== 'counter') return;

  if (!offer.canCounter)
    throw new ApiError(422, 'not_allowed', 'This amount can only be accepted or declined.');
  const problem = amountProblem(cents, counterRange(offer.listedCents, offer.cents, offer.role));
  if (problem) throw invalidField('cents', problem);
}

/** `cents` is the amount seen, or a counter's new one. Sending the same answer twice changes nothing. */
export function answerOffer(
  services: Services,
  student: Student,
  id: string,
  answer: { kind: 'accept' | 'counter' | 'decline'; cents?: number },
): Promise<Offer> {
  return services.db.$transaction(async (tx) => {
    const found = await lockOffer(services, id, tx);
    const offer = offerView(services, found, student.id);
    const last = lastMove(found);
    const cents = answer.cents ?? offer.cents;
    const lastAnswer = last.kind === 'withdraw' ? 'decline' : last.kind;
    if (last.by === offer.role && lastAnswer === answer.kind && last.cents === cents) return offer;

    const kind = answer.kind === 'decline' && last.by === offer.role ? 'withdraw' : answer.kind;
    const move: Move = { by: offer.role, kind, cents };
    assertAllowed(offer, move);
    if (answer.kind !== 'decline') {
      assertMayTrade(student);
      const { buyable } = await readOneGoods(services, student, offer.listingId, tx);
      if (!buyable)
        throw new ApiError(
          422,
          'seller_unavailable',
          'This listing is paused, so no price can be agreed now.',
        );
    }
    return offerView(services, await moveOffer(services, tx, found, move), student.id);
  });
}
