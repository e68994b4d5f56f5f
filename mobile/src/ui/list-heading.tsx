import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './text';
import { space, TOUCH_TARGET } from './theme';

/** A title above a run of cards, with room for an action at its right. */
export function ListHeading({ title, children }: { title: string; children?: ReactNode }): ReactElement {
  return (
    <View style={styles.heading}>
      <Text variant="section" level={2} style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: space.sm,
    minHeight: TOUCH_TARGET,
  },
  title: { flexGrow: 1, flexShrink: 1 },
});
