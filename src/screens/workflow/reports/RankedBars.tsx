import { View } from 'react-native';
import { Icon, Row, Text, Touchable } from '../../../components';
import { useFormat } from '../../../i18n';
import {
  createThemedStyles,
  MIN_TOUCH_SIZE,
  RADIUS,
  SPACING,
} from '../../../theme';

interface Bar {
  label: string;
  count: number;
  caption?: string;
  onPress?(): void;
}

export function RankedBars({ bars }: { bars: Bar[] }) {
  const styles = useStyles();
  const format = useFormat();
  const maxCount = Math.max(1, ...bars.map(bar => bar.count));
  return bars.map(({ label, count, caption, onPress }, index) => {
    const Container = onPress ? Touchable : View;
    return (
      <Container
        key={index}
        accessible
        aria-label={[`${label}: ${count}`, caption].filter(Boolean).join(', ')}
        role={onPress ? 'button' : 'group'}
        onPress={onPress}
        style={styles.bar}
      >
        <Row gap="xs">
          <Text variant="small" style={styles.label}>
            {label}
          </Text>
          <Text variant="smallStrong" style={styles.count}>
            {format.number(count)}
          </Text>
          {onPress && (
            <Icon name="chevron-forward" size={16} color="placeholder" />
          )}
        </Row>
        <View style={styles.track}>
          <View
            style={[styles.fill, { width: `${(count / maxCount) * 100}%` }]}
          />
        </View>
        {caption ? (
          <Text variant="caption" color="secondaryText">
            {caption}
          </Text>
        ) : null}
      </Container>
    );
  });
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  bar: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', gap: SPACING.xs },
  label: { flex: 1 },
  count: { flexShrink: 0 },
  track: {
    height: SPACING.sm,
    borderRadius: RADIUS.full,
    backgroundColor: tones.neutral.background,
  },
  fill: {
    height: '100%',
    borderRadius: RADIUS.full,
    backgroundColor: colors.accent,
  },
}));
