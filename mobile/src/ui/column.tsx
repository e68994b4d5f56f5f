import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { COLUMN_WIDTH, themedStyles } from './theme';

/** Keeps the app a centred column on a wide display. */
export function Column({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.backdrop}>
      <View role="main" style={styles.column}>
        {children}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  backdrop: { flex: 1, alignItems: 'center', backgroundColor: colors.surface },
  column: { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH, backgroundColor: colors.page },
}));
