import { Component, type ReactNode } from 'react';
import { reportCrash } from '@/platform/crash-reports';
import { goBack } from '@/platform/navigation';
import { restartScreen } from '@/platform/restart';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/states';

interface CrashState {
  crashed: boolean;
}

/** Keeps a crash inside one screen, reports it and offers a way back. */
export class CrashBoundary extends Component<{ children: ReactNode }, CrashState> {
  override state: CrashState = { crashed: false };

  static getDerivedStateFromError(): CrashState {
    return { crashed: true };
  }

  override componentDidCatch(error: Error): void {
    reportCrash(error);
  }

  private readonly redraw = (): void => this.setState({ crashed: false });

  private readonly leave = (): void => {
    goBack();
    this.redraw();
  };

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return (
      <EmptyState
        icon="construct-outline"
        title="This screen hit a problem"
        message="Your listings, orders and money are not affected."
      >
        <Button label="Try again" onPress={() => restartScreen(this.redraw)} />
        <Button label="Go back" variant="secondary" onPress={this.leave} />
      </EmptyState>
    );
  }
}
