import { StyleSheet, View } from 'react-native';
import { SPACING, type Tint } from '../../theme';
import type { IconName } from '../basics/Icon';
import { Text } from '../basics/Text';
import { TintedIcon } from '../basics/TintedIcon';
import { Card } from './Card';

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
  return (
    <Card style={styles.card}>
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
});
