import type { PropsWithChildren } from 'react';
import { ScrollView, View } from 'react-native';
import { createThemedStyles, RADIUS, SPACING, type Tint } from '../../theme';
import type { IconName } from '../basics/Icon';
import { Text } from '../basics/Text';
import { TintedIcon } from '../basics/TintedIcon';
import { Touchable } from '../basics/Touchable';

interface Props {
  icon: IconName;
  tint: Tint;
  label: string;
  onPress: () => void;
  isSelected?: boolean;
}

export function Shortcut({ icon, tint, label, onPress, isSelected }: Props) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={styles.shortcut}
    >
      <View style={[styles.ring, isSelected && styles.selectedRing]}>
        <TintedIcon icon={icon} tint={tint} size={56} isRound />
      </View>
      <Text variant="captionStrong" isCentered>
        {label}
      </Text>
    </Touchable>
  );
}

export function ShortcutRow({ children }: PropsWithChildren) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.row}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrollView: { flexGrow: 0, marginHorizontal: -SPACING.screen },
  row: {
    flexGrow: 1,
    justifyContent: 'space-around',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.screen,
  },
  shortcut: { minWidth: 72, maxWidth: 132, alignItems: 'center', gap: 2 },
  ring: {
    padding: 2,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADIUS.full,
  },
  selectedRing: { borderColor: colors.text },
}));
