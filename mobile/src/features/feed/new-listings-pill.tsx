import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { counted } from '@/platform/counted';
import { useOnline } from '@/platform/online';
import { useNewCount } from '@/queries/cards';
import { Button } from '@/ui/button';
import { radius, space } from '@/ui/theme';
import type { Browse } from './use-browse';

const BEFORE_ALL = new Date(0).toISOString();

interface NewListingsPillProps {
  browse: Browse;
  onPress: () => void;
}

/** Tells of listings newer than the first card, so that the list never moves under a thumb. */
export function NewListingsPill({ browse: { request, list }, onPress }: NewListingsPillProps): ReactElement {
  const focused = useIsFocused();
  const online = useOnline();
  const params = { ...request, since: list.cards[0]?.createdAt ?? BEFORE_ALL };
  const settled = list.query.data !== undefined && !list.refreshing;
  const watching = focused && online && settled && !request.sort && !request.q;
  const count = useNewCount(params, watching);
  return (
    <View aria-live="polite" style={styles.float}>
      {watching && count > 0 && (
        <Button
          label={counted(count, 'new listing')}
          icon="arrow-up"
          small
          onPress={onPress}
          style={styles.pill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  float: { position: 'absolute', top: space.xs, alignSelf: 'center' },
  pill: { borderRadius: radius.round, paddingHorizontal: 18, boxShadow: '0 4px 14px rgba(0, 0, 0, 0.3)' },
});
