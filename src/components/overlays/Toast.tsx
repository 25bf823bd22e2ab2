import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useState,
  type PropsWithChildren,
} from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  DARK_THEME,
  FLOATING_SHADOW,
  INVERSE_THEME,
  RADIUS,
  SPACING,
  type Tone,
} from '../../theme';
import { Icon } from '../basics/Icon';
import { InverseSurface } from '../basics/InverseSurface';
import { Text } from '../basics/Text';
import { TONE_ICONS } from '../states/toneIcons';

const TOAST_DURATION_MS = 5000;

interface Toast {
  message: string;
  tone: Tone;
}

type ShowToast = (message: string, tone?: Tone) => void;

const ToastContext = createContext<ShowToast | null>(null);

export function useToast(): ShowToast {
  const showToast = useContext(ToastContext);
  if (!showToast) {
    throw new Error('useToast requires a DesignProvider ancestor');
  }
  return showToast;
}

export function ToastProvider({ children }: PropsWithChildren) {
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast | null>(null);

  const showToast = useCallback<ShowToast>((message, tone = 'success') => {
    setToast({ message, tone });
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <InverseSurface
          style={[styles.toast, { top: insets.top + SPACING.sm }]}
        >
          <Icon
            name={TONE_ICONS[toast.tone]}
            tintColor={DARK_THEME.tones[toast.tone].foreground}
          />
          <Text role="alert" variant="smallStrong">
            {toast.message}
          </Text>
        </InverseSurface>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
    borderWidth: 1,
    borderColor: INVERSE_THEME.colors.divider,
    borderRadius: RADIUS.card,
    boxShadow: FLOATING_SHADOW,
    // The header's buttons stay usable underneath.
    pointerEvents: 'none',
  },
});
