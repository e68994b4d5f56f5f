import type { ListingCard } from '@campus-market/core/listings';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { haptics } from '@/platform/haptics';
import { useOnline } from '@/platform/online';
import { useFavourite } from '@/queries/favourites';
import { Icon } from '@/ui/icon';
import { radius, themedStyles, TOUCH_TARGET } from '@/ui/theme';
import { toggleState } from '@/ui/toggle-state';
import { Touchable } from '@/ui/touchable';

interface FavouriteButtonProps {
  listing: Pick<ListingCard, 'id' | 'title'>;
  /** A smaller disc in the corner of a card's photo. The target keeps its size. */
  onPhoto?: boolean;
}

export function FavouriteButton({ listing, onPhoto }: FavouriteButtonProps): ReactElement {
  const styles = useStyles();
  const { on, toggle } = useFavourite(listing.id);
  const online = useOnline();

  function handlePress(): void {
    haptics.tap();
    toggle();
  }

  return (
    <Touchable
      aria-label={`Save ${listing.title}`}
      {...toggleState(on)}
      disabled={!online}
      onPress={handlePress}
      style={[styles.disc, onPhoto ? styles.corner : styles.inBar]}
    >
      <View style={onPhoto && [styles.disc, styles.small]}>
        <Icon name={on ? 'heart' : 'heart-outline'} size={onPhoto ? 18 : 22} color={on ? 'danger' : 'ink'} />
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  disc: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  inBar: { backgroundColor: colors.surface },
  corner: { position: 'absolute', top: 1, right: 1 },
  small: { width: 32, height: 32, backgroundColor: colors.page },
}));
