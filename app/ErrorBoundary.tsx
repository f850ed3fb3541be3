import { Component, type ReactNode } from 'react';
import { FailureScreen } from '@/components/ui/FailureScreen';
import { ThemeProvider } from '@/context/ThemeContext';

export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <ThemeProvider mode="system">
        <FailureScreen
          title="Something went wrong"
          message="Your saved documents are not affected."
          onRetry={() => this.setState({ hasError: false })}
        />
      </ThemeProvider>
    );
  }
}
