import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { Animated, View } from 'react-native';
import { createThemedStyles, FLOATING_SHADOW, SPACING } from '../../theme';
import { Icon, type IconName } from '../basics/Icon';
import { Touchable } from '../basics/Touchable';
import { TabBarItem } from './TabBarItem';

interface Props extends BottomTabBarProps {
  /** The filled icon of each route, by route name. */
  icons: Record<string, IconName>;
  onScan: () => void;
}

/** The raised QR button is in the middle of an even number of tabs, and after an odd number. */
export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
  icons,
  onScan,
}: Props) {
  const styles = useStyles();
  const { t } = useTranslation();

  const tabs = state.routes.map((route, index) => {
    const options = descriptors[route.key]?.options;
    const isSelected = index === state.index;

    function selectTab() {
      const event = navigation.emit({
        type: 'tabPress',
        target: route.key,
        canPreventDefault: true,
      });
      if (!isSelected && !event.defaultPrevented) {
        navigation.navigate(route.name, route.params);
      }
    }

    return (
      <TabBarItem
        key={route.key}
        label={options?.title ?? route.name}
        icon={icons[route.name] ?? 'ellipse'}
        badge={options?.tabBarBadge}
        isSelected={isSelected}
        onPress={selectTab}
      />
    );
  });
  const focusedRoute = state.routes[state.index];
  const focusedOptions = focusedRoute && descriptors[focusedRoute.key]?.options;
  const middleIndex = tabs.length / 2;
  const scanButton = (
    <Touchable
      aria-label={t('tabs.scan')}
      onPress={() => onScan()}
      style={styles.scanButton}
    >
      <Icon name="qr-code" size={26} color="onAccent" />
    </Touchable>
  );

  return (
    <Animated.View
      role="tablist"
      testID="tab-bar"
      style={[
        styles.bar,
        { paddingBottom: Math.max(insets.bottom - SPACING.sm, SPACING.xs) },
        focusedOptions?.tabBarStyle,
      ]}
    >
      {Number.isInteger(middleIndex) ? (
        <>
          <View style={styles.group}>{tabs.slice(0, middleIndex)}</View>
          {scanButton}
          <View style={styles.group}>{tabs.slice(middleIndex)}</View>
        </>
      ) : (
        <>
          <View style={styles.group}>{tabs}</View>
          <View style={styles.trailing}>{scanButton}</View>
        </>
      )}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    paddingHorizontal: 2,
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  group: { flex: 1, flexDirection: 'row' },
  trailing: { paddingLeft: SPACING.sm, paddingRight: SPACING.lg },
  scanButton: {
    width: 60,
    height: 60,
    marginTop: -SPACING.screen,
    marginHorizontal: -SPACING.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 4,
    borderColor: colors.surface,
    borderRadius: 20,
    backgroundColor: colors.accent,
    boxShadow: FLOATING_SHADOW,
  },
}));
