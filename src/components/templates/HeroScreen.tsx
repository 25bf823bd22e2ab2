import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../theme';
import { InverseSurface } from '../basics/InverseSurface';
import { PinnedRegion } from '../basics/PinnedRegion';
import { Text } from '../basics/Text';
import { Row } from '../basics/layout';
import { HeaderBar } from './HeaderBar';
import { ScreenFrame } from './ScreenFrame';
import { BODY_STYLE } from './ScrollBody';

interface Props extends PropsWithChildren {
  title: string;
  subtitle?: string;
  badges?: ReactNode;
  onBack: () => void;
  actions?: ReactNode;
  /** Full-width content directly under the hero. */
  summary?: ReactNode;
  banner?: ReactNode;
  footer?: ReactNode;
}

export function HeroScreen({
  title,
  subtitle,
  badges,
  onBack,
  actions,
  summary,
  banner,
  footer,
  children,
}: Props) {
  const insets = useSafeAreaInsets();
  return (
    <ScreenFrame footer={footer} hasDarkHeader>
      <InverseSurface style={{ paddingTop: insets.top }}>
        <HeaderBar onBack={onBack} actions={actions} />
      </InverseSurface>
      <PinnedRegion>{banner}</PinnedRegion>
      <ScrollView bounces={false} keyboardShouldPersistTaps="handled">
        <InverseSurface style={styles.hero}>
          {badges ? (
            <Row gap="sm" isWrapping>
              {badges}
            </Row>
          ) : null}
          <Text role="heading" variant="display">
            {title}
          </Text>
          {subtitle ? (
            <Text variant="small" color="secondaryText">
              {subtitle}
            </Text>
          ) : null}
        </InverseSurface>
        {summary}
        <View style={BODY_STYLE}>{children}</View>
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  hero: { gap: SPACING.xs, padding: SPACING.screen, paddingTop: SPACING.xs },
});
