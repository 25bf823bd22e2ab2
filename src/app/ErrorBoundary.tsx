import { Component, type ErrorInfo, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ResultScreen } from '../components';
import type { CrashReporter } from './dependencies';

interface Props extends PropsWithChildren {
  crashReporter: CrashReporter;
}

function CrashScreen({ onRecover }: { onRecover(): void }) {
  const { t } = useTranslation('account');
  return (
    <ResultScreen
      tone="error"
      icon="construct-outline"
      title={t('crash.title')}
      message={t('crash.message')}
      footer={<Button label={t('crash.recover')} onPress={onRecover} />}
    />
  );
}

/** Recovery mounts `children` afresh, which also resets the navigation state. */
export class ErrorBoundary extends Component<Props, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error: Error, { componentStack }: ErrorInfo) {
    this.props.crashReporter.record(error, {
      source: 'render',
      componentStack: componentStack ?? undefined,
    });
  }

  render() {
    return this.state.hasError ? (
      <CrashScreen onRecover={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}
