import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, SPACING } from '../../theme';
import { PinnedRegion } from '../basics/PinnedRegion';
import { HeaderBar, type HeaderBarProps } from './HeaderBar';
import { ScreenFrame } from './ScreenFrame';
import { ScrollBody, type ScrollBodyProps } from './ScrollBody';

interface Props extends HeaderBarProps, ScrollBodyProps {
  headerContent?: ReactNode;
  banner?: ReactNode;
  footer?: ReactNode;
  background?: 'surface' | 'muted';
  /** False gives an unpadded body, for a list, a web view or the camera. */
  isScrollable?: boolean;
}

export function Screen({
  title,
  subtitle,
  onBack,
  actions,
  isTabRoot,
  headerContent,
  banner,
  footer,
  background,
  isScrollable = true,
  children,
  ...scrollProps
}: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <ScreenFrame footer={footer} background={background} isTabRoot={isTabRoot}>
      <PinnedRegion
        style={[
          styles.header,
          Boolean(title) && styles.divided,
          { paddingTop: insets.top },
        ]}
      >
        <HeaderBar
          title={title}
          subtitle={subtitle}
          onBack={onBack}
          actions={actions}
          isTabRoot={isTabRoot}
        />
        {headerContent ? (
          <View style={styles.headerContent}>{headerContent}</View>
        ) : null}
      </PinnedRegion>
      <PinnedRegion>{banner}</PinnedRegion>
      {isScrollable ? (
        <ScrollBody {...scrollProps}>{children}</ScrollBody>
      ) : (
        <View style={styles.body}>{children}</View>
      )}
    </ScreenFrame>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { backgroundColor: colors.surface },
  divided: { borderBottomWidth: 1, borderColor: colors.divider },
  headerContent: { gap: SPACING.sm, paddingHorizontal: SPACING.screen },
  body: { flex: 1 },
}));
