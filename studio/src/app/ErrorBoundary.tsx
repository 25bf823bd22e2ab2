import { Component, type PropsWithChildren } from 'react';
import { Button } from '../components/Button';
import { SignInLayout } from '../signIn/SignInLayout';

function restartStudio() {
  location.hash = '/';
  location.reload();
}

export class ErrorBoundary extends Component<PropsWithChildren> {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  render() {
    return this.state.hasFailed ? (
      <SignInLayout title="Something went wrong">
        <p>
          This page could not be shown. Everything that was marked as saved is
          safe.
        </p>
        <Button variant="primary" onClick={restartStudio}>
          Reload Studio
        </Button>
      </SignInLayout>
    ) : (
      this.props.children
    );
  }
}
