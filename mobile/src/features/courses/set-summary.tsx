import type { BookSet, MyCourses } from '@campus-market/core/my-courses';
import type { ReactElement } from 'react';
import { shortPrice } from '@/parts/listing-wording';
import { counted } from '@/platform/counted';
import { HeroCard } from '@/ui/hero-card';
import { Text } from '@/ui/text';

export function SetSummary({
  set,
  mine: { courses, booksNeeded, bestSeller },
}: {
  set: BookSet;
  mine: MyCourses;
}): ReactElement {
  const found = set.copies.length;
  const rented = set.copies.filter(({ mode }) => mode === 'rent').length;
  const isEditionOpen = courses
    .flatMap(({ books }) => books)
    .some(({ key, edition }) => !edition && set.copies.some((copy) => copy.bookKey === key && copy.edition));
  const facts = [counted(set.meetups, 'meet-up'), rented > 0 && `${rented} rented for the term`];
  return (
    <HeroCard
      label={found < booksNeeded ? `${found} of your ${booksNeeded} books` : counted(found, 'book')}
      figure={shortPrice(set.totalCents)}
    >
      <Text color="mutedOnHero">{facts.filter(Boolean).join(' · ')}</Text>
      {isEditionOpen && <Text color="mutedOnHero">Check the editions against your syllabus.</Text>}
      {bestSeller && bestSeller.books > 1 && set.meetups > 1 && (
        <Text variant="strong" color="accentOnHero">
          One seller has{' '}
          {bestSeller.books < booksNeeded ? `${bestSeller.books} of your ${booksNeeded}` : 'them all'}
        </Text>
      )}
    </HeroCard>
  );
}
