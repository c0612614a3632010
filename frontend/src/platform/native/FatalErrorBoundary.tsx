import { Component, type ReactNode } from 'react';

/**
 * Passes a render error that no other boundary caught to the global handler, which redacts it. Without a boundary,
 * React Native bypasses that handler and crashes natively with the error's message.
 */
export class FatalErrorBoundary extends Component<{ children: ReactNode }, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  override componentDidCatch(error: unknown): void {
    const isFatal = true;
    ErrorUtils.getGlobalHandler()(error, isFatal);
  }

  override render(): ReactNode {
    return this.state.hasFailed ? null : this.props.children;
  }
}
