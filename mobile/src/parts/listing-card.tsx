import { CONDITION_LABELS } from '@campus-market/core/listing-labels';
import type { ListingCard as Card } from '@campus-market/core/listings';
import { type ReactElement, use } from 'react';
import { View } from 'react-native';
import { useMe } from '@/platform/me';
import { openListing } from '@/queries/listings';
import { Badge } from '@/ui/badge';
import { Photo } from '@/ui/photo';
import { Skeleton } from '@/ui/skeleton';
import { Text } from '@/ui/text';
import { radius, space, themedStyles } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { BagToggle, FillingBag } from './bag-buttons';
import { FavouriteButton } from './favourite-button';
import { leavingWords, spokenCard, STATUS_LABELS } from './listing-wording';
import { ModeBadge } from './mode-badge';
import { Price } from './price';

interface ListingCardProps {
  card: Card;
  onOpen?: () => void;
}

export function ListingCard({ card, onOpen }: ListingCardProps): ReactElement {
  const styles = useStyles();
  const fillingBag = use(FillingBag);
  const [cover] = card.photos;
  const gone = card.status !== 'active';
  const leaving = leavingWords(card, useMe().campus.timeZone);

  function handleOpen(): void {
    onOpen?.();
    openListing(card);
  }

  return (
    <View style={styles.card}>
      <Touchable role="link" aria-label={spokenCard(card, leaving)} onPress={handleOpen} style={styles.fill}>
        <View style={styles.frame}>
          {cover && (
            <Photo
              url={cover.thumbUrl}
              alt=""
              thumbhash={card.thumbhash}
              style={[styles.fill, gone && styles.faded]}
            />
          )}
          <View style={styles.marks}>
            {gone && <Badge label={STATUS_LABELS[card.status]} tone="ink" />}
            {card.mine && <Badge label="Yours" tone="ink" icon="person" />}
          </View>
          {leaving ? <Badge label={leaving} tone="warning" style={styles.leaving} /> : null}
        </View>
        <View style={styles.words}>
          <Price listing={card} />
          <Text variant="control" numberOfLines={2}>
            {card.title}
          </Text>
          {card.detail ? (
            <Text variant="caption" numberOfLines={1}>
              {card.detail}
            </Text>
          ) : null}
          <View style={styles.terms}>
            <ModeBadge mode={card.mode} />
            <Text variant="caption">{CONDITION_LABELS[card.condition]}</Text>
          </View>
        </View>
      </Touchable>
      {!card.mine &&
        (fillingBag ? (
          <BagToggle listing={card} style={styles.bag} />
        ) : (
          <FavouriteButton listing={card} onPhoto />
        ))}
    </View>
  );
}

export function CardSkeleton(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <Skeleton style={[styles.frame, styles.flat]} />
      <View style={[styles.words, styles.bones]}>
        <Skeleton style={{ width: '35%', height: 20 }} />
        <Skeleton />
        <Skeleton style={{ width: '70%' }} />
        <Skeleton style={{ width: '50%', height: 22 }} />
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    flexGrow: 1,
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  fill: { flexGrow: 1 },
  frame: { width: '100%', aspectRatio: 1.2 },
  flat: { borderRadius: 0 },
  bag: { position: 'absolute', top: 6, right: 6 },
  faded: { opacity: 0.45 },
  marks: { position: 'absolute', top: space.sm, left: space.sm, gap: space.xs },
  leaving: { position: 'absolute', bottom: space.sm, left: space.sm, maxWidth: '90%' },
  words: { flexGrow: 1, paddingHorizontal: 10, paddingTop: 6, paddingBottom: space.sm },
  bones: { gap: 10 },
  terms: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 6,
    marginTop: 'auto',
    paddingTop: space.xs,
  },
}));
