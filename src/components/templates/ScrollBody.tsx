import type { PropsWithChildren, Ref } from 'react';
import { RefreshControl, ScrollView, type ViewStyle } from 'react-native';
import { SPACING, useTheme } from '../../theme';

export interface ScrollBodyProps extends PropsWithChildren {
  scrollRef?: Ref<ScrollView>;
  onRefresh?: () => void;
  isRefreshing?: boolean;
}

export function ScrollBody({
  scrollRef,
  onRefresh,
  isRefreshing = false,
  children,
}: ScrollBodyProps) {
  const { colors } = useTheme();
  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      refreshControl={
        onRefresh && (
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={onRefresh}
            tintColor={colors.secondaryText}
          />
        )
      }
      contentContainerStyle={BODY_STYLE}
    >
      {children}
    </ScrollView>
  );
}

export const BODY_STYLE: ViewStyle = {
  flexGrow: 1,
  gap: SPACING.md,
  paddingTop: SPACING.lg,
  paddingHorizontal: SPACING.screen,
  paddingBottom: SPACING.xxl,
};
