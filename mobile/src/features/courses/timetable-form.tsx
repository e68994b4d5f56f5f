import { getStringAsync } from 'expo-clipboard';
import { type ReactElement, useState } from 'react';
import { messageOf } from '@/platform/api-error';
import { useSetCourses } from '@/queries/courses';
import { Button } from '@/ui/button';
import { Input } from '@/ui/input';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';
import { useAskBeforeLeaving } from '@/ui/use-ask-before-leaving';

interface TimetableFormProps {
  codes: string[];
  onDone: () => void;
}

export function TimetableForm({ codes, onDone }: TimetableFormProps): ReactElement {
  const stored = codes.join('\n');
  const [text, setText] = useState(stored);
  const save = useSetCourses();
  const clears = codes.length > 0 && !text.trim();
  useAskBeforeLeaving(text !== stored, {
    title: 'Discard your changes?',
    message: 'These courses are not saved.',
  });

  function find(timetable: string): void {
    setText(timetable);
    save.mutateAsync(timetable).then(onDone, () => undefined);
  }

  async function paste(): Promise<void> {
    const copied = await getStringAsync().catch(() => '');
    if (copied.trim()) find(copied);
    else toast('Nothing to paste. Copy your timetable, or paste it into the box.');
  }

  const isBlank = !text.trim() && !clears;
  return (
    <Screen
      title="My courses"
      back
      actions={codes.length > 0 && <Button label="Cancel" variant="plain" small onPress={onDone} />}
      footer={
        isBlank ? (
          <Button
            label="Paste my timetable"
            icon="clipboard-outline"
            needsNetwork
            onPress={() => void paste()}
          />
        ) : (
          <Button
            label={clears ? 'Clear my courses' : 'Find my books'}
            needsNetwork
            loading={save.isPending}
            onPress={() => find(text)}
          />
        )
      }
    >
      {codes.length === 0 && (
        <Text variant="title">All of this term’s books, at the best price on campus</Text>
      )}
      <Input
        label="Your courses"
        hint="Type codes like MATH 151, or paste a whole timetable. Only the codes are kept."
        error={save.error ? messageOf(save.error) : undefined}
        multiline
        autoCapitalize="characters"
        autoCorrect={false}
        numberOfLines={7}
        value={text}
        onChangeText={(typed) => {
          save.reset();
          setText(typed);
        }}
      />
    </Screen>
  );
}
