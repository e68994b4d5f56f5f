import { type DisputeCase, type Statement, STATEMENTS_A_SIDE } from '@campus-market/core/disputes';
import { DISPUTE_REASON_LABELS, type OrderRole } from '@campus-market/core/orders-table';
import { privatePhotoOf } from '../../catalog/photos/photo-urls';
import type { Dispute, DisputeStatement } from '../../platform/generated/client';
import { notFound } from '../../platform/http/errors';
import type { Services } from '../../platform/services';
import { openDisputeOf } from '../orders/dispute-rows';
import { type OrderRecord, otherSide, readOrder, roleIn } from '../orders/order-record';
import { adviceWhileHeld, adviceWhileReturning, campusDay, OUTCOMES } from './wording';

/** Of all the order's disputes, since a graver complaint takes over from an earlier one. */
export function statementsOn({ db }: Services, orderId: string): Promise<DisputeStatement[]> {
  return db.disputeStatement.findMany({ where: { dispute: { orderId } }, orderBy: { createdAt: 'asc' } });
}

function statementView(statement: DisputeStatement, reader: OrderRole): Statement {
  const { id, author, complaint, shared } = statement;
  return {
    ...{ id, author, complaint, shared },
    text: shared || author === reader ? statement.text : null,
    photos: statement.photos.map((photo) => privatePhotoOf(photo, statement.disputeId)),
    createdAt: statement.createdAt.toISOString(),
  };
}

function standingOf(
  order: OrderRecord,
  { closedAt, resolution, returnAskedAt, reason, dueAt }: Dispute,
  reader: OrderRole,
  now: Date,
): Pick<DisputeCase, 'stage' | 'headline' | 'advice'> {
  if (closedAt) {
    const advice = resolution ? OUTCOMES[resolution] : 'You settled it between yourselves.';
    return { stage: 'closed', headline: 'Review closed', advice };
  }
  const day = campusDay(dueAt, order);
  if (returnAskedAt) {
    const late = `Its return was not confirmed by ${day}, so the admin has been called in. Say what happened in a statement.`;
    const advice = now > dueAt ? late : adviceWhileReturning(order, dueAt, reader);
    return { stage: 'returning', headline: 'Refund once returned', advice };
  }
  const when =
    now > dueAt
      ? `A decision was due on ${day}, and the admin has been reminded.`
      : `Expect a decision by ${day}.`;
  return {
    stage: 'deciding',
    headline: `In review: ${DISPUTE_REASON_LABELS[reason]}`,
    advice: `${when} ${adviceWhileHeld(order, reason, reader)}`,
  };
}

export async function disputeCase(services: Services, userId: string, orderId: string): Promise<DisputeCase> {
  const order = await readOrder(services.db, orderId);
  const role = roleIn(order, userId);
  const dispute = openDisputeOf(order) ?? order.disputes[0];
  if (!dispute) throw notFound('dispute');
  const statements = await statementsOn(services, orderId);
  const mine = statements.filter(({ author, disputeId }) => author === role && disputeId === dispute.id);
  return {
    ...standingOf(order, dispute, role, services.clock.now()),
    orderId,
    title: order.title,
    role,
    otherUsername: order[otherSide(role)].username,
    reason: dispute.reason,
    dueAt: dispute.dueAt.toISOString(),
    mayWrite: !dispute.closedAt && mine.length < STATEMENTS_A_SIDE,
    statements: statements.map((statement) => statementView(statement, role)),
  };
}
