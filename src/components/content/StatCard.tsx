import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACING, type Tint } from '../../theme';
import type { IconName } from '../basics/Icon';
import { Text } from '../basics/Text';
import { TintedIcon } from '../basics/TintedIcon';
import { Card } from './Card';

// Above this text size, each card takes its own row.
const MAX_PAIRED_FONT_SCALE = 1.3;

interface Props {
  label: string;
  value: string;
  icon?: IconName;
  tint?: Tint;
  caption?: string;
}

export function StatCard({
  label,
  value,
  icon,
  tint = 'amber',
  caption,
}: Props) {
  const { fontScale } = useWindowDimensions();
  return (
    <Card
      style={[
        styles.card,
        fontScale > MAX_PAIRED_FONT_SCALE && styles.fullWidth,
      ]}
    >
      {icon && <TintedIcon icon={icon} tint={tint} size={36} />}
      <View>
        <Text variant="title">{value}</Text>
        <Text variant="small" color="secondaryText">
          {label}
        </Text>
        {caption ? (
          <Text variant="caption" color="secondaryText">
            {caption}
          </Text>
        ) : null}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    flexBasis: '45%',
    alignSelf: 'stretch',
    gap: SPACING.sm,
  },
  fullWidth: { flexBasis: '100%' },
});
