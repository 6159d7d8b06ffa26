import { Component, type ReactNode } from 'react';

interface ErrorBoundaryProps {
  children: ReactNode;
  fallback: (state: { error: unknown; reset: () => void }) => ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
  error: unknown;
}

const initialState: ErrorBoundaryState = { hasError: false, error: undefined };

export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state = initialState;

  static getDerivedStateFromError(error: unknown): ErrorBoundaryState {
    return { hasError: true, error };
  }

  private readonly reset = (): void => this.setState(initialState);

  override render(): ReactNode {
    const { hasError, error } = this.state;
    return hasError ? this.props.fallback({ error, reset: this.reset }) : this.props.children;
  }
}
