import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { TabBar } from '../components';
import type { TabParams } from './params/account';

const TAB_ICONS = {
  Services: 'grid',
  Applications: 'document-text',
  Tasks: 'file-tray-full',
  Reports: 'stats-chart',
  Alerts: 'notifications',
  Profile: 'person',
} as const;

export const Tab = createBottomTabNavigator<TabParams>();

export const TAB_NAVIGATOR_PROPS = {
  screenOptions: { headerShown: false },
  tabBar: (props: BottomTabBarProps) => (
    <TabBar
      {...props}
      icons={TAB_ICONS}
      onScan={() => props.navigation.navigate('Scan')}
    />
  ),
};
