import { View } from 'react-native';
import {
  CONTROL_HEIGHT,
  createThemedStyles,
  MIN_TOUCH_SIZE,
  RADIUS,
  SPACING,
} from '../../theme';
import { Icon, type IconName } from '../basics/Icon';
import { Text } from '../basics/Text';
import { Touchable } from '../basics/Touchable';

interface Props {
  label: string;
  /** A filled icon that has an `-outline` variant. */
  icon: IconName;
  badge?: string | number;
  isSelected: boolean;
  onPress: () => void;
}

export function TabBarItem({ label, icon, badge, isSelected, onPress }: Props) {
  const styles = useStyles();
  const color = isSelected ? 'text' : 'secondaryText';
  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      aria-valuetext={badge ? String(badge) : undefined}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.pill, isSelected && styles.selectedPill]}>
        <Icon
          name={isSelected ? icon : (`${icon}-outline` as IconName)}
          color={color}
        />
        {badge ? (
          <View style={styles.badge}>
            <Text
              variant="captionStrong"
              color="surface"
              allowFontScaling={false}
            >
              {badge}
            </Text>
          </View>
        ) : null}
      </View>
      <Text
        variant="captionStrong"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        allowFontScaling={false}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, tints }) => ({
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: CONTROL_HEIGHT,
    alignItems: 'center',
    paddingTop: SPACING.sm,
  },
  pill: {
    width: MIN_TOUCH_SIZE,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 14,
  },
  selectedPill: { backgroundColor: tints.amber.background },
  badge: {
    position: 'absolute',
    top: -4,
    left: 28,
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.full,
    backgroundColor: colors.error,
  },
}));
