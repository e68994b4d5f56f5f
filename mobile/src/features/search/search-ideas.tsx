import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSuggestions } from '@/queries/search';
import { Button } from '@/ui/button';
import { Chip } from '@/ui/chip';
import { ChipRow } from '@/ui/chip-row';
import { Icon } from '@/ui/icon';
import { ListHeading } from '@/ui/list-heading';
import { Text } from '@/ui/text';
import { space, themedStyles, TOUCH_TARGET } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { clearRecentSearches, useRecentSearches } from './recent-searches';

/** Few enough that the first results still show above the keyboard. */
const MAX_SUGGESTIONS = 4;

interface IdeasProps {
  onPick: (q: string) => void;
}

export function RecentSearches({ onPick }: IdeasProps): ReactElement | null {
  const styles = useStyles();
  const recents = useRecentSearches();
  if (recents.length === 0) return null;
  return (
    <View style={styles.group}>
      <ListHeading title="Recent">
        <Button
          label="Clear"
          spokenLabel="Clear recent searches"
          variant="plain"
          small
          onPress={() => void clearRecentSearches()}
        />
      </ListHeading>
      <ChipRow>
        {recents.map((q) => (
          <Chip key={q} label={q} icon="time-outline" onPress={() => onPick(q)} />
        ))}
      </ChipRow>
    </View>
  );
}

export function SearchSuggestions({ q, onPick }: IdeasProps & { q: string }): ReactElement {
  const styles = useStyles();
  const suggestions = useSuggestions(q);
  const others = suggestions?.items.filter(({ text }) => text.toLowerCase() !== q.toLowerCase()) ?? [];
  return (
    <View style={others.length > 0 && styles.group}>
      {others.slice(0, MAX_SUGGESTIONS).map(({ text, kind }) => (
        <Touchable
          key={text}
          aria-label={`Search for ${text}`}
          onPress={() => onPick(text)}
          style={styles.row}
        >
          <Icon name={kind === 'course' ? 'school-outline' : 'search'} size={18} color="secondary" />
          <Text variant={kind === 'course' ? 'strong' : 'body'} numberOfLines={1} style={styles.text}>
            {text}
          </Text>
          {kind === 'course' && <Text variant="caption">Course</Text>}
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  group: { marginBottom: space.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: TOUCH_TARGET,
    borderBottomWidth: 1,
    borderBottomColor: colors.surface,
  },
  text: { flex: 1 },
}));
