import type { MyCourses } from '@campus-market/core/my-courses';
import { MAX_LINES } from '@campus-market/core/purchase';
import { type ReactElement, useState } from 'react';
import { BagButton } from '@/parts/bag-buttons';
import { messageOf } from '@/platform/api-error';
import { useMyCourses, useSetCourses } from '@/queries/courses';
import { Button } from '@/ui/button';
import { Choice } from '@/ui/choice';
import { Screen } from '@/ui/screen';
import { NotLoaded } from '@/ui/states';
import { toast } from '@/ui/toast';
import { CourseSection } from './course-section';
import { SetSummary } from './set-summary';
import { TimetableForm } from './timetable-form';

const SETS = [
  { value: 'cheapest', label: 'Cheapest' },
  { value: 'fewestMeetups', label: 'Fewest meet-ups' },
] as const;

const codesOf = ({ courses }: MyCourses): string[] => courses.map(({ code }) => code);

export function CoursesScreen(): ReactElement {
  const { data: mine, error, refetch, dataUpdatedAt } = useMyCourses();
  const save = useSetCourses();
  const [editing, setEditing] = useState(false);
  const [wanted, setWanted] = useState<(typeof SETS)[number]['value']>('cheapest');

  if (!mine) {
    return (
      <Screen title="My courses" back>
        <NotLoaded error={error} onRetry={refetch} />
      </Screen>
    );
  }
  const codes = codesOf(mine);
  if (editing || codes.length === 0) return <TimetableForm codes={codes} onDone={() => setEditing(false)} />;

  /** Saving the same courses again watches for whatever they lack by now. */
  function watch(code: string): void {
    save.mutate(codes.join('\n'), {
      onError: (failure) => toast(messageOf(failure)),
      onSuccess: ({ courses }) => {
        if (!courses.find((course) => course.code === code)?.watched)
          toast('No room for another alert. Remove a saved search first.');
      },
    });
  }

  const differ = mine.cheapest?.totalCents !== mine.fewestMeetups?.totalCents;
  const set = mine[differ ? wanted : 'fewestMeetups'];
  const bagged = set?.copies.slice(0, MAX_LINES).map(({ listingId }) => listingId) ?? [];
  return (
    <Screen
      title="My courses"
      back
      updatedAt={dataUpdatedAt}
      footer={
        set && (
          <BagButton
            listingIds={bagged}
            label={
              bagged.length < set.copies.length
                ? `Add the first ${bagged.length} to bag`
                : 'Add this set to bag'
            }
          />
        )
      }
      actions={<Button label="Edit" variant="plain" small onPress={() => setEditing(true)} />}
    >
      {differ && <Choice label="Which set of books" options={SETS} value={wanted} onChange={setWanted} />}
      {set && <SetSummary set={set} mine={mine} />}
      {mine.courses.map((course) => (
        <CourseSection key={course.code} course={course} set={set} onWatch={() => watch(course.code)} />
      ))}
    </Screen>
  );
}
