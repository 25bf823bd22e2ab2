import { View } from 'react-native';
import { createThemedStyles, SPACING } from '../../theme';
import { Icon, type IconName } from '../basics/Icon';
import { Text } from '../basics/Text';
import { Row } from '../basics/layout';

interface Props {
  facts: readonly { icon: IconName; label: string; value: string }[];
}

export function FactGrid({ facts }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      {facts.map(({ icon, label, value }) => (
        <View key={label} accessible style={styles.cell}>
          <Row gap="xs">
            <Icon name={icon} size={16} color="secondaryText" />
            <Text variant="small" color="secondaryText">
              {label}
            </Text>
          </Row>
          <Text variant="bodyStrong">{value}</Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // The background shows through the gaps as grid lines.
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 1,
    paddingBottom: 1,
    backgroundColor: colors.divider,
  },
  cell: {
    flexGrow: 1,
    flexBasis: '45%',
    paddingLeft: SPACING.screen,
    paddingRight: SPACING.sm,
    paddingVertical: SPACING.md,
    backgroundColor: colors.surface,
  },
}));
