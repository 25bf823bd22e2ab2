import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { createThemedStyles, RADIUS, SPACING } from '../../theme';
import { Card } from '../content/Card';

const PULSE_DURATION_MS = 700;

export function Skeleton({ count = 4 }: { count?: number }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    if (isMotionReduced) {
      return undefined;
    }
    const pulse = Animated.loop(
      Animated.sequence(
        [0.4, 1].map(toValue =>
          Animated.timing(opacity, {
            toValue,
            duration: PULSE_DURATION_MS,
            useNativeDriver: true,
          }),
        ),
      ),
    );
    pulse.start();
    return () => pulse.stop();
  }, [isMotionReduced, opacity]);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={styles.list}
    >
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          <Animated.View style={[styles.row, { opacity }]}>
            <View style={styles.icon} />
            <View style={styles.lines}>
              <View style={styles.line} />
              <View style={[styles.line, styles.shortLine]} />
            </View>
          </Animated.View>
        </Card>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: { gap: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  icon: {
    width: 44,
    height: 44,
    borderRadius: RADIUS.card,
    backgroundColor: colors.divider,
  },
  lines: { flex: 1, gap: SPACING.sm },
  line: {
    width: '75%',
    height: 14,
    borderRadius: RADIUS.badge,
    backgroundColor: colors.divider,
  },
  shortLine: { width: '45%', height: 12 },
}));
