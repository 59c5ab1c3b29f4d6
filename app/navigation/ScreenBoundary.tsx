import { QueryErrorResetBoundary } from '@tanstack/react-query';
import { Component, type ReactElement, type ReactNode } from 'react';
import { PrimaryButton } from '@/components/buttons/PrimaryButton';
import { Screen } from '@/components/screen/Screen';
import { EmptyState } from '@/components/states/EmptyState';
import { useWording } from '@/components/wording';

function BrokenScreen({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useWording();
  return (
    <Screen title={t('common.appName')}>
      <EmptyState icon="construct" title={t('common.broken.title')} line={t('common.broken.line')}>
        <PrimaryButton label={t('common.tryAgain')} onPress={onRetry} />
      </EmptyState>
    </Screen>
  );
}

class Boundary extends Component<
  { onReset: () => void; children: ReactNode },
  { broken: boolean }
> {
  state = { broken: false };

  static getDerivedStateFromError(): { broken: boolean } {
    return { broken: true };
  }

  retry = (): void => {
    this.props.onReset();
    this.setState({ broken: false });
  };

  render(): ReactNode {
    return this.state.broken ? <BrokenScreen onRetry={this.retry} /> : this.props.children;
  }
}

/** A navigator's `screenLayout`: a screen that throws is replaced, and the rest of the app goes on. */
export function withScreenBoundary({ children }: { children: ReactNode }): ReactElement {
  return (
    <QueryErrorResetBoundary>
      {({ reset }) => <Boundary onReset={reset}>{children}</Boundary>}
    </QueryErrorResetBoundary>
  );
}
