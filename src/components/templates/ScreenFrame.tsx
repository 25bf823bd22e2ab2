import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, SPACING, useTheme } from '../../theme';
import { PinnedRegion } from '../basics/PinnedRegion';
import { ScreenStatusBar } from './ScreenStatusBar';

interface Props extends PropsWithChildren {
  footer?: ReactNode;
  background?: 'surface' | 'muted';
  hasDarkHeader?: boolean;
  isTabRoot?: boolean;
}

/** Status bar, keyboard avoidance, bottom inset and footer of every template. */
export function ScreenFrame({
  footer,
  background = 'surface',
  hasDarkHeader = false,
  isTabRoot,
  children,
}: Props) {
  const styles = useStyles();
  const { isDark } = useTheme();
  const insets = useSafeAreaInsets();
  // On a tab root, the tab bar already covers the bottom inset.
  const bottomInset = isTabRoot ? 0 : insets.bottom;
  const footerPadding = isTabRoot
    ? SPACING.xl
    : Math.max(bottomInset, SPACING.md);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={
        footer ? SPACING.md - footerPadding : -bottomInset
      }
      style={[styles.frame, styles[background]]}
    >
      <ScreenStatusBar isOnDark={isDark || hasDarkHeader} />
      <View style={styles.frame}>{children}</View>
      {footer ? (
        <PinnedRegion style={[styles.footer, { paddingBottom: footerPadding }]}>
          {footer}
        </PinnedRegion>
      ) : (
        <View style={{ height: bottomInset }} />
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { flex: 1 },
  surface: { backgroundColor: colors.surface },
  muted: { backgroundColor: colors.background },
  footer: {
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.screen,
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
}));
