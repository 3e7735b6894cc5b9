import { Component, type ReactNode } from 'react';

import { FailedState } from './ListState';

/** Retry mounts everything inside afresh, from what is stored. */
export class ErrorBoundary extends Component<{ children: ReactNode }> {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  render() {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <FailedState
        title="Something went wrong"
        message="Your saved quotes are safe."
        onRetry={() => this.setState({ hasFailed: false })}
      />
    );
  }
}
