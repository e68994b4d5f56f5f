import type { Listing } from '@campus-market/core/listings';
import { notFound } from '../../platform/http/errors';
import type { Services } from '../../platform/services';
import { LISTING_COLUMNS, isoText, type Viewer } from '../feed/cards';
import { photoOf } from '../photos/photo-urls';

type DetailRow = Omit<Listing, 'mine' | 'photos'> & { photos: string[] };

const DETAIL = `
  SELECT ${LISTING_COLUMNS}, l.photos, l.campus_id AS "campusId", l.description, l.isbn, l.author, l.edition,
    l.course_code AS "courseCode", l.brand, l.size, l.dimensions, ${isoText('l.updated_at')} AS "updatedAt",
    (SELECT username FROM users WHERE id = l.seller_id) AS "sellerUsername",
    (SELECT count(*)::int FROM orders WHERE seller_id = l.seller_id AND status = 'completed')
      + (SELECT count(*)::int FROM orders WHERE buyer_id = l.seller_id AND status = 'completed') AS "sellerTrades",
    EXISTS (SELECT FROM favourites WHERE user_id = $3 AND listing_id = l.id) AS favourite
  FROM listings l WHERE l.id = $1 AND l.campus_id = $2`;

/** Answers whatever the status, so that the app can say that an item was sold or removed. */
export async function listingDetail(services: Services, viewer: Viewer, id: string): Promise<Listing> {
  const [row] = await services.query<DetailRow>(DETAIL, [id, viewer.campusId, viewer.id]);
  if (!row) throw notFound('listing');
  return { ...row, mine: row.sellerId === viewer.id, photos: row.photos.map(photoOf) };
}
