import type { Shelf } from '@campus-market/core/search';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { shortPrice } from '@/parts/listing-wording';
import { counted } from '@/platform/counted';
import { Icon } from '@/ui/icon';
import { Photo } from '@/ui/photo';
import { Text } from '@/ui/text';
import { radius, space, themedStyles } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

const SHOWN_AT_FIRST = 3;

type Edition = Shelf['editions'][number];

interface OfferProps {
  verb: 'Buy' | 'Rent';
  offer: Edition['buy'];
  book: string;
  onOpen: () => void;
}

function Offer({ verb, offer, book, onOpen }: OfferProps): ReactElement {
  const styles = useStyles();
  if (!offer) {
    return (
      <View style={[styles.offer, styles.noOffer]}>
        <Text variant="caption" color="mutedOnHero">
          None to {verb.toLowerCase()}
        </Text>
      </View>
    );
  }
  const price = shortPrice(offer.priceCents);
  return (
    <Touchable
      role="link"
      aria-label={`${verb} from ${price}: ${book}`}
      onPress={() => {
        onOpen();
        router.push(`/listing/${offer.listingId}`);
      }}
      style={styles.offer}
    >
      <Text variant="caption" color="chipText">
        {verb} from
      </Text>
      <Text variant="section" color="success">
        {price}
      </Text>
    </Touchable>
  );
}

function EditionRow({ edition, onOpen }: { edition: Edition; onOpen: () => void }): ReactElement {
  const styles = useStyles();
  const book = [edition.title, edition.edition].filter(Boolean).join(', ');
  const facts = [edition.edition, edition.author, counted(edition.copies, 'copy', 'copies')];
  return (
    <View style={styles.edition}>
      <View style={styles.line}>
        <Photo url={edition.thumbUrl} alt="" style={styles.cover} />
        <View style={styles.words}>
          <Text variant="strong" color="onHero" numberOfLines={2}>
            {edition.title}
          </Text>
          <Text variant="caption" color="mutedOnHero">
            {facts.filter(Boolean).join(' · ')}
          </Text>
        </View>
      </View>
      <View style={styles.line}>
        <Offer verb="Buy" offer={edition.buy} book={book} onOpen={onOpen} />
        <Offer verb="Rent" offer={edition.rent} book={book} onOpen={onOpen} />
      </View>
    </View>
  );
}

/** The books that a search names, by edition, with the lowest price to buy and to rent. */
export function BookShelf({ shelf, onOpen }: { shelf: Shelf; onOpen: () => void }): ReactElement {
  const styles = useStyles();
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  const hidden = shelf.editions.length - shown;
  return (
    <View style={styles.shelf}>
      <View style={styles.line}>
        <Icon name="library" color="accentOnHero" />
        <Text variant="section" color="onHero" level={2} style={styles.words}>
          {shelf.label} shelf
        </Text>
        <Text variant="caption" color="mutedOnHero">
          {counted(shelf.editions.length, 'edition')}
        </Text>
      </View>
      {shelf.editions.slice(0, shown).map((edition) => (
        <EditionRow key={(edition.buy ?? edition.rent)?.listingId} edition={edition} onOpen={onOpen} />
      ))}
      {hidden > 0 && (
        <Touchable onPress={() => setShown(Infinity)} style={[styles.offer, styles.noOffer]}>
          <Text variant="control" color="accentOnHero">
            Show {hidden} more
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  shelf: {
    gap: 14,
    marginVertical: space.sm,
    padding: space.lg,
    borderRadius: radius.hero,
    backgroundColor: colors.hero,
  },
  edition: { gap: 10, paddingTop: 14, borderTopWidth: 1, borderTopColor: colors.trackOnHero },
  line: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  cover: { width: 52, height: 52, borderRadius: radius.badge },
  words: { flex: 1, gap: 2 },
  offer: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 6,
    minHeight: 46,
    padding: 6,
    borderRadius: radius.card,
    backgroundColor: colors.page,
  },
  noOffer: { borderWidth: 1, borderColor: colors.trackOnHero, backgroundColor: colors.hero },
}));
