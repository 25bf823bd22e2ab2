import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTROL_HEIGHT, SPACING } from '../../theme';
import { InverseSurface } from '../basics/InverseSurface';
import { PinnedRegion } from '../basics/PinnedRegion';
import { Text } from '../basics/Text';
import { SearchField, type SearchFieldProps } from '../inputs/SearchField';
import { BuildingIllustration } from './BuildingIllustration';
import { ScreenFrame } from './ScreenFrame';

// Half of the search field's height.
const SEARCH_OVERLAP = 26;
const MIN_ILLUSTRATED_WIDTH = 360;
// A longer word, common in Tamil, would break beside the illustration.
const MAX_ILLUSTRATED_WORD_LENGTH = 12;

interface Props extends PropsWithChildren {
  title: string;
  topContent?: ReactNode;
  search?: SearchFieldProps;
  banner?: ReactNode;
  footer?: ReactNode;
  isTabRoot?: boolean;
}

export function BannerScreen({
  title,
  topContent,
  search,
  banner,
  footer,
  isTabRoot,
  children,
}: Props) {
  const insets = useSafeAreaInsets();
  const { width, fontScale } = useWindowDimensions();
  const hasIllustration =
    width / fontScale >= MIN_ILLUSTRATED_WIDTH &&
    title.split(/\s/).every(word => word.length <= MAX_ILLUSTRATED_WORD_LENGTH);

  return (
    <ScreenFrame footer={footer} isTabRoot={isTabRoot} hasDarkHeader>
      <PinnedRegion>
        <InverseSurface style={[styles.header, { paddingTop: insets.top }]}>
          {hasIllustration && (
            <View
              aria-hidden
              testID="banner-illustration"
              style={[styles.illustration, search && styles.aboveSearch]}
            >
              <BuildingIllustration />
            </View>
          )}
          <View style={styles.topContent}>{topContent}</View>
          <Text
            role="heading"
            variant="title"
            style={[
              styles.title,
              hasIllustration && styles.illustratedTitle,
              search && styles.titleAboveSearch,
            ]}
          >
            {title}
          </Text>
        </InverseSurface>
        {search && (
          <View style={styles.search}>
            <SearchField {...search} />
          </View>
        )}
        {banner}
      </PinnedRegion>
      <View style={styles.body}>{children}</View>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.screen },
  illustration: { position: 'absolute', right: SPACING.screen, bottom: 0 },
  aboveSearch: { bottom: SEARCH_OVERLAP - 2 },
  topContent: {
    minHeight: CONTROL_HEIGHT,
    alignItems: 'flex-start',
    justifyContent: 'center',
  },
  title: { marginBottom: SPACING.screen },
  illustratedTitle: { minHeight: 64, marginRight: 132 },
  titleAboveSearch: { marginBottom: SEARCH_OVERLAP + SPACING.lg },
  search: {
    marginTop: -SEARCH_OVERLAP,
    paddingHorizontal: SPACING.screen,
    paddingBottom: SPACING.xs,
  },
  body: { flex: 1 },
});
