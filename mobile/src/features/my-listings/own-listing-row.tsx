import type { OwnListing } from '@campus-market/core/selling';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { canResume, useBulkAction } from '@/features/listing/use-bulk-action';
import { useDeleteListing } from '@/features/listing/use-delete-listing';
import { spokenCard, STATUS_LABELS } from '@/parts/listing-wording';
import { Price } from '@/parts/price';
import { counted } from '@/platform/counted';
import { useOnline } from '@/platform/online';
import { timeAgo } from '@/platform/time-ago';
import { openListing } from '@/queries/listings';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { CheckMark } from '@/ui/check-row';
import { IconButton } from '@/ui/icon-button';
import { Text } from '@/ui/text';
import { space, TOUCH_TARGET } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { ItemRow } from './item-row';

interface OwnListingRowProps {
  listing: OwnListing;
  /** Only active listings can be selected. While any is, a tap anywhere on a row selects it. */
  selection?: { selected: boolean; selecting: boolean; toggle: (id: string) => void };
}

function RowActions({ listing }: { listing: OwnListing }): ReactElement {
  const shared = { variant: 'plain', color: 'secondary', disabled: !useOnline() } as const;
  const removal = useDeleteListing(listing);
  return (
    <>
      <IconButton
        {...shared}
        icon="create-outline"
        label={`Edit ${listing.title}`}
        onPress={() => router.push(`/edit/${listing.id}`)}
      />
      <IconButton {...shared} icon="trash-outline" label={`Delete ${listing.title}`} onPress={removal.ask} />
    </>
  );
}

function ListAgain({ listing: { id, title } }: { listing: OwnListing }): ReactElement {
  const change = useBulkAction();
  return (
    <Button
      label="List again"
      spokenLabel={`List again: ${title}`}
      variant="secondary"
      small
      needsNetwork
      loading={change.isPending && change.variables.ids.includes(id)}
      onPress={() => change.mutate({ action: 'resume', ids: [id] })}
      style={styles.again}
    />
  );
}

export function OwnListingRow({ listing, selection }: OwnListingRowProps): ReactElement {
  const { id, title, status, saves, offers, pausedFor } = listing;
  const paused = status === 'active' && pausedFor.length > 0;
  const state = status === 'active' ? paused && 'Paused' : STATUS_LABELS[status];
  const interest = [saves > 0 && counted(saves, 'save'), offers > 0 && counted(offers, 'offer')].filter(
    Boolean,
  );
  return (
    <ItemRow
      title={title}
      spoken={[spokenCard(listing), paused && state, ...interest].filter(Boolean).join(', ')}
      cover={{ url: listing.photos[0]?.thumbUrl, thumbhash: listing.thumbhash, faded: paused }}
      onPress={() => (selection?.selecting ? selection.toggle(id) : openListing(listing))}
      leading={
        selection && (
          <Touchable
            role="checkbox"
            aria-label={`Select ${title}`}
            aria-checked={selection.selected}
            onPress={() => selection.toggle(id)}
            style={styles.check}
          >
            <CheckMark checked={selection.selected} />
          </Touchable>
        )
      }
      trailing={selection && !selection.selecting && <RowActions listing={listing} />}
      below={paused && canResume(listing) && <ListAgain listing={listing} />}
    >
      <View style={styles.line}>
        <Price listing={listing} />
        {state && <Badge label={state} tone={status === 'sold' ? 'ink' : 'warning'} style={styles.badge} />}
      </View>
      <Text variant={offers > 0 ? 'control' : 'caption'} color={offers > 0 ? 'accent' : 'secondary'}>
        {interest.join(' · ') || `Listed ${timeAgo(listing.createdAt)}`}
      </Text>
    </ItemRow>
  );
}

const styles = StyleSheet.create({
  check: { alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center', width: TOUCH_TARGET },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  again: { margin: 10, marginTop: 0 },
  badge: { alignSelf: 'center' },
});
