import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { createThemedStyles, RADIUS, SPACING } from '../../theme';
import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';

interface Props extends PropsWithChildren {
  name: string;
  details?: readonly string[];
}

export function ProfileHeader({ name, details = [], children }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <View style={styles.avatar}>
        <Icon name="person" size={32} color="onAccent" />
      </View>
      <View style={styles.identity}>
        <Text variant="heading">{name}</Text>
        {details.map(detail => (
          <Text key={detail} variant="small" color="secondaryText">
            {detail}
          </Text>
        ))}
        {children && <View style={styles.badge}>{children}</View>}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tints }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    padding: SPACING.lg,
    borderWidth: 1,
    borderColor: tints.amber.background,
    borderRadius: RADIUS.feature,
    backgroundColor: colors.accentTint,
  },
  avatar: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: colors.accent,
  },
  identity: { flex: 1, gap: 2 },
  badge: { marginTop: SPACING.xs },
}));
