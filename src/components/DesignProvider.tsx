import type { i18n as I18n } from 'i18next';
import type { PropsWithChildren } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { DARK_THEME, LIGHT_THEME, ThemeContext } from '../theme';
import { ToastProvider } from './overlays/Toast';

export function DesignProvider({
  i18n,
  children,
}: PropsWithChildren<{ i18n: I18n }>) {
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <I18nextProvider i18n={i18n}>
          <ThemeContext value={theme}>
            <ToastProvider>{children}</ToastProvider>
          </ThemeContext>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
