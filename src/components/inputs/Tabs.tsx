import { ScrollView, View } from 'react-native';
import { createThemedStyles, MIN_TOUCH_SIZE, SPACING } from '../../theme';
import { Text } from '../basics/Text';
import { Touchable } from '../basics/Touchable';

interface Props<Key> {
  tabs: readonly { key: Key; label: string }[];
  selectedKey: Key;
  onSelect: (key: Key) => void;
}

export function Tabs<Key extends string>({
  tabs,
  selectedKey,
  onSelect,
}: Props<Key>) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.row}
    >
      {tabs.map(({ key, label }) => {
        const isSelected = key === selectedKey;
        return (
          <Touchable
            key={key}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onSelect(key)}
            style={styles.tab}
          >
            <Text
              variant="smallStrong"
              color={isSelected ? 'text' : 'secondaryText'}
            >
              {label}
            </Text>
            {isSelected && <View style={styles.underline} />}
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrollView: { flexGrow: 0, marginHorizontal: -SPACING.screen },
  row: { paddingHorizontal: SPACING.sm },
  tab: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.md,
  },
  underline: {
    position: 'absolute',
    left: SPACING.md,
    right: SPACING.md,
    bottom: 0,
    height: 3,
    backgroundColor: colors.accent,
  },
}));
