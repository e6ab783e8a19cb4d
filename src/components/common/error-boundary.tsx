import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { i18n } from '@/i18n/i18n';

import { EmptyState } from './empty-state';
import { Screen } from './screen';

interface State {
  hasError: boolean;
}

/** Replaces a subtree that threw while rendering. React logs the error. */
export class ErrorBoundary extends Component<PropsWithChildren, State> {
  state: State = { hasError: false };

  static getDerivedStateFromError(): State {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }

    return (
      <Screen>
        <EmptyState
          icon="construct-outline"
          accentIcon="alert"
          title={i18n.t('common.crashTitle')}
          description={i18n.t('common.crashDescription')}
          action={{
            label: i18n.t('common.retry'),
            icon: 'refresh',
            onPress: () => this.setState({ hasError: false }),
          }}
        />
      </Screen>
    );
  }
}
