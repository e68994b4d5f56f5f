import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { CrashBoundary } from './crash-boundary';

/** A browser only stacks the tabs, so the keyboard could still reach the controls of those beneath. */
export function TabScene({ children }: { children: ReactNode }): ReactElement {
  const visibility = useIsFocused() ? 'visible' : 'hidden';
  return (
    <div style={{ display: 'flex', flex: 1, flexDirection: 'column', minHeight: 0, visibility }}>
      <CrashBoundary>{children}</CrashBoundary>
    </div>
  );
}
