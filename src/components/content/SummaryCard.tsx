import { StyleSheet, View } from 'react-native';
import { INVERSE_THEME, RADIUS, SPACING } from '../../theme';
import { InverseSurface } from '../basics/InverseSurface';
import { Text } from '../basics/Text';

interface Props {
  figures: readonly { label: string; value: string }[];
}

export function SummaryCard({ figures }: Props) {
  return (
    <InverseSurface style={styles.card}>
      {figures.map(({ label, value }, index) => (
        <View
          key={label}
          accessible
          style={[styles.figure, index > 0 && styles.divided]}
        >
          <Text variant="display" color="accent" isCentered>
            {value}
          </Text>
          <Text variant="small" color="secondaryText" isCentered>
            {label}
          </Text>
        </View>
      ))}
    </InverseSurface>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACING.md,
    paddingVertical: SPACING.lg,
    overflow: 'hidden',
    borderRadius: RADIUS.feature,
  },
  figure: {
    flexGrow: 1,
    minWidth: '30%',
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
  },
  // The negative margin clips the border of a figure that wraps to a new line.
  divided: {
    marginLeft: -1,
    borderLeftWidth: 1,
    borderColor: INVERSE_THEME.colors.divider,
  },
});
