import { guessCategory } from '@campus-market/core/category-guess';
import { toIsbn13 } from '@campus-market/core/isbn';
import { MAX_SEARCH_LENGTH } from '@campus-market/core/listing-labels';
import type { Hints } from '@campus-market/core/selling';
import { useEffect } from 'react';
import { useDebounced } from '@/platform/use-debounced';
import { useListingHints } from '@/queries/selling';
import { type FormValues, shownValues } from './form-values';
import type { ListingForm } from './use-listing-form';

export const TYPING_PAUSE_MS = 400;

type Suggestions = FormValues['suggested'];

/** Fills what is blank or was suggested before. What the student typed or chose stays. */
function suggesting(values: FormValues, suggestions: Suggestions): Partial<FormValues> {
  const free = Object.entries(suggestions).filter(([name]) => {
    const field = name as keyof Suggestions;
    return values[field] === '' || values[field] === values.suggested[field];
  });
  return { ...Object.fromEntries(free), suggested: { ...values.suggested, ...Object.fromEntries(free) } };
}

function bookValues(
  values: FormValues,
  isbn: string,
  { title, author, edition, courseCode }: Hints,
): Partial<FormValues> {
  const book = {
    title: title ?? '',
    author: author ?? '',
    edition: edition ?? '',
    courseCode: courseCode ?? '',
  };
  const changes = suggesting(values, book);
  return { ...changes, suggested: { ...changes.suggested, isbn } };
}

interface Autofill {
  hints: Hints | undefined;
  /** What became of looking the ISBN up. */
  isbnNote: string | undefined;
}

/** Reads a book from its ISBN or from the barcode in a photo, and the category from the title. */
export function useAutofill({ values, uploads, fill }: ListingForm, listingId?: string): Autofill {
  const shown = shownValues(values);
  const isbn = toIsbn13(shown.isbn) ?? undefined;
  const title = useDebounced(values.title.trim().slice(0, MAX_SEARCH_LENGTH), TYPING_PAUSE_MS);
  const lookUp = useListingHints({
    isbn,
    title,
    category: values.category || undefined,
    mode: shown.mode,
    except: listingId,
  });
  const known = lookUp.isPlaceholderData ? undefined : lookUp.data;
  const photographed = uploads.find(({ photo }) => photo?.isbn)?.photo?.isbn;

  function nextChanges(): Partial<FormValues> | undefined {
    if (isbn) return known && values.suggested.isbn !== isbn ? bookValues(values, isbn, known) : undefined;
    const mayGuess = !shown.isbn && (values.category === '' || values.category === values.suggested.category);
    if (photographed && !values.isbn && !values.suggested.isbn && (mayGuess || values.category === 'books'))
      return { category: 'books', isbn: photographed };
    const category = guessCategory(title) ?? (known?.title ? 'books' : values.category);
    return mayGuess && category !== values.category ? suggesting(values, { category }) : undefined;
  }

  const changes = nextChanges();
  useEffect(() => {
    if (changes) fill(changes);
  }, [changes, fill]);

  function isbnNote(): string | undefined {
    if (values.suggested.isbn !== isbn)
      return lookUp.isError ? "Couldn't look it up, so add its details." : 'Looking it up…';
    if (lookUp.data?.title) return 'Your campus knows this book.';
    return values.title ? undefined : 'New to your campus, so add its details.';
  }

  return { hints: lookUp.data, isbnNote: isbn && isbnNote() };
}
