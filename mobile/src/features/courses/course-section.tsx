import type { BookSet, MyCourses } from '@campus-market/core/my-courses';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/ui/button';
import { IconLine } from '@/ui/icon-line';
import { ListHeading } from '@/ui/list-heading';
import { space } from '@/ui/theme';
import { BookCard } from './book-card';

interface CourseSectionProps {
  course: MyCourses['courses'][number];
  set: BookSet | null;
  onWatch: () => void;
}

export function CourseSection({
  course: { code, books, watched },
  set,
  onWatch,
}: CourseSectionProps): ReactElement {
  const lacks = books.length === 0 || books.some(({ copies, owned }) => copies === 0 && !owned);
  return (
    <View>
      <ListHeading title={code}>
        {books.some(({ copies }) => copies > 1) && (
          <Button
            label="All copies"
            spokenLabel={`All copies for ${code}`}
            variant="plain"
            small
            onPress={() => router.push({ pathname: '/search', params: { q: code } })}
            style={styles.flush}
          />
        )}
      </ListHeading>
      <View style={styles.books}>
        {books.map((book) => (
          <BookCard
            key={book.key}
            book={book}
            chosen={set?.copies.find(({ bookKey }) => bookKey === book.key)}
          />
        ))}
        {watched && (
          <IconLine
            icon="notifications-outline"
            variant="subtitle"
            words={
              books.length > 0
                ? 'We’ll tell you when a copy is listed.'
                : 'Nothing listed yet. We’ll tell you when it is.'
            }
          />
        )}
        {lacks && !watched && (
          <Button
            label="Tell me when it's listed"
            icon="notifications-outline"
            variant="secondary"
            small
            needsNetwork
            onPress={onWatch}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  books: { gap: space.sm },
  flush: { paddingRight: 0 },
});
