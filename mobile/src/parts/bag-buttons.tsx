import { router } from 'expo-router';
import { createContext, type ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useOnline } from '@/platform/online';
import { useBaggedIds, useChangeBag } from '@/queries/bag';
import { Button } from '@/ui/button';
import { IconButton } from '@/ui/icon-button';

interface BagToggleProps {
  listing: { id: string; title: string };
  style?: StyleProp<ViewStyle>;
}

/** Cards inside this offer the bag where others have their heart. */
export const FillingBag = createContext(false);

const openBag = (): void => router.push('/bag');

/** For a card or a row: puts the listing in the bag, or takes it out. */
export function BagToggle({ listing: { id, title }, style }: BagToggleProps): ReactElement {
  const change = useChangeBag();
  const stored = useBaggedIds().includes(id);
  const inBag = change.isPending ? 'add' in change.variables : stored;
  return (
    <IconButton
      icon={inBag ? 'bag-check' : 'bag-add-outline'}
      label={inBag ? `Take ${title} out of the bag` : `Add ${title} to bag`}
      variant={inBag ? 'ink' : 'page'}
      disabled={!useOnline()}
      onPress={() => change.mutate(inBag ? { remove: id } : { add: [id] })}
      style={style}
    />
  );
}

/** For a screen's header. An empty bag has none. */
export function BagIcon(): ReactElement | null {
  const { length } = useBaggedIds();
  if (length === 0) return null;
  return (
    <IconButton icon="bag-handle-outline" label={`View bag (${length})`} count={length} onPress={openBag} />
  );
}

interface BagButtonProps {
  listingIds?: string[];
  label?: string;
  /** Beside a screen's main action. */
  minor?: boolean;
}

/** Adds these listings, and then leads to the bag. With none, it only leads there. */
export function BagButton({ listingIds = [], label = 'Add to bag', minor }: BagButtonProps): ReactElement {
  const change = useChangeBag();
  const bagged = useBaggedIds();
  const added = listingIds.every((id) => bagged.includes(id));
  return (
    <Button
      label={added ? `View bag (${bagged.length})` : label}
      icon={added ? 'bag-check' : 'bag-add-outline'}
      variant={minor ? 'secondary' : 'primary'}
      small={minor}
      needsNetwork={!added}
      loading={change.isPending}
      onPress={added ? openBag : () => change.mutate({ add: listingIds })}
    />
  );
}
