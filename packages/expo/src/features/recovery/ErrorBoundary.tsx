import { reloadAppAsync } from 'expo';
import { Component, type ReactElement, type ReactNode } from 'react';
import { Button } from '~/components/Button';
import { StateMessage } from '~/components/StateMessage';
import { reportError } from '~/lib/crash-reports';
import { useRootNavigation } from '~/navigation/routes';

/** Contains a rendering error within one screen, and reports it. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  componentDidCatch(error: Error): void {
    reportError(error);
  }

  render(): ReactNode {
    return this.state.hasError ? <ErrorScreen /> : this.props.children;
  }
}

function ErrorScreen(): ReactElement {
  const navigation = useRootNavigation();
  return (
    <StateMessage
      kind="error"
      title="Something went wrong"
      message="This screen could not be shown. Your saved work is safe."
      className="flex-1"
    >
      {navigation.canGoBack() && <Button label="Back to scenes" onPress={() => navigation.popTo('Tabs')} />}
      <Button label="Restart Basswood" variant="primary" onPress={reloadAppAsync} />
    </StateMessage>
  );
}
