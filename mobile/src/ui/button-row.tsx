import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from './theme';

/** Buttons side by side, which stack when large text leaves no room. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement | null {
  const buttons = Children.toArray(children);
  if (buttons.length === 0) return null;
  return (
    <View style={styles.row}>
      {Children.map(buttons, (button) => (
        <View style={styles.cell}>{button}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  cell: { flexGrow: 1, maxWidth: '100%' },
});
