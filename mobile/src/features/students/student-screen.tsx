import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { isApiError } from '@/platform/api-error';
import { apiUrl } from '@/platform/api-url';
import { useMe } from '@/platform/me';
import { useOnline } from '@/platform/online';
import { useStudent } from '@/queries/students';
import { IconButton } from '@/ui/icon-button';
import { Screen } from '@/ui/screen';
import { shareLink } from '@/ui/share-link';
import { EmptyState, ErrorState, LoadingState } from '@/ui/states';
import { useBlocking } from './block-button';
import { StudentRecord } from './student-record';

export function StudentScreen(): ReactElement {
  const { username } = useLocalSearchParams<{ username: string }>();
  const { data, error, dataUpdatedAt, refetch } = useStudent(username);
  const { busy, block } = useBlocking(username);
  const online = useOnline();
  const gone = isApiError(error, 'not_found');
  const student = gone ? undefined : data;
  const isMe = useMe().username === student?.username;

  function body(): ReactElement {
    if (student) return <StudentRecord student={student} />;
    if (gone)
      return (
        <EmptyState
          icon="person-outline"
          title="No such student"
          message="They have left, or are on another campus."
        />
      );
    return error ? <ErrorState error={error} onRetry={() => void refetch()} /> : <LoadingState />;
  }

  return (
    <Screen
      title={isMe ? 'Your page' : 'Student'}
      back
      updatedAt={dataUpdatedAt}
      actions={
        student && (
          <>
            {!isMe && !student.blocked && (
              <IconButton
                icon="ban-outline"
                label={`Block ${username}`}
                disabled={busy || !online}
                onPress={block}
              />
            )}
            <IconButton
              icon="share-outline"
              label="Share"
              onPress={() =>
                void shareLink(`${username} on Campus Market`, apiUrl(`/app/student/${username}`))
              }
            />
          </>
        )
      }
    >
      {body()}
    </Screen>
  );
}
