import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/parts/avatar';
import { useMe } from '@/platform/me';
import { useStudent } from '@/queries/students';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';
import { recordLine } from './wording';

interface StudentRowProps {
  username: string;
  /** Shown until their record has loaded. */
  detail?: string;
}

export function StudentRow({ username, detail = 'See their page' }: StudentRowProps): ReactElement {
  const { data: student } = useStudent(username);
  const isMe = useMe().username === username;

  return (
    <Touchable role="link" onPress={() => router.push(`/student/${username}`)} style={styles.row}>
      <Avatar username={username} />
      <View style={styles.words}>
        <Text variant="heading">{isMe ? `${username} (you)` : username}</Text>
        <Text variant="caption">{student ? recordLine(student) : detail}</Text>
      </View>
      <Icon name="chevron-forward" size={18} color="secondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
