import { levelTitle } from '@campus-market/core/levels';
import { RATING_TAGS } from '@campus-market/core/rating-tags';
import type { StudentPage } from '@campus-market/core/students';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { counted } from '@/platform/counted';
import { Badge } from '@/ui/badge';
import { Icon, type IconName } from '@/ui/icon';
import { IconLine } from '@/ui/icon-line';
import { Text } from '@/ui/text';
import { space, themedStyles } from '@/ui/theme';
import { NameCard } from './name-card';
import { replyWords } from './wording';

function Tally({ icon, count, name }: { icon: IconName; count: number; name: string }): ReactElement {
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={`${name}: ${count}`} style={styles.tally}>
      <View style={styles.figure}>
        <Icon name={icon} size={18} color="mutedOnHero" />
        <Text variant="title" color="onHero">
          {count}
        </Text>
      </View>
      <Text variant="caption" color="mutedOnHero">
        {name}
      </Text>
    </View>
  );
}

export function StudentRecord({ student }: { student: StudentPage }): ReactElement {
  const styles = useStyles();
  const { level, trades, tags, replyMinutes, noShows } = student;
  return (
    <View style={styles.record}>
      <NameCard username={student.username} icon="ribbon" line={levelTitle(level)}>
        <View style={styles.tallies}>
          <Tally icon="people-outline" count={trades} name="Traded with" />
          <Tally icon="thumbs-up" count={student.thumbsUp} name="Thumbs up" />
          <Tally icon="thumbs-down" count={student.thumbsDown} name="Thumbs down" />
        </View>
      </NameCard>
      {tags.length > 0 && (
        <View style={styles.tags}>
          {tags.map(({ tag, count }) => (
            <Badge
              key={tag}
              label={`${RATING_TAGS[tag].label} · ${count}`}
              tone={RATING_TAGS[tag].thumb === 'up' ? 'success' : 'warning'}
            />
          ))}
        </View>
      )}
      <View style={styles.habits}>
        {student.activeThisWeek ? (
          <IconLine icon="pulse" words="Active this week" />
        ) : (
          <IconLine icon="moon-outline" words="Not seen this week" color="secondary" />
        )}
        {replyMinutes !== null && <IconLine icon="chatbubble-outline" words={replyWords(replyMinutes)} />}
        {noShows > 0 && (
          <IconLine icon="alert-circle-outline" words={counted(noShows, 'no-show')} color="warning" />
        )}
        {noShows === 0 && trades > 0 && (
          <IconLine icon="checkmark-circle-outline" words="No missed meet-ups" />
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  record: { gap: space.lg, paddingVertical: space.sm },
  tallies: {
    flexDirection: 'row',
    gap: space.xs,
    paddingTop: space.lg,
    borderTopWidth: 1,
    borderTopColor: colors.trackOnHero,
  },
  tally: { flexGrow: 1, flexBasis: 0 },
  figure: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  habits: { gap: space.sm },
}));
