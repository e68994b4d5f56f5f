import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Browse } from '@/features/feed/use-browse';
import { SaveSearchButton } from '@/parts/save-search-button';
import { counted } from '@/platform/counted';
import { Card } from '@/ui/card';
import { ListHeading } from '@/ui/list-heading';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';

interface ResultsHeadingProps {
  browse: Browse;
  /** Whether close matches or a shelf are on show, which then need no empty state above them. */
  hasOthers: boolean;
}

export function ResultsHeading({
  browse: { criteria, change, list, request },
  hasOthers,
}: ResultsHeadingProps): ReactElement | null {
  const { cards, query } = list;
  if (cards.length === 0) {
    return hasOthers && query.data && !query.isPlaceholderData ? (
      <Card style={styles.none}>
        <Text variant="strong" aria-live="polite">
          No exact match for “{criteria.q}”
        </Text>
        <SaveSearchButton request={request} small />
      </Card>
    ) : null;
  }
  if (!criteria.q) return <ListHeading title="On campus now" />;

  return (
    <View aria-live="polite" style={styles.results}>
      <ListHeading title={query.hasNextPage ? `${cards.length}+ results` : counted(cards.length, 'result')}>
        <SaveSearchButton request={request} small />
      </ListHeading>
    </View>
  );
}

const styles = StyleSheet.create({
  none: { marginTop: space.xs },
  results: { paddingVertical: space.xs },
});
