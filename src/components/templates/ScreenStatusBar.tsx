import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';
import { StatusBar } from 'react-native';

/** Tab screens stay mounted, so only the focused one may set the style. */
export function ScreenStatusBar({ isOnDark }: { isOnDark: boolean }) {
  // Undefined outside a navigator, such as in the error boundary.
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (listener: () => void) => {
      const removeFocusListener = navigation?.addListener('focus', listener);
      const removeBlurListener = navigation?.addListener('blur', listener);
      return () => {
        removeFocusListener?.();
        removeBlurListener?.();
      };
    },
    [navigation],
  );
  const isFocused = useSyncExternalStore(
    subscribe,
    () => navigation?.isFocused() ?? true,
  );

  return isFocused ? (
    <StatusBar barStyle={isOnDark ? 'light-content' : 'dark-content'} />
  ) : null;
}
