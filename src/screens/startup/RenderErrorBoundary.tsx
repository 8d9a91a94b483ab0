import { Component, type ReactNode } from 'react';

import { FailureScreen } from './FailureScreen';

export class RenderErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <FailureScreen failure="renderError" onRetry={() => this.setState({ hasError: false })} />
    );
  }
}
