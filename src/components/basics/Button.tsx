import { ActivityIndicator } from 'react-native';
import {
  CONTROL_HEIGHT,
  createThemedStyles,
  MIN_TOUCH_SIZE,
  RADIUS,
  SPACING,
  useTheme,
} from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A button that another component renders on its caller's behalf. */
export interface ButtonAction {
  label: string;
  onPress: () => void;
  accessibilityLabel?: string;
}

const LABEL_COLORS = {
  primary: 'onAccent',
  secondary: 'text',
  danger: 'error',
  link: 'link',
} as const;

interface Props extends ButtonAction {
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  trailingIcon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
}

export function Button({
  label,
  onPress,
  accessibilityLabel = label,
  variant = 'primary',
  icon,
  trailingIcon,
  isBusy = false,
  isDisabled = false,
}: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const isLink = variant === 'link';
  const color = isDisabled ? 'placeholder' : LABEL_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[variant],
        isDisabled && !isLink && styles.disabled,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isBusy && <Icon name={icon} size={20} color={color} />}
      <Text
        variant={isLink ? 'smallStrong' : 'subheading'}
        color={color}
        isCentered
      >
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  button: {
    minHeight: CONTROL_HEIGHT,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  primary: { backgroundColor: colors.accent },
  secondary: {
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
  },
  danger: {
    borderWidth: 1,
    borderColor: colors.error,
    backgroundColor: colors.surface,
  },
  link: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    gap: SPACING.xs,
    paddingHorizontal: 0,
  },
  disabled: {
    borderColor: colors.divider,
    backgroundColor: tones.neutral.background,
  },
}));
