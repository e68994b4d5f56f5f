import { CONDITION_LABELS } from '@campus-market/core/listing-labels';
import type { BookCopy, CourseBook } from '@campus-market/core/my-courses';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { shortPrice } from '@/parts/listing-wording';
import { Badge } from '@/ui/badge';
import { Card } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { Photo } from '@/ui/photo';
import { Text } from '@/ui/text';
import { radius, space, themedStyles } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

interface CopyTileProps {
  copy: BookCopy;
  book: CourseBook;
  inSet: boolean;
}

function CopyTile({ copy, book, inSet }: CopyTileProps): ReactElement {
  const styles = useStyles();
  const offer = `${copy.mode === 'rent' ? 'Rent' : 'Buy'} ${shortPrice(copy.priceCents)}`;
  const facts = [!book.edition && copy.edition, CONDITION_LABELS[copy.condition]].filter(Boolean).join(' · ');
  return (
    <Touchable
      role="link"
      aria-label={`${offer}: ${book.title}, ${facts}${inSet ? ', in your set' : ''}`}
      onPress={() => router.push(`/listing/${copy.listingId}`)}
      style={[styles.tile, inSet && styles.inSet]}
    >
      <View style={styles.words}>
        <Text variant="price">{offer}</Text>
        <Text variant="caption">{facts}</Text>
      </View>
      {inSet && (
        <View style={styles.tick}>
          <Icon name="checkmark-circle" size={18} />
        </View>
      )}
    </Touchable>
  );
}

/** A book with its cheapest copy to buy and to rent. `chosen` is the copy in the set, which may be a third. */
export function BookCard({ book, chosen }: { book: CourseBook; chosen?: BookCopy }): ReactElement {
  const styles = useStyles();
  const copies = new Map(
    [book.buy, book.rent, chosen].flatMap((copy) => (copy ? [[copy.listingId, copy] as const] : [])),
  );
  const facts = [book.edition, book.author].filter(Boolean).join(' · ');
  return (
    <Card style={styles.card}>
      <View style={styles.line}>
        {book.thumbUrl ? (
          <Photo url={book.thumbUrl} alt="" style={styles.cover} />
        ) : (
          <View style={[styles.cover, styles.noCover]}>
            <Icon name="book-outline" size={24} color="secondary" />
          </View>
        )}
        <View style={styles.words}>
          <Text variant="strong" numberOfLines={2}>
            {book.title}
          </Text>
          {facts ? <Text variant="caption">{facts}</Text> : null}
          {book.owned && <Badge label="You have it" tone="success" icon="checkmark" />}
          {!book.owned && book.copies === 0 && <Badge label="None listed" />}
        </View>
      </View>
      {!book.owned && copies.size > 0 && (
        <View style={styles.tiles}>
          {[...copies.values()].map((copy) => (
            <CopyTile
              key={copy.listingId}
              copy={copy}
              book={book}
              inSet={copy.listingId === chosen?.listingId}
            />
          ))}
        </View>
      )}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { gap: 10, padding: space.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  cover: { width: 48, height: 48, borderRadius: radius.badge },
  noCover: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.page },
  words: { flex: 1, gap: 2 },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    flexDirection: 'row',
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: radius.card,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.page,
  },
  inSet: { borderColor: colors.ink },
  tick: { position: 'absolute', top: 7, right: space.sm },
}));
