import { Component, type ReactNode } from 'react';
import { reportCrash } from '@/platform/crash-reports';
import { goBack } from '@/platform/navigation';
import { loadNewVersion, restartScreen } from '@/platform/restart';
import { Button } from '@/ui/button';
import { EmptyState, LoadingState } from '@/ui/states';

const TROUBLES = {
  crashed: {
    icon: 'construct-outline',
    title: 'This screen hit a problem',
    message: 'Your listings, orders and money are not affected.',
  },
  notLoaded: {
    icon: 'cloud-offline-outline',
    title: "This screen couldn't load",
    message: 'Check your connection.',
  },
} as const;

const isMissingScript = (error: Error): boolean => error?.name === 'AsyncRequireError';

interface CrashState {
  trouble: 'reloading' | keyof typeof TROUBLES | null;
}

/** Keeps a crash inside one screen, reports it and offers a way back. */
export class CrashBoundary extends Component<{ children: ReactNode }, CrashState> {
  override state: CrashState = { trouble: null };

  static getDerivedStateFromError(error: Error): CrashState {
    return { trouble: isMissingScript(error) ? 'reloading' : 'crashed' };
  }

  override componentDidCatch(error: Error): void {
    if (!isMissingScript(error)) return reportCrash(error);
    void loadNewVersion().then((loading) => loading || this.setState({ trouble: 'notLoaded' }));
  }

  private readonly redraw = (): void => this.setState({ trouble: null });

  private readonly leave = (): void => {
    goBack();
    this.redraw();
  };

  override render(): ReactNode {
    const { trouble } = this.state;
    if (!trouble) return this.props.children;
    if (trouble === 'reloading') return <LoadingState />;
    return (
      <EmptyState {...TROUBLES[trouble]}>
        <Button label="Try again" onPress={() => restartScreen(this.redraw)} />
        <Button label="Go back" variant="secondary" onPress={this.leave} />
      </EmptyState>
    );
  }
}
