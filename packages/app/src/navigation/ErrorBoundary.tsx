import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { createStore } from '../store';
import { Button } from '../ui/Button';
import { Empty } from '../ui/Empty';
import { Page } from '../ui/Page';

/** The last error that broke a screen. Monitoring subscribes to it. */
export const lastCrash = createStore<Error | null>(null);

/** `quiet` draws nothing in place of a part that the screen can do without. */
export class ErrorBoundary extends Component<{ quiet?: boolean; children: ReactNode }, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  override componentDidCatch(error: Error): void {
    lastCrash.set(error);
  }

  override render(): ReactNode {
    if (!this.state.failed) return this.props.children;
    if (this.props.quiet) return null;
    // In a browser the usual cause is a screen that could not be downloaded, which only a reload fetches again.
    const retry = (): void => (Platform.OS === 'web' ? location.reload() : this.setState({ failed: false }));
    return (
      <Page title="Something went wrong">
        <Empty
          icon={TriangleAlert}
          title="This screen couldn't be shown"
          message="Your saved work is safe. Check your connection, then try again."
          action={<Button title="Try again" onPress={retry} />}
        />
      </Page>
    );
  }
}
