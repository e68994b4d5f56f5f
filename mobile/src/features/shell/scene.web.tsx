import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { CrashBoundary } from './crash-boundary';

/** Under a card, a screen would be taken out of the layout, and its lists would lose their place. */
export const STACK_PRESENTATION = 'transparentModal';

/** A link loads only its own screen. `goBack` leads from there to the tabs. */
export const STACK_SETTINGS = {};

/** A browser only stacks the screens, so the keyboard could still reach the controls of those beneath. */
export function Scene({ children }: { children: ReactNode }): ReactElement {
  const visibility = useIsFocused() ? 'visible' : 'hidden';
  return (
    <div style={{ display: 'flex', flex: 1, flexDirection: 'column', minHeight: 0, visibility }}>
      <CrashBoundary>{children}</CrashBoundary>
    </div>
  );
}
