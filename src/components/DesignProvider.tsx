import type { i18n as I18n } from 'i18next';
import type { PropsWithChildren } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { SystemTheme } from './basics/SystemTheme';
import { ToastProvider } from './overlays/Toast';

export function DesignProvider({
  i18n,
  children,
}: PropsWithChildren<{ i18n: I18n }>) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <I18nextProvider i18n={i18n}>
          <SystemTheme>
            <ToastProvider>{children}</ToastProvider>
          </SystemTheme>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
