import { toIsbn13 } from '@campus-market/core/isbn';
import { ISBN_MESSAGE } from '@campus-market/core/listings';
import type { Hints, HintsQuery } from '@campus-market/core/selling';
import { invalidField } from '../../platform/http/errors';
import type { Services } from '../../platform/services';
import type { Shopper } from '../feed/visibility';
import { knownBook } from './known-book';
import { likeItems, pricesOf } from './like-items';

export async function listingHints(services: Services, student: Shopper, query: HintsQuery): Promise<Hints> {
  const isbn13 = query.isbn?.trim() ? toIsbn13(query.isbn) : undefined;
  const title = query.title?.trim() ?? '';
  if (isbn13 === null) throw invalidField('isbn', ISBN_MESSAGE);
  if (!isbn13 && !title) throw invalidField('title', 'Give an ISBN or a title.');

  const item = { ...query, isbn13, title };
  const like = await likeItems(services, student, item);
  return { ...(await knownBook(services, student.campusId, item, like)), prices: pricesOf(like, query.mode) };
}
