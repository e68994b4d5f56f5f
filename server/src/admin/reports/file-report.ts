import {
  type FiledReport,
  opensDispute,
  REPORT_REASON_LABELS,
  type ValidReport,
} from '@campus-market/core/reports';
import { alertAdmins } from '../../notices/alert-admins';
import { lockRow, type Tx } from '../../platform/database';
import type { Report } from '../../platform/generated/client';
import { invalidField, notFound } from '../../platform/http/errors';
import type { Student } from '../../platform/http/route';
import type { Services } from '../../platform/services';
import { complain } from '../../trade/disputes/open-dispute';
import { keepListingWith } from './listing-copy';

type Subject = Pick<Report, 'orderId' | 'listingId' | 'reportedId' | 'title' | 'description'>;

async function orderSubject(tx: Tx, student: Student, orderId: string, input: ValidReport): Promise<Subject> {
  await lockRow(tx, 'orders', orderId);
  const order = await tx.order.findFirst({
    where: { id: orderId, OR: [{ buyerId: student.id }, { sellerId: student.id }] },
  });
  if (!order) throw notFound('order');
  if (input.listingId && input.listingId !== order.listingId) {
    throw invalidField('listingId', 'This order is for a different listing.');
  }
  if (input.reason === 'handed_over_then_cancelled' && order.status !== 'cancelled') {
    throw invalidField('reason', 'This order has not been cancelled.');
  }
  const reportedId = order.buyerId === student.id ? order.sellerId : order.buyerId;
  return { orderId, listingId: null, reportedId, title: order.title, description: null };
}

async function listingSubject(
  tx: Tx,
  student: Student,
  listingId: string,
  { reason }: ValidReport,
): Promise<Subject> {
  await lockRow(tx, 'listings', listingId);
  const listing = await tx.listing.findFirst({ where: { id: listingId, campusId: student.campusId } });
  if (!listing) throw notFound('listing');
  if (listing.sellerId === student.id) {
    throw invalidField('listingId', 'This is your own listing. You can edit or delete it instead.');
  }
  if (opensDispute(reason) || reason === 'handed_over_then_cancelled') {
    throw invalidField('reason', 'This reason is about an order. Report it from the order.');
  }
  return {
    orderId: null,
    listingId,
    reportedId: listing.sellerId,
    title: listing.title,
    description: listing.description,
  };
}

function subjectOf(tx: Tx, student: Student, input: ValidReport): Promise<Subject> {
  if (input.orderId) return orderSubject(tx, student, input.orderId, input);
  if (input.listingId) return listingSubject(tx, student, input.listingId, input);
  throw invalidField('orderId', 'Say which order or listing this is about.');
}

/** Sending the same report again, as a double tap does, gives the first one back. */
export function fileReport(services: Services, student: Student, input: ValidReport): Promise<FiledReport> {
  return services.db.$transaction(async (tx) => {
    const { reason, text, photos } = input;
    const reporterId = student.id;
    const subject = await subjectOf(tx, student, input);
    const { orderId, listingId, reportedId } = subject;
    const outcome =
      orderId !== null && (opensDispute(reason) || reason === 'scam')
        ? await complain(services, tx, { orderId, userId: reporterId, reason, text, photos })
        : 'flagged';
    const disputeOpened = outcome !== 'flagged';
    if (!disputeOpened && photos.length > 0) {
      throw invalidField(
        'photos',
        'This report opens no dispute, so it takes no photos. Remove them and send it again.',
      );
    }
    const reply = ({ id, status }: Report): FiledReport => ({
      id,
      reporterId,
      orderId,
      listingId,
      reason,
      text,
      status,
      disputeOpened,
    });

    const open = await tx.report.findMany({ where: { reportedId, orderId, listingId, status: 'open' } });
    const same = open.find(
      (report) => report.reporterId === reporterId && report.reason === reason && report.text === text,
    );
    if (same) return reply(same);

    const report = await tx.report.create({
      data: { ...subject, reporterId, reason, text, createdAt: services.clock.now() },
    });
    if (listingId) await keepListingWith(services, tx, report.id, listingId);
    if (outcome !== 'held' && open.length === 0) {
      const news = `A student reported "${subject.title}".`;
      await alertAdmins(
        services,
        tx,
        `New report: ${REPORT_REASON_LABELS[reason]}`,
        news,
        `/reports/${report.id}`,
      );
    }
    return reply(report);
  });
}
