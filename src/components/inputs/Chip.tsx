import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import {
  createThemedStyles,
  MIN_TOUCH_SIZE,
  RADIUS,
  SPACING,
} from '../../theme';
import { Icon, type IconName } from '../basics/Icon';
import { IconButton } from '../basics/IconButton';
import { Text } from '../basics/Text';
import { Touchable } from '../basics/Touchable';
import { Row } from '../basics/layout';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  icon?: IconName;
}

export function Chip({ label, onPress, isSelected = false, icon }: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'onAccent' : 'text';
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={[styles.chip, styles.content, isSelected && styles.selected]}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text variant="smallStrong" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

interface FilterChipProps {
  label: string;
  /** The text of the selected option, if any. */
  value?: string;
  onPress: () => void;
  onClear: () => void;
}

export function FilterChip({
  label,
  value,
  onPress,
  onClear,
}: FilterChipProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  if (!value) {
    return (
      <Touchable
        aria-label={label}
        onPress={() => onPress()}
        style={[styles.chip, styles.content]}
      >
        <Text variant="smallStrong">{label}</Text>
        <Icon name="chevron-down" size={16} />
      </Touchable>
    );
  }
  return (
    <View style={[styles.chip, styles.selected]}>
      <Touchable
        aria-label={`${label}: ${value}`}
        onPress={() => onPress()}
        style={[styles.content, styles.clearable]}
      >
        <Text variant="smallStrong" color="onAccent">
          {value}
        </Text>
      </Touchable>
      <IconButton
        icon="close"
        color="onAccent"
        label={t('clearFilter', { label })}
        onPress={onClear}
      />
    </View>
  );
}

interface ChipRowProps extends PropsWithChildren {
  isScrollable?: boolean;
}

export function ChipRow({ isScrollable, children }: ChipRowProps) {
  const styles = useStyles();
  if (!isScrollable) {
    return (
      <Row gap="sm" isWrapping>
        {children}
      </Row>
    );
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.scrollContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
  },
  content: {
    minHeight: MIN_TOUCH_SIZE,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.lg,
  },
  clearable: { paddingRight: 0 },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
  scrollView: { flexGrow: 0, marginHorizontal: -SPACING.screen },
  scrollContent: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.screen,
    paddingBottom: SPACING.md,
  },
}));
