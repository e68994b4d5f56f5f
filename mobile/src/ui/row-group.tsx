import { createContext, type ReactElement, type ReactNode } from 'react';
import { Card } from './card';
import { themedStyles } from './theme';

export const InRowGroup = createContext(false);

/** Joins settings rows into one card, with a line between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.group}>
      <InRowGroup value>{children}</InRowGroup>
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  group: { gap: 1, padding: 0, overflow: 'hidden', backgroundColor: colors.border },
}));
