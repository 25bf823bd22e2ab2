import type { ReactNode } from 'react';
import {
  CONTROL_HEIGHT,
  createThemedStyles,
  RADIUS,
  SPACING,
} from '../../theme';
import { Touchable } from '../basics/Touchable';
import { CardText } from '../content/CardText';
import { SelectionIndicator, type SelectionType } from './SelectionIndicator';

interface Props {
  title: string;
  subtitle?: string;
  caption?: string;
  type?: SelectionType;
  isSelected: boolean;
  onPress: () => void;
  leading?: ReactNode;
  trailing?: ReactNode;
  isDisabled?: boolean;
}

export function SelectableCard({
  type = 'radio',
  isSelected,
  onPress,
  leading,
  trailing,
  isDisabled,
  ...text
}: Props) {
  const styles = useStyles();
  // With a badge, the platform composes the label from all of the content.
  const label = trailing
    ? undefined
    : [text.title, text.subtitle, text.caption].filter(Boolean).join(', ');
  const indicator = <SelectionIndicator type={type} isSelected={isSelected} />;
  return (
    <Touchable
      role={type}
      aria-label={label}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.card,
        isSelected && styles.selected,
        isDisabled && styles.disabled,
      ]}
    >
      {leading ?? indicator}
      <CardText {...text} badge={trailing} />
      {leading ? indicator : null}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  selected: {
    borderColor: colors.text,
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: colors.text,
    backgroundColor: colors.accentTint,
  },
  disabled: { opacity: 0.5 },
}));
