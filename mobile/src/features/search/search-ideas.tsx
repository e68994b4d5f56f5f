import type { Suggestions } from '@campus-market/core/search';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ChipRow } from '@/features/feed/chip-row';
import { ListHeading } from '@/features/feed/list-heading';
import { http } from '@/platform/http';
import { Button } from '@/ui/button';
import { Chip } from '@/ui/chip';
import { Icon } from '@/ui/icon';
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
  const { data } = useQuery({
    queryKey: ['search', 'suggestions', q],
    queryFn: async ({ signal }) =>
      (await http.get<Suggestions>('/search/suggestions', { params: { q }, signal })).data,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  const others = data?.items.filter(({ text }) => text.toLowerCase() !== q.toLowerCase()) ?? [];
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
