import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING, useTheme, type Tone } from '../../theme';
import { Icon, type IconName } from '../basics/Icon';
import { Text } from '../basics/Text';

interface Props {
  label: string;
  tone?: Tone | 'accent';
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: Props) {
  const { colors, tones } = useTheme();
  const { foreground, background } =
    tone === 'accent'
      ? { foreground: colors.onAccent, background: colors.accent }
      : tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: background }]}>
      {icon && <Icon name={icon} size={14} tintColor={foreground} />}
      <Text variant="captionStrong" style={{ color: foreground }}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADIUS.badge,
  },
});
