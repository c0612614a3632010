import { t } from 'i18next';
import { Component, type ReactNode } from 'react';
import { reportUnexpectedError } from '../../services/errorReports';
import { ErrorState } from './ErrorState';

/** Reports an error thrown while rendering, and offers to mount its children again. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  override componentDidCatch(error: unknown): void {
    reportUnexpectedError(error);
  }

  override render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <ErrorState
        title={t('common.crashTitle')}
        message={t('common.crashMessage')}
        onRetry={() => this.setState({ hasFailed: false })}
      />
    );
  }
}
