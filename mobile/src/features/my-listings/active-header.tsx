import { MAX_SELECTED } from '@campus-market/core/listing-labels';
import type { OwnListing } from '@campus-market/core/selling';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AbsenceBanner, hasLeft } from '@/features/listing/absence-banner';
import { useBulkAction } from '@/features/listing/use-bulk-action';
import { apiUrl } from '@/platform/api-url';
import { useMe } from '@/platform/me';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { ButtonRow } from '@/ui/button-row';
import { CheckRow } from '@/ui/check-row';
import { Chip } from '@/ui/chip';
import { ChipRow } from '@/ui/chip-row';
import { shareLink } from '@/ui/share-link';
import { space } from '@/ui/theme';
import { AwaySheet } from './away-sheet';

const NAMED = 3;

interface ActiveHeaderProps {
  listings: OwnListing[];
  selectedCount: number;
  onSelect: (ids: string[]) => void;
}

const idsOf = (listings: OwnListing[]): string[] => listings.slice(0, MAX_SELECTED).map(({ id }) => id);

function StillHaveIt({ listings, onSelect }: ActiveHeaderProps): ReactElement | null {
  const change = useBulkAction();
  const asked = listings.filter((listing) => listing.asked);
  if (asked.length === 0) return null;
  const titles = asked.slice(0, NAMED).map(({ title }) => title);
  const others = asked.length > NAMED ? ` and ${asked.length - NAMED} more` : '';
  return (
    <Banner
      icon="help-circle-outline"
      title="Still have it?"
      message={`${titles.join(', ')}${others} had a quiet month.`}
    >
      <ButtonRow>
        <Button
          label="Yes, keep listed"
          variant="secondary"
          small
          needsNetwork
          loading={change.isPending}
          onPress={() => change.mutate({ action: 'keep', ids: idsOf(asked) })}
        />
        <Button
          label="Select"
          spokenLabel="Select the quiet listings"
          variant="secondary"
          small
          onPress={() => onSelect(idsOf(asked))}
        />
      </ButtonRow>
    </Banner>
  );
}

export function ActiveHeader(props: ActiveHeaderProps): ReactElement {
  const { listings, selectedCount, onSelect } = props;
  const me = useMe();
  const [goingAway, setGoingAway] = useState(false);
  const all = idsOf(listings);
  return (
    <View style={styles.header}>
      <AbsenceBanner />
      <StillHaveIt {...props} />
      {listings.length > 0 && !me.awayUntil && !hasLeft(me) && (
        <ChipRow>
          <Chip
            icon="share-outline"
            label="Share my sale"
            onPress={() => void shareLink('My sale on Campus Market', apiUrl(`/app/student/${me.username}`))}
          />
          <Chip icon="airplane-outline" label="Away until…" onPress={() => setGoingAway(true)} />
        </ChipRow>
      )}
      {listings.length > 1 && (
        <View style={styles.all}>
          <CheckRow
            label="Select all"
            checked={selectedCount >= all.length}
            onChange={(checked) => onSelect(checked ? all : [])}
          />
        </View>
      )}
      {goingAway && <AwaySheet onClose={() => setGoingAway(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.xs },
  // In line with the rows' boxes.
  all: { paddingLeft: 11 },
});
