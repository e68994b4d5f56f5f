import { STUDENT_DISPUTE_REASONS } from '@campus-market/core/orders-table';
import { takeDownListing } from '../../catalog/listings/listing-status';
import { emit } from '../../notices/emit';
import type { Tx } from '../../platform/database';
import { ApiError } from '../../platform/http/errors';
import type { Services } from '../../platform/services';
import { listingTakenDown, type ReportOutcome, reportsClosed } from './events';

/** Tells each reporter the outcome, and gives how many reports were still open. */
export async function closeReports(
  services: Services,
  tx: Tx,
  which: { id: string } | { reportedId: string; listingId: string },
  outcome: ReportOutcome,
): Promise<number> {
  const closed = await tx.report.updateManyAndReturn({
    where: { ...which, status: 'open' },
    data: { status: 'closed' },
  });
  const oneEach = new Map(closed.map((report) => [report.reporterId, report]));
  await emit(services, tx, reportsClosed([...oneEach.values()], outcome));
  return closed.length;
}

/** Their reporters hear of the decision on the order itself. */
export async function closeComplaints(tx: Tx, orderId: string): Promise<void> {
  await tx.report.updateMany({
    where: { orderId, reason: { in: [...STUDENT_DISPUTE_REASONS, 'scam'] } },
    data: { status: 'closed' },
  });
}

/** Takes a listing down for good, and tells its seller and whoever reported it. */
export async function removeListing(
  services: Services,
  tx: Tx,
  listingId: string,
  reason: string,
): Promise<void> {
  if (!(await takeDownListing(services, tx, listingId))) {
    throw new ApiError(422, 'already_closed', 'An admin has already removed this listing.');
  }
  const listing = await tx.listing.findUniqueOrThrow({ where: { id: listingId } });
  await emit(services, tx, listingTakenDown(listing, reason, services.settings.supportEmail));
  await closeReports(services, tx, { reportedId: listing.sellerId, listingId }, 'removed');
}
