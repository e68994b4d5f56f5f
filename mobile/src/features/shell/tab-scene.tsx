import type { ReactElement, ReactNode } from 'react';
import { CrashBoundary } from './crash-boundary';

export function TabScene({ children }: { children: ReactNode }): ReactElement {
  return <CrashBoundary>{children}</CrashBoundary>;
}
