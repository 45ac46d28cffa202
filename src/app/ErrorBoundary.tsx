import {Component, type PropsWithChildren} from 'react';
import {CrashScreen} from './CrashScreen';

interface ErrorBoundaryState {
  hasError: boolean;
}

/**
 * Shows the crash screen after a render error, and remounts `children` on restart. It sits below
 * the launcher, so the workspace stays open and keeps sending the outbox meanwhile.
 */
export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  override state = {hasError: false};

  static getDerivedStateFromError(): ErrorBoundaryState {
    return {hasError: true};
  }

  override render() {
    if (this.state.hasError) {
      return <CrashScreen onRestart={() => this.setState({hasError: false})} />;
    }
    return this.props.children;
  }
}
