import type { StudentPage } from '@campus-market/core/students';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { BagButton, FillingBag } from '@/parts/bag-buttons';
import { CardListView } from '@/parts/card-list-view';
import { isApiError } from '@/platform/api-error';
import { apiUrl } from '@/platform/api-url';
import { useMe } from '@/platform/me';
import { useOnline } from '@/platform/online';
import { useBaggedIds } from '@/queries/bag';
import { useCardList } from '@/queries/cards';
import { useStudent } from '@/queries/students';
import { IconButton } from '@/ui/icon-button';
import { ListHeading } from '@/ui/list-heading';
import { Screen } from '@/ui/screen';
import { shareLink } from '@/ui/share-link';
import { EmptyState, NotLoaded } from '@/ui/states';
import { UnblockButton, useBlocking } from './block-button';
import { StudentRecord } from './student-record';

function RecordAndListings({ student }: { student: StudentPage }): ReactElement {
  const list = useCardList('/listings', { seller: student.username });
  return (
    <CardListView
      list={list}
      header={
        <>
          <StudentRecord student={student} />
          {list.cards.length > 0 && <ListHeading title="Listings" />}
        </>
      }
      empty={
        student.blocked ? (
          <EmptyState icon="ban-outline" title="You blocked this student">
            <UnblockButton username={student.username} />
          </EmptyState>
        ) : (
          <EmptyState icon="pricetags-outline" title="Nothing listed right now" />
        )
      }
    />
  );
}

export function StudentScreen(): ReactElement {
  const { username } = useLocalSearchParams<{ username: string }>();
  const { data, error, dataUpdatedAt, refetch } = useStudent(username);
  const { busy, block } = useBlocking(username);
  const bagged = useBaggedIds();
  const online = useOnline();
  const gone = isApiError(error, 'not_found');
  const student = gone ? undefined : data;
  const isMe = useMe().username === student?.username;

  function body(): ReactElement {
    if (student)
      return (
        <FillingBag value>
          <RecordAndListings student={student} />
        </FillingBag>
      );
    if (gone)
      return (
        <EmptyState
          icon="person-outline"
          title="No such student"
          message="They have left, or are on another campus."
        />
      );
    return <NotLoaded error={error} onRetry={refetch} />;
  }

  return (
    <Screen
      title={isMe ? 'Your page' : 'Student'}
      back
      scroll={false}
      updatedAt={dataUpdatedAt}
      footer={bagged.length > 0 && !isMe && <BagButton />}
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
