import { StyleSheet, Switch, View } from 'react-native';
import { CONTROL_HEIGHT, LIGHT_THEME, SPACING, useTheme } from '../../theme';
import { Icon, type IconName } from '../basics/Icon';
import { Touchable } from '../basics/Touchable';
import { CardText } from '../content/CardText';

interface Props {
  label: string;
  description?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({
  label,
  description,
  icon,
  value,
  onChange,
  isDisabled,
}: Props) {
  const { colors } = useTheme();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      {icon && <Icon name={icon} color="secondaryText" />}
      <CardText title={label} subtitle={description} />
      <View aria-hidden style={styles.indicator}>
        <Switch
          value={value}
          disabled={isDisabled}
          trackColor={{ true: colors.accent, false: colors.inputBorder }}
          thumbColor={LIGHT_THEME.colors.surface}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  // The whole row is the touch target.
  indicator: { pointerEvents: 'none' },
});
