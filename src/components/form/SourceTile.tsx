import { createThemedStyles, RADIUS, SPACING } from '../../theme';
import { Icon, type IconName } from '../basics/Icon';
import { Text } from '../basics/Text';
import { Touchable } from '../basics/Touchable';

interface Props {
  icon: IconName;
  label: string;
  fieldLabel: string;
  isDisabled: boolean;
  onPress(): void;
}

export function SourceTile({
  icon,
  label,
  fieldLabel,
  isDisabled,
  onPress,
}: Props) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={`${label}: ${fieldLabel}`}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.tile, isDisabled && styles.disabled]}
    >
      <Icon name={icon} size={24} />
      <Text variant="smallStrong" isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    flexGrow: 1,
    minWidth: '30%',
    alignItems: 'center',
    gap: 2,
    padding: SPACING.md,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.inputBorder,
    borderRadius: RADIUS.control,
    backgroundColor: colors.background,
  },
  disabled: { opacity: 0.5 },
}));
