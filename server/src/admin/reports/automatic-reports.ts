import { offensiveListingJob } from '../../catalog/listings/offensive-text';
import { alertAdmins } from '../../notices/alert-admins';
import { lockRow } from '../../platform/database';
import { onJob } from '../../platform/jobs';
import { keepListingWith } from './listing-copy';

/** The same words in the same listing are reported once, and one mail covers a seller's open reports. */
export const reportOffensiveListing = onJob(offensiveListingJob, (services, { listingId, words }) =>
  services.db.$transaction(async (tx) => {
    await lockRow(tx, 'listings', listingId);
    const { sellerId, title, description, status } = await tx.listing.findUniqueOrThrow({
      where: { id: listingId },
    });
    const automatic = { reporterId: null, reportedId: sellerId };
    const finding = {
      ...automatic,
      listingId,
      reason: 'offensive',
      text: `The word check found: ${words.join(', ')}`,
    };
    if (status === 'removed' || (await tx.report.count({ where: finding })) > 0) return;

    const waiting = await tx.report.count({ where: { ...automatic, status: 'open' } });
    const { id } = await tx.report.create({
      data: { ...finding, title, description, createdAt: services.clock.now() },
    });
    await keepListingWith(services, tx, id, listingId);
    if (waiting === 0)
      await alertAdmins(
        services,
        tx,
        'New report: Offensive',
        'The word check flagged a listing.',
        `/reports/${id}`,
      );
  }),
);
