import { formatCourseCode } from '@campus-market/core/courses';
import { toIsbn13 } from '@campus-market/core/isbn';
import type { TradeMode } from '@campus-market/core/listing-labels';
import type { Shelf } from '@campus-market/core/search';
import type { Services } from '../../platform/services';
import { editionLabel } from '../feed/derived-columns';
import { photoOf } from '../photos/photo-urls';
import { keyWords, wordsOf } from './words';

const COPIES_READ = 1000;
const EDITIONS_SHOWN = 12;

interface Copy {
  id: string;
  title: string;
  author: string | null;
  edition: string | null;
  isbn13: string | null;
  mode: TradeMode;
  priceCents: number;
  cover: string;
}

type Edition = Shelf['editions'][number];

const COPIES = `
  SELECT id, title, author, edition, isbn13, mode, price_cents AS "priceCents", photos[1] AS cover FROM (
    SELECT * FROM listings WHERE campus_id = $1 AND status = 'active' AND (isbn13 = $2 OR course_code = $3) OFFSET 0
  ) copies ORDER BY price_cents, id LIMIT ${COPIES_READ}`;

function nameOf({ title, edition }: Copy): string {
  return `${keyWords(wordsOf(title)).join(' ')}|${editionLabel(edition ?? '').toLowerCase()}`;
}

/** An ISBN names an edition. A copy listed without one joins the copies of the same title and edition. */
function groupByEdition(cheapestFirst: Copy[]): Edition[] {
  const isbnOfName = new Map(
    cheapestFirst.filter((copy) => copy.isbn13).map((copy) => [nameOf(copy), copy.isbn13]),
  );
  const editions = new Map<string, Edition>();
  for (const copy of cheapestFirst) {
    const isbn = copy.isbn13 ?? isbnOfName.get(nameOf(copy)) ?? null;
    const key = isbn ?? nameOf(copy);
    const edition = editions.get(key) ?? {
      title: copy.title,
      author: null,
      edition: null,
      isbn,
      copies: 0,
      thumbUrl: photoOf(copy.cover).thumbUrl,
      buy: null,
      rent: null,
    };
    edition.copies += 1;
    edition.author ??= copy.author;
    edition.edition ??= copy.edition && editionLabel(copy.edition);
    edition[copy.mode === 'rent' ? 'rent' : 'buy'] ??= { listingId: copy.id, priceCents: copy.priceCents };
    editions.set(key, edition);
  }
  return [...editions.values()].sort((a, b) => b.copies - a.copies).slice(0, EDITIONS_SHOWN);
}

export async function courseShelf(services: Services, campusId: string, text: string): Promise<Shelf> {
  const isbn = toIsbn13(text);
  const course = isbn ? null : formatCourseCode(text);
  const copies = await services.query<Copy>(COPIES, [campusId, isbn, course]);
  if (copies.length === 0) return { label: null, editions: [] };
  return { label: course ?? `ISBN ${isbn}`, editions: groupByEdition(copies) };
}
